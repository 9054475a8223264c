import type { Starter } from "../types";

export const HYDROSTATIC_DRIVE: Starter = {
  name: "Hydrostatic drive",
  description: "Closed loop with charge pump and flushing",
  sheets: [
    {
      title: "Closed loop",
      symbols: {
        reservoir: { defKey: "reservoir-overhead", x: 710, y: 540, note: "Mount above the pump" },
        filter: { defKey: "filter", x: 480, y: 680, rotation: 270, note: "Charge pump suction" },
        pump: { defKey: "pump-hydrostatic", x: 370, y: 480 },
        engine: { defKey: "engine", x: 80, y: 480 },
        motor: {
          defKey: "motor-flushing",
          x: 370,
          y: 190,
          rotation: 180,
          isMirrored: true,
          note: "Flushes hot oil from the loop",
        },
        cooler: { defKey: "cooler-bypass", x: 710, y: 410, rotation: 180, note: "Cools the case flow" },
      },
      connections: [
        ["reservoir.OUT", "filter.IN"],
        ["filter.OUT", "pump.S"],
        ["pump.P", "motor.A"],
        ["pump.B", "motor.B"],
        ["motor.L", "cooler.IN", "drain"],
        ["pump.L", "cooler.IN", "drain"],
        ["cooler.OUT", "reservoir.IN"],
      ],
    },
  ],
};
