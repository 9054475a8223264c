import { definePort, defineSymbol } from "../../define-symbol";
import { drawPath } from "../../drawing/shapes";
import { translateDrawing } from "../../drawing/transforms";
import { drawBarrel, drawPiston, drawRod } from "../../primitives/barrel";

export const INTENSIFIER = defineSymbol({
  key: "intensifier",
  category: "actuator",
  name: "intensifier",
  aliases: ["booster", "pressure multiplier"],
  ports: [
    definePort("A", ["A", "A"], [-40, 20], [-40, 40]),
    definePort("B", ["B", "B"], [0, 20], [0, 40]),
    definePort("OUT", ["P", "OUT"], [50, 0], [70, 0]),
  ],
  behavior: { roles: { load: ["A", "B", "OUT"] } },
  drawing: [
    translateDrawing(drawBarrel({ length: 60 }), [-20, 0]),
    [drawPiston(-30, -20), drawRod(-20, 30)],
    drawPath("M10 -10 H50 V10 H10"),
  ],
});
