import { PASSIVE_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol, type PortSource } from "../../define-symbol";
import { drawPath } from "../../drawing/shapes";
import { drawSpring } from "../../drawing/spring";
import { flipDrawing, rotateDrawing, translateDrawing } from "../../drawing/transforms";
import { CHECK_ELEMENT } from "../../primitives/check";
import { drawInline } from "../../primitives/inline";
import { drawLetteredTransducerBox, drawPressureGauge, drawSwitchBox } from "../../primitives/instruments";
import { drawAdjustableSpring } from "../../primitives/pressure-box";
import { OPEN_SHUTOFF_ELEMENT } from "../../primitives/shutoff";
import { drawThrottle } from "../../primitives/throttle";
import { defineUpwardPorts } from "../inline-ports";

function defineGaugePort(stubY: number, portY: number): PortSource {
  return definePort("IN", ["M", "G"], [0, stubY], [0, portY]);
}

export const GAUGE_PRESSURE = defineSymbol({
  key: "gauge-pressure",
  category: "instrumentation",
  name: "gauge, pressure",
  aliases: ["gage", "psi gauge", "manometer", "vacuum gauge"],
  ports: [defineGaugePort(20, 40)],
  behavior: PASSIVE_BEHAVIOR,
  drawing: drawPressureGauge(),
});

export const GAUGE_PRESSURE_SHUTOFF = defineSymbol({
  key: "gauge-pressure-shutoff",
  category: "instrumentation",
  name: "gauge, pressure, with shutoff",
  aliases: ["gauge isolator", "gauge cock"],
  ports: [defineGaugePort(70, 90)],
  behavior: PASSIVE_BEHAVIOR,
  drawing: [drawPressureGauge(), drawInline(OPEN_SHUTOFF_ELEMENT, [0, 80], [0, 20])],
});

export const GAUGE_PRESSURE_SNUBBER = defineSymbol({
  key: "gauge-pressure-snubber",
  category: "instrumentation",
  name: "gauge, pressure, with snubber",
  aliases: ["damped gauge", "gauge orifice"],
  ports: [defineGaugePort(20, 80)],
  behavior: PASSIVE_BEHAVIOR,
  drawing: [drawPressureGauge(), translateDrawing(drawThrottle(), [0, 45])],
});

export const GAUGE_DIFFERENTIAL = defineSymbol({
  key: "gauge-differential",
  category: "instrumentation",
  name: "gauge, differential pressure",
  aliases: ["delta p", "pressure drop", "filter gauge"],
  ports: defineUpwardPorts(["M1", "HI"], ["M2", "LO"], 20, 40),
  behavior: PASSIVE_BEHAVIOR,
  drawing: drawPressureGauge(),
});

export const TEST_POINT = defineSymbol({
  key: "test-point",
  category: "instrumentation",
  name: "test point",
  aliases: ["test port", "gauge port", "diagnostic coupler", "minimess"],
  ports: [defineGaugePort(5, 30)],
  behavior: PASSIVE_BEHAVIOR,
  drawing: [flipDrawing(CHECK_ELEMENT.drawing), drawPath("M0 -8 V-18", "working"), drawPath("M-8 -18 H8")],
});

export const SWITCH_PRESSURE = defineSymbol({
  key: "switch-pressure",
  category: "instrumentation",
  name: "switch, pressure",
  aliases: ["pressure cutoff", "pressure cutout"],
  ports: [defineGaugePort(15, 40)],
  behavior: PASSIVE_BEHAVIOR,
  drawing: [drawSwitchBox(), rotateDrawing(drawAdjustableSpring(15), -90)],
});

export const SWITCH_DIFFERENTIAL = defineSymbol({
  key: "switch-differential",
  category: "instrumentation",
  name: "switch, differential pressure",
  aliases: ["filter switch", "clogging switch", "delta p switch"],
  ports: [definePort("IN", ["M1", "HI"], [0, 15], [0, 40]), definePort("OUT", ["M2", "LO"], [0, -15], [0, -60])],
  behavior: PASSIVE_BEHAVIOR,
  drawing: [translateDrawing(drawSwitchBox(), [7, 0]), drawSpring([13, -15], [13, -35], { width: 14 })],
});

export const TRANSDUCER_PRESSURE = defineSymbol({
  key: "transducer-pressure",
  category: "instrumentation",
  name: "transducer, pressure",
  aliases: ["pressure sensor", "transmitter", "sender", "4-20 ma"],
  ports: [defineGaugePort(15, 40)],
  behavior: PASSIVE_BEHAVIOR,
  drawing: drawLetteredTransducerBox("P"),
});
