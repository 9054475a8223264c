import type { Starter } from "../types";

export const SHOP_PRESS: Starter = {
  name: "Shop press",
  description: "Lever valve and a counterbalanced ram",
  sheets: [
    {
      title: "Press circuit",
      symbols: {
        reservoir: { defKey: "reservoir", x: 520, y: 700 },
        strainer: { defKey: "strainer", x: 390, y: 640, rotation: 270 },
        pump: { defKey: "pump-fixed", x: 310, y: 560 },
        motor: { defKey: "motor-electric", x: 190, y: 560 },
        relief: { defKey: "relief", x: 410, y: 490, rotation: 270, note: "Limits press force" },
        // An open center unloads the pump and vents the counterbalance pilot. A tandem center would trap that pressure.
        valve: { defKey: "valve-4-3-open-lever-centered", x: 320, y: 370 },
        counterbalance: { defKey: "counterbalance", x: 330, y: 220, note: "Holds the ram up" },
        cylinder: { defKey: "cylinder-double-acting", x: 520, y: 90, rotation: 90, note: "Ram" },
        gauge: { defKey: "gauge-pressure-snubber", x: 160, y: 70, note: "Ram pressure" },
        filter: { defKey: "filter-bypass", x: 520, y: 580, rotation: 180, note: "Return" },
      },
      connections: [
        ["reservoir.OUT", "strainer.IN"],
        ["strainer.OUT", "pump.S"],
        ["pump.P", "valve.P"],
        ["relief.IN", "pump.P"],
        ["valve.A", "cylinder.A"],
        ["gauge.IN", "cylinder.A"],
        ["valve.B", "counterbalance.IN"],
        ["counterbalance.OUT", "cylinder.B"],
        ["counterbalance.X", "valve.A", "pilot"],
        ["valve.T", "filter.IN"],
        ["relief.OUT", "filter.IN"],
        ["filter.OUT", "reservoir.IN"],
      ],
    },
  ],
};
