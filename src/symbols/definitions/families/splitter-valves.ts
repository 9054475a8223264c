import type { HydraulicBehavior } from "@/symbols/behavior";
import { definePort, defineSymbol } from "../define-symbol";
import type { Coordinates, Drawing } from "../drawing/elements";
import { drawJunctions, drawPath, drawRectangle } from "../drawing/shapes";
import { flipDrawing, translateDrawing } from "../drawing/transforms";
import { drawCenteringSpring, drawDetent, drawLever } from "../primitives/operators";
import { drawReliefBranch } from "../primitives/relief-branch";
import type { Spool } from "../primitives/spool";
import { drawOperatedSpool } from "../primitives/spool-valve";
import { drawOilTriangle } from "../primitives/triangle";
import { CENTERED_LEVER_END, type EndFace } from "../spools/operator-list";
import { getSpool } from "../spools/spool-list";
import { deriveSpoolPaths } from "../spools/spool-paths";
import { CROSSED_POSITION, PARALLEL_POSITION } from "../spools/spool-source";

const SUPPLY_PORTS = [
  definePort("P", ["P", "IN"], [-10, 20], [-10, 160]),
  definePort("T", ["T", "OUT"], [80, 90], [80, 160]),
];

const SPLITTER_BEHAVIOR: HydraulicBehavior = {
  paths: { ...deriveSpoolPaths(getSpool("4-3-tandem")), relief: [["P", "T"]] },
};

function drawInletRelief(): Drawing {
  return [
    drawPath("M10 20 V32 H80 V90", "working"),
    drawReliefBranch({ inletX: -10, outletX: 80, centerX: 40, y: 90 }),
  ];
}

/** The detent is above the spring, where the pilot line that releases it can reach its tick. */
function createDetentEnd(notchOffset: number): EndFace {
  return { upper: drawDetent([notchOffset]), lower: flipDrawing(drawCenteringSpring()) };
}

/** The pilot line from `source`, a point on a work line, to the detent's tick at `tickX`. */
function drawDetentRelease(tickX: number, source: Coordinates): Drawing {
  const [sourceX, sourceY] = source;
  return [
    drawOilTriangle([tickX, -21], 9, "down"),
    drawPath(`M${tickX} -28 V${sourceY} H${sourceX}`, "pilot"),
    drawJunctions(source),
  ];
}

export const LOG_SPLITTER_VALVE = defineSymbol({
  key: "valve-log-splitter",
  category: "directionalValve",
  name: "valve, log splitter, return detent",
  aliases: ["kick-out", "auto return", "pressure release detent"],
  ports: [
    ...SUPPLY_PORTS,
    definePort("A", ["A", "A"], [-10, -20], [-10, -80]),
    definePort("B", ["B", "B"], [10, -20], [10, -80]),
  ],
  behavior: SPLITTER_BEHAVIOR,
  drawing: [
    drawRectangle([-120, -60], [100, 140]),
    drawOperatedSpool(getSpool("4-3-tandem"), { left: CENTERED_LEVER_END, right: createDetentEnd(1) }),
    drawDetentRelease(70, [10, -43]),
    drawInletRelief(),
  ],
});

/**
 * Both spools are in their detents while the cylinder extends, and the retract spool then connects A to its return.
 * That return (R) therefore passes through this spool, which blocks it until the stroke ends.
 */
const EXTEND_SPOOL: Spool = {
  boxWidth: 80,
  ports: [
    { id: "P", side: "bottom", x: -10 },
    { id: "T", side: "bottom", x: 10 },
    { id: "N", side: "top", x: -30 },
    { id: "R", side: "top", x: -10 },
    { id: "A", side: "top", x: 10 },
    { id: "B", side: "top", x: 30 },
  ],
  positions: [
    PARALLEL_POSITION,
    {
      flowPaths: [
        ["P", "N"],
        ["R", "T"],
      ],
    },
  ],
  normalPosition: 1,
};

const RETRACT_SPOOL: Spool = { ...getSpool("4-2-tandem"), positions: [CROSSED_POSITION, { flowPaths: [["P", "T"]] }] };

/** The pilot line that releases the detent comes from a horizontal work line at y = -50. */
function drawCycleSpool(spool: Spool): Drawing {
  const tickX = spool.boxWidth / 2 + 20;
  return [
    drawOperatedSpool(spool, { left: { lower: drawLever() }, right: createDetentEnd(-1) }),
    drawDetentRelease(tickX, [tickX, -50]),
  ];
}

export const AUTO_CYCLE_VALVE = defineSymbol({
  key: "valve-auto-cycle",
  category: "directionalValve",
  name: "valve, auto-cycle",
  aliases: ["firewood processor", "autocycle", "compactor valve"],
  ports: [
    ...SUPPLY_PORTS,
    definePort("B", ["B", "B"], [100, -150], [120, -150]),
    definePort("A", ["A", "A"], [100, -50], [120, -50]),
  ],
  behavior: SPLITTER_BEHAVIOR,
  drawing: [
    drawRectangle([-170, -180], [100, 140]),
    drawCycleSpool(EXTEND_SPOOL),
    translateDrawing(drawCycleSpool(RETRACT_SPOOL), [-20, -100]),
    drawPath("M-30 -20 V-80 M-10 -20 V-80", "working"),
    [drawPath("M10 -20 V-50 H100 M-30 -120 V-165 H80 V-50", "working"), drawJunctions([80, -50])],
    [drawPath("M-10 -120 V-150 H100 M30 -20 V-68 H50 V-150", "working"), drawJunctions([50, -150])],
    drawInletRelief(),
  ],
});
