import { OPEN_BEHAVIOR } from "../../behaviors";
import { defineSymbol } from "../../define-symbol";
import { translateDrawing } from "../../drawing/transforms";
import { drawFlowMeter, drawLetteredTransducerBox } from "../../primitives/instruments";
import { defineConditionerPorts } from "../inline-ports";

export const FLOW_METER = defineSymbol({
  key: "flow-meter",
  category: "instrumentation",
  name: "flow meter",
  aliases: ["gpm meter", "flow gauge", "flow indicator"],
  ports: defineConditionerPorts(20, 40),
  behavior: OPEN_BEHAVIOR,
  drawing: drawFlowMeter(),
});

export const TRANSDUCER_FLOW = defineSymbol({
  key: "transducer-flow",
  category: "instrumentation",
  name: "transducer, flow",
  aliases: ["flow sensor", "turbine meter", "flow transmitter"],
  ports: defineConditionerPorts(20, 40),
  behavior: OPEN_BEHAVIOR,
  drawing: [drawFlowMeter(), translateDrawing(drawLetteredTransducerBox("F"), [35, 0])],
});
