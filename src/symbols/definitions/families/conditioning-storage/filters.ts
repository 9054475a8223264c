import { OPEN_BEHAVIOR, TANK_ACCESSORY_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawCircle, drawPath, drawRectangle } from "../../drawing/shapes";
import { flipDrawing, rotateDrawing, translateDrawing } from "../../drawing/transforms";
import { drawBypass, SPRING_CHECK_ELEMENT } from "../../primitives/check";
import { DIAMOND_RADIUS, drawBreather, drawFilter, STRAINER_RADIUS } from "../../primitives/diamond";
import { drawThreeWayBallValve } from "../../primitives/shutoff";
import { defineConditionerPorts } from "../inline-ports";

export const FILTER = defineSymbol({
  key: "filter",
  category: "conditioningStorage",
  name: "filter",
  aliases: ["oil filter", "pressure filter", "inline filter", "element"],
  ports: defineConditionerPorts(DIAMOND_RADIUS, 50),
  behavior: OPEN_BEHAVIOR,
  drawing: drawFilter(),
});

export const STRAINER = defineSymbol({
  key: "strainer",
  category: "conditioningStorage",
  name: "strainer, suction",
  aliases: ["suction screen", "suction filter", "sump strainer", "pickup"],
  ports: defineConditionerPorts(STRAINER_RADIUS, 40),
  behavior: OPEN_BEHAVIOR,
  drawing: drawFilter(STRAINER_RADIUS),
});

const BYPASSED_FILTER = [drawFilter(), drawBypass(SPRING_CHECK_ELEMENT, -50, 40)];

export const FILTER_BYPASS = defineSymbol({
  key: "filter-bypass",
  category: "conditioningStorage",
  name: "filter, with bypass",
  aliases: ["return filter", "spin-on", "tank top filter"],
  ports: defineConditionerPorts(DIAMOND_RADIUS, 70),
  behavior: OPEN_BEHAVIOR,
  drawing: [drawRectangle([-70, -50], [40, 50]), BYPASSED_FILTER],
});

export const FILTER_BYPASS_INDICATOR = defineSymbol({
  key: "filter-bypass-indicator",
  category: "conditioningStorage",
  name: "filter, with bypass and indicator",
  aliases: ["clogging indicator", "dirt alarm", "pressure filter"],
  ports: defineConditionerPorts(DIAMOND_RADIUS, 70),
  behavior: OPEN_BEHAVIOR,
  drawing: [
    drawRectangle([-70, -50], [65, 50]),
    BYPASSED_FILTER,
    translateDrawing([drawCircle([0, 0], 8), rotateDrawing(drawPath("M-8 0 H8 M0 -8 V8"), 45)], [47, 0]),
    drawPath("M47 -8 V-40 H0 M47 8 V40 H0", "pilot"),
  ],
});

const DUPLEX_INLET_HALF = [
  translateDrawing(drawThreeWayBallValve(), [0, 50]),
  drawPath(`M-27 50 H-45 V${DIAMOND_RADIUS} M27 50 H45 V${DIAMOND_RADIUS}`, "working"),
];

const SELECTOR_LINKAGE = drawPath("M-2.5 -43.5 V43.5 M2.5 -43.5 V43.5");

export const FILTER_DUPLEX = defineSymbol({
  key: "filter-duplex",
  category: "conditioningStorage",
  name: "filter, duplex",
  aliases: ["changeover filter", "twin filter"],
  ports: defineConditionerPorts(77, 110),
  behavior: OPEN_BEHAVIOR,
  drawing: [
    drawRectangle([-85, -90], [85, 90]),
    [-45, 45].map((x) => translateDrawing(drawFilter(), [x, 0])),
    [DUPLEX_INLET_HALF, flipDrawing(DUPLEX_INLET_HALF), SELECTOR_LINKAGE],
  ],
});

export const BREATHER = defineSymbol({
  key: "breather",
  category: "conditioningStorage",
  name: "breather, filler",
  aliases: ["filler cap", "vent cap", "tank breather", "desiccant"],
  ports: [definePort("IN", ["", ""], [0, DIAMOND_RADIUS], [0, 50])],
  behavior: TANK_ACCESSORY_BEHAVIOR,
  drawing: drawBreather(),
});
