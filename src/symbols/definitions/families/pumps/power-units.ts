import { definePort, defineSymbol } from "../../define-symbol";
import { drawJunctions, drawPath, drawRectangle } from "../../drawing/shapes";
import { translateDrawing } from "../../drawing/transforms";
import { CHECK_ELEMENT } from "../../primitives/check";
import { DIAMOND_RADIUS, drawFilter, STRAINER_RADIUS } from "../../primitives/diamond";
import { drawInline } from "../../primitives/inline";
import { drawDrivenPump, drawElectricMotor } from "../../primitives/machine";
import { drawRelief } from "../../primitives/pressure-box";
import { drawOperatedSpool, drawSpoolValve } from "../../primitives/spool-valve";
import { drawTank } from "../../primitives/tank";
import { drawThrottle } from "../../primitives/throttle";
import { getOperator } from "../../spools/operator-list";
import { getSpool } from "../../spools/spool-list";

/** A motor-driven pump at (-50, 0) and its main relief at (35, 0). The delivery line starts at (-50, -50). */
const PUMP_GROUP = [
  translateDrawing(drawDrivenPump(drawElectricMotor()), [-50, 0]),
  translateDrawing(drawRelief(), [35, 0]),
  drawPath("M-50 -30 V-50 H35 V-20", "working"),
  drawJunctions([-50, -50]),
];

const POPPET_SPOOL = getSpool("2-2-poppet-normally-closed");

/** The ports are exchanged, so it holds pressure on top and passes free flow upward. Energized, it opens downward. */
const LOAD_HOLDING_VALVE = drawOperatedSpool(
  {
    ...POPPET_SPOOL,
    ports: POPPET_SPOOL.ports.map((port) => ({ ...port, side: port.side === "top" ? "bottom" : "top" })),
  },
  getOperator("solenoid-spring"),
);

export const POWER_UNIT_SINGLE_ACTING = defineSymbol({
  key: "power-unit-single-acting",
  category: "pump",
  name: "power unit, single acting",
  aliases: ["dump trailer pump", "power up gravity down", "12 volt", "lift gate", "hpu"],
  ports: [definePort("P", ["A", "A"], [-50, -100], [-50, -130])],
  behavior: { roles: { pumpOutlet: ["P"] } },
  drawing: [
    drawRectangle([-180, -110], [175, 120], "enclosure"),
    drawTank([-80, 80], [150, 110]),
    translateDrawing(PUMP_GROUP, [0, 30]),
    drawPath("M-50 100 V60 M35 50 V100", "working"),
    drawInline(CHECK_ELEMENT, [-50, -20], [-50, -100]),
    drawJunctions([-50, -100]),
    drawPath("M-50 -100 H120 V-80 M120 -40 V100", "working"),
    translateDrawing(LOAD_HOLDING_VALVE, [120, -60]),
    translateDrawing(drawThrottle(), [120, 30]),
  ],
});

export const POWER_UNIT_DOUBLE_ACTING = defineSymbol({
  key: "power-unit-double-acting",
  category: "pump",
  name: "power unit, double acting",
  aliases: ["dump trailer pump", "power up power down", "12 volt", "hpu"],
  ports: [definePort("P", ["A", "A"], [-50, -140], [-50, -180]), definePort("P2", ["B", "B"], [40, -85], [40, -180])],
  behavior: { roles: { pumpOutlet: ["P", "P2"] }, isReversible: true },
  drawing: [
    drawRectangle([-180, -160], [215, 180], "enclosure"),
    drawTank([-80, 140], [185, 170]),
    translateDrawing(PUMP_GROUP, [0, 90]),
    drawPath("M-50 160 V120 M35 110 V160", "working"),
    drawInline(CHECK_ELEMENT, [-50, 40], [-50, -30]),
    // With the solenoid off, the pump feeds B and lowers the load.
    translateDrawing(drawSpoolValve("4-2-crossed", "solenoid-spring"), [-40, -50]),
    drawPath("M-30 -30 V-10 H100 V160 M-50 -70 V-100", "working"),
    translateDrawing(LOAD_HOLDING_VALVE, [-50, -120]),
    drawPath("M-30 -70 V-85 H155 V70 M155 110 V160", "working"),
    drawJunctions([40, -85]),
    translateDrawing(drawRelief(), [155, 90]),
  ],
});

export const POWER_UNIT = defineSymbol({
  key: "power-unit",
  category: "pump",
  name: "power unit",
  aliases: ["hpu", "power pack", "pump motor tank"],
  ports: [
    definePort("P", ["P", "P"], [-50, -80], [-50, -120]),
    definePort("T", ["T", "T"], [130, -30 - DIAMOND_RADIUS], [130, -120]),
  ],
  behavior: { paths: { relief: [["P", "T"]] }, roles: { pumpOutlet: ["P"], tank: ["T"] } },
  drawing: [
    drawRectangle([-180, -100], [170, 100], "enclosure"),
    drawTank([-85, 25], [160, 90]),
    translateDrawing(PUMP_GROUP, [0, -30]),
    translateDrawing(drawFilter(STRAINER_RADIUS), [-50, 50]),
    translateDrawing(drawFilter(), [130, -30]),
    drawPath(`M-50 80 V70 M-50 30 V0 M35 -10 V80 M130 ${DIAMOND_RADIUS - 30} V80`, "working"),
  ],
});
