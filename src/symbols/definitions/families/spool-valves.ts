import { definePort, defineSymbol } from "../define-symbol";
import { drawArrow } from "../drawing/arrows";
import { drawCircle, drawPath, drawRectangle } from "../drawing/shapes";
import { drawSpring } from "../drawing/spring";

export const SPOOL_VALVES = [
  defineSymbol({
    key: "valve-4-3-tandem-lever-centered",
    category: "directionalValve",
    name: "valve, 4/3 tandem center, lever, spring centered",
    aliases: ["4-way", "cylinder spool", "p to t", "open center system", "d03"],
    combination: { spoolKey: "4-3-tandem", operatorKey: "lever-centered" },
    ports: [
      definePort("P", ["P", "P"], [-10, 20], [-10, 40]),
      definePort("T", ["T", "T"], [10, 20], [10, 40]),
      definePort("A", ["A", "A"], [-10, -20], [-10, -40]),
      definePort("B", ["B", "B"], [10, -20], [10, -40]),
    ],
    drawing: [
      drawRectangle([-60, -20], [60, 20]),
      drawPath("M-20 -20 V20 M20 -20 V20 M-10 -20 V-10 m-5 0 h10 M10 -20 V-10 m-5 0 h10 M-10 20 V0 H10"),
      [drawArrow([10, 0], [10, 20]), drawArrow([-50, 20], [-50, -20]), drawArrow([-30, -20], [-30, 20])],
      [drawArrow([30, 20], [50, -20]), drawArrow([30, -20], [50, 20])],
      [drawSpring([-60, -10], [-85, -10]), drawSpring([60, -10], [85, -10])],
      [drawPath("M-60 5 H-94 M-60 15 H-90 L-100 -10"), drawCircle([-102, -15], 5)],
    ],
  }),
];
