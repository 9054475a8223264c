import { range } from "es-toolkit";
import type { Box } from "@/geometry/box";
import { ORIENTATIONS, PAPER_SIZES, type Project, type Sheet, type SymbolInstance } from "@/project/types";
import { routeProject } from "@/routing/repair-routes";
import { buildScene } from "@/scene/build-scene";
import type { Scene, SceneText } from "@/scene/types";
import { buildProject, buildSheet, buildSymbol } from "./builders";

export const PAPERS = PAPER_SIZES.flatMap((paperSize) =>
  ORIENTATIONS.map((orientation) => ({ paperSize, orientation })),
);

export function buildSheetScene(sheetOverrides: Partial<Sheet>, projectOverrides: Partial<Project> = {}): Scene {
  const sheet = buildSheet(sheetOverrides);
  return buildScene(routeProject(buildProject({ sheets: [sheet], ...projectOverrides })), sheet.id);
}

/** Returns pumps P1 to P`symbolCount` in rows of 20. */
export function buildPumpGrid(symbolCount: number, overrides: Partial<SymbolInstance> = {}): SymbolInstance[] {
  return range(symbolCount).map((index) => {
    const position = { x: 100 + (index % 20) * 300, y: 100 + Math.floor(index / 20) * 300 };
    return buildSymbol({ id: `pump-${index + 1}`, designator: `P${index + 1}`, ...position, ...overrides });
  });
}

export function findTexts(scene: Scene, kind: SceneText["kind"]): SceneText[] {
  return scene.items.flatMap((item) => item.texts).filter((text) => text.kind === kind);
}

export function readTexts(scene: Scene, kind: SceneText["kind"]): string[] {
  return findTexts(scene, kind).map(({ text }) => text);
}

export function findPaths(scene: Scene, styleName: string) {
  return scene.items.flatMap((item) => item.paths).filter((path) => path.styleName === styleName);
}

/** Spans from the top of capital letters to the bottom of descenders. */
export function getTextBounds({ x, y, width, fontSize }: SceneText): Box {
  return { x, y: y - 0.71 * fontSize, width, height: 0.92 * fontSize };
}
