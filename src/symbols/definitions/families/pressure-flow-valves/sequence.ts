import { createOpposedPaths, ONE_WAY_BEHAVIOR } from "../../behaviors";
import { defineSymbol } from "../../define-symbol";
import { drawRectangle } from "../../drawing/shapes";
import { CHECK_ELEMENT, drawBypass } from "../../primitives/check";
import { drawSpringDrain, drawUpwardRelief } from "../../primitives/pressure-box";
import { defineInlineValvePorts } from "../inline-ports";
import { defineSpringDrainPort } from "./spring-drain-port";

export const SEQUENCE = defineSymbol({
  key: "sequence",
  category: "pressureFlowValve",
  name: "valve, sequence",
  aliases: ["pressure sequence", "externally drained"],
  ports: [...defineInlineValvePorts(20, 50), defineSpringDrainPort(50)],
  behavior: ONE_WAY_BEHAVIOR,
  drawing: [drawUpwardRelief(), drawSpringDrain()],
});

export const SEQUENCE_CHECK = defineSymbol({
  key: "sequence-check",
  category: "pressureFlowValve",
  name: "valve, sequence, with check",
  aliases: ["clamp then press", "sequence with reverse flow"],
  ports: [...defineInlineValvePorts(20, 80), defineSpringDrainPort(80)],
  behavior: { paths: { oneWay: createOpposedPaths("IN", "OUT") } },
  drawing: [
    drawRectangle([-80, -60], [60, 60]),
    drawUpwardRelief(),
    drawSpringDrain(),
    drawBypass(CHECK_ELEMENT, -60, -48),
  ],
});
