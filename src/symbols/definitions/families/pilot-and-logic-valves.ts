import { createBranchPaths } from "../behaviors";
import { definePort, defineSymbol } from "../define-symbol";
import { drawArrow } from "../drawing/arrows";
import type { Drawing } from "../drawing/elements";
import { drawCircle, drawJunctions, drawPath, drawRectangle } from "../drawing/shapes";
import { drawSpring } from "../drawing/spring";
import { mirrorDrawing, translateDrawing } from "../drawing/transforms";
import { drawPressureBox } from "../primitives/pressure-box";

/** The left valve at rest: the outlet is open to T and P is blocked. Outlet pressure opposes the spring. */
function drawPilotReducingValve(): Drawing {
  return [
    translateDrawing(drawPressureBox(), [-50, 0]),
    [drawArrow([-70, -10], [-30, -10]), drawPath("M-30 10 H-40 M-40 5 V15")],
    drawSpring([-50, -20], [-50, -45]),
    [drawPath("M-70 -10 H-90 M-50 20 V35 H-90 V-10", "pilot"), drawJunctions([-90, -10])],
  ];
}

function drawRockerLever(): Drawing {
  return [drawPath("M-50 -45 V-52 H-4 M50 -45 V-52 H4 M0 -56 V-79"), drawCircle([0, -52], 4), drawCircle([0, -84], 5)];
}

export const PILOT_AND_LOGIC_VALVES = [
  defineSymbol({
    key: "valve-pilot-control",
    category: "directionalValve",
    name: "valve, pilot control lever",
    aliases: ["pilot joystick", "hydraulic remote control"],
    ports: [
      definePort("P", ["P", "P"], [-10, 10], [-10, 70]),
      definePort("T", ["T", "T"], [10, -10], [10, 70]),
      definePort("A", ["A", "A"], [-90, -10], [-90, -120], "pilot"),
      definePort("B", ["B", "B"], [90, -10], [90, -120], "pilot"),
    ],
    behavior: { paths: { switched: ["P", "T"].flatMap((portId) => createBranchPaths(portId, ["A", "B"])) } },
    drawing: [
      drawRectangle([-110, -100], [110, 50]),
      [drawPilotReducingValve(), mirrorDrawing(drawPilotReducingValve())],
      [drawPath("M-30 10 H30 M-30 -10 H30", "working"), drawJunctions([-10, 10], [10, -10])],
      drawRockerLever(),
    ],
  }),
  defineSymbol({
    key: "valve-logic-cartridge",
    category: "directionalValve",
    name: "valve, logic cartridge",
    aliases: ["slip-in", "din cartridge", "logic element"],
    ports: [
      definePort("P", ["A", "A"], [0, 30], [0, 50]),
      definePort("A", ["B", "B"], [20, 20], [40, 20]),
      definePort("X", ["X", "PIL"], [0, -30], [0, -50], "pilot"),
    ],
    // With a pilot relief on X, the cartridge is the main stage of a relief.
    behavior: { paths: { closable: [["P", "A"]], partial: [["P", "X"]] } },
    drawing: [
      drawRectangle([-20, -30], [20, 30]),
      drawPath("M-20 -5 H20 M-20 8 H-12 V18 L0 30 L12 18 V8 H20"),
      drawSpring([0, -5], [0, -30]),
    ],
  }),
];
