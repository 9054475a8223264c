import type { PortLayout, SpoolSource } from "./spool-source";

const THREE_WAY_LAYOUT: PortLayout = {
  boxWidth: 40,
  ports: [
    { id: "P", labels: ["P", "P"], side: "bottom", x: -10 },
    { id: "T", labels: ["T", "T"], side: "bottom", x: 10 },
    { id: "A", labels: ["A", "A"], side: "top", x: -10 },
  ],
};

const SELECTOR_LAYOUT: PortLayout = {
  boxWidth: 40,
  ports: [
    { id: "P", labels: ["P", "P"], side: "bottom", x: -10 },
    { id: "A", labels: ["A", "A"], side: "top", x: -10 },
    { id: "B", labels: ["B", "B"], side: "top", x: 10 },
  ],
};

export const THREE_WAY_SPOOLS: readonly SpoolSource[] = [
  {
    key: "3-3-tandem",
    name: "valve, 3/3 tandem center",
    aliases: ["3-way", "single acting spool", "raise hold lower", "hoist valve"],
    ...THREE_WAY_LAYOUT,
    positions: [{ flowPaths: [["P", "A"]] }, { flowPaths: [["P", "T"]] }, { flowPaths: [["P", "A", "T"]] }],
    normalPosition: 1,
    operatorKeys: ["lever-centered", "lever-centered-detent", "air-centered"],
  },
  {
    key: "3-2-normally-closed",
    name: "valve, 3/2 normally closed",
    aliases: ["3-way", "nc", "brake release", "pilot valve"],
    ...THREE_WAY_LAYOUT,
    positions: [{ flowPaths: [["P", "A"]] }, { flowPaths: [["A", "T"]] }],
    normalPosition: 1,
    operatorKeys: [
      "solenoid-spring",
      "lever-spring",
      "button-spring",
      "roller-spring",
      "pilot-spring",
      "air-spring",
      "solenoid-override-spring",
      "lever-detent",
      "pedal-spring",
    ],
  },
  {
    key: "3-2-normally-open",
    name: "valve, 3/2 normally open",
    aliases: ["3-way", "normally passing", "clamp valve"],
    ...THREE_WAY_LAYOUT,
    positions: [{ flowPaths: [["A", "T"]] }, { flowPaths: [["P", "A"]] }],
    normalPosition: 1,
    operatorKeys: ["solenoid-spring", "roller-spring", "pilot-spring", "air-spring"],
  },
  {
    key: "3-2-selector",
    name: "valve, 3/2 selector",
    aliases: ["3-way", "diverter", "single selector"],
    ...SELECTOR_LAYOUT,
    positions: [
      { flowPaths: [["P", "B"]], isBidirectional: true },
      { flowPaths: [["P", "A"]], isBidirectional: true },
    ],
    normalPosition: 1,
    operatorKeys: ["knob-detent", "lever-detent", "solenoid-spring", "pilot-spring", "air-spring"],
  },
  {
    key: "3-3-closed",
    name: "valve, 3/3 closed center",
    aliases: ["3-way", "advance hold retract", "single acting"],
    ...THREE_WAY_LAYOUT,
    positions: [{ flowPaths: [["P", "A"]] }, { flowPaths: [] }, { flowPaths: [["A", "T"]] }],
    normalPosition: 1,
    operatorKeys: ["lever-centered", "lever-detent-3", "solenoid-centered"],
  },
  {
    key: "3-2-poppet-normally-closed",
    name: "valve, 3/2 n.c. poppet",
    aliases: ["3-way", "normally closed", "seat valve", "zero leak", "workholding"],
    ...THREE_WAY_LAYOUT,
    positions: [
      { flowPaths: [["P", "A"]], seatedPorts: ["T"] },
      { flowPaths: [["A", "T"]], seatedPorts: ["P"] },
    ],
    normalPosition: 1,
    operatorKeys: ["solenoid-spring", "lever-spring"],
  },
];
