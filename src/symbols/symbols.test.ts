import { range } from "es-toolkit";
import { containsBox, containsPoint, expandBox, getBoxFromCorners, hasOverlap } from "@/geometry/box";
import { ROTATIONS, SIDE_DIRECTIONS, transformPoint } from "@/geometry/placement";
import { getDistance, isSamePoint, snapPoint } from "@/geometry/point";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import { CAP_HEIGHT_RATIO, measureText } from "@/text/measure-text";
import { isNear, passesThrough } from "@test/artwork-tracing";
import { convertPathToSegments } from "./definitions/path-data";
import { SYMBOL_LIBRARY } from "./library";
import { ARTWORK_STROKES, JUNCTION_RADIUS } from "./strokes";
import { ARTWORK_STYLES, PORT_LABEL_FONT_SIZE } from "./types";

const ORIENTATIONS = ROTATIONS.flatMap((rotation) => [false, true].map((isMirrored) => ({ rotation, isMirrored })));
const MIN_PORT_SPACING = 20;
const MIN_STUB_LENGTH = 10;
/** Lines run one grid step outside the bounds. */
const MAX_LABEL_OVERHANG = 7;

function listPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
}

function getCenteredBox({ x, y }, width, height) {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** A negative `distance` gives a point on the stub. */
function getOutwardPoint(port, distance) {
  const direction = SIDE_DIRECTIONS[port.side];
  return { x: port.x + direction.x * distance, y: port.y + direction.y * distance };
}

/** Samples the segment, so that the result does not depend on the generator's own intersection test. */
function crossesBox([start, end], box) {
  if (!hasOverlap(getBoxFromCorners(start, end), box)) return false;
  const stepCount = Math.ceil(getDistance(start, end) * 4);
  return range(stepCount + 1).some((step) =>
    containsPoint(box, {
      x: start.x + ((end.x - start.x) * step) / stepCount,
      y: start.y + ((end.y - start.y) * step) / stepCount,
    }),
  );
}

function overlapsArtwork(box, artwork, placement) {
  const toSheetPoint = (point) => transformPoint(point, placement);
  const letterBoxes = artwork.letters.map((letter) =>
    getCenteredBox(
      toSheetPoint(letter),
      measureText(letter.text, letter.fontSize, "bold"),
      letter.fontSize * CAP_HEIGHT_RATIO,
    ),
  );
  const dotBoxes = artwork.junctions.map((center) =>
    getCenteredBox(toSheetPoint(center), 2 * JUNCTION_RADIUS, 2 * JUNCTION_RADIUS),
  );
  return (
    [...letterBoxes, ...dotBoxes].some((other) => hasOverlap(box, other)) ||
    ARTWORK_STYLES.some((style) => {
      const expandedBox = expandBox(box, (ARTWORK_STROKES[style]?.width ?? 0) / 2);
      return convertPathToSegments(artwork[style] ?? "").some((segment) =>
        crossesBox(segment.map(toSheetPoint), expandedBox),
      );
    })
  );
}

const artworkTexts = new Map(SYMBOL_LIBRARY.symbols.map(({ key, artwork }) => [key, JSON.stringify(artwork)]));

describe.each(SYMBOL_LIBRARY.symbols)("$key", ({ key, bounds, ports, artwork }) => {
  /** Returns a description of each label and orientation for which `predicate` is true. */
  function findLabels(predicate) {
    return ORIENTATIONS.flatMap((orientation) => {
      const placement = { defKey: key, x: 0, y: 0, ...orientation };
      const geometry = getSymbolGeometry(placement);
      return geometry.ports
        .filter((port) => port.labelBounds && predicate(port, geometry, placement))
        .map((port) => ({ portId: port.id, ...orientation }));
    });
  }

  test("port ids are unique", () => {
    expect(listPairs(ports).filter(([first, second]) => first.id === second.id)).toEqual([]);
  });

  test("ports are at least 20 apart", () => {
    expect(listPairs(ports).filter(([first, second]) => getDistance(first, second) < MIN_PORT_SPACING)).toEqual([]);
  });

  test("ports are on the grid", () => {
    expect(ports.filter((port) => !isSamePoint(port, snapPoint(port)))).toEqual([]);
  });

  test("each port is on the edge of the bounds that its side names", () => {
    const isOnEdge = (port) => containsPoint(bounds, port) && !containsPoint(bounds, getOutwardPoint(port, 0.01));

    expect(ports.filter((port) => !isOnEdge(port))).toEqual([]);
  });

  test("each port ends a straight stub of its line type", () => {
    const hasStub = (port) =>
      convertPathToSegments(artwork[port.kind] ?? "").some(([start, end]) => {
        const length = getDistance(start, end);
        return (
          isSamePoint(start, port) &&
          length >= MIN_STUB_LENGTH &&
          getDistance(end, getOutwardPoint(port, -length)) < 0.01
        );
      });

    expect(ports.filter((port) => !hasStub(port))).toEqual([]);
  });

  test("paths have only relative m, l, c and z commands with finite numbers", () => {
    expect(ARTWORK_STYLES.map((style) => artwork[style] ?? "").join("")).toMatch(/^m[mlcz\d .-]+$/);
  });

  test("artwork is inside the bounds", () => {
    const pathPoints = ARTWORK_STYLES.flatMap((style) => convertPathToSegments(artwork[style] ?? "").flat());
    const points = [...pathPoints, ...artwork.letters, ...artwork.junctions];

    expect(points.filter((point) => !containsPoint(expandBox(bounds, 0.1), point))).toEqual([]);
  });

  test("a working line that ends on another has a junction dot", () => {
    const segments = convertPathToSegments(artwork.working ?? "");
    const isVertical = ([start, end]) => start.x === end.x;
    const isInteriorPoint = (segment, point) =>
      passesThrough(segment, point) && !segment.some((end) => isNear(end, point));
    const tees = segments.flatMap((branch) =>
      branch.filter((point) =>
        segments.some((run) => isVertical(run) !== isVertical(branch) && isInteriorPoint(run, point)),
      ),
    );

    expect(tees.filter((tee) => !artwork.junctions.some((junction) => isNear(junction, tee)))).toEqual([]);
  });

  test("artwork differs from that of every other symbol", () => {
    const matchingKeys = [...artworkTexts.keys()].filter((other) => artworkTexts.get(other) === artworkTexts.get(key));

    expect(matchingKeys).toEqual([key]);
  });

  test("each port that has a label has label bounds", () => {
    expect(ports.filter((port) => Boolean(port.isoLabel || port.ansiLabel) !== Boolean(port.labelBounds))).toEqual([]);
  });

  test("label bounds contain the upright text of both conventions", () => {
    const isTooSmall = ({ labelBounds, definition }) =>
      labelBounds.height < PORT_LABEL_FONT_SIZE * CAP_HEIGHT_RATIO ||
      [definition.isoLabel, definition.ansiLabel].some(
        (label) => measureText(label, PORT_LABEL_FONT_SIZE, "regular") > labelBounds.width,
      );

    expect(findLabels(isTooSmall)).toEqual([]);
  });

  test("labels clear the artwork", () => {
    expect(findLabels((port, _geometry, placement) => overlapsArtwork(port.labelBounds, artwork, placement))).toEqual(
      [],
    );
  });

  test("labels clear each other", () => {
    const overlapsLabel = (port, geometry) =>
      geometry.ports.some(
        (other) => other !== port && other.labelBounds && hasOverlap(port.labelBounds, other.labelBounds),
      );

    expect(findLabels(overlapsLabel)).toEqual([]);
  });

  test("labels clear the line that leaves each port", () => {
    const overlapsLine = (port, geometry) =>
      geometry.ports.some((other) => crossesBox([other, getOutwardPoint(other, 100)], expandBox(port.labelBounds, 1)));

    expect(findLabels(overlapsLine)).toEqual([]);
  });

  test("labels clear a line that runs along the bounds", () => {
    const isOutside = (port, geometry) =>
      !containsBox(expandBox(geometry.bounds, MAX_LABEL_OVERHANG), port.labelBounds);

    expect(findLabels(isOutside)).toEqual([]);
  });
});
