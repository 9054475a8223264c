import { definePort, defineSymbol } from "../define-symbol";
import type { Coordinates, Drawing } from "../drawing/elements";
import { drawCircle, drawLine, drawPath, drawRectangle, getPolarPoint } from "../drawing/shapes";
import { mirrorDrawing, rotateDrawing, translateDrawing } from "../drawing/transforms";
import { drawReversibleMotor } from "../primitives/machine";
import type { Spool, SpoolPosition } from "../primitives/spool";
import { drawOperatedSpool } from "../primitives/spool-valve";
import { createCenteredEnd } from "../spools/operator-list";
import { getSpool } from "../spools/spool-list";
import { deriveSpoolPaths } from "../spools/spool-paths";

const METER_RADIUS = 20;

// In both directions the supply passes through the meter, between M1 and M2, before it reaches the cylinder.
const LEFT_TURN: SpoolPosition = {
  flowPaths: [
    ["P", "M2"],
    ["M1", "A"],
    ["B", "T"],
  ],
};
const RIGHT_TURN: SpoolPosition = {
  flowPaths: [
    ["P", "M1"],
    ["M2", "B"],
    ["A", "T"],
  ],
};

const OPEN_CENTER_SPOOL: Spool = {
  boxWidth: 80,
  ports: [
    { id: "P", side: "bottom", x: -10 },
    { id: "T", side: "bottom", x: 10 },
    { id: "A", side: "top", x: -30 },
    { id: "M1", side: "top", x: -10 },
    { id: "M2", side: "top", x: 10 },
    { id: "B", side: "top", x: 30 },
  ],
  positions: [LEFT_TURN, { flowPaths: [["P", "T"]] }, RIGHT_TURN],
  normalPosition: 1,
};

const LOAD_SENSING_SPOOL: Spool = {
  ...OPEN_CENTER_SPOOL,
  ports: [...OPEN_CENTER_SPOOL.ports, { id: "LS", side: "bottom", x: -30 }],
  positions: [
    { ...LEFT_TURN, sensingPorts: ["LS"] },
    { flowPaths: [["LS", "T"]] },
    { ...RIGHT_TURN, sensingPorts: ["LS"] },
  ],
};

const STEERING_PORTS = [
  definePort("P", ["P", "P"], [-10, 20], [-10, 70]),
  definePort("T", ["T", "T"], [10, 20], [10, 70]),
  definePort("A", ["L", "L"], [-50, -120], [-50, -140]),
  definePort("B", ["R", "R"], [50, -120], [50, -140]),
];

function drawSteeringWheel(center: Coordinates): Drawing {
  const radius = 15;
  return [
    drawCircle(center, radius),
    [90, 210, 330].map((angle) => drawLine(center, getPolarPoint(center, radius, angle))),
  ];
}

function drawSteeringUnit(spool: Spool): Drawing {
  const meter = rotateDrawing(drawReversibleMotor(METER_RADIUS), 90);
  const leftLines = drawPath("M-10 -20 V-44 H-32 V-72 H-20 M-30 -20 V-34 H-50 V-120", "working");
  const shaft = drawPath("M-120 15 H-181 M-120 5 H-155 V-100 H-5 V-91.4 M-181 5 H-165 V-110 H5 V-91.4");
  return [
    drawRectangle([-220, -120], [160, 50]),
    drawOperatedSpool(spool, { left: createCenteredEnd(), right: createCenteredEnd(), isProportional: true }),
    translateDrawing(meter, [0, -72]),
    [leftLines, mirrorDrawing(leftLines)],
    [shaft, drawSteeringWheel([-195, 10])],
  ];
}

// The meter ports are internal, so each unit declares the paths of the 4-way valve that has the same center.
export const STEERING_UNITS = [
  defineSymbol({
    key: "steering-unit",
    category: "directionalValve",
    name: "steering unit, open center",
    aliases: ["orbitrol", "steering valve", "orbital valve", "hydrostatic steering"],
    ports: STEERING_PORTS,
    behavior: { paths: deriveSpoolPaths(getSpool("4-3-tandem")) },
    drawing: drawSteeringUnit(OPEN_CENTER_SPOOL),
  }),
  defineSymbol({
    key: "steering-unit-load-sensing",
    category: "directionalValve",
    name: "steering unit, load sensing",
    aliases: ["ls orbitrol", "closed center steering"],
    ports: [...STEERING_PORTS, definePort("LS", ["X", "LS"], [160, 40], [180, 40], "pilot")],
    behavior: { paths: deriveSpoolPaths(getSpool("4-3-closed")) },
    drawing: [drawSteeringUnit(LOAD_SENSING_SPOOL), drawPath("M-30 20 V40 H160", "pilot")],
  }),
];
