import type { PortLayout, SpoolSource } from "./spool-source";

const TWO_WAY_LAYOUT: PortLayout = {
  boxWidth: 40,
  ports: [
    { id: "P", labels: ["P", "IN"], side: "bottom", x: 0 },
    { id: "A", labels: ["A", "OUT"], side: "top", x: 0 },
  ],
};

export const TWO_WAY_SPOOLS: readonly SpoolSource[] = [
  {
    key: "2-2-poppet-normally-closed",
    name: "valve, 2/2 n.c. poppet",
    aliases: ["2-way", "normally closed", "nc", "lowering valve", "cartridge", "load holding"],
    ...TWO_WAY_LAYOUT,
    positions: [{ flowPaths: [["P", "A"]] }, { flowPaths: [], seatedPorts: ["P"] }],
    normalPosition: 1,
    operatorKeys: [
      "solenoid-spring",
      "solenoid-override-spring",
      "lever-spring",
      "button-spring",
      "pilot-spring",
      "proportional-spring",
    ],
  },
  {
    key: "2-2-poppet-normally-open",
    name: "valve, 2/2 n.o. poppet",
    aliases: ["2-way", "normally open", "dump valve", "unloader", "cartridge"],
    ...TWO_WAY_LAYOUT,
    positions: [{ flowPaths: [], seatedPorts: ["P"] }, { flowPaths: [["P", "A"]] }],
    normalPosition: 1,
    operatorKeys: ["solenoid-spring", "solenoid-override-spring", "pilot-spring", "proportional-spring"],
  },
  {
    key: "2-2-normally-closed",
    name: "valve, 2/2 normally closed",
    aliases: ["2-way", "nc", "on off", "blocking valve"],
    ...TWO_WAY_LAYOUT,
    positions: [{ flowPaths: [["P", "A"]], isBidirectional: true }, { flowPaths: [] }],
    normalPosition: 1,
    operatorKeys: [
      "solenoid-spring",
      "lever-spring",
      "button-spring",
      "roller-spring",
      "pilot-spring",
      "air-spring",
      "lever-detent",
      "pedal-spring",
      "proportional-spring",
    ],
  },
  {
    key: "2-2-normally-open",
    name: "valve, 2/2 normally open",
    aliases: ["2-way", "bypass valve", "stroke limit", "deceleration"],
    ...TWO_WAY_LAYOUT,
    positions: [{ flowPaths: [] }, { flowPaths: [["P", "A"]], isBidirectional: true }],
    normalPosition: 1,
    operatorKeys: [
      "solenoid-spring",
      "lever-spring",
      "button-spring",
      "roller-spring",
      "pilot-spring",
      "air-spring",
      "proportional-spring",
    ],
  },
  {
    key: "2-2-double-poppet-normally-closed",
    name: "valve, 2/2 n.c. dual poppet",
    aliases: ["2-way", "normally closed", "nc", "bidirectional blocking", "double lock"],
    ...TWO_WAY_LAYOUT,
    positions: [
      { flowPaths: [["P", "A"]], isBidirectional: true },
      { flowPaths: [], seatedPorts: ["P", "A"] },
    ],
    normalPosition: 1,
    operatorKeys: ["solenoid-spring", "solenoid-override-spring"],
  },
  {
    key: "2-2-double-poppet-normally-open",
    name: "valve, 2/2 n.o. dual poppet",
    aliases: ["2-way", "normally open", "bidirectional blocking", "double lock"],
    ...TWO_WAY_LAYOUT,
    positions: [
      { flowPaths: [], seatedPorts: ["P", "A"] },
      { flowPaths: [["P", "A"]], isBidirectional: true },
    ],
    normalPosition: 1,
    operatorKeys: ["solenoid-spring"],
  },
];
