import type { HydraulicBehavior } from "@/symbols/behavior";
import { definePort, type PortLabels, type PortSource } from "../define-symbol";
import type { Drawing } from "../drawing/elements";
import { drawPath } from "../drawing/shapes";
import { SPRING_LENGTH } from "../drawing/spring";
import { mirrorDrawing, scaleDrawing, translateDrawing } from "../drawing/transforms";
import { drawLetteredTransducerBox } from "../primitives/instruments";
import {
  drawCenteringSpring,
  drawDetent,
  drawLever,
  drawPedal,
  drawPilotOperator,
  drawProportionalSolenoid,
  drawPushButton,
  drawPushPullKnob,
  drawReturnSpring,
  drawRockerPedal,
  drawRoller,
  drawShortCenteringSpring,
  drawSolenoid,
  drawTorqueMotor,
  OPERATOR_LENGTH,
} from "../primitives/operators";

/** What touches each half of one end face. Both are drawn as for the left end. */
export interface EndFace {
  readonly upper?: Drawing;
  readonly lower?: Drawing;
}

export interface OperatorEnds {
  readonly left: EndFace;
  readonly right: EndFace;
  readonly isProportional?: boolean;
}

export interface OperatorSource extends OperatorEnds {
  readonly key: string;
  readonly name: string;
  readonly aliases: readonly string[];
  /** Receives the x coordinates of the spool's end faces. */
  readonly definePorts?: (left: number, right: number) => PortSource[];
  readonly portRoles?: HydraulicBehavior["roles"];
}

/** A lever or a pedal on a stem of this length clears a centering spring. */
const LONG_STEM_LENGTH = 30;

const LEVER_ALIASES = ["manual", "hand operated"];
const SOLENOID_ALIASES = ["electric", "solenoid operated"];
const TWO_STAGE_ALIASES = [...SOLENOID_ALIASES, "two stage"];

const SPRING_END: EndFace = { lower: drawReturnSpring() };
const LEVER_END: EndFace = { lower: drawLever() };
const SOLENOID_END: EndFace = { lower: drawSolenoid() };
const CENTERED_PROPORTIONAL_END: EndFace = { upper: drawShortCenteringSpring(), lower: drawProportionalSolenoid() };
const TWO_DETENT_END: EndFace = { lower: drawDetent([-1, 0]) };

export function createCenteredEnd(lower?: Drawing): EndFace {
  return { upper: drawCenteringSpring(), lower };
}

export const CENTERED_LEVER_END = createCenteredEnd(drawLever(LONG_STEM_LENGTH));

function createCenteredEnds(operator: Drawing): OperatorEnds {
  return { left: createCenteredEnd(operator), right: createCenteredEnd(operator) };
}

function drawTwoStageOperator(firstStage = drawSolenoid()): Drawing {
  return [drawPilotOperator(), translateDrawing(firstStage, [-OPERATOR_LENGTH, 0])];
}

function drawOverrideLever(): Drawing {
  return [drawCenteringSpring(), translateDrawing([drawPath("M0 -5 V5"), drawLever(20)], [-SPRING_LENGTH, -1])];
}

function drawPositionTransducer(): Drawing {
  // The right end is mirrored, so the box is mirrored in advance to keep its letter on the right.
  const box = mirrorDrawing(drawLetteredTransducerBox("G"));
  return [drawPath("M-30 -5 H-40 M-30 5 H-40"), translateDrawing(box, [-55, 0])];
}

function definePilotPort(id: string, labels: PortLabels, endX: number): PortSource {
  const stubStartX = endX + Math.sign(endX) * OPERATOR_LENGTH;
  return definePort(id, labels, [stubStartX, 10], [stubStartX + Math.sign(endX) * 20, 10], "pilot");
}

const TWO_POSITION_OPERATORS: readonly OperatorSource[] = [
  { key: "solenoid-spring", name: "solenoid", aliases: SOLENOID_ALIASES, left: SOLENOID_END, right: SPRING_END },
  {
    key: "solenoid-override-spring",
    name: "solenoid, override",
    aliases: [...SOLENOID_ALIASES, "manual override"],
    left: { ...SOLENOID_END, upper: scaleDrawing(drawPushButton(), 1, 0.65) },
    right: SPRING_END,
  },
  {
    key: "solenoid-detent",
    name: "double solenoid, detent",
    aliases: SOLENOID_ALIASES,
    left: SOLENOID_END,
    right: { ...SOLENOID_END, upper: drawDetent([-1, 0]) },
  },
  { key: "lever-spring", name: "lever, spring return", aliases: LEVER_ALIASES, left: LEVER_END, right: SPRING_END },
  { key: "lever-detent", name: "lever, 2 detents", aliases: LEVER_ALIASES, left: LEVER_END, right: TWO_DETENT_END },
  {
    key: "button-spring",
    name: "push button",
    aliases: ["manual", "palm button"],
    left: { lower: drawPushButton() },
    right: SPRING_END,
  },
  {
    key: "knob-detent",
    name: "push-pull knob",
    aliases: ["manual"],
    left: { lower: drawPushPullKnob() },
    right: TWO_DETENT_END,
  },
  { key: "pedal-spring", name: "pedal", aliases: ["foot operated"], left: { lower: drawPedal() }, right: SPRING_END },
  {
    key: "roller-spring",
    name: "cam roller",
    aliases: ["mechanical"],
    left: { lower: drawRoller() },
    right: SPRING_END,
  },
  {
    key: "pilot-spring",
    name: "hydraulic pilot",
    aliases: ["oil pilot"],
    left: { lower: drawPilotOperator() },
    right: SPRING_END,
    definePorts: (left) => [definePilotPort("X", ["X", "PIL"], left)],
  },
  {
    key: "air-spring",
    name: "air pilot",
    aliases: ["pneumatic", "air shift"],
    left: { lower: drawPilotOperator("air") },
    right: SPRING_END,
    definePorts: (left) => [definePilotPort("X", ["X", "AIR"], left)],
    portRoles: { optional: ["X"] },
  },
  {
    key: "solenoid-pilot-spring",
    name: "solenoid pilot",
    aliases: TWO_STAGE_ALIASES,
    left: { lower: drawTwoStageOperator() },
    right: SPRING_END,
  },
  {
    key: "proportional-spring",
    name: "proportional",
    aliases: SOLENOID_ALIASES,
    left: { lower: drawProportionalSolenoid() },
    right: SPRING_END,
    isProportional: true,
  },
];

const MULTI_POSITION_OPERATORS: readonly OperatorSource[] = [
  {
    key: "lever-centered",
    name: "lever, spring centered",
    aliases: LEVER_ALIASES,
    left: CENTERED_LEVER_END,
    right: createCenteredEnd(),
  },
  {
    key: "lever-detent-3",
    name: "lever, 3 detents",
    aliases: LEVER_ALIASES,
    left: LEVER_END,
    right: { lower: drawDetent([-1, 0, 1]) },
  },
  {
    key: "lever-centered-detent",
    name: "lever, 1 detent",
    aliases: LEVER_ALIASES,
    left: CENTERED_LEVER_END,
    right: createCenteredEnd(drawDetent([1])),
  },
  {
    key: "solenoid-centered",
    name: "double solenoid",
    aliases: SOLENOID_ALIASES,
    ...createCenteredEnds(drawSolenoid()),
  },
  {
    key: "solenoid-lever-centered",
    name: "solenoids and lever",
    aliases: [...SOLENOID_ALIASES, "manual override"],
    left: { ...SOLENOID_END, upper: drawOverrideLever() },
    right: createCenteredEnd(drawSolenoid()),
  },
  {
    key: "pedal-centered",
    name: "rocker pedal",
    aliases: ["foot operated", "treadle"],
    left: createCenteredEnd(drawRockerPedal(LONG_STEM_LENGTH)),
    right: createCenteredEnd(),
  },
  {
    key: "pilot-centered",
    name: "double hydraulic pilot",
    aliases: ["oil pilot"],
    ...createCenteredEnds(drawPilotOperator()),
    definePorts: (left, right) => [
      definePilotPort("X", ["X1", "PIL1"], left),
      definePilotPort("X2", ["X2", "PIL2"], right),
    ],
  },
  {
    key: "air-centered",
    name: "double air pilot",
    aliases: ["pneumatic", "air shift"],
    ...createCenteredEnds(drawPilotOperator("air")),
    definePorts: (left, right) => [
      definePilotPort("X", ["X1", "AIR1"], left),
      definePilotPort("X2", ["X2", "AIR2"], right),
    ],
    portRoles: { optional: ["X", "X2"] },
  },
  {
    key: "solenoid-pilot-centered",
    name: "double solenoid pilot",
    aliases: TWO_STAGE_ALIASES,
    ...createCenteredEnds(drawTwoStageOperator()),
  },
  {
    key: "solenoid-external-pilot-centered",
    name: "solenoids, ext. pilot",
    aliases: [...TWO_STAGE_ALIASES, "external pilot"],
    ...createCenteredEnds(drawTwoStageOperator()),
    definePorts: (left, right) => [
      definePort("X", ["X", "PIL"], [left - 20, 20], [left - 20, 40], "pilot"),
      definePort("L", ["Y", "DR"], [right + 20, 20], [right + 20, 40], "drain"),
    ],
  },
  {
    key: "proportional-centered",
    name: "proportional solenoids",
    aliases: SOLENOID_ALIASES,
    left: CENTERED_PROPORTIONAL_END,
    right: CENTERED_PROPORTIONAL_END,
    isProportional: true,
  },
  {
    key: "proportional-feedback-centered",
    name: "proportional, feedback",
    aliases: [...SOLENOID_ALIASES, "lvdt"],
    left: CENTERED_PROPORTIONAL_END,
    right: { ...CENTERED_PROPORTIONAL_END, lower: [drawProportionalSolenoid(), drawPositionTransducer()] },
    isProportional: true,
  },
  {
    key: "servo",
    name: "servo",
    aliases: ["electrohydraulic", "servovalve"],
    left: { lower: drawTwoStageOperator(drawTorqueMotor()) },
    right: { lower: drawPilotOperator() },
    isProportional: true,
  },
  {
    key: "lever-float-detent",
    name: "lever, float detent",
    aliases: LEVER_ALIASES,
    left: CENTERED_LEVER_END,
    right: createCenteredEnd(drawDetent([2])),
  },
];

export const OPERATORS = [...TWO_POSITION_OPERATORS, ...MULTI_POSITION_OPERATORS];

export function getOperator(key: string): OperatorSource {
  const operator = OPERATORS.find((candidate) => candidate.key === key);
  if (!operator) throw new Error(`No operator has the key "${key}".`);
  return operator;
}
