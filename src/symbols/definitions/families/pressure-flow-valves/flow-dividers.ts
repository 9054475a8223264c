import { createBranchPaths, DIVIDER_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol, type SymbolSource } from "../../define-symbol";
import type { Drawing } from "../../drawing/elements";
import { drawJunctions, drawLine, drawPath, drawRectangle } from "../../drawing/shapes";
import { flipDrawing, translateDrawing } from "../../drawing/transforms";
import { drawCouplingShaft, drawMotor } from "../../primitives/machine";
import { drawCompensationArrowhead, drawThrottle } from "../../primitives/throttle";
import { defineNumberedOutlets } from "../inline-ports";

const DIVIDER_INLET = definePort("IN", ["P", "IN"], [0, 40], [0, 70]);

const SPOOL_DIVIDER_PORTS = [DIVIDER_INLET, ...defineNumberedOutlets([-20, 20], [0, -70])];

function drawSpoolDivider(arrowheads: Drawing): Drawing {
  return [
    drawRectangle([-40, -50], [40, 50]),
    drawPath("M-20 0 V40 H20 V0", "working"),
    drawJunctions([0, 40]),
    [-20, 20].map((x) => translateDrawing([drawThrottle(), arrowheads], [x, -5])),
  ];
}

export const FLOW_DIVIDER = defineSymbol({
  key: "flow-divider",
  category: "pressureFlowValve",
  name: "flow divider, spool",
  aliases: ["proportional divider", "splitter", "50/50"],
  ports: SPOOL_DIVIDER_PORTS,
  behavior: DIVIDER_BEHAVIOR,
  drawing: drawSpoolDivider(drawCompensationArrowhead()),
});

export const FLOW_DIVIDER_COMBINER = defineSymbol({
  key: "flow-divider-combiner",
  category: "pressureFlowValve",
  name: "flow divider-combiner",
  aliases: ["synchronizing valve", "50/50", "equalizer", "differential lock"],
  ports: SPOOL_DIVIDER_PORTS,
  behavior: DIVIDER_BEHAVIOR,
  drawing: drawSpoolDivider([drawCompensationArrowhead(), flipDrawing(drawCompensationArrowhead())]),
});

/** `offsets` lists the x coordinates of the sections, which are 60 apart and symmetric about the inlet. */
function buildGearDivider(offsets: readonly number[]): Pick<SymbolSource, "ports" | "behavior" | "drawing"> {
  const outerX = Math.max(...offsets);
  const innerOffsets = offsets.slice(1, -1);
  const outlets = defineNumberedOutlets(offsets, [-20, -50]);
  const outletIds = outlets.map(({ port }) => port.id);
  return {
    ports: [DIVIDER_INLET, ...outlets],
    behavior: { paths: { partial: createBranchPaths("IN", outletIds) } },
    drawing: [
      drawRectangle([-outerX - 30, -30], [outerX + 30, 50]),
      offsets.map((x) => translateDrawing(flipDrawing(drawMotor(20)), [x, 0])),
      offsets.slice(1).map((x) => drawCouplingShaft(x - 40, x - 20)),
      drawPath(`M${-outerX} 20 V40 H${outerX} V20`, "working"),
      innerOffsets.map((x) => [drawLine([x, 20], [x, 40], "working"), drawJunctions([x, 40])]),
      drawJunctions([0, 40]),
    ],
  };
}

export const FLOW_DIVIDER_GEAR_2 = defineSymbol({
  key: "flow-divider-gear-2",
  category: "pressureFlowValve",
  name: "flow divider, gear, 2 sections",
  aliases: ["rotary divider", "geared divider"],
  ...buildGearDivider([-30, 30]),
});

export const FLOW_DIVIDER_GEAR_4 = defineSymbol({
  key: "flow-divider-gear-4",
  category: "pressureFlowValve",
  name: "flow divider, gear, 4 sections",
  aliases: ["rotary divider", "four post lift", "leveling"],
  ...buildGearDivider([-90, -30, 30, 90]),
});
