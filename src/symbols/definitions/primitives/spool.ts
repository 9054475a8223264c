import { difference } from "es-toolkit";
import { ARROW_SHAFT_INSET, drawArrow, drawArrowhead, drawDoubleArrow } from "../drawing/arrows";
import type { Coordinates, Drawing } from "../drawing/elements";
import { drawCircle, drawJunctions, drawLine, drawPath, drawRectangle } from "../drawing/shapes";
import { flipDrawing, translateDrawing } from "../drawing/transforms";

/** Distance from the axis of a spool to the top and bottom edges of its boxes. */
const HALF_HEIGHT = 20;
const RAIL_OFFSET = HALF_HEIGHT + 5;

export interface SpoolPort {
  readonly id: string;
  readonly side: "top" | "bottom";
  /** Offset from the center of a box. */
  readonly x: number;
}

/** A port that is in no flow path and is not seated is blocked. */
export interface SpoolPosition {
  /** Two port ids are an arrow from the first to the second. Three or more are joined by plain lines. */
  readonly flowPaths: readonly (readonly string[])[];
  readonly isBidirectional?: boolean;
  readonly seatedPorts?: readonly string[];
  readonly throttledPorts?: readonly string[];
  /** Bottom ports that sense the pressure in the first flow path, which runs from bottom to top. */
  readonly sensingPorts?: readonly string[];
}

export interface Spool {
  readonly boxWidth: number;
  readonly ports: readonly SpoolPort[];
  /** One per box, from left to right. */
  readonly positions: readonly SpoolPosition[];
  /** Index of the position at rest, whose box is centered on the origin. */
  readonly normalPosition: number;
}

function getSpoolPort({ ports }: Spool, id: string): SpoolPort {
  const port = ports.find((candidate) => candidate.id === id);
  if (!port) throw new Error(`A flow path refers to port "${id}", which the spool does not have.`);
  return port;
}

/** Returns the point at which `port` meets the edge of a box that is centered on the origin. */
export function getEdgePoint(port: SpoolPort): Coordinates {
  return [port.x, port.side === "top" ? -HALF_HEIGHT : HALF_HEIGHT];
}

/** Returns the x coordinates of the two end faces. */
export function getSpoolEnds({ boxWidth, positions, normalPosition }: Spool): { left: number; right: number } {
  const left = -(normalPosition + 0.5) * boxWidth;
  return { left, right: left + positions.length * boxWidth };
}

/** Moves a mark that is drawn for a bottom port at x = 0 to `port`. */
function moveToPort(mark: Drawing, port: SpoolPort): Drawing {
  return translateDrawing(port.side === "top" ? flipDrawing(mark) : mark, [port.x, 0]);
}

function drawFlowArrow(inlet: SpoolPort, outlet: SpoolPort, isBidirectional = false): Drawing {
  const tail = getEdgePoint(inlet);
  const tip = getEdgePoint(outlet);
  if (inlet.side !== outlet.side) return isBidirectional ? drawDoubleArrow(tail, tip) : drawArrow(tail, tip);

  const shaftEndY = tip[1] - Math.sign(tip[1]) * ARROW_SHAFT_INSET;
  return [drawPath(`M${tail.join(" ")} V0 H${outlet.x} V${shaftEndY}`), drawArrowhead([outlet.x, 0], tip)];
}

function drawJoinedPorts(ports: readonly SpoolPort[]): Drawing {
  const offsets = ports.map(({ x }) => x);
  const left = Math.min(...offsets);
  const right = Math.max(...offsets);
  const junctionOffsets = offsets.filter((x, index) => offsets.indexOf(x) < index || (x > left && x < right));
  return [
    ports.map((port) => drawPath(`M${getEdgePoint(port).join(" ")} V0 H${(left + right) / 2}`)),
    junctionOffsets.map((x) => drawJunctions([x, 0])),
  ];
}

function drawFlowPath(ports: readonly SpoolPort[], position: SpoolPosition): Drawing {
  const [inlet, outlet] = ports;
  if (inlet && outlet && ports.length === 2) return drawFlowArrow(inlet, outlet, position.isBidirectional);
  return drawJoinedPorts(ports);
}

function drawSensingLine(port: SpoolPort, [inlet, outlet]: readonly SpoolPort[]): Drawing {
  if (!inlet || !outlet) throw new Error(`Sensing port "${port.id}" is in a position that has no flow path.`);
  const y = HALF_HEIGHT / 2;
  const x = inlet.x + (outlet.x - inlet.x) / 4;
  return [drawPath(`M${port.x} ${HALF_HEIGHT} V${y} H${x}`), drawJunctions([x, y])];
}

/** A ball in a 90° seat whose apex is at the origin and points up, and the line from the ball to `lineEndY`. */
function drawSeat(ballRadius: number, lineEndY?: number): Drawing {
  const ballY = ballRadius * Math.SQRT2;
  const armLength = 2 * ballRadius;
  return [
    drawPath(`M${-armLength} ${armLength} L0 0 L${armLength} ${armLength}`),
    drawCircle([0, ballY], ballRadius),
    lineEndY === undefined ? [] : drawLine([0, ballY + ballRadius], [0, lineEndY]),
  ];
}

/** The closed box of a 2-way poppet valve. Pressure at a seated port holds its ball on the seat. */
function drawPoppetChecks(seatedPorts: readonly SpoolPort[]): Drawing {
  const check =
    seatedPorts.length === 1
      ? [drawPath(`M0 ${-HALF_HEIGHT} V-6`), translateDrawing(drawSeat(5, HALF_HEIGHT + 6), [0, -6])]
      : [drawPath("M0 0 V3"), translateDrawing(drawSeat(4, HALF_HEIGHT - 3), [0, 3])];
  return seatedPorts.map((port) => moveToPort(check, port));
}

/** A leak-free closed port. The ball is on the pressure side, which for T is the inside of the valve. */
function drawSeatedPort(port: SpoolPort): Drawing {
  const mark =
    port.id === "T"
      ? [drawPath(`M0 ${HALF_HEIGHT} V14`), translateDrawing(flipDrawing(drawSeat(3.5)), [0, 14])]
      : translateDrawing(drawSeat(3.5, HALF_HEIGHT - 5), [0, 5]);
  return moveToPort(mark, port);
}

function drawPosition(spool: Spool, position: SpoolPosition): Drawing {
  const getPorts = (ids: readonly string[] = []) => ids.map((id) => getSpoolPort(spool, id));
  const seatedPorts = getPorts(position.seatedPorts);
  if (spool.ports.length === 2 && seatedPorts.length > 0) return drawPoppetChecks(seatedPorts);

  const openPorts = getPorts(position.flowPaths.flat());
  const sensingPorts = getPorts(position.sensingPorts);
  const blockedPorts = difference(spool.ports, [...openPorts, ...seatedPorts, ...sensingPorts]);
  return [
    position.flowPaths.map((ids) => drawFlowPath(getPorts(ids), position)),
    blockedPorts.map((port) => moveToPort(drawPath("M0 20 V10 M-5 10 H5"), port)),
    seatedPorts.map(drawSeatedPort),
    sensingPorts.map((port) => drawSensingLine(port, openPorts)),
    getPorts(position.throttledPorts).map((port) =>
      moveToPort(drawPath("M-5 5 A8 8 0 0 1 -5 17 M5 5 A8 8 0 0 0 5 17"), port),
    ),
  ];
}

/** Draws the boxes of `spool` and their flow paths, without port stubs. */
export function drawSpool(spool: Spool): Drawing {
  const { left, right } = getSpoolEnds(spool);
  const boxes = spool.positions.map((position, index) => {
    const boxLeft = left + index * spool.boxWidth;
    return [
      index > 0 ? drawLine([boxLeft, -HALF_HEIGHT], [boxLeft, HALF_HEIGHT]) : [],
      translateDrawing(drawPosition(spool, position), [boxLeft + spool.boxWidth / 2, 0]),
    ];
  });
  return [drawRectangle([left, -HALF_HEIGHT], [right, HALF_HEIGHT]), boxes];
}

/** The two lines that mark a spool as infinitely positionable. */
export function drawProportionalRails(spool: Spool): Drawing {
  const { left, right } = getSpoolEnds(spool);
  return [-RAIL_OFFSET, RAIL_OFFSET].map((y) => drawLine([left, y], [right, y]));
}
