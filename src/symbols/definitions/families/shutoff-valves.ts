import { createBranchPaths } from "../behaviors";
import { definePort, defineSymbol } from "../define-symbol";
import type { Drawing } from "../drawing/elements";
import { drawPath } from "../drawing/shapes";
import { CLOSED_SHUTOFF_ELEMENT, drawThreeWayBallValve, OPEN_SHUTOFF_ELEMENT } from "../primitives/shutoff";

const SHUTOFF_PORTS = [
  definePort("P", ["P", "IN"], [0, 20], [0, 40]),
  definePort("A", ["A", "OUT"], [0, -20], [0, -40]),
];

function drawHandle(): Drawing {
  return drawPath("M0 0 H-20 M-20 -8 V8");
}

export const SHUTOFF_VALVES = [
  defineSymbol({
    key: "valve-shutoff",
    category: "directionalValve",
    name: "valve, shutoff, normally open",
    aliases: ["ball valve", "gate valve", "isolation valve", "2-way"],
    ports: SHUTOFF_PORTS,
    behavior: { paths: { closable: [["P", "A"]] } },
    drawing: [OPEN_SHUTOFF_ELEMENT.drawing, drawHandle()],
  }),
  defineSymbol({
    key: "valve-shutoff-closed",
    category: "directionalValve",
    name: "valve, shutoff, normally closed",
    aliases: ["ball valve", "drain valve", "release valve", "tow valve"],
    ports: SHUTOFF_PORTS,
    behavior: { paths: { closable: [["P", "A"]] } },
    drawing: [CLOSED_SHUTOFF_ELEMENT.drawing, drawHandle()],
  }),
  defineSymbol({
    key: "valve-ball-three-way",
    category: "directionalValve",
    name: "valve, ball, three-way",
    aliases: ["3-way ball valve", "l port", "diverter"],
    ports: [
      definePort("P", ["P", "IN"], [0, 27], [0, 50]),
      definePort("A", ["A1", "OUT1"], [-27, 0], [-50, 0]),
      definePort("B", ["A2", "OUT2"], [27, 0], [50, 0]),
    ],
    behavior: { paths: { partial: createBranchPaths("P", ["A", "B"]) } },
    drawing: drawThreeWayBallValve(),
  }),
];
