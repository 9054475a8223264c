import { drawArrow } from "../drawing/arrows";
import type { Drawing } from "../drawing/elements";
import { drawCircle, drawPath, drawRectangle } from "../drawing/shapes";
import { drawSpring, SPRING_LENGTH } from "../drawing/spring";
import { mirrorDrawing, rotateDrawing, translateDrawing } from "../drawing/transforms";

// Each operator touches its valve at the origin and extends to the left.

/** Length of a solenoid or a pilot operator. */
export const OPERATOR_LENGTH = 30;
const STEM_LENGTH = 25;
const NOTCH_WIDTH = 10;
const CENTERING_SPRING_WIDTH = 14;
/** Levers and pedals lean away from the valve by this many degrees. */
const SLANT_ANGLE = 20;

function drawOperatorBox(): Drawing {
  return drawRectangle([-OPERATOR_LENGTH, -10], [0, 10]);
}

function drawStem(length: number): Drawing {
  return drawPath(`M0 -5 H${-length} M0 5 H${-length}`);
}

export function drawReturnSpring(): Drawing {
  return mirrorDrawing(drawSpring([0, 0], [SPRING_LENGTH, 0]));
}

/** Narrower than a return spring, so that it clears the operator that shares its end face. */
export function drawCenteringSpring(): Drawing {
  return mirrorDrawing(drawSpring([0, -1], [SPRING_LENGTH, -1], { width: CENTERING_SPRING_WIDTH }));
}

/** Clears the arrowhead of a proportional solenoid that shares its end face. */
export function drawShortCenteringSpring(): Drawing {
  return mirrorDrawing(drawSpring([0, -1], [17, -1], { width: CENTERING_SPRING_WIDTH, vertexCount: 4 }));
}

export function drawSolenoid(): Drawing {
  return [drawOperatorBox(), drawPath("M-20 10 L-10 -10")];
}

export function drawProportionalSolenoid(): Drawing {
  return [drawSolenoid(), drawArrow([-8, 17], [-32, -22])];
}

/** A proportional solenoid with two opposed windings. */
export function drawTorqueMotor(): Drawing {
  return [drawOperatorBox(), drawPath("M-10 10 L-3 -10 M-20 10 L-27 -10"), drawArrow([-19, 19], [-7, -24])];
}

export function drawPilotOperator(medium: "oil" | "air" = "oil"): Drawing {
  return [drawOperatorBox(), drawPath("M-8 0 L-21 -7 V7 Z", medium === "oil" ? "solid" : "outline")];
}

/** Leans the upright `arm` and joins its origin to the end of a stem. */
function drawSlantedOperator(arm: Drawing, stemLength: number): Drawing {
  const upperLength = stemLength + 10 * Math.tan((SLANT_ANGLE * Math.PI) / 180);
  return [
    drawPath(`M0 -5 H${-upperLength} M0 5 H${-stemLength} L${-upperLength} -5`),
    translateDrawing(rotateDrawing(arm, -SLANT_ANGLE), [-stemLength, 5]),
  ];
}

export function drawLever(stemLength = STEM_LENGTH): Drawing {
  return drawSlantedOperator([drawPath("M0 0 V-25"), drawCircle([0, -30], 5)], stemLength);
}

export function drawPedal(): Drawing {
  return drawSlantedOperator(drawPath("M0 0 V-24 H-8"), STEM_LENGTH);
}

export function drawRockerPedal(stemLength: number): Drawing {
  return drawSlantedOperator(drawPath("M-8 11 H0 V-22 H-8"), stemLength);
}

export function drawPushButton(): Drawing {
  return [drawStem(STEM_LENGTH), drawPath(`M${5 - STEM_LENGTH} -10 h-5 v20 h5`)];
}

export function drawPushPullKnob(): Drawing {
  return [drawPushButton(), drawPath(`M${-STEM_LENGTH} -10 h-5 M${-STEM_LENGTH} 10 h-5`)];
}

export function drawRoller(): Drawing {
  const radius = 7.5;
  const center = [-STEM_LENGTH - Math.sqrt(radius ** 2 - 5 ** 2), 0] as const;
  return [drawStem(STEM_LENGTH), drawCircle(center, radius), drawCircle(center, 1.5, "solid")];
}

/** `notchOffsets` lists the held positions in ascending order, counted outward from the rest position. */
export function drawDetent(notchOffsets: readonly number[]): Drawing {
  const firstOffset = Math.min(0, ...notchOffsets);
  const getCenterX = (offset: number) => -(offset - firstOffset + 1) * NOTCH_WIDTH;
  const notches = notchOffsets.map((offset) => `H${getCenterX(offset) + NOTCH_WIDTH / 2} l-5 5 l-5 -5`);
  const tickBottom = notchOffsets.includes(0) ? -3 : -5;
  return [
    drawPath(`M0 -5 ${notches.join(" ")} H${getCenterX(Math.max(0, ...notchOffsets) + 1)} V5 H0`),
    drawPath(`M${getCenterX(0)} -11 V${tickBottom}`),
  ];
}
