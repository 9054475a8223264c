import { drawArrow } from "../drawing/arrows";
import type { Drawing } from "../drawing/elements";
import { drawCircle, drawLetter, drawPath, drawRectangle } from "../drawing/shapes";
import { scaleDrawing, translateDrawing } from "../drawing/transforms";

function drawInstrumentCircle(): Drawing {
  return drawCircle([0, 0], 20);
}

function drawInstrumentBox(): Drawing {
  return drawRectangle([-15, -15], [15, 15]);
}

export function drawPressureGauge(): Drawing {
  return [drawInstrumentCircle(), drawArrow([11, 11], [-12, -12])];
}

export function drawLevelGauge(): Drawing {
  const float = translateDrawing(scaleDrawing(drawCircle([0, 0], 4), 2, 1), [0, 1]);
  return [drawInstrumentCircle(), float, drawPath("M-19 6 H19 M0 -3 V-13")];
}

export function drawTemperatureGauge(): Drawing {
  return [drawInstrumentCircle(), drawPath("M0 -14 V8"), drawCircle([0, 10], 4, "solid")];
}

export function drawFlowMeter(): Drawing {
  return [drawInstrumentCircle(), drawPath("M-12 -16 A20 20 0 0 1 -12 16 M12 -16 A20 20 0 0 0 12 16")];
}

/** A 30 square that contains an open contact. */
export function drawSwitchBox(): Drawing {
  return [drawInstrumentBox(), drawPath("M-12 4 H-6 L6 -5 M5 4 H12")];
}

/** A 30 square with the analog signal mark above its diagonal and `quantityMark`, drawn at the origin, below it. */
export function drawTransducerBox(quantityMark: Drawing): Drawing {
  return [
    drawInstrumentBox(),
    drawPath("M-15 15 L15 -15 M-10.5 -3 V-6 a4 4 0 0 1 8 0 V-3"),
    translateDrawing(quantityMark, [7, 6]),
  ];
}

export function drawLetteredTransducerBox(letter: string): Drawing {
  return drawTransducerBox(drawLetter(letter, [0, 0], 12));
}
