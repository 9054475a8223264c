import { buildPumpCircuit, PUMP } from "@test/pump-circuit";
import { addMarqueeSymbols, createDrag, getDraggedLabelOffset, moveDrag } from "./drag-state";

const SYMBOL_DRAG = createDrag({ kind: "symbols", symbolIds: ["pump"] }, { x: 103, y: 107 });

test("a symbol's offset snaps to the grid wherever it was grabbed", () => {
  expect(moveDrag(SYMBOL_DRAG, { x: 131, y: 94 }).offset).toEqual({ x: 30, y: -10 });
});

test("a movement within one grid step keeps the drag's identity", () => {
  expect(moveDrag(SYMBOL_DRAG, { x: 107, y: 104 })).toBe(SYMBOL_DRAG);
});

test("a label moves off the grid, and its offset is relative to its symbol", () => {
  const target = { kind: "label", symbol: PUMP, bounds: { x: PUMP.x + 40, y: PUMP.y - 8, width: 20, height: 16 } };

  const { offset } = moveDrag(createDrag(target, { x: 0, y: 0 }), { x: 13.2, y: -4.1 });

  expect(getDraggedLabelOffset(target, offset)).toEqual({ x: 53, y: -12 });
});

test("a marquee adds each symbol that it overlaps to the selection", () => {
  const drag = moveDrag(createDrag({ kind: "marquee" }, { x: 500, y: 220 }), { x: 300, y: 0 });

  expect(addMarqueeSymbols(buildPumpCircuit().sheets[0], drag, ["valve"])).toEqual(["valve", "cylinder"]);
});
