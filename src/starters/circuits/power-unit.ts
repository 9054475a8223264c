import type { Starter, StarterSheet } from "../types";

const OUTGOING_CONNECTOR = "off-sheet-connector-outgoing";
const INCOMING_CONNECTOR = "off-sheet-connector-incoming";

const SUPPLY_SHEET: StarterSheet = {
  title: "Pump and reservoir",
  symbols: {
    reservoir: { defKey: "reservoir-equipped", x: 290, y: 680 },
    suctionValve: { defKey: "valve-shutoff", x: 240, y: 520, note: "Lock open" },
    pump: { defKey: "pump-pressure-compensated", x: 240, y: 390, note: "Sets system pressure" },
    motor: { defKey: "motor-electric", x: 80, y: 390 },
    relief: { defKey: "relief", x: 370, y: 380, note: "Set above the compensator" },
    check: { defKey: "check", x: 240, y: 240 },
    gauge: { defKey: "gauge-pressure-shutoff", x: 150, y: 50 },
    pressureFilter: { defKey: "filter-bypass-indicator", x: 370, y: 160, rotation: 90, note: "Pressure" },
    pressureOutlet: { defKey: OUTGOING_CONNECTOR, x: 570, y: 160, note: "Pressure" },
    returnInlet: { defKey: INCOMING_CONNECTOR, x: 570, y: 230, isMirrored: true, note: "Return" },
    cooler: { defKey: "cooler-bypass", x: 510, y: 320, rotation: 180 },
    returnFilter: { defKey: "filter-bypass-indicator", x: 510, y: 470, rotation: 180, note: "Return" },
  },
  connections: [
    ["reservoir.OUT", "suctionValve.P"],
    ["suctionValve.A", "pump.S"],
    ["pump.P", "check.IN"],
    ["relief.IN", "pump.P"],
    ["check.OUT", "pressureFilter.IN"],
    ["gauge.IN", "pressureFilter.IN"],
    ["pressureFilter.OUT", "pressureOutlet.P"],
    ["returnInlet.P", "cooler.IN"],
    ["cooler.OUT", "returnFilter.IN"],
    ["returnFilter.OUT", "reservoir.IN"],
    ["relief.OUT", "reservoir.IN"],
    ["pump.L", "reservoir.L", "drain"],
  ],
};

// Both stations have a float center: the blocked P port destrokes the pump, and the vented A and B ports let the
// load-holding valves close.
const CLAMP_SHEET: StarterSheet = {
  title: "Clamp station",
  symbols: {
    pressureInlet: { defKey: INCOMING_CONNECTOR, x: 130, y: 630, note: "Pressure", partnerName: "pressureOutlet" },
    returnOutlet: {
      defKey: OUTGOING_CONNECTOR,
      x: 130,
      y: 690,
      isMirrored: true,
      note: "Return",
      partnerName: "returnInlet",
    },
    pressureOutlet: { defKey: OUTGOING_CONNECTOR, x: 560, y: 630, note: "Pressure" },
    returnInlet: { defKey: INCOMING_CONNECTOR, x: 560, y: 690, isMirrored: true, note: "Return" },
    reducingValve: { defKey: "reducing-relieving", x: 340, y: 540, note: "Clamp force" },
    valve: { defKey: "valve-4-3-float-solenoid-centered", x: 340, y: 400 },
    pilotCheck: { defKey: "check-pilot-operated", x: 330, y: 250, note: "Keeps the clamp closed" },
    gauge: { defKey: "gauge-pressure", x: 240, y: 110 },
    pressureSwitch: { defKey: "switch-pressure", x: 150, y: 110, note: "Part clamped" },
    cylinder: { defKey: "cylinder-double-acting", x: 370, y: 90, note: "Clamp" },
  },
  connections: [
    ["pressureInlet.P", "pressureOutlet.P"],
    ["returnInlet.P", "returnOutlet.P"],
    ["reducingValve.IN", "pressureInlet.P"],
    ["reducingValve.OUT", "valve.P"],
    ["valve.T", "returnOutlet.P"],
    ["reducingValve.L", "returnOutlet.P"],
    ["valve.A", "pilotCheck.IN"],
    ["pilotCheck.OUT", "cylinder.A"],
    ["valve.B", "cylinder.B"],
    ["pilotCheck.X", "cylinder.B", "pilot"],
    ["pressureSwitch.IN", "cylinder.A"],
    ["gauge.IN", "cylinder.A"],
  ],
};

const LIFT_SHEET: StarterSheet = {
  title: "Lift station",
  symbols: {
    pressureInlet: { defKey: INCOMING_CONNECTOR, x: 130, y: 630, note: "Pressure", partnerName: "pressureOutlet" },
    returnOutlet: {
      defKey: OUTGOING_CONNECTOR,
      x: 130,
      y: 690,
      isMirrored: true,
      note: "Return",
      partnerName: "returnInlet",
    },
    valve: { defKey: "valve-4-3-float-solenoid-centered", x: 390, y: 560 },
    // Both meter in. Metering out would put back pressure on the counterbalance valve and raise its setting.
    raiseControl: { defKey: "flow-control-one-way", x: 310, y: 420, isMirrored: true, note: "Raising speed" },
    lowerControl: { defKey: "flow-control-one-way", x: 470, y: 420, note: "Lowering speed" },
    counterbalance: { defKey: "counterbalance", x: 310, y: 260, isMirrored: true, note: "Holds the load" },
    cylinder: { defKey: "cylinder-double-acting", x: 220, y: 110, rotation: 270, note: "Lift" },
  },
  connections: [
    ["pressureInlet.P", "valve.P"],
    ["valve.T", "returnOutlet.P"],
    ["valve.A", "raiseControl.IN"],
    ["raiseControl.OUT", "counterbalance.IN"],
    ["counterbalance.OUT", "cylinder.A"],
    ["valve.B", "lowerControl.IN"],
    ["lowerControl.OUT", "cylinder.B"],
    ["counterbalance.X", "cylinder.B", "pilot"],
  ],
};

export const POWER_UNIT: Starter = {
  name: "Power unit",
  description: "Three linked sheets: pump, clamp and lift",
  sheets: [SUPPLY_SHEET, CLAMP_SHEET, LIFT_SHEET],
};
