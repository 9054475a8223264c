import type { Starter } from "../types";

export const WINCH: Starter = {
  name: "Winch",
  description: "PTO pump, counterbalance and spring brake",
  sheets: [
    {
      title: "Winch circuit",
      symbols: {
        reservoir: { defKey: "reservoir-overhead", x: 560, y: 640 },
        strainer: { defKey: "strainer", x: 400, y: 710, rotation: 270 },
        pump: { defKey: "pump-fixed", x: 280, y: 640 },
        powerTakeOff: { defKey: "power-take-off", x: 160, y: 640 },
        gauge: { defKey: "gauge-pressure", x: 80, y: 500 },
        relief: { defKey: "relief", x: 360, y: 580, rotation: 270, note: "Line pull" },
        // An open center vents both work lines in neutral, which lets the brake apply.
        valve: { defKey: "valve-4-3-open-lever-centered", x: 290, y: 460, note: "Port A hauls in" },
        shuttle: { defKey: "shuttle", x: 290, y: 360 },
        counterbalance: { defKey: "counterbalance", x: 190, y: 240, isMirrored: true, note: "Holds the load" },
        motor: { defKey: "motor-brake", x: 280, y: 130, rotation: 270, note: "Drum drive" },
        filter: { defKey: "filter-bypass", x: 470, y: 520, rotation: 90, note: "Return" },
      },
      connections: [
        ["reservoir.OUT", "strainer.IN"],
        ["strainer.OUT", "pump.S"],
        ["pump.P", "valve.P"],
        ["relief.IN", "pump.P"],
        ["gauge.IN", "pump.P"],
        ["valve.A", "counterbalance.IN"],
        ["counterbalance.OUT", "motor.A"],
        ["valve.B", "motor.B"],
        ["counterbalance.X", "motor.B", "pilot"],
        ["shuttle.IN", "counterbalance.IN"],
        ["shuttle.IN2", "motor.B"],
        ["shuttle.OUT", "motor.X", "pilot"],
        ["motor.L", "reservoir.L", "drain"],
        ["valve.T", "filter.IN"],
        ["filter.OUT", "reservoir.IN"],
        ["relief.OUT", "reservoir.IN"],
      ],
    },
  ],
};
