import { definePort, defineSymbol } from "../define-symbol";
import { drawCircle, drawPath } from "../drawing/shapes";

export const PUMPS = [
  defineSymbol({
    key: "pump-fixed",
    category: "pump",
    name: "pump",
    aliases: ["gear pump", "vane pump", "fixed displacement", "pto pump", "clutch pump"],
    ports: [definePort("P", ["P", "OUT"], [0, -30], [0, -50]), definePort("S", ["S", "IN"], [0, 30], [0, 50])],
    drawing: [
      drawCircle([0, 0], 30),
      drawPath("M0 -30 L10 -12.7 H-10 Z", "solid"),
      drawPath("M-29.6 -5 H-60 M-29.6 5 H-60"),
    ],
  }),
];
