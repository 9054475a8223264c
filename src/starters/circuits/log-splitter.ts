import type { Starter } from "../types";

export const LOG_SPLITTER: Starter = {
  name: "Log splitter",
  description: "Engine, two-stage pump and auto-return valve",
  sheets: [
    {
      title: "Splitter circuit",
      symbols: {
        reservoir: { defKey: "reservoir", x: 540, y: 700 },
        strainer: { defKey: "strainer", x: 390, y: 640, rotation: 270 },
        pump: { defKey: "pump-two-stage", x: 280, y: 510, note: "Slows under load" },
        engine: { defKey: "engine", x: 100, y: 530 },
        gauge: { defKey: "gauge-pressure", x: 100, y: 320 },
        valve: { defKey: "valve-log-splitter", x: 290, y: 210, note: "Kicks out at end of return stroke" },
        cylinder: { defKey: "cylinder-double-acting", x: 320, y: 60 },
        filter: { defKey: "filter-bypass", x: 540, y: 510, rotation: 180, note: "Return" },
      },
      connections: [
        ["reservoir.OUT", "strainer.IN"],
        ["strainer.OUT", "pump.S"],
        ["pump.P", "valve.P"],
        ["gauge.IN", "pump.P"],
        ["valve.A", "cylinder.A"],
        ["valve.B", "cylinder.B"],
        ["valve.T", "filter.IN"],
        ["filter.OUT", "reservoir.IN"],
      ],
    },
  ],
};
