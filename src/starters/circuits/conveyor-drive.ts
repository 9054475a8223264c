import type { Starter } from "../types";

export const CONVEYOR_DRIVE: Starter = {
  name: "Conveyor drive",
  description: "Reversing motor with adjustable speed",
  sheets: [
    {
      title: "Belt drive",
      symbols: {
        reservoir: { defKey: "reservoir", x: 500, y: 700 },
        strainer: { defKey: "strainer", x: 360, y: 640, rotation: 270 },
        pump: { defKey: "pump-fixed", x: 260, y: 550 },
        electricMotor: { defKey: "motor-electric", x: 140, y: 550 },
        gauge: { defKey: "gauge-pressure", x: 110, y: 380 },
        relief: { defKey: "relief", x: 380, y: 470, rotation: 270, note: "Limits belt pull" },
        flowControl: { defKey: "flow-control-priority", x: 260, y: 350, note: "Belt speed" },
        // An open center lets the motor coast, so it needs no crossover relief. It cannot hold an inclined belt.
        valve: {
          defKey: "valve-4-3-open-solenoid-centered",
          x: 270,
          y: 210,
          note: "Coasts in neutral; level belts only",
        },
        beltMotor: { defKey: "motor-reversible-drain", x: 270, y: 100, rotation: 270 },
        cooler: { defKey: "cooler-bypass", x: 500, y: 360, rotation: 180 },
        filter: { defKey: "filter-bypass-indicator", x: 500, y: 560, rotation: 180, note: "Return" },
      },
      connections: [
        ["reservoir.OUT", "strainer.IN"],
        ["strainer.OUT", "pump.S"],
        ["pump.P", "flowControl.IN"],
        ["relief.IN", "pump.P"],
        ["gauge.IN", "pump.P"],
        ["flowControl.OUT", "valve.P"],
        ["valve.A", "beltMotor.A"],
        ["valve.B", "beltMotor.B"],
        ["valve.T", "cooler.IN"],
        ["flowControl.OUT2", "cooler.IN"],
        ["cooler.OUT", "filter.IN"],
        ["relief.OUT", "filter.IN"],
        ["filter.OUT", "reservoir.IN"],
        ["beltMotor.L", "reservoir.L", "drain"],
      ],
    },
  ],
};
