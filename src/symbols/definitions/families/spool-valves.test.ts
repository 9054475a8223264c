import { chunk, meanBy } from "es-toolkit";
import { containsPoint, expandBox } from "@/geometry/box";
import { getSymbolDefinition } from "@/symbols/library";
import { formatPortGroups, isNear, passesThrough, traceConnectedPorts } from "@test/artwork-tracing";
import { convertPathToSegments } from "../path-data";
import { getSpool, SPOOLS } from "../spools/spool-list";

function getCentroid(points) {
  return { x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) };
}

/** Reads the generated artwork inside each box of a valve, from left to right. */
function readBoxes(spool, operatorKey) {
  const { artwork } = getSymbolDefinition(`valve-${spool.key}-${operatorKey}`);
  const triangles = chunk(convertPathToSegments(artwork.solid), 3).map((edges) => edges.map(([start]) => start));
  return spool.positions.map((_position, index) => {
    const centerX = (index - spool.normalPosition) * spool.boxWidth;
    const interior = expandBox({ x: centerX - spool.boxWidth / 2, y: -20, width: spool.boxWidth, height: 40 }, -0.5);
    const isInside = (points) => containsPoint(interior, getCentroid(points));
    return {
      ports: spool.ports.map(({ id, x, side }) => ({ id, x: centerX + x, y: side === "top" ? -20 : 20 })),
      lines: convertPathToSegments(artwork.outline).filter(isInside),
      // Each is a segment from the tip to the centroid, where the shaft ends.
      arrowheads: triangles.filter(isInside).map((corners) => [corners[0], getCentroid(corners)]),
      junctions: artwork.junctions.filter((junction) => isInside([junction])),
    };
  });
}

function findPortIds(box, predicate) {
  return new Set(box.ports.filter(predicate).map(({ id }) => id));
}

const COMBINATIONS = SPOOLS.flatMap((spool) => spool.operatorKeys.map((operatorKey) => [spool.key, operatorKey]));

describe.each(COMBINATIONS)("valve-%s-%s", (spoolKey, operatorKey) => {
  const spool = getSpool(spoolKey);
  const boxes = readBoxes(spool, operatorKey);

  test("the lines in each box connect exactly the ports of its flow paths", () => {
    const groups = boxes.map((box) => traceConnectedPorts(box.ports, [...box.lines, ...box.arrowheads], box.junctions));

    expect(groups).toEqual(spool.positions.map(({ flowPaths }) => formatPortGroups(flowPaths)));
  });

  test("arrowheads touch exactly the outlets of the two-port flow paths", () => {
    const expectedIds = spool.positions.map(
      ({ flowPaths, isBidirectional }) =>
        new Set(flowPaths.filter((ids) => ids.length === 2).flatMap((ids) => (isBidirectional ? ids : ids[1]))),
    );

    const ids = boxes.map((box) => findPortIds(box, (port) => box.arrowheads.some(([tip]) => isNear(tip, port))));

    expect(ids).toEqual(expectedIds);
  });

  test("a port has a blocked-port bar unless it is in a flow path or seated", () => {
    const expectedIds = spool.positions.map(({ flowPaths, seatedPorts = [] }) => {
      // The check of a 2-way poppet lies between both ports.
      if (spool.ports.length === 2 && seatedPorts.length > 0) return new Set();
      return findPortIds(spool, ({ id }) => ![...flowPaths.flat(), ...seatedPorts].includes(id));
    });
    const isBarOf = ({ x, y }, line) => [-5, 5].every((offset) => passesThrough(line, { x: x + offset, y: y / 2 }));

    const ids = boxes.map((box) => findPortIds(box, (port) => box.lines.some((line) => isBarOf(port, line))));

    expect(ids).toEqual(expectedIds);
  });

  test("a box has a junction dot only where a flow path joins three or more ports", () => {
    expect(boxes.map((box) => box.junctions.length > 0)).toEqual(
      spool.positions.map(({ flowPaths }) => flowPaths.some((ids) => ids.length > 2)),
    );
  });

  test("the ports are on the normal box", () => {
    const { ports } = getSymbolDefinition(`valve-${spoolKey}-${operatorKey}`);

    expect(ports.slice(0, spool.ports.length)).toMatchObject(
      boxes[spool.normalPosition].ports.map(({ id, x, y }) => ({ id, x, y: 2 * y })),
    );
  });
});

test.each(SPOOLS)("no arrow of spool $key leaves T or arrives at P", ({ positions }) => {
  const arrows = positions.flatMap(({ flowPaths }) => flowPaths).filter((ids) => ids.length === 2);

  expect(arrows.filter(([inletId, outletId]) => inletId === "T" || outletId === "P")).toEqual([]);
});

test("the seat of a closed 2-way poppet opens toward P, so that pressure at P holds the ball on it", () => {
  const [, closedBox] = readBoxes(getSpool("2-2-poppet-normally-closed"), "solenoid-spring");
  const seatArmEnd = { id: "seat", x: 10, y: 4 };

  expect(traceConnectedPorts([...closedBox.ports, seatArmEnd], closedBox.lines, [])).toEqual(["A seat"]);
});
