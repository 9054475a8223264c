import { minBy, range, sortBy } from "es-toolkit";
import { type Box, expandBox, getBoxFromCorners, hasOverlap, type Size } from "@/geometry/box";
import { type Side, SIDE_DIRECTIONS, translateTowardSide } from "@/geometry/placement";
import { getDistance } from "@/geometry/point";
import { GRID_STEP } from "@/geometry/units";
import { CONNECTION_STROKES } from "@/symbols/strokes";
import { type Artwork, PORT_LABEL_FONT_SIZE, type PortDefinition } from "@/symbols/types";
import { CAP_HEIGHT_RATIO, measureText } from "@/text/measure-text";
import { createOverlapTest, getTextBox, type TextOrientation } from "./artwork";

const LABEL_HEIGHT = Math.ceil(PORT_LABEL_FONT_SIZE * CAP_HEIGHT_RATIO);
const CLEARANCE = 1;
/** From the center of a junction dot, which grows relative to the artwork at a reduced print scale. */
const JUNCTION_CLEARANCE = 7;

/** Gaps between a label and the center line of its stub. */
const STUB_GAPS = range(4, 9);
/** Distances from a port, along its stub, to the center of its label. A negative inset is outside the bounds. */
const INSETS = range(-8, 17);
const PREFERRED_INSET = 11;
const CONNECTION_LENGTH = 60;
/** Lines run one grid step outside the bounds, so a label may extend this far past them. */
const MAX_OVERHANG = 7;

// Costs are relative to a displacement of one unit along the stub.
const STUB_GAP_COST = 4;
const OPPOSITE_SIDE_COST = 24;
const OVERHANG_COST = 2;
/** Applies past a side that has a port, because the bounds cannot expand there. */
const EXCESS_OVERHANG_COST = 40;

interface LabeledShape {
  readonly key: string;
  readonly bounds: Box;
  readonly ports: readonly PortDefinition[];
  readonly artwork: Artwork;
}

function hasVerticalStub(port: PortDefinition): boolean {
  return SIDE_DIRECTIONS[port.side].x === 0;
}

/** Returns the direction across the stub, 1 or -1, that points away from the nearest port. */
function getPreferredSign(port: PortDefinition, ports: readonly PortDefinition[]): number {
  const axis = hasVerticalStub(port) ? "x" : "y";
  const offsetPorts = ports.filter((other) => other[axis] !== port[axis]);
  const sameSidePorts = offsetPorts.filter((other) => other.side === port.side);
  const neighbors = sameSidePorts.length > 0 ? sameSidePorts : offsetPorts;
  const nearestPort = minBy(neighbors, (other) => getDistance(other, port));
  if (!nearestPort) return hasVerticalStub(port) ? 1 : -1;
  return Math.sign(port[axis] - nearestPort[axis]);
}

function getLabelSize({ isoLabel, ansiLabel }: PortDefinition): Size {
  const widths = [isoLabel, ansiLabel].map((label) => measureText(label, PORT_LABEL_FONT_SIZE, "regular"));
  return { width: Math.ceil(Math.max(...widths)), height: LABEL_HEIGHT };
}

/** Returns the distance by which `box` extends past each side of `bounds`. */
function getOverhangs(box: Box, bounds: Box): Record<Side, number> {
  return {
    left: bounds.x - box.x,
    top: bounds.y - box.y,
    right: box.x + box.width - bounds.x - bounds.width,
    bottom: box.y + box.height - bounds.y - bounds.height,
  };
}

/** Returns every candidate box for the label of `port`, lowest cost first. */
function listCandidateBoxes(port: PortDefinition, shape: LabeledShape, orientation: TextOrientation): Box[] {
  const { width, height } = getTextBox(port, getLabelSize(port), orientation);
  const direction = SIDE_DIRECTIONS[port.side];
  const preferredSign = getPreferredSign(port, shape.ports);

  function createCandidate(sign: number, gap: number, inset: number) {
    const offset = hasVerticalStub(port)
      ? { x: sign * (gap + width / 2), y: -direction.y * inset }
      : { x: -direction.x * inset, y: sign * (gap + height / 2) };
    const box = { x: port.x + offset.x - width / 2, y: port.y + offset.y - height / 2, width, height };
    const overhangs = getOverhangs(box, shape.bounds);
    const cost =
      Math.abs(inset - PREFERRED_INSET) +
      gap * STUB_GAP_COST +
      Math.max(0, ...Object.values(overhangs)) * OVERHANG_COST +
      (shape.ports.some(({ side }) => overhangs[side] > MAX_OVERHANG) ? EXCESS_OVERHANG_COST : 0) +
      (sign === preferredSign ? 0 : OPPOSITE_SIDE_COST);
    return { box, cost };
  }

  const candidates = [1, -1].flatMap((sign) =>
    STUB_GAPS.flatMap((gap) => INSETS.map((inset) => createCandidate(sign, gap, inset))),
  );
  return sortBy(candidates, ["cost"]).map(({ box }) => box);
}

/** Returns the area of a line that leaves `port` in the direction of its stub. */
function getConnectionBox(port: PortDefinition): Box {
  const end = translateTowardSide(port, port.side, CONNECTION_LENGTH);
  return expandBox(getBoxFromCorners(port, end), CONNECTION_STROKES.working.width / 2);
}

/** Returns a function that places one label per call, clear of the labels of earlier calls. */
function createLabelPlacer(shape: LabeledShape, orientation: TextOrientation): (port: PortDefinition) => Box {
  const overlapsArtwork = createOverlapTest(shape.artwork, orientation);
  const junctionBoxes = shape.artwork.junctions.map((center) =>
    expandBox(getBoxFromCorners(center, center), JUNCTION_CLEARANCE - CLEARANCE),
  );
  const occupiedBoxes = [...junctionBoxes, ...shape.ports.map(getConnectionBox)];
  const isClear = (box: Box) => !occupiedBoxes.some((other) => hasOverlap(box, other)) && !overlapsArtwork(box);

  return (port) => {
    const labelBox = listCandidateBoxes(port, shape, orientation).find((box) => isClear(expandBox(box, CLEARANCE)));
    if (!labelBox) throw new Error(`Port ${port.id} of ${shape.key} has no clear area for its ${orientation} label.`);
    occupiedBoxes.push(labelBox);
    return labelBox;
  };
}

/** Returns the ports of `shape`, with `labelBounds` on each that has a label. */
export function placePortLabels(shape: LabeledShape): PortDefinition[] {
  const placeHorizontalLabel = createLabelPlacer(shape, "horizontal");
  const placeVerticalLabel = createLabelPlacer(shape, "vertical");
  return shape.ports.map((port) => {
    if (!port.isoLabel && !port.ansiLabel) return port;
    return { ...port, labelBounds: { horizontal: placeHorizontalLabel(port), vertical: placeVerticalLabel(port) } };
  });
}

/** Widens the bounds of a narrow symbol until no label extends more than MAX_OVERHANG past a side without ports. */
export function expandBoundsForLabels(bounds: Box, ports: readonly PortDefinition[]): Box {
  const boxes = ports.flatMap(({ labelBounds }) => (labelBounds ? [labelBounds.horizontal, labelBounds.vertical] : []));

  function getMargin(side: Side): number {
    if (ports.some((port) => port.side === side)) return 0;
    const excess = Math.max(0, ...boxes.map((box) => getOverhangs(box, bounds)[side] - MAX_OVERHANG));
    return Math.ceil(excess / GRID_STEP) * GRID_STEP;
  }

  return getBoxFromCorners(
    { x: bounds.x - getMargin("left"), y: bounds.y - getMargin("top") },
    { x: bounds.x + bounds.width + getMargin("right"), y: bounds.y + bounds.height + getMargin("bottom") },
  );
}
