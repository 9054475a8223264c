import { editNetlist } from "./circuit-builder";

const TANDEM_VALVE = "valve-4-3-tandem-lever-centered";
const CLOSED_VALVE = "valve-4-3-closed-solenoid-centered";
const CYLINDER = "cylinder-double-acting";

/** Joins `designator` to a valve face. `workPortSuffix` is "1" for a plate, whose work ports are A1 and B1. */
function mountOnStation(designator: string, manifold: string, stationNumber: number, workPortSuffix = "") {
  return ["P", "T", `A${workPortSuffix}`, `B${workPortSuffix}`].map(
    (portId) => `${designator}.${portId} ${manifold}.VALVE_${portId[0]}${stationNumber}`,
  );
}

export const OPEN_CENTER = {
  symbols: { T1: "reservoir", P1: "pump-fixed", V1: "relief", V2: TANDEM_VALVE, A1: CYLINDER },
  lines: ["T1.OUT P1.S", "P1.P V1.IN V2.P", "V2.A A1.A", "V2.B A1.B", "T1.IN V1.OUT V2.T"],
};

export const MOTOR_DRIVE = editNetlist(OPEN_CENTER, {
  symbols: { A1: "motor-reversible-drain" },
  lines: ["A1.L T1.L drain"],
});

export const HI_LO = editNetlist(OPEN_CENTER, {
  symbols: { P2: "pump-fixed", V3: "check", V4: "unloading" },
  lines: ["T1.OUT P2.S", "P2.P V3.IN V4.IN", "V3.OUT V2.P", "V4.X V2.P pilot", "V4.OUT T1.IN"],
});

export const LOAD_HOLDING = editNetlist(OPEN_CENTER, {
  remove: ["A1.B"],
  symbols: { V3: "counterbalance" },
  lines: ["V2.B V3.IN", "V3.OUT A1.B", "V3.X V2.A pilot"],
});

export const CLOSED_LOOP = {
  symbols: {
    T1: "reservoir",
    P1: "pump-variable-reversible",
    P2: "pump-fixed",
    M1: "motor-flushing",
    V1: "relief",
    V2: "check-anti-cavitation-dual",
    V3: "relief-crossover",
  },
  lines: [
    ...["T1.OUT P2.S", "P2.P V1.IN V2.IN", "V1.OUT T1.IN"],
    ...["P1.P V2.OUT V3.IN", "P1.B V2.OUT2 V3.IN2", "V3.OUT M1.A", "V3.OUT2 M1.B"],
    ...["M1.L P1.L drain", "P1.L T1.L drain"],
  ],
};

export const FILTRATION_LOOP = {
  symbols: { T1: "reservoir", P1: "pump-electric-motor", T2: "filter", T3: "cooler-water" },
  lines: ["T1.OUT P1.S", "P1.P T2.IN", "T2.OUT T3.IN", "T3.OUT T1.IN"],
};

export const MANIFOLD_WITH_SPARE_STATION = {
  symbols: {
    ...{ T1: "reservoir", P1: "pump-fixed", V1: CLOSED_VALVE, A1: CYLINDER },
    ...{ MF1: "manifold-parallel-2", MF2: "sandwich-check", MF3: "sandwich-relief", MF4: "plate-cover" },
  },
  lines: [
    ...["T1.OUT P1.S", "P1.P MF1.P", "MF1.T T1.IN", "MF1.A1 A1.A", "MF1.B1 A1.B"],
    ...mountOnStation("MF2", "MF1", 1, "1"),
    ...mountOnStation("MF3", "MF2", 1, "1"),
    ...mountOnStation("V1", "MF3", 1),
    ...mountOnStation("MF4", "MF1", 2, "1"),
  ],
};

/** The pump has no relief of its own. V1 feeds two monoblock valves, each of which has one. */
export function createSplitCircuit(defKey: string, [inlet, firstOutlet, secondOutlet]: string[]) {
  return {
    symbols: {
      ...{ T1: "reservoir", P1: "pump-fixed", A1: CYLINDER, A2: CYLINDER },
      ...{ V1: defKey, V2: "valve-monoblock-1", V3: "valve-monoblock-1" },
    },
    lines: [
      ...["T1.OUT P1.S", `P1.P V1.${inlet}`, `V1.${firstOutlet} V2.P`, `V1.${secondOutlet} V3.P`],
      ...["V2.A A1.A", "V2.B A1.B", "V3.A A2.A", "V3.B A2.B", "T1.IN V2.T V3.T"],
    ],
  };
}

const SECOND_CYLINDER_LINES = ["V3.A A2.A", "V3.B A2.B", "V3.T T1.IN"];

export const VALID_CIRCUITS = {
  "an open center circuit": OPEN_CENTER,
  "a motor with a case drain": MOTOR_DRIVE,
  "a hi-lo circuit": HI_LO,
  "a pilot port teed into a working line": LOAD_HOLDING,
  "a closed loop with a charge pump, drained through the pump case": CLOSED_LOOP,
  "a filtration loop with no relief and no water lines": FILTRATION_LOOP,
  "a sandwich relief on a manifold with a covered station": MANIFOLD_WITH_SPARE_STATION,
  "a hi-lo circuit whose large pump reaches only the unloading valve": editNetlist(HI_LO, {
    remove: ["V2.P"],
    symbols: { V5: "check" },
    lines: ["P1.P V5.IN", "V2.P V5.OUT V3.OUT", "V4.X V2.P pilot"],
  }),
  "a two-stage pump with a log splitter valve": editNetlist(OPEN_CENTER, {
    remove: ["V1"],
    symbols: { P1: "pump-two-stage", V2: "valve-log-splitter" },
  }),
  "a power beyond circuit": editNetlist(OPEN_CENTER, {
    remove: ["V1"],
    symbols: { V2: "valve-monoblock-1", V3: "valve-monoblock-1", A2: CYLINDER },
    lines: ["V2.N V3.P", ...SECOND_CYLINDER_LINES],
  }),
  "tandem valves in series": editNetlist(OPEN_CENTER, {
    remove: ["V2.T"],
    symbols: { V3: TANDEM_VALVE, A2: CYLINDER },
    lines: ["V2.T V3.P", ...SECOND_CYLINDER_LINES],
  }),
  "an accumulator with a charging valve and a safety block": editNetlist(OPEN_CENTER, {
    remove: ["V1", "P1.P"],
    symbols: { V2: CLOSED_VALVE, V3: "accumulator-charging", T2: "accumulator-safety-block", T3: "accumulator-piston" },
    lines: ["P1.P V3.IN", "V3.OUT V2.P T2.IN", "T2.OUT T3.IN", "T1.IN T2.T V3.L"],
  }),
  "a hydrostatic pump whose case drains through a cooler": {
    symbols: { T1: "reservoir", T2: "cooler-bypass", P1: "pump-hydrostatic", M1: "motor-reversible-drain" },
    lines: ["T1.OUT P1.S", "P1.P M1.A", "P1.B M1.B", "P1.L M1.L T2.IN drain", "T2.OUT T1.IN"],
  },
  "a one-direction closed loop with a charge pump": {
    symbols: {
      T1: "reservoir",
      P1: "pump-fixed",
      P2: "pump-fixed",
      M1: "motor-fixed",
      V1: "relief",
      V2: "relief",
      V3: "check",
    },
    lines: ["T1.OUT P2.S", "P2.P V2.IN V3.IN", "V2.OUT T1.IN", "P1.P M1.A V1.IN", "P1.S M1.B V1.OUT V3.OUT"],
  },
  "a reversible power pack with suction checks": {
    symbols: {
      ...{ T1: "reservoir", P1: "pump-fixed-reversible", A1: CYLINDER },
      ...{ V1: "relief", V2: "relief", V3: "check-anti-cavitation-dual", V4: "check-pilot-operated-dual" },
    },
    lines: [
      ...["T1.OUT V3.IN", "P1.P V1.IN V3.OUT V4.IN", "P1.B V2.IN V3.OUT2 V4.IN2"],
      ...["V4.OUT A1.A", "V4.OUT2 A1.B", "T1.IN V1.OUT V2.OUT", "P1.L T1.L drain"],
    ],
  },
  "a reversible pump that draws through a foot valve": editNetlist(OPEN_CENTER, {
    remove: ["P1.S"],
    symbols: { P1: "pump-fixed-reversible", V3: "check" },
    lines: ["T1.OUT V3.IN", "V3.OUT P1.B", "P1.L T1.L drain"],
  }),
  "a pump fed by a boost pump": editNetlist(OPEN_CENTER, {
    remove: ["P1.S"],
    symbols: { P2: "pump-fixed" },
    lines: ["T1.OUT P2.S", "P2.P P1.S"],
  }),
  "an emergency hand pump behind a check": editNetlist(OPEN_CENTER, {
    symbols: { P2: "pump-hand", V3: "check" },
    lines: ["T1.OUT P2.S", "P2.P V3.IN", "V3.OUT V2.P"],
  }),
  "a hand pump with a ram": {
    symbols: { P1: "pump-hand-reservoir", A1: "cylinder-spring-return", G1: "gauge-pressure" },
    lines: ["P1.P A1.A G1.IN"],
  },
  "a double-acting power unit": {
    symbols: { P1: "power-unit-double-acting", A1: CYLINDER },
    lines: ["P1.P A1.A", "P1.P2 A1.B"],
  },
  "a two-line dump pump": {
    symbols: { T1: "reservoir", P1: "pump-dump", A1: "cylinder-telescopic" },
    lines: ["T1.OUT P1.S", "P1.P A1.A"],
  },
  "a motor that drains to the tank of a power unit": {
    symbols: { P1: "power-unit", M1: "motor-fixed-drain" },
    lines: ["P1.P M1.A", "M1.B P1.T", "M1.L P1.T drain"],
  },
  "an attachment that ends in couplers": {
    symbols: {
      M1: "motor-crossover-relief",
      MF1: "quick-coupler-half",
      MF2: "quick-coupler-half",
      MF3: "quick-coupler-half",
    },
    lines: ["MF1.P M1.A", "MF2.P M1.B", "MF3.P M1.L drain"],
  },
  "a crossover relief with one line to tank": {
    symbols: { T1: "reservoir", P1: "pump-fixed", V1: "relief-crossover", M1: "motor-fixed" },
    lines: ["T1.OUT P1.S", "P1.P V1.IN", "V1.OUT M1.A", "V1.OUT2 M1.B", "V1.IN2 T1.IN"],
  },
  "a relief that bypasses a return cooler": editNetlist(OPEN_CENTER, {
    remove: ["V2.T"],
    symbols: { T2: "cooler", V3: "relief-fixed" },
    lines: ["V2.T T2.IN V3.IN", "T1.IN T2.OUT V3.OUT"],
  }),
  "a filtration pump that relieves to its own inlet above a foot valve": editNetlist(FILTRATION_LOOP, {
    remove: ["P1.S"],
    symbols: { V1: "relief", V2: "check" },
    lines: ["T1.OUT V2.IN", "P1.S V2.OUT V1.OUT", "P1.P V1.IN"],
  }),
  "a logic cartridge with a pilot relief": editNetlist(OPEN_CENTER, {
    remove: ["V1.IN"],
    symbols: { V3: "valve-logic-cartridge" },
    lines: ["P1.P V3.P", "V3.A T1.IN", "V3.X V1.IN pilot"],
  }),
  "a pilot supply reduced from the working line, with a gauge on a pilot line": editNetlist(OPEN_CENTER, {
    symbols: { V2: "valve-4-3-tandem-pilot-centered", V3: "reducing", V4: "valve-pilot-control", G1: "gauge-pressure" },
    lines: [
      ...["P1.P V3.IN pilot", "V3.OUT V4.P pilot", "V4.A V2.X G1.IN pilot", "V4.B V2.X2 pilot"],
      "T1.L V3.L V4.T drain",
    ],
  }),
  "a pilot pump that the main line backs up through a check": editNetlist(OPEN_CENTER, {
    symbols: { V2: "valve-4-3-tandem-solenoid-external-pilot-centered", P2: "pump-relief", V3: "check" },
    lines: ["T1.OUT P2.S", "P2.P V2.X V3.OUT pilot", "P1.P V3.IN pilot", "V2.L T1.L drain"],
  }),
  "a load sensing steering circuit": editNetlist(OPEN_CENTER, {
    remove: ["V1"],
    symbols: { P1: "pump-load-sensing", V2: "steering-unit-load-sensing" },
    lines: ["V2.LS P1.X pilot", "P1.L T1.L drain"],
  }),
  "a winch with a brake release": editNetlist(MOTOR_DRIVE, {
    remove: ["A1.A", "A1.B"],
    symbols: { A1: "motor-brake", V3: "counterbalance-brake-release" },
    lines: ["V2.A V3.IN", "V2.B V3.IN2", "V3.OUT A1.A", "V3.OUT2 A1.B", "V3.BRAKE A1.X pilot"],
  }),
  "a return header with spare outlets": editNetlist(OPEN_CENTER, {
    remove: ["V1.OUT", "V2.T"],
    symbols: { MF1: "header-4" },
    lines: ["V1.OUT MF1.A1", "V2.T MF1.A2", "MF1.P2 T1.IN"],
  }),
  "tank accessories without lines": editNetlist(OPEN_CENTER, {
    symbols: { T2: "breather", T3: "heater", G1: "gauge-level-temperature", G2: "switch-level" },
  }),
};
