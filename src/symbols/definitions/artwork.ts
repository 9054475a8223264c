import { type Box, expandBox, getBoxFromCorners } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import { GRID_STEP } from "@/geometry/units";
import { JUNCTION_RADIUS } from "@/symbols/strokes";
import { type Artwork, ARTWORK_STYLES, type ArtworkLetter, type ArtworkStyle } from "@/symbols/types";
import { type Drawing, flattenDrawing } from "./drawing/elements";
import { convertPathToPolylines, normalizePathData, roundCoordinate } from "./path-data";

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
  return { ...paths, letters, junctions };
}

function getLetterBounds(letter: ArtworkLetter): Box {
  return expandBox(getBoxFromCorners(letter, letter), letter.fontSize * 0.36);
}

function getJunctionBounds(center: Point): Box {
  return expandBox(getBoxFromCorners(center, center), JUNCTION_RADIUS);
}

/** Returns the smallest grid-aligned box around the letters, the dots and the center lines of the paths. */
export function getArtworkBounds(artwork: Artwork): Box {
  const boxes = [...artwork.letters.map(getLetterBounds), ...artwork.junctions.map(getJunctionBounds)];
  const points = [
    ...ARTWORK_STYLES.flatMap((style) => convertPathToPolylines(artwork[style] ?? "").flat()),
    ...boxes.flatMap((box) => [box, { x: box.x + box.width, y: box.y + box.height }]),
  ].map(roundPoint);
  const columns = points.map(({ x }) => x / GRID_STEP);
  const rows = points.map(({ y }) => y / GRID_STEP);
  return getBoxFromCorners(
    { x: Math.floor(Math.min(...columns)) * GRID_STEP, y: Math.floor(Math.min(...rows)) * GRID_STEP },
    { x: Math.ceil(Math.max(...columns)) * GRID_STEP, y: Math.ceil(Math.max(...rows)) * GRID_STEP },
  );
}
