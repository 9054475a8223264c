import { TANK_ACCESSORY_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol, type PortSource } from "../../define-symbol";
import { drawCircle, drawPath, drawRectangle } from "../../drawing/shapes";
import { translateDrawing } from "../../drawing/transforms";
import { drawLevelGauge, drawSwitchBox, drawTemperatureGauge, drawTransducerBox } from "../../primitives/instruments";

function defineProbePort(stubY: number, portY: number): PortSource {
  return definePort("IN", ["", ""], [0, stubY], [0, portY]);
}

const ATTACHED_SWITCH = translateDrawing(drawSwitchBox(), [35, 0]);

export const GAUGE_LEVEL = defineSymbol({
  key: "gauge-level",
  category: "instrumentation",
  name: "gauge, oil level",
  aliases: ["sight glass", "sight gauge", "level indicator"],
  ports: [defineProbePort(20, 40)],
  behavior: TANK_ACCESSORY_BEHAVIOR,
  drawing: drawLevelGauge(),
});

export const GAUGE_TEMPERATURE = defineSymbol({
  key: "gauge-temperature",
  category: "instrumentation",
  name: "gauge, temperature",
  aliases: ["thermometer", "temp gauge", "oil temp gauge"],
  ports: [defineProbePort(20, 40)],
  behavior: TANK_ACCESSORY_BEHAVIOR,
  drawing: drawTemperatureGauge(),
});

export const GAUGE_LEVEL_TEMPERATURE = defineSymbol({
  key: "gauge-level-temperature",
  category: "instrumentation",
  name: "gauge, oil level and temperature",
  aliases: ["sight glass with thermometer", "level temp gauge"],
  ports: [defineProbePort(30, 50)],
  behavior: TANK_ACCESSORY_BEHAVIOR,
  drawing: [
    drawRectangle([-50, -30], [50, 30]),
    translateDrawing(drawLevelGauge(), [-20, 0]),
    translateDrawing(drawTemperatureGauge(), [20, 0]),
  ],
});

export const SWITCH_LEVEL = defineSymbol({
  key: "switch-level",
  category: "instrumentation",
  name: "switch, oil level",
  aliases: ["float switch", "low oil switch"],
  ports: [defineProbePort(20, 40)],
  behavior: TANK_ACCESSORY_BEHAVIOR,
  drawing: [drawLevelGauge(), ATTACHED_SWITCH],
});

export const SWITCH_TEMPERATURE = defineSymbol({
  key: "switch-temperature",
  category: "instrumentation",
  name: "switch, temperature",
  aliases: ["thermostat", "fan switch", "high temp switch"],
  ports: [defineProbePort(20, 40)],
  behavior: TANK_ACCESSORY_BEHAVIOR,
  drawing: [drawTemperatureGauge(), ATTACHED_SWITCH],
});

export const TRANSDUCER_TEMPERATURE = defineSymbol({
  key: "transducer-temperature",
  category: "instrumentation",
  name: "transducer, temperature",
  aliases: ["temperature sensor", "rtd", "thermocouple"],
  ports: [defineProbePort(15, 40)],
  behavior: TANK_ACCESSORY_BEHAVIOR,
  drawing: drawTransducerBox([drawPath("M1 -8 V2"), drawCircle([1, 3], 2.5, "solid")]),
});
