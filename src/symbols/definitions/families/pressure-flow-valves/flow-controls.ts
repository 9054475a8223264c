import { CLOSABLE_BEHAVIOR, FORWARD_PATH, REVERSE_PATH } from "../../behaviors";
import { defineSymbol } from "../../define-symbol";
import { drawRectangle } from "../../drawing/shapes";
import { translateDrawing } from "../../drawing/transforms";
import { CHECK_ELEMENT, drawBypass } from "../../primitives/check";
import { drawProportionalSolenoid } from "../../primitives/operators";
import { drawFixedSpring } from "../../primitives/pressure-box";
import {
  drawAdjustableThrottle,
  drawCompensatedThrottle,
  drawCompensationArrowhead,
  drawThrottle,
} from "../../primitives/throttle";
import { defineInlineValvePorts } from "../inline-ports";

export const ORIFICE = defineSymbol({
  key: "orifice",
  category: "pressureFlowValve",
  name: "orifice, fixed",
  aliases: ["restrictor", "fixed throttle", "orifice plug"],
  ports: defineInlineValvePorts(0, 40),
  behavior: { paths: { partial: FORWARD_PATH } },
  drawing: drawThrottle(),
});

export const NEEDLE_VALVE = defineSymbol({
  key: "needle-valve",
  category: "pressureFlowValve",
  name: "valve, needle",
  aliases: ["adjustable throttle", "variable orifice", "restrictor"],
  ports: defineInlineValvePorts(0, 40),
  behavior: CLOSABLE_BEHAVIOR,
  drawing: drawAdjustableThrottle(),
});

/** The check blocks upward flow, which the throttle therefore meters. */
const HOUSED_BYPASS = [drawRectangle([-30, -40], [60, 40]), drawBypass(CHECK_ELEMENT, 40, -30)];

export const ORIFICE_CHECK = defineSymbol({
  key: "orifice-check",
  category: "pressureFlowValve",
  name: "orifice, with check",
  aliases: ["one-way restrictor", "restrictor check", "orifice disk"],
  ports: defineInlineValvePorts(0, 60),
  behavior: { paths: { partial: FORWARD_PATH, oneWay: REVERSE_PATH } },
  drawing: [drawThrottle(), HOUSED_BYPASS],
});

export const FLOW_CONTROL_ONE_WAY = defineSymbol({
  key: "flow-control-one-way",
  category: "pressureFlowValve",
  name: "valve, flow control, with check",
  aliases: ["speed control", "throttle check", "meter in", "meter out", "one-way"],
  ports: defineInlineValvePorts(0, 60),
  behavior: { paths: { closable: FORWARD_PATH, oneWay: REVERSE_PATH } },
  drawing: [drawAdjustableThrottle(), HOUSED_BYPASS],
});

export const FLOW_REGULATOR_FIXED = defineSymbol({
  key: "flow-regulator-fixed",
  category: "pressureFlowValve",
  name: "valve, flow regulator, fixed",
  aliases: ["lowering valve", "constant flow", "preset flow control"],
  ports: defineInlineValvePorts(0, 60),
  behavior: { paths: { partial: FORWARD_PATH } },
  drawing: [drawRectangle([-20, -40], [20, 40]), drawThrottle(), drawCompensationArrowhead()],
});

const HOUSED_REGULATOR = [drawRectangle([-30, -40], [30, 40]), drawCompensatedThrottle()];

export const FLOW_CONTROL_COMPENSATED = defineSymbol({
  key: "flow-control-compensated",
  category: "pressureFlowValve",
  name: "valve, flow control, compensated",
  aliases: ["pressure compensated", "flow regulator", "2-port flow control"],
  ports: defineInlineValvePorts(0, 60),
  behavior: CLOSABLE_BEHAVIOR,
  drawing: HOUSED_REGULATOR,
});

export const FLOW_CONTROL_COMPENSATED_CHECK = defineSymbol({
  key: "flow-control-compensated-check",
  category: "pressureFlowValve",
  name: "valve, flow control, compensated, with check",
  aliases: ["pressure compensated", "free reverse flow", "feed control"],
  ports: defineInlineValvePorts(0, 70),
  behavior: { paths: { closable: FORWARD_PATH, oneWay: REVERSE_PATH } },
  drawing: [drawRectangle([-30, -50], [60, 50]), drawCompensatedThrottle(), drawBypass(CHECK_ELEMENT, 40, -40)],
});

export const FLOW_CONTROL_PROPORTIONAL = defineSymbol({
  key: "flow-control-proportional",
  category: "pressureFlowValve",
  name: "valve, flow control, proportional",
  aliases: ["electric flow control", "electronic speed control"],
  ports: defineInlineValvePorts(0, 60),
  behavior: CLOSABLE_BEHAVIOR,
  drawing: [HOUSED_REGULATOR, translateDrawing(drawProportionalSolenoid(), [-30, 0]), drawFixedSpring(30)],
});
