import { createOpposedPaths } from "../behaviors";
import { defineSymbol } from "../define-symbol";
import type { Drawing } from "../drawing/elements";
import { drawJunctions, drawPath } from "../drawing/shapes";
import { flipDrawing, mirrorDrawing, scaleDrawing, translateDrawing } from "../drawing/transforms";
import { CHECK_ELEMENT, SPRING_CHECK_ELEMENT } from "../primitives/check";
import { drawInline } from "../primitives/inline";
import {
  createPassagePaths,
  createPlate,
  type Passage,
  PASSAGE_OFFSETS,
  PASSAGES,
  PLATE_VALVE_SCALE,
} from "../primitives/plate";
import {
  drawAdjustableSpring,
  drawClosedPressureBox,
  drawPilotLoop,
  drawReducingValve,
} from "../primitives/pressure-box";
import { drawReliefBranch } from "../primitives/relief-branch";
import { drawAdjustableThrottle } from "../primitives/throttle";

const SANDWICH_ALIASES = ["modular valve", "stack valve"];

const WORK_PASSAGE_PATHS = createPassagePaths(["A", "B"]);

/** Repeats the components of passage A in passage B. */
function drawBothWorkPassages(passageA: Drawing): Drawing {
  return [passageA, mirrorDrawing(passageA)];
}

function drawPassageRelief(inlet: Passage, outlet: Passage, { centerX = 0, y = 0 } = {}): Drawing {
  return drawReliefBranch({
    inletX: PASSAGE_OFFSETS[inlet],
    outletX: PASSAGE_OFFSETS[outlet],
    centerX,
    y,
    scale: PLATE_VALVE_SCALE,
  });
}

function drawPilotChecks(): Drawing {
  return drawBothWorkPassages([
    drawPath("M-110 -50 V-38 H-85 V-10 M-110 50 V38 H-85 V30", "working"),
    drawInline(CHECK_ELEMENT, [-85, -10], [-85, 30]),
    [drawPath("M-79 9.5 L-67 -2.5 H-20 L20 -22 H85", "pilot"), drawJunctions([85, -22])],
  ]);
}

/** The throttles meter the direction that the checks block. The valve face is at the top. */
function drawFlowControls(freeDirection: "up" | "down"): Drawing {
  const checkInletY = freeDirection === "up" ? 20 : -20;
  return drawBothWorkPassages([
    drawPath("M-110 -50 V-30 H-58 V-20 M-110 50 V30 H-58 V20 M-93 -30 V30", "working"),
    drawJunctions([-93, -30], [-93, 30]),
    translateDrawing(drawAdjustableThrottle(), [-93, 0]),
    drawInline(CHECK_ELEMENT, [-58, checkInletY], [-58, -checkInletY]),
  ]);
}

function drawPassageReducingValve(): Drawing {
  const valve = scaleDrawing(drawReducingValve(), PLATE_VALVE_SCALE);
  return [
    translateDrawing(valve, [PASSAGE_OFFSETS.P, 0]),
    drawPath("M-40 -50 V-16 M-40 16 V50", "working"),
    drawPath("M-27 16 V31 H40", "drain"),
    drawJunctions([PASSAGE_OFFSETS.T, 31]),
  ];
}

/** The load is at the bottom. The valve is centered on (-55, 0), and its external pilot ends at (-39, -8). */
function drawPassageCounterbalance(): Drawing {
  const valve = [flipDrawing([drawClosedPressureBox(), drawPilotLoop({ edgeY: -10 })]), drawAdjustableSpring()];
  return [
    translateDrawing(scaleDrawing(mirrorDrawing(valve), PLATE_VALVE_SCALE), [-55, 0]),
    drawPath("M-100 -60 H-55 V-16 M-100 60 H-55 V16", "working"),
    drawPath("M-110 -100 V-80 H-100 V10 M-110 100 V80 H-100 V60", "working"),
    drawInline(CHECK_ELEMENT, [-100, 10], [-100, 60]),
    drawJunctions([-100, -60], [-100, 60]),
  ];
}

function drawCounterbalanceValves(): Drawing {
  const pressurePassage = drawPath("M-40 -100 V-80 H-10 V80 H-40 V100", "working");
  const tankPassage = mirrorDrawing(pressurePassage);
  const pilotFromA = [drawPath("M39 -8 H24 V-46 H-55", "pilot"), drawJunctions([-55, -46])];
  const pilotFromB = [drawPath("M-39 -8 H-24 V-31 H55", "pilot"), drawJunctions([55, -31])];
  return [drawBothWorkPassages(drawPassageCounterbalance()), pressurePassage, tankPassage, pilotFromA, pilotFromB];
}

export const SANDWICH_VALVES = [
  defineSymbol({
    key: "sandwich-relief",
    name: "sandwich valve, relief",
    aliases: ["p to t relief", ...SANDWICH_ALIASES],
    ...createPlate({
      height: 100,
      straightPassages: PASSAGES,
      behavior: { paths: { relief: [["P", "T"]] } },
      contents: drawPassageRelief("P", "T"),
    }),
  }),
  defineSymbol({
    key: "sandwich-pilot-check",
    name: "sandwich valve, dual pilot check",
    aliases: ["po check", "lock module", ...SANDWICH_ALIASES],
    ...createPlate({
      height: 100,
      straightPassages: ["P", "T"],
      behavior: { paths: { switched: WORK_PASSAGE_PATHS } },
      contents: drawPilotChecks(),
    }),
  }),
  defineSymbol({
    key: "sandwich-meter-out",
    name: "sandwich valve, dual meter-out",
    aliases: ["flow control", "throttle check", ...SANDWICH_ALIASES],
    ...createPlate({
      height: 100,
      straightPassages: ["P", "T"],
      behavior: { paths: { closable: WORK_PASSAGE_PATHS } },
      contents: drawFlowControls("down"),
    }),
  }),
  defineSymbol({
    key: "sandwich-meter-in",
    name: "sandwich valve, dual meter-in",
    aliases: ["flow control", "throttle check", ...SANDWICH_ALIASES],
    ...createPlate({
      height: 100,
      straightPassages: ["P", "T"],
      behavior: { paths: { closable: WORK_PASSAGE_PATHS } },
      contents: drawFlowControls("up"),
    }),
  }),
  defineSymbol({
    key: "sandwich-reducing",
    name: "sandwich valve, pressure reducing",
    aliases: ["reducer module", ...SANDWICH_ALIASES],
    ...createPlate({
      height: 100,
      straightPassages: ["A", "T", "B"],
      behavior: { paths: { closable: createPassagePaths(["P"]) } },
      contents: drawPassageReducingValve(),
    }),
  }),
  defineSymbol({
    key: "sandwich-counterbalance",
    name: "sandwich valve, dual counterbalance",
    aliases: ["overcenter module", ...SANDWICH_ALIASES],
    ...createPlate({
      height: 200,
      behavior: { paths: { open: createPassagePaths(["P", "T"]), closable: WORK_PASSAGE_PATHS } },
      contents: drawCounterbalanceValves(),
    }),
  }),
  defineSymbol({
    key: "sandwich-crossover-relief",
    name: "sandwich valve, crossover relief",
    aliases: ["cross port relief", "cushion module", ...SANDWICH_ALIASES],
    ...createPlate({
      height: 200,
      straightPassages: PASSAGES,
      behavior: { paths: { relief: createOpposedPaths("A1", "B1") } },
      contents: [drawPassageRelief("A", "B", { y: -40 }), drawPassageRelief("B", "A", { y: 50 })],
    }),
  }),
  defineSymbol({
    key: "sandwich-port-relief",
    name: "sandwich valve, dual port relief",
    aliases: ["work port relief", "a and b to tank", ...SANDWICH_ALIASES],
    ...createPlate({
      height: 100,
      straightPassages: PASSAGES,
      behavior: {
        paths: {
          relief: [
            ["A1", "T"],
            ["B1", "T"],
          ],
        },
      },
      contents: [drawPassageRelief("A", "T", { centerX: -70 }), drawPassageRelief("B", "T", { centerX: 70 })],
    }),
  }),
  defineSymbol({
    key: "sandwich-check",
    name: "sandwich valve, check",
    aliases: ["load check", "p port check", ...SANDWICH_ALIASES],
    ...createPlate({
      height: 60,
      straightPassages: ["A", "T", "B"],
      behavior: { paths: { oneWay: createPassagePaths(["P"]) } },
      contents: drawInline(SPRING_CHECK_ELEMENT, [PASSAGE_OFFSETS.P, 30], [PASSAGE_OFFSETS.P, -30]),
    }),
  }),
];
