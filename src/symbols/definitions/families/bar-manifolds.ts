import { range } from "es-toolkit";
import type { InternalPath } from "@/symbols/behavior";
import type { SymbolDefinition } from "@/symbols/types";
import { createBranchPaths } from "../behaviors";
import { definePort, defineSymbol, type PortLabels, type PortSource } from "../define-symbol";
import type { Drawing } from "../drawing/elements";
import { drawJunctions, drawLine, drawPath, drawRectangle } from "../drawing/shapes";
import {
  defineValveFacePorts,
  getValveFacePortId,
  type Passage,
  PASSAGE_OFFSETS,
  PLATE_HALF_WIDTH,
} from "../primitives/plate";

const STATION_PITCH = 260;
const HALF_HEIGHT = 40;
const GALLERY_Y = { P: -20, T: 20 };
const OUTLET_PITCH = 40;

interface Bar {
  readonly stationCenters: readonly number[];
  readonly halfWidth: number;
  /** The work ports and the valve faces. */
  readonly ports: readonly PortSource[];
  /** The A and B passages. */
  readonly workPaths: readonly InternalPath[];
  /** The enclosure and the A and B passages. */
  readonly drawing: Drawing;
}

function getCenteredOffsets(count: number, pitch: number): number[] {
  return range(count).map((index) => (index - (count - 1) / 2) * pitch);
}

function defineEndPort(id: string, labels: PortLabels, edgeX: number, y: number): PortSource {
  return definePort(id, labels, [edgeX, y], [edgeX + Math.sign(edgeX) * 20, y]);
}

function createBar(stationCount: number): Bar {
  const stationCenters = getCenteredOffsets(stationCount, STATION_PITCH);
  const halfWidth = Math.max(...stationCenters) + PLATE_HALF_WIDTH;
  const workPassages = stationCenters.flatMap((centerX, index) =>
    (["A", "B"] as const).map((passage) => ({
      id: `${passage}${index + 1}`,
      facePortId: getValveFacePortId(passage, index + 1),
      x: centerX + PASSAGE_OFFSETS[passage],
    })),
  );
  return {
    stationCenters,
    halfWidth,
    ports: [
      ...workPassages.map(({ id, x }) => definePort(id, [id, id], [x, HALF_HEIGHT], [x, HALF_HEIGHT + 20])),
      ...stationCenters.flatMap((centerX, index) => defineValveFacePorts(index + 1, centerX, -HALF_HEIGHT)),
    ],
    workPaths: workPassages.map(({ id, facePortId }) => [id, facePortId]),
    drawing: [
      drawRectangle([-halfWidth, -HALF_HEIGHT], [halfWidth, HALF_HEIGHT], "enclosure"),
      workPassages.map(({ x }) => drawLine([x, -HALF_HEIGHT], [x, HALF_HEIGHT], "working")),
    ],
  };
}

function createGalleryPaths(passage: Passage, stationCount: number): InternalPath[] {
  const facePortIds = range(stationCount).map((index) => getValveFacePortId(passage, index + 1));
  return createBranchPaths(passage, [`${passage}2`, ...facePortIds]);
}

/** One path into each station, and one out of the last. */
function createSeriesPaths(stationCount: number): InternalPath[] {
  return range(stationCount + 1).map((index) => [
    index === 0 ? "P" : getValveFacePortId("T", index),
    index === stationCount ? "T" : getValveFacePortId("P", index + 1),
  ]);
}

/** A full-length gallery at `y` with one branch up to `edgeY` at each of `branchOffsets`. */
function drawGallery(halfWidth: number, y: number, branchOffsets: readonly number[], edgeY: number): Drawing {
  return [
    drawLine([-halfWidth, y], [halfWidth, y], "working"),
    branchOffsets.map((x) => [drawLine([x, y], [x, edgeY], "working"), drawJunctions([x, y])]),
  ];
}

function defineParallelManifold(stationCount: number): SymbolDefinition {
  const { stationCenters, halfWidth, ports, workPaths, drawing } = createBar(stationCount);
  const galleries = (["P", "T"] as const).map((passage) => {
    const branchOffsets = stationCenters.map((centerX) => centerX + PASSAGE_OFFSETS[passage]);
    return drawGallery(halfWidth, GALLERY_Y[passage], branchOffsets, -HALF_HEIGHT);
  });
  return defineSymbol({
    key: `manifold-parallel-${stationCount}`,
    category: "manifold",
    name: `manifold, parallel, ${stationCount} ${stationCount === 1 ? "station" : "stations"}`,
    aliases: ["bar manifold", "d03", "d05", "cetop", "valve manifold"],
    ports: [
      defineEndPort("P", ["P", "P"], -halfWidth, GALLERY_Y.P),
      defineEndPort("T", ["T", "T"], -halfWidth, GALLERY_Y.T),
      defineEndPort("P2", ["P", "P"], halfWidth, GALLERY_Y.P),
      defineEndPort("T2", ["T", "T"], halfWidth, GALLERY_Y.T),
      ...ports,
    ],
    behavior: {
      paths: {
        open: [...workPaths, ...createGalleryPaths("P", stationCount), ...createGalleryPaths("T", stationCount)],
      },
      roles: { optional: ["P2", "T2"] },
    },
    drawing: [drawing, galleries],
  });
}

function defineSeriesManifold(stationCount: number): SymbolDefinition {
  const { stationCenters, halfWidth, ports, workPaths, drawing } = createBar(stationCount);
  // The T link of one station meets the P link of the next halfway between them.
  const links = stationCenters.map((centerX) => {
    const left = Math.max(centerX - STATION_PITCH / 2, -halfWidth);
    const right = Math.min(centerX + STATION_PITCH / 2, halfWidth);
    return [
      drawPath(`M${centerX + PASSAGE_OFFSETS.P} ${-HALF_HEIGHT} V0 H${left}`, "working"),
      drawPath(`M${centerX + PASSAGE_OFFSETS.T} ${-HALF_HEIGHT} V0 H${right}`, "working"),
    ];
  });
  return defineSymbol({
    key: `manifold-series-${stationCount}`,
    category: "manifold",
    name: `manifold, series, ${stationCount} stations`,
    aliases: ["bar manifold", "series circuit", "tandem center", "d03", "d05", "cetop"],
    ports: [defineEndPort("P", ["P", "P"], -halfWidth, 0), defineEndPort("T", ["T", "T"], halfWidth, 0), ...ports],
    behavior: { paths: { open: [...workPaths, ...createSeriesPaths(stationCount)] } },
    drawing: [drawing, links],
  });
}

function defineHeader(outletCount: number): SymbolDefinition {
  const outletOffsets = getCenteredOffsets(outletCount, OUTLET_PITCH);
  const halfWidth = (outletCount * OUTLET_PITCH) / 2;
  const branchPortIds = ["P2", ...range(outletCount).map((index) => `A${index + 1}`)];
  return defineSymbol({
    key: `header-${outletCount}`,
    category: "manifold",
    name: `header block, ${outletCount} outlets`,
    aliases: ["junction block", "distribution manifold", "return header"],
    ports: [
      defineEndPort("P", ["P", "IN"], -halfWidth, 0),
      defineEndPort("P2", ["P", "IN"], halfWidth, 0),
      ...outletOffsets.map((x, index) =>
        definePort(`A${index + 1}`, [`A${index + 1}`, `OUT${index + 1}`], [x, -20], [x, -40]),
      ),
    ],
    behavior: { paths: { open: createBranchPaths("P", branchPortIds) }, roles: { optional: branchPortIds } },
    drawing: [
      drawRectangle([-halfWidth, -20], [halfWidth, 20], "enclosure"),
      drawGallery(halfWidth, 0, outletOffsets, -20),
    ],
  });
}

export const PARALLEL_MANIFOLDS = [1, 2, 3, 4, 5, 6].map(defineParallelManifold);
export const SERIES_MANIFOLDS = [2, 3, 4, 5, 6].map(defineSeriesManifold);
export const HEADERS = [3, 4, 6].map(defineHeader);
