import { containsPoint } from "@/geometry/box";
import { repairRoutes } from "@/routing/repair-routes";
import { buildScene } from "@/scene/build-scene";
import { formatPolyline } from "@/scene/path-data";
import { PUMP } from "@test/pump-circuit";
import { readReferenceCircuit } from "@test/reference-circuits";
import { getPortPoint } from "@test/symbol-points";
import { buildTouchContext, getDesignatorBounds } from "@test/touch-context";
import { createDragPreview } from "./drag-preview";
import { createDrag } from "./drag-state";

function createPreview(target, { sheet, scene } = buildTouchContext()) {
  return createDragPreview({ sheet, scene, convention: "ISO" }, createDrag(target, { x: 0, y: 0 }));
}

describe("moving a symbol", () => {
  const preview = createPreview({ kind: "symbols", symbolIds: ["pump"] });

  test("takes the symbol and its lines out of the static items", () => {
    expect(preview.staticItems.map((item) => item.symbolId)).not.toContain("pump");
    expect(preview.staticItems.flatMap((item) => item.connectionIds ?? []).sort()).toEqual(["extend", "retract"]);
  });

  test("draws each of its lines to the moved port", () => {
    const [pressureLine, returnLine] = preview.getFrame({ x: -200, y: 50 }).lineItems;
    const movedPump = { ...PUMP, x: PUMP.x - 200, y: PUMP.y + 50 };

    expect(containsPoint(pressureLine.bounds, getPortPoint(movedPump, "P"))).toBe(true);
    expect(containsPoint(returnLine.bounds, getPortPoint(movedPump, "S"))).toBe(true);
  });

  test("shows guides only while a port is aligned with a port of another symbol", () => {
    expect(preview.getFrame({ x: 20, y: 0 }).guides).toContainEqual({
      start: { x: 310, y: 390 },
      end: expect.objectContaining({ x: 310, y: 280 }),
    });
    expect(preview.getFrame({ x: 10, y: 0 }).guides).toEqual([]);
  });

  test("keeps drawing the other lines of its net", () => {
    const project = readReferenceCircuit("log-splitter");
    const sheet = repairRoutes(project.sheets[0]);
    const scene = buildScene({ ...project, sheets: [sheet] }, sheet.id);
    const getSymbolId = (designator) => sheet.symbols.find((symbol) => symbol.designator === designator).id;
    const pressureLine = sheet.connections.find(({ fromSymbolId }) => fromSymbolId === getSymbolId("P1"));

    const { staticItems } = createPreview({ kind: "symbols", symbolIds: [getSymbolId("G1")] }, { sheet, scene });

    expect(staticItems.map((item) => item.paths[0]?.pathData)).toContain(formatPolyline(pressureLine.route));
  });
});

test("moving a label leaves its symbol in the static items", () => {
  const { movedItems, staticItems } = createPreview({
    kind: "label",
    symbol: PUMP,
    bounds: getDesignatorBounds("pump"),
  });

  expect(movedItems.flatMap((item) => item.texts.map(({ text }) => text))).toEqual(["P1"]);
  expect(staticItems.map((item) => item.symbolId)).toContain("pump");
});

test("moving a bend draws the line from port to port through it", () => {
  const connection = buildTouchContext().sheet.connections.find(({ id }) => id === "retract");
  const preview = createPreview({ kind: "bend", connection, bends: connection.bends, bendIndex: 0 });

  const { bends, lineItems } = preview.getFrame({ x: 100, y: 0 });

  expect(bends).toEqual([{ x: 440, y: 160 }]);
  expect(lineItems[0].paths[0].pathData).toMatch(/^M310 200.*L440 160.*L340 120$/);
});
