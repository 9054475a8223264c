import { createBranchPaths, FORWARD_PATH } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawRectangle } from "../../drawing/shapes";
import { drawShuttle } from "../../primitives/check";
import { drawFlushingValve } from "../../primitives/flushing-valve";

export const SHUTTLE = defineSymbol({
  key: "shuttle",
  category: "checkValve",
  name: "valve, shuttle",
  aliases: ["or valve", "load sense shuttle", "brake shuttle", "ball resolver"],
  ports: [
    definePort("IN", ["P1", "IN1"], [-40, 0], [-60, 0]),
    definePort("IN2", ["P2", "IN2"], [40, 0], [60, 0]),
    definePort("OUT", ["A", "OUT"], [0, 0], [0, -40]),
  ],
  behavior: { paths: { oneWay: [...FORWARD_PATH, ["IN2", "OUT"]], switched: createBranchPaths("OUT", ["IN", "IN2"]) } },
  drawing: drawShuttle(),
});

export const SHUTTLE_FLUSHING = defineSymbol({
  key: "shuttle-flushing",
  category: "checkValve",
  name: "valve, loop flushing",
  aliases: ["hot oil shuttle", "purge valve", "low side shuttle"],
  ports: [
    definePort("IN", ["A", "A"], [-10, 50], [-10, 100]),
    definePort("IN2", ["B", "B"], [10, 50], [10, 100]),
    definePort("OUT", ["T", "TANK"], [0, -60], [0, -90]),
  ],
  // The spool blocks the relief while the loop is in neutral.
  behavior: { paths: { switched: createBranchPaths("OUT", ["IN", "IN2"]) } },
  drawing: [drawRectangle([-95, -72], [95, 80]), drawFlushingValve()],
});
