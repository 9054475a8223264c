import { PUMP_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawJunctions, drawPath, drawRectangle } from "../../drawing/shapes";
import { translateDrawing } from "../../drawing/transforms";
import { drawPump, drawShaft } from "../../primitives/machine";
import { drawRelief } from "../../primitives/pressure-box";
import { drawSpoolValve } from "../../primitives/spool-valve";

export const PUMP_DUMP = defineSymbol({
  key: "pump-dump",
  category: "pump",
  name: "pump, dump, with hoist valve",
  aliases: ["wet kit", "wet line", "dump truck pump", "tipper"],
  ports: [
    definePort("P", ["A", "A"], [-30, -70], [-30, -110]),
    definePort("S", ["S", "IN"], [-30, 80], [-30, 120]),
    definePort("T", ["T", "TANK"], [60, 70], [60, 120]),
  ],
  // A two-line installation plugs T and returns the oil through S.
  behavior: { roles: { ...PUMP_BEHAVIOR.roles, optional: ["T"] } },
  drawing: [
    drawRectangle([-140, -85], [135, 100]),
    translateDrawing([drawPump(), drawShaft(-30, -130)], [-30, 50]),
    translateDrawing(drawSpoolValve("3-3-tandem", "lever-centered"), [-20, -50]),
    translateDrawing(drawRelief(), [60, 50]),
    drawPath("M-30 20 V-30 M-30 2 H60 V30 M-10 -30 V-15 H122 V88 H60", "working"),
    drawJunctions([-30, 2], [60, 88]),
  ],
});
