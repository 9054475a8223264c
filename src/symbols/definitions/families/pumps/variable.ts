import { PUMP_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawJunctions, drawPath } from "../../drawing/shapes";
import { mirrorDrawing, rotateDrawing, translateDrawing } from "../../drawing/transforms";
import { CONTROL_PILOT_INLET, drawDisplacementControl } from "../../primitives/displacement-control";
import { drawCaseDrain, drawDisplacementArrow, drawPump, drawShaft } from "../../primitives/machine";
import { drawPilotOperator, drawProportionalSolenoid, OPERATOR_LENGTH } from "../../primitives/operators";
import { drawAdjustableSpring } from "../../primitives/pressure-box";
import { defineCaseDrainPort, definePumpPorts } from "../machine-ports";

export const PUMP_VARIABLE = defineSymbol({
  key: "pump-variable",
  category: "pump",
  name: "pump, variable displacement",
  aliases: ["piston pump", "swash plate"],
  ports: [...definePumpPorts(), defineCaseDrainPort()],
  behavior: PUMP_BEHAVIOR,
  drawing: [drawPump(), drawShaft(-30, -60), drawDisplacementArrow(), drawCaseDrain()],
});

// The shaft extends past the control, so that a drive can touch its end.
const PUMP_WITH_OUTLET_PILOT = [
  [drawPump(), drawShaft(-30, -100), drawCaseDrain()],
  drawPath(`M${CONTROL_PILOT_INLET.join(" ")} V-40 H0`, "pilot"),
  drawJunctions([0, -40]),
];

export const PUMP_PRESSURE_COMPENSATED = defineSymbol({
  key: "pump-pressure-compensated",
  category: "pump",
  name: "pump, pressure compensated",
  aliases: ["pc pump", "compensator", "closed center pump", "piston pump"],
  ports: [...definePumpPorts(-60, 80), defineCaseDrainPort(80)],
  behavior: PUMP_BEHAVIOR,
  drawing: [PUMP_WITH_OUTLET_PILOT, drawDisplacementControl(drawAdjustableSpring(0))],
});

export const PUMP_LOAD_SENSING = defineSymbol({
  key: "pump-load-sensing",
  category: "pump",
  name: "pump, load sensing",
  aliases: ["ls pump", "pressure flow compensated", "pfc"],
  ports: [
    ...definePumpPorts(-60, 110),
    defineCaseDrainPort(110),
    definePort("X", ["X", "LS"], [-70, 100], [-100, 100], "pilot"),
  ],
  behavior: PUMP_BEHAVIOR,
  drawing: [
    PUMP_WITH_OUTLET_PILOT,
    // Load pressure and the margin spring together oppose outlet pressure.
    [drawDisplacementControl(mirrorDrawing(drawPilotOperator())), drawPath("M-70 80 V100", "pilot")],
    [drawPath("M-50 50 H-22"), translateDrawing(rotateDrawing(drawAdjustableSpring(0), 90), [-34, 50])],
  ],
});

export const PUMP_PROPORTIONAL = defineSymbol({
  key: "pump-proportional",
  category: "pump",
  name: "pump, electric displacement control",
  aliases: ["proportional pump", "edc", "electrohydraulic pump"],
  ports: [...definePumpPorts(-50, 80), defineCaseDrainPort(80)],
  behavior: PUMP_BEHAVIOR,
  drawing: [
    [drawPump(), drawShaft(-30, -110), drawDisplacementArrow(), drawCaseDrain()],
    translateDrawing(drawPilotOperator(), [-45, 45]),
    translateDrawing(drawProportionalSolenoid(), [-45 - OPERATOR_LENGTH, 45]),
  ],
});
