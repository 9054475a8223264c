import type { HydraulicBehavior } from "@/symbols/behavior";
import { PASSIVE_BEHAVIOR } from "../behaviors";
import { definePort, defineSymbol, type PortLabels, type PortSource } from "../define-symbol";
import { drawDoubleArcArrow } from "../drawing/arrows";
import type { Drawing } from "../drawing/elements";
import { drawCircle, drawJunctions, drawPath } from "../drawing/shapes";
import { mirrorDrawing, rotateDrawing, translateDrawing } from "../drawing/transforms";
import { CHECK_ELEMENT } from "../primitives/check";

const NO_LABELS: PortLabels = ["", ""];
const THROUGH_BEHAVIOR: HydraulicBehavior = { paths: { open: [["P", "A1"]] } };

function defineInlinePorts(bodyHalfWidth: number, portX: number): PortSource[] {
  return [
    definePort("P", NO_LABELS, [-bodyHalfWidth, 0], [-portX, 0]),
    definePort("A1", NO_LABELS, [bodyHalfWidth, 0], [portX, 0]),
  ];
}

/** The left half, from the ball at x = -21 to the joint at x = 0. Line pressure holds the ball on its seat. */
function drawCouplerCheck(): Drawing {
  return [translateDrawing(rotateDrawing(CHECK_ELEMENT.drawing, -90), [-16, 0]), drawPath("M-8 0 H0", "working")];
}

function drawConnectorFlag(): Drawing {
  return drawPath("M-20 -10 H10 L20 0 L10 10 H-20 Z");
}

export const FITTINGS = [
  defineSymbol({
    key: "hose",
    category: "manifold",
    name: "hose",
    aliases: ["flexible line", "hose assembly", "whip"],
    ports: defineInlinePorts(20, 40),
    behavior: THROUGH_BEHAVIOR,
    drawing: [drawPath("M-20 0 A22.67 22.67 0 0 0 20 0", "working"), drawJunctions([-20, 0], [20, 0])],
  }),
  defineSymbol({
    key: "quick-coupler",
    category: "manifold",
    name: "coupler, quick, connected",
    aliases: ["quick disconnect", "qd", "flat face", "ag coupler", "quick connect"],
    ports: defineInlinePorts(21, 40),
    behavior: THROUGH_BEHAVIOR,
    drawing: [drawCouplerCheck(), mirrorDrawing(drawCouplerCheck()), drawPath("M0 -5 V5")],
  }),
  defineSymbol({
    key: "quick-coupler-half",
    category: "manifold",
    name: "coupler, quick, half",
    aliases: ["remote outlet", "auxiliary coupler", "disconnected", "qd nipple"],
    ports: [definePort("P", NO_LABELS, [-21, 0], [-40, 0])],
    behavior: { roles: { coupling: ["P"] } },
    drawing: [drawCouplerCheck(), drawPath("M10 -5 H0 V5 H10")],
  }),
  defineSymbol({
    key: "plug",
    category: "manifold",
    name: "plug or cap",
    aliases: ["plugged port", "blank", "blocked port", "cap"],
    ports: [definePort("P", NO_LABELS, [0, 0], [-20, 0])],
    behavior: { roles: { plug: ["P"] } },
    drawing: drawPath("M-5 -5 L5 5 M-5 5 L5 -5"),
  }),
];

export const OFF_SHEET_CONNECTORS = [
  defineSymbol({
    key: "off-sheet-connector-outgoing",
    category: "manifold",
    name: "connector, to other sheet",
    aliases: ["off-sheet", "off page", "continuation", "goes to"],
    notation: "outgoingConnector",
    ports: [definePort("P", NO_LABELS, [-20, 0], [-40, 0])],
    behavior: PASSIVE_BEHAVIOR,
    drawing: drawConnectorFlag(),
  }),
  defineSymbol({
    key: "off-sheet-connector-incoming",
    category: "manifold",
    name: "connector, from other sheet",
    aliases: ["off-sheet", "off page", "continuation", "comes from"],
    notation: "incomingConnector",
    ports: [definePort("P", NO_LABELS, [20, 0], [40, 0])],
    behavior: PASSIVE_BEHAVIOR,
    drawing: drawConnectorFlag(),
  }),
];

export const SWIVEL = defineSymbol({
  key: "swivel",
  category: "manifold",
  name: "swivel joint",
  aliases: ["rotary union", "live swivel", "hose reel"],
  ports: defineInlinePorts(10, 30),
  behavior: THROUGH_BEHAVIOR,
  drawing: [drawCircle([0, 0], 10), rotateDrawing(drawDoubleArcArrow(20, 55), -90)],
});
