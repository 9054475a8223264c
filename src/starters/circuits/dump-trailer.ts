import type { Starter } from "../types";

export const DUMP_TRAILER: Starter = {
  name: "Dump trailer",
  description: "Battery hoist: power up, gravity down",
  sheets: [
    {
      title: "Hoist circuit",
      symbols: {
        reservoir: { defKey: "reservoir", x: 300, y: 690 },
        strainer: { defKey: "strainer", x: 250, y: 600 },
        pump: { defKey: "pump-fixed", x: 250, y: 500 },
        motor: { defKey: "motor-electric-dc", x: 130, y: 500, note: "Run to raise" },
        relief: { defKey: "relief", x: 360, y: 500, note: "Main relief" },
        check: { defKey: "check", x: 250, y: 380, note: "Holds the bed up" },
        loweringValve: {
          defKey: "valve-2-2-poppet-normally-closed-solenoid-override-spring",
          x: 510,
          y: 380,
          rotation: 180,
          isMirrored: true,
          note: "Energize to lower",
        },
        regulator: { defKey: "flow-regulator-fixed", x: 510, y: 500, rotation: 180, note: "Lowering speed" },
        hose: { defKey: "hose", x: 310, y: 270 },
        burstValve: { defKey: "velocity-fuse", x: 370, y: 180, note: "Mount on the cylinder port" },
        cylinder: { defKey: "cylinder-telescopic", x: 410, y: 60 },
      },
      connections: [
        ["reservoir.OUT", "strainer.IN"],
        ["strainer.OUT", "pump.S"],
        ["pump.P", "check.IN"],
        ["relief.IN", "pump.P"],
        ["check.OUT", "hose.P"],
        ["hose.A1", "burstValve.IN"],
        ["burstValve.OUT", "cylinder.A"],
        ["loweringValve.P", "check.OUT"],
        ["loweringValve.A", "regulator.IN"],
        ["regulator.OUT", "reservoir.IN"],
        ["relief.OUT", "reservoir.IN"],
      ],
    },
  ],
};
