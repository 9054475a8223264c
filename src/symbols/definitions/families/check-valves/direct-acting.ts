import { createBranchPaths, FORWARD_PATH, ONE_WAY_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawJunctions, drawPath, drawRectangle } from "../../drawing/shapes";
import { drawSpring } from "../../drawing/spring";
import { translateDrawing } from "../../drawing/transforms";
import { CHECK_ELEMENT, drawCheckBall, drawCheckSeat, SPRING_CHECK_ELEMENT } from "../../primitives/check";
import { drawInline } from "../../primitives/inline";
import { drawThrottle } from "../../primitives/throttle";
import { defineNumberedOutlets } from "../inline-ports";

export const CHECK = defineSymbol({
  key: "check",
  category: "checkValve",
  name: "valve, check",
  aliases: ["non-return", "nrv", "one-way valve", "inline check"],
  ports: [
    definePort("IN", ["P", "IN"], [0, CHECK_ELEMENT.inletY], [0, 30]),
    definePort("OUT", ["A", "OUT"], [0, CHECK_ELEMENT.outletY], [0, -30]),
  ],
  behavior: ONE_WAY_BEHAVIOR,
  drawing: CHECK_ELEMENT.drawing,
});

export const CHECK_SPRING = defineSymbol({
  key: "check-spring",
  category: "checkValve",
  name: "valve, check, spring loaded",
  aliases: ["back pressure valve", "cracking pressure", "bypass check"],
  ports: [
    definePort("IN", ["P", "IN"], [0, SPRING_CHECK_ELEMENT.inletY], [0, 30]),
    definePort("OUT", ["A", "OUT"], [0, SPRING_CHECK_ELEMENT.outletY], [0, -40]),
  ],
  behavior: ONE_WAY_BEHAVIOR,
  drawing: SPRING_CHECK_ELEMENT.drawing,
});

export const CHECK_ANTI_CAVITATION_DUAL = defineSymbol({
  key: "check-anti-cavitation-dual",
  category: "checkValve",
  name: "valve, anti-cavitation, dual",
  aliases: ["makeup checks", "replenishing valve", "charge checks"],
  ports: [definePort("IN", ["P", "IN"], [0, 20], [0, 50]), ...defineNumberedOutlets([-20, 20], [-25, -50])],
  behavior: { paths: { oneWay: createBranchPaths("IN", ["OUT", "OUT2"]) } },
  drawing: [
    drawRectangle([-40, -30], [40, 30]),
    drawPath("M-20 10 V20 H20 V10", "working"),
    drawJunctions([0, 20]),
    [-20, 20].map((x) => drawInline(CHECK_ELEMENT, [x, 10], [x, -25])),
  ],
});

export const VELOCITY_FUSE = defineSymbol({
  key: "velocity-fuse",
  category: "checkValve",
  name: "valve, hose burst",
  aliases: ["velocity fuse", "line rupture", "excess flow valve"],
  ports: [definePort("IN", ["A", "V"], [0, 38], [0, 70]), definePort("OUT", ["B", "C"], [0, 1], [0, -70])],
  behavior: { paths: { oneWay: FORWARD_PATH, closable: FORWARD_PATH } },
  drawing: [
    drawRectangle([-20, -50], [20, 50]),
    translateDrawing(drawThrottle(), [0, -24]),
    // The spring holds the ball off its seat until the pressure drop of excess flow from OUT overcomes it.
    drawCheckBall([0, 6]),
    drawSpring([0, 11], [0, 36], { width: 9 }),
    translateDrawing(drawCheckSeat(), [0, 30]),
  ],
});
