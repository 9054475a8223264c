import type { Starter } from "../types";

export const LOADER: Starter = {
  name: "Loader",
  description: "Joystick valve for boom and bucket, with float",
  sheets: [
    {
      title: "Boom and bucket",
      symbols: {
        reservoir: { defKey: "reservoir", x: 470, y: 780 },
        strainer: { defKey: "strainer", x: 340, y: 730, rotation: 270 },
        pump: { defKey: "pump-fixed", x: 240, y: 670 },
        engine: { defKey: "engine", x: 120, y: 670 },
        testPoint: { defKey: "test-point", x: 310, y: 610, rotation: 90 },
        valve: { defKey: "valve-loader", x: 260, y: 350 },
        leftBucketCylinder: { defKey: "cylinder-double-acting", x: 230, y: 90, rotation: 270, note: "Bucket" },
        rightBucketCylinder: {
          defKey: "cylinder-double-acting",
          x: 390,
          y: 90,
          rotation: 90,
          isMirrored: true,
          note: "Bucket",
        },
        // A counterbalance valve or a pilot-operated check would stop the boom from floating.
        burstValve: { defKey: "velocity-fuse", x: 590, y: 250 },
        leftBoomCylinder: { defKey: "cylinder-double-acting", x: 530, y: 90, rotation: 270, note: "Boom" },
        rightBoomCylinder: {
          defKey: "cylinder-double-acting",
          x: 690,
          y: 90,
          rotation: 90,
          isMirrored: true,
          note: "Boom",
        },
        filter: { defKey: "filter-bypass", x: 470, y: 660, rotation: 180, note: "Return" },
      },
      connections: [
        ["reservoir.OUT", "strainer.IN"],
        ["strainer.OUT", "pump.S"],
        ["pump.P", "valve.P"],
        ["testPoint.IN", "pump.P"],
        ["leftBucketCylinder.A", "rightBucketCylinder.A"],
        ["leftBucketCylinder.B", "rightBucketCylinder.B"],
        ["valve.A2", "leftBucketCylinder.A"],
        ["valve.B2", "rightBucketCylinder.B"],
        ["leftBoomCylinder.A", "rightBoomCylinder.A"],
        ["leftBoomCylinder.B", "rightBoomCylinder.B"],
        ["valve.A", "burstValve.IN"],
        ["burstValve.OUT", "leftBoomCylinder.A"],
        ["valve.B", "rightBoomCylinder.B"],
        ["valve.T", "filter.IN"],
        // In neutral the whole pump flow leaves through N, so N needs a path to tank.
        ["valve.N", "filter.IN"],
        ["filter.OUT", "reservoir.IN"],
      ],
    },
  ],
};
