import type { Drawing } from "../drawing/elements";
import { drawLine, drawPath } from "../drawing/shapes";
import { mirrorDrawing, scaleDrawing, translateDrawing } from "../drawing/transforms";
import { drawGasTriangle } from "./triangle";

/** Distance from the center of a 40 square to its corners, at the precision of the stored artwork. */
export const DIAMOND_RADIUS = 28.3;
export const STRAINER_RADIUS = 20;

function drawDiamond(radius: number): Drawing {
  return drawPath(`M0 ${-radius} L${radius} 0 L0 ${radius} L${-radius} 0 Z`);
}

/** The flow is vertical. The element is drawn dash by dash, so that it is symmetric and is not a pilot line. */
export function drawFilter(radius = DIAMOND_RADIUS): Drawing {
  const element = drawPath("M-20 0 H-13 M-10 0 H-5.5 M-2.5 0 H2.5 M5.5 0 H10 M13 0 H20");
  return [drawDiamond(radius), scaleDrawing(element, radius / 20)];
}

function drawHeatExchanger(rightArrow: Drawing): Drawing {
  return [
    drawDiamond(DIAMOND_RADIUS),
    drawLine([0, -DIAMOND_RADIUS], [0, DIAMOND_RADIUS], "working"),
    [rightArrow, mirrorDrawing(rightArrow)],
  ];
}

export function drawCooler(): Drawing {
  return drawHeatExchanger([drawPath("M0 0 H15"), drawPath("M26 0 L13 -4.5 V4.5 Z", "solid")]);
}

export function drawHeater(): Drawing {
  return drawHeatExchanger([drawLine([15, 0], [DIAMOND_RADIUS, 0]), drawPath("M2.5 0 L15.5 -4.5 V4.5 Z", "solid")]);
}

/** A filter with a stem above it, on which two open triangles mark the air that enters and leaves. */
export function drawBreather(radius = DIAMOND_RADIUS): Drawing {
  const stem = [
    drawPath("M0 0 V-6 M0 -13 V-18"),
    drawGasTriangle([0, -6], 8, "down"),
    drawGasTriangle([0, -25], 8, "up"),
  ];
  return [drawFilter(radius), translateDrawing(stem, [0, -radius])];
}
