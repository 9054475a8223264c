import type { HydraulicBehavior, InternalPath } from "@/symbols/behavior";
import { definePort, type PortSource, type SymbolSource } from "../define-symbol";
import type { Drawing } from "../drawing/elements";
import { drawPath, drawRectangle } from "../drawing/shapes";

/** From left to right. In this order, lines reach a valve above the face without crossing. */
export const PASSAGES = ["A", "P", "T", "B"] as const;
export type Passage = (typeof PASSAGES)[number];

export const PASSAGE_OFFSETS: Record<Passage, number> = { A: -110, P: -40, T: 40, B: 110 };
export const PLATE_HALF_WIDTH = 120;
/** At this scale a pressure valve fits between two passages and clears the enclosure. */
export const PLATE_VALVE_SCALE = 0.8;

const BOTTOM_PORT_IDS: Record<Passage, string> = { A: "A1", P: "P", T: "T", B: "B1" };

export function getValveFacePortId(passage: Passage, stationNumber: number): string {
  return `VALVE_${passage}${stationNumber}`;
}

/** Paths through a plate, from its bottom edge to its valve face. */
export function createPassagePaths(passages: readonly Passage[]): InternalPath[] {
  return passages.map((passage) => [BOTTOM_PORT_IDS[passage], getValveFacePortId(passage, 1)]);
}

/** The four ports on which the valve of one station mounts. */
export function defineValveFacePorts(stationNumber: number, centerX: number, edgeY: number): PortSource[] {
  return PASSAGES.map((passage) => {
    const x = centerX + PASSAGE_OFFSETS[passage];
    const id = getValveFacePortId(passage, stationNumber);
    const { port, stubStart } = definePort(id, [passage, passage], [x, edgeY], [x, edgeY - 20]);
    return { port: { ...port, stationNumber }, stubStart };
  });
}

interface PlateOptions {
  readonly height: number;
  /** Passages that run from the valve face to the bottom edge without a component. */
  readonly straightPassages?: readonly Passage[];
  readonly contents?: Drawing;
  /** The behavior of `contents`. Unless it lists `open` paths, those are the straight passages. */
  readonly behavior?: HydraulicBehavior;
  readonly hasValveFace?: boolean;
}

export function createPlate(options: PlateOptions): Pick<SymbolSource, "category" | "ports" | "behavior" | "drawing"> {
  const { height, straightPassages = [], contents = [], behavior = {}, hasValveFace = true } = options;
  const edgeY = height / 2;
  const bottomPorts = PASSAGES.map((passage) => {
    const x = PASSAGE_OFFSETS[passage];
    return definePort(BOTTOM_PORT_IDS[passage], [passage, passage], [x, edgeY], [x, edgeY + 20]);
  });
  return {
    category: "manifold",
    ports: [...bottomPorts, ...(hasValveFace ? defineValveFacePorts(1, 0, -edgeY) : [])],
    behavior: { ...behavior, paths: { open: createPassagePaths(straightPassages), ...behavior.paths } },
    drawing: [
      drawRectangle([-PLATE_HALF_WIDTH, -edgeY], [PLATE_HALF_WIDTH, edgeY], "enclosure"),
      straightPassages.map((passage) => drawPath(`M${PASSAGE_OFFSETS[passage]} ${-edgeY} V${edgeY}`, "working")),
      contents,
    ],
  };
}
