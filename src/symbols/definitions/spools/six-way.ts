import { CROSSED_POSITION, PARALLEL_POSITION, type PortLayout, type SpoolSource } from "./spool-source";

/** The pump line connects to both P and P2. The left column is the bypass from P2 to N. */
const POWER_BEYOND_LAYOUT: PortLayout = {
  boxWidth: 60,
  ports: [
    { id: "P2", labels: ["P2", "IN2"], side: "bottom", x: -20 },
    { id: "P", labels: ["P", "IN"], side: "bottom", x: 0 },
    { id: "T", labels: ["T", "OUT"], side: "bottom", x: 20 },
    { id: "N", labels: ["N", "PB"], side: "top", x: -20 },
    { id: "A", labels: ["A", "A"], side: "top", x: 0 },
    { id: "B", labels: ["B", "B"], side: "top", x: 20 },
  ],
};

const SELECTOR_LAYOUT: PortLayout = {
  boxWidth: 80,
  ports: [
    { id: "P", labels: ["P1", "P1"], side: "bottom", x: -10 },
    { id: "P2", labels: ["P2", "P2"], side: "bottom", x: 10 },
    { id: "A", labels: ["A1", "C1"], side: "top", x: -30 },
    { id: "B", labels: ["B1", "C2"], side: "top", x: -10 },
    { id: "A2", labels: ["A2", "C3"], side: "top", x: 10 },
    { id: "B2", labels: ["B2", "C4"], side: "top", x: 30 },
  ],
};

export const SIX_WAY_SPOOLS: readonly SpoolSource[] = [
  {
    key: "6-3-open-center",
    name: "valve, 6/3 power beyond",
    aliases: ["mobile valve", "open center", "cylinder spool", "work section", "carryover"],
    ...POWER_BEYOND_LAYOUT,
    positions: [PARALLEL_POSITION, { flowPaths: [["P2", "N"]] }, CROSSED_POSITION],
    normalPosition: 1,
    operatorKeys: [
      "lever-centered",
      "lever-detent-3",
      "lever-centered-detent",
      "solenoid-centered",
      "solenoid-lever-centered",
      "pilot-centered",
      "air-centered",
    ],
  },
  {
    key: "6-3-motor",
    name: "valve, 6/3 motor spool",
    aliases: ["mobile valve", "open center", "free flow", "power beyond", "work section"],
    ...POWER_BEYOND_LAYOUT,
    positions: [
      PARALLEL_POSITION,
      {
        flowPaths: [
          ["P2", "N"],
          ["A", "B", "T"],
        ],
      },
      CROSSED_POSITION,
    ],
    normalPosition: 1,
    operatorKeys: ["lever-centered", "lever-detent-3", "solenoid-centered", "pilot-centered"],
  },
  {
    key: "6-2-selector",
    name: "valve, 6/2 selector",
    aliases: ["diverter", "double selector", "third function", "circuit selector"],
    ...SELECTOR_LAYOUT,
    positions: [
      {
        flowPaths: [
          ["P", "A2"],
          ["P2", "B2"],
        ],
        isBidirectional: true,
      },
      {
        flowPaths: [
          ["P", "A"],
          ["P2", "B"],
        ],
        isBidirectional: true,
      },
    ],
    normalPosition: 1,
    operatorKeys: ["solenoid-spring", "knob-detent", "lever-detent", "pilot-spring"],
  },
  {
    key: "6-4-float",
    name: "valve, 6/4 power beyond",
    aliases: ["mobile valve", "float spool", "loader boom", "work section"],
    ...POWER_BEYOND_LAYOUT,
    positions: [
      PARALLEL_POSITION,
      { flowPaths: [["P2", "N"]] },
      CROSSED_POSITION,
      {
        flowPaths: [
          ["P2", "N"],
          ["A", "B", "T"],
        ],
      },
    ],
    normalPosition: 1,
    operatorKeys: ["lever-float-detent"],
  },
];
