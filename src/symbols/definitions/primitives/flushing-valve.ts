import type { Drawing } from "../drawing/elements";
import { drawJunctions, drawPath } from "../drawing/shapes";
import { mirrorDrawing, translateDrawing } from "../drawing/transforms";
import { drawCenteringSpring } from "./operators";
import { drawFixedSpring, drawUpwardRelief } from "./pressure-box";
import { drawSpool, type Spool } from "./spool";

const FLUSHING_SPOOL: Spool = {
  boxWidth: 40,
  ports: [
    { id: "A", side: "bottom", x: -10 },
    { id: "B", side: "bottom", x: 10 },
    { id: "T", side: "top", x: 0 },
  ],
  // Pressure at A selects the left box, which must open the low-pressure line B.
  positions: [{ flowPaths: [["B", "T"]] }, { flowPaths: [] }, { flowPaths: [["A", "T"]] }],
  normalPosition: 1,
};

/** A hot oil shuttle and its relief. The inlet lines pass through (±10, 70) to (±10, 50); the outlet is (0, -60). */
export function drawFlushingValve(): Drawing {
  const leftEnd = [
    translateDrawing(drawCenteringSpring(), [-60, 20]),
    drawPath("M-60 43 H-83 V70 H-10", "pilot"),
    drawJunctions([-10, 70]),
  ];
  return [
    translateDrawing(drawSpool(FLUSHING_SPOOL), [0, 30]),
    [leftEnd, mirrorDrawing(leftEnd)],
    drawPath("M0 10 V-20", "working"),
    translateDrawing(drawUpwardRelief(drawFixedSpring()), [0, -40]),
  ];
}
