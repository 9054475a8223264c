import { definePort, defineSymbol } from "../define-symbol";
import { drawRectangle } from "../drawing/shapes";

const BLOCK_ALIASES = ["custom", "other", "black box", "special valve"];
const BLOCK_PORT_IDS = ["P", "T", "A1", "B1", "A2", "B2"];

export const GENERIC_BLOCKS = [
  defineSymbol({
    key: "generic-block-2",
    category: "manifold",
    name: "block, 2 ports",
    aliases: BLOCK_ALIASES,
    ports: [definePort("P", ["1", "1"], [-40, 0], [-60, 0]), definePort("A1", ["2", "2"], [40, 0], [60, 0])],
    behavior: { roles: { opaque: ["P", "A1"], optional: ["P", "A1"] } },
    drawing: drawRectangle([-40, -30], [40, 30], "enclosure"),
  }),
  defineSymbol({
    key: "generic-block-6",
    category: "manifold",
    name: "block, 6 ports",
    aliases: BLOCK_ALIASES,
    ports: [
      definePort("P", ["1", "1"], [-20, 40], [-20, 60]),
      definePort("T", ["2", "2"], [20, 40], [20, 60]),
      definePort("A1", ["3", "3"], [-60, -40], [-60, -60]),
      definePort("B1", ["4", "4"], [-20, -40], [-20, -60]),
      definePort("A2", ["5", "5"], [20, -40], [20, -60]),
      definePort("B2", ["6", "6"], [60, -40], [60, -60]),
    ],
    behavior: { roles: { opaque: BLOCK_PORT_IDS, optional: BLOCK_PORT_IDS } },
    drawing: drawRectangle([-80, -40], [80, 40], "enclosure"),
  }),
];
