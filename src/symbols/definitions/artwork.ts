import { type Box, expandBox, getBoxCenter, getBoxFromCorners, hasOverlap, type Size } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import { GRID_STEP } from "@/geometry/units";
import { ARTWORK_STROKES, JUNCTION_RADIUS } from "@/symbols/strokes";
import {
  type Artwork,
  ARTWORK_STYLES,
  type ArtworkLetter,
  type ArtworkStyle,
  type PortLabelBounds,
} from "@/symbols/types";
import { CAP_HEIGHT_RATIO, measureText } from "@/text/measure-text";
import { type Drawing, flattenDrawing } from "./drawing/elements";
import {
  convertPathToSegments,
  convertToRelativePathData,
  normalizePathData,
  roundCoordinate,
  type Segment,
} from "./path-data";

/** Direction of upright text in symbol coordinates: `vertical` when the symbol is rotated by 90 or 270 degrees. */
export type TextOrientation = keyof PortLabelBounds;

function roundPoint({ x, y }: Point): Point {
  return { x: roundCoordinate(x), y: roundCoordinate(y) };
}

/** Merges the paths of `drawing` into one per style. */
export function buildArtwork(drawing: Drawing): Artwork {
  const paths: Partial<Record<ArtworkStyle, string>> = {};
  const letters: ArtworkLetter[] = [];
  const junctions: Point[] = [];
  for (const element of flattenDrawing(drawing)) {
    switch (element.kind) {
      case "path":
        paths[element.style] = (paths[element.style] ?? "") + normalizePathData(element.data);
        break;
      case "letter":
        letters.push({ text: element.text, ...roundPoint(element), fontSize: element.fontSize });
        break;
      case "junction":
        junctions.push(roundPoint(element));
    }
  }
  for (const style of ARTWORK_STYLES) {
    if (paths[style]) paths[style] = convertToRelativePathData(paths[style]);
  }
  return { ...paths, letters, junctions };
}

export function getTextBox(center: Point, size: Size, orientation: TextOrientation): Box {
  const [width, height] = orientation === "horizontal" ? [size.width, size.height] : [size.height, size.width];
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

function getLetterSize({ text, fontSize }: ArtworkLetter): Size {
  return { width: measureText(text, fontSize, "bold"), height: fontSize * CAP_HEIGHT_RATIO };
}

function getLetterAndJunctionBoxes({ letters, junctions }: Artwork, orientation: TextOrientation): Box[] {
  return [
    ...letters.map((letter) => getTextBox(letter, getLetterSize(letter), orientation)),
    ...junctions.map((center) => expandBox(getBoxFromCorners(center, center), JUNCTION_RADIUS)),
  ];
}

/** Returns the smallest grid-aligned box around the letters, the dots and the center lines of the paths. */
export function getArtworkBounds(artwork: Artwork): Box {
  const boxes = getLetterAndJunctionBoxes(artwork, "horizontal");
  const points = [
    ...ARTWORK_STYLES.flatMap((style) => convertPathToSegments(artwork[style] ?? "").flat()),
    ...boxes.flatMap((box) => [box, { x: box.x + box.width, y: box.y + box.height }]),
  ].map(roundPoint);
  const columns = points.map(({ x }) => x / GRID_STEP);
  const rows = points.map(({ y }) => y / GRID_STEP);
  return getBoxFromCorners(
    { x: Math.floor(Math.min(...columns)) * GRID_STEP, y: Math.floor(Math.min(...rows)) * GRID_STEP },
    { x: Math.ceil(Math.max(...columns)) * GRID_STEP, y: Math.ceil(Math.max(...rows)) * GRID_STEP },
  );
}

/** Separating axis test on the two axes of `box` and the normal of the segment. */
function intersectsBox([start, end]: Segment, box: Box): boolean {
  if (!hasOverlap(getBoxFromCorners(start, end), box)) return false;
  const center = getBoxCenter(box);
  const normal = { x: start.y - end.y, y: end.x - start.x };
  const distance = Math.abs(normal.x * (center.x - start.x) + normal.y * (center.y - start.y));
  return distance < (Math.abs(normal.x) * box.width + Math.abs(normal.y) * box.height) / 2;
}

/** Returns a predicate that is true for a box that overlaps a stroke, a letter or a dot of `artwork`. */
export function createOverlapTest(artwork: Artwork, orientation: TextOrientation): (box: Box) => boolean {
  const boxes = getLetterAndJunctionBoxes(artwork, orientation);
  const strokes = ARTWORK_STYLES.map((style) => ({
    halfWidth: style === "solid" ? 0 : ARTWORK_STROKES[style].width / 2,
    segments: convertPathToSegments(artwork[style] ?? ""),
  }));
  return (box) =>
    boxes.some((other) => hasOverlap(box, other)) ||
    strokes.some(({ halfWidth, segments }) => {
      const expandedBox = expandBox(box, halfWidth);
      return segments.some((segment) => intersectsBox(segment, expandedBox));
    });
}
