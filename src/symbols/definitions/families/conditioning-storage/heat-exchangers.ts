import { OPEN_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawCircle, drawLetter, drawPath, drawRectangle } from "../../drawing/shapes";
import { flipDrawing, rotateDrawing, translateDrawing } from "../../drawing/transforms";
import { drawBypass, SPRING_CHECK_ELEMENT } from "../../primitives/check";
import { DIAMOND_RADIUS, drawCooler, drawHeater } from "../../primitives/diamond";
import { drawLineArrowhead } from "../../primitives/throttle";
import { defineConditionerPorts } from "../inline-ports";

const DIAMOND_PORTS = defineConditionerPorts(DIAMOND_RADIUS, 50);

export const COOLER = defineSymbol({
  key: "cooler",
  category: "conditioningStorage",
  name: "cooler",
  aliases: ["heat exchanger", "oil cooler", "radiator"],
  ports: DIAMOND_PORTS,
  behavior: OPEN_BEHAVIOR,
  drawing: drawCooler(),
});

export const COOLER_BYPASS = defineSymbol({
  key: "cooler-bypass",
  category: "conditioningStorage",
  name: "cooler, with bypass",
  aliases: ["cold start bypass", "oil cooler with check"],
  ports: defineConditionerPorts(DIAMOND_RADIUS, 70),
  behavior: OPEN_BEHAVIOR,
  drawing: [drawRectangle([-70, -50], [40, 50]), drawCooler(), drawBypass(SPRING_CHECK_ELEMENT, -50, 40)],
});

const FAN_BLADE = drawPath("M0 -3 C-14 -32 14 -32 0 -3");

export const COOLER_FAN = defineSymbol({
  key: "cooler-fan",
  category: "conditioningStorage",
  name: "cooler, with fan",
  aliases: ["air blast", "air cooled", "fan cooler"],
  ports: defineConditionerPorts(DIAMOND_RADIUS, 60),
  behavior: OPEN_BEHAVIOR,
  drawing: [
    drawRectangle([-105, -40], [40, 40]),
    drawCooler(),
    translateDrawing([FAN_BLADE, flipDrawing(FAN_BLADE)], [-45, 0]),
    drawPath("M-65.3 -3 H-41 V3 H-65.3"),
    [drawCircle([-80, 0], 15), drawLetter("M", [-80, 0])],
  ],
});

export const COOLER_WATER = defineSymbol({
  key: "cooler-water",
  category: "conditioningStorage",
  name: "cooler, water cooled",
  aliases: ["shell and tube", "plate cooler", "water oil heat exchanger"],
  ports: [
    ...DIAMOND_PORTS,
    definePort("WATER_IN", ["W1", "W1"], [18, -10], [70, -10]),
    definePort("WATER_OUT", ["W2", "W2"], [18, 10], [70, 10]),
  ],
  behavior: { ...OPEN_BEHAVIOR, roles: { optional: ["WATER_IN", "WATER_OUT"] } },
  drawing: [
    drawCooler(),
    translateDrawing(rotateDrawing(drawLineArrowhead([0, 0]), -90), [34, -10]),
    translateDrawing(rotateDrawing(drawLineArrowhead([0, 0]), 90), [48, 10]),
  ],
});

export const HEATER = defineSymbol({
  key: "heater",
  category: "conditioningStorage",
  name: "heater",
  aliases: ["tank heater", "immersion heater", "oil preheater"],
  ports: DIAMOND_PORTS,
  // An immersion heater has no lines.
  behavior: { ...OPEN_BEHAVIOR, roles: { optional: ["IN", "OUT"] }, isTankAccessory: true },
  drawing: drawHeater(),
});
