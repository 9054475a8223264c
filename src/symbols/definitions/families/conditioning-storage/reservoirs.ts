import { definePort, defineSymbol, type PortSource } from "../../define-symbol";
import type { Drawing } from "../../drawing/elements";
import { drawPath, drawRectangle } from "../../drawing/shapes";
import { translateDrawing } from "../../drawing/transforms";
import { drawBreather, drawFilter, STRAINER_RADIUS } from "../../primitives/diamond";
import { drawLevelGauge } from "../../primitives/instruments";
import { drawSmallTank, drawTank } from "../../primitives/tank";
import { drawGasTriangle } from "../../primitives/triangle";

/** The return and drain lines, which enter from `portY` and end at `lineEndY`. */
function defineReturnPorts(lineEndY: number, portY: number): PortSource[] {
  return [
    definePort("IN", ["T", "RET"], [0, lineEndY], [0, portY]),
    definePort("L", ["L", "DR"], [50, lineEndY], [50, portY], "drain"),
  ];
}

function defineSuctionPort(lineEndY: number, portY: number): PortSource {
  return definePort("OUT", ["S", "SUCT"], [-50, lineEndY], [-50, portY]);
}

/** The two short strokes are the free surface mark, which distinguishes the line from a lid. */
function drawOilLevel(halfWidth: number, y: number): Drawing {
  return drawPath(`M${-halfWidth} ${y} H${halfWidth} M17 ${y + 4} h16 m-12 4 h8`);
}

const RESERVOIR_BEHAVIOR = { roles: { tank: ["OUT", "IN", "L"], optional: ["OUT", "IN", "L"] } };

const OPEN_RESERVOIR = [drawTank([-80, -20], [80, 30]), drawOilLevel(80, -5)];

export const RESERVOIR = defineSymbol({
  key: "reservoir",
  category: "conditioningStorage",
  name: "reservoir",
  aliases: ["tank", "oil tank", "sump", "vented reservoir"],
  ports: [defineSuctionPort(20, -40), ...defineReturnPorts(20, -40)],
  behavior: RESERVOIR_BEHAVIOR,
  drawing: OPEN_RESERVOIR,
});

export const RESERVOIR_OVERHEAD = defineSymbol({
  key: "reservoir-overhead",
  category: "conditioningStorage",
  name: "reservoir, bottom outlet",
  aliases: ["flooded suction", "overhead tank", "prefill tank"],
  ports: [defineSuctionPort(30, 50), ...defineReturnPorts(20, -40)],
  behavior: RESERVOIR_BEHAVIOR,
  drawing: OPEN_RESERVOIR,
});

const BAFFLE = drawPath("M-17 50 V-8");

export const RESERVOIR_EQUIPPED = defineSymbol({
  key: "reservoir-equipped",
  category: "conditioningStorage",
  name: "reservoir, with strainer and breather",
  aliases: ["complete tank", "tank assembly", "tank with sight glass"],
  ports: [defineSuctionPort(-5, -100), ...defineReturnPorts(40, -100)],
  behavior: RESERVOIR_BEHAVIOR,
  drawing: [
    [drawRectangle([-120, -40], [120, 50]), drawOilLevel(120, -20), BAFFLE],
    [translateDrawing(drawFilter(STRAINER_RADIUS), [-50, 15]), drawPath("M-50 35 V42", "working")],
    [translateDrawing(drawBreather(14), [-100, -60]), drawPath("M-100 -46 V-40", "working")],
    [translateDrawing(drawLevelGauge(), [150, 0]), drawPath("M120 0 H130", "working")],
  ],
});

export const RESERVOIR_PRESSURIZED = defineSymbol({
  key: "reservoir-pressurized",
  category: "conditioningStorage",
  name: "reservoir, pressurized",
  aliases: ["sealed tank", "closed reservoir"],
  ports: [defineSuctionPort(20, -50), ...defineReturnPorts(20, -50)],
  behavior: RESERVOIR_BEHAVIOR,
  drawing: [
    drawPath("M-60 -30 H60 A30 30 0 0 1 60 30 H-60 A30 30 0 0 1 -60 -30 Z"),
    drawOilLevel(90, 0),
    drawGasTriangle([-25, -10], 12, "down"),
  ],
});

export const TANK_RETURN = defineSymbol({
  key: "tank-return",
  category: "conditioningStorage",
  name: "tank return",
  aliases: ["to tank", "return to tank", "drain to tank", "small tank", "suction line", "return line"],
  notation: "tankReturn",
  ports: [definePort("IN", ["", ""], [0, 6], [0, -30])],
  behavior: { roles: { tank: ["IN"] } },
  drawing: drawSmallTank(),
});

export const TANK_RETURN_ABOVE_LEVEL = defineSymbol({
  key: "tank-return-above-level",
  category: "conditioningStorage",
  name: "tank return, above oil level",
  aliases: ["free drain", "gravity drain"],
  notation: "tankReturn",
  ports: [definePort("IN", ["", ""], [0, -10], [0, -30])],
  behavior: { roles: { tank: ["IN"] } },
  drawing: drawSmallTank(),
});
