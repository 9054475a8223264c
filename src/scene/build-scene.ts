import { expandBox } from "@/geometry/box";
import { findSheet } from "@/project/lookup";
import type { Project, Sheet } from "@/project/types";
import { createDrawingBuilder, getLabelNote } from "./drawing-builder";
import { createMemo } from "./memoize";
import { createLegendBuilder } from "./page/legend-builder";
import { layOutPage, type PageLayout } from "./page/page-layout";
import { buildTitleBlockItem, listTitleBlockCells } from "./page/title-block";
import { getFrameSize } from "./paper";
import { formatBox } from "./path-data";
import { createPagePath, PAGE_STYLES } from "./path-styles";
import type { Scene, SceneItem } from "./types";

/** A builder holds one scene and its parts, so this bounds the memory of all cached scenes. */
const MAX_BUILDER_COUNT = 5;

type SceneBuilder = (project: Project, sheet: Sheet) => Scene;

/** Ordered from least to most recently used. */
const buildersBySheetId = new Map<string, SceneBuilder>();

/** The stroke lies inside the frame, so nothing prints in the margin. */
function buildFrameItem({ frame, scale }: PageLayout): SceneItem {
  const pathData = formatBox(expandBox(frame, -PAGE_STYLES.frame.width / 2 / scale));
  return { bounds: frame, paths: [createPagePath("frame", pathData, scale)], texts: [] };
}

function createSceneBuilder(): SceneBuilder {
  const { layOutDrawing, buildDrawingItems } = createDrawingBuilder();
  const { getLegendLayout, getLegendItems } = createLegendBuilder();
  const memoizeTitleBlock = createMemo<SceneItem>();
  const memoizeScene = createMemo<Scene>();
  /** Holds one entry. The key is weak, so that a builder does not retain a closed project. */
  let latestScene = new WeakMap<Project, Scene>();

  function getTitleBlockItem(project: Project, sheet: Sheet, { titleBlock: bounds, scale }: PageLayout): SceneItem {
    const cells = listTitleBlockCells(project, sheet);
    const inputs = [cells.map(({ caption, value }) => [caption, value]), bounds.x, bounds.y, scale];
    return memoizeTitleBlock(() => buildTitleBlockItem(cells, bounds, scale), inputs);
  }

  function assembleScene(project: Project, sheet: Sheet, labelNotes: readonly string[]): Scene {
    const drawing = layOutDrawing(sheet, labelNotes);
    const { bounds, areas, placedLabels } = drawing;
    const frameSize = getFrameSize(project);
    const legendLayout = getLegendLayout(sheet, frameSize);
    const pageLayout = layOutPage({ frame: frameSize, legend: legendLayout }, bounds && { bounds, areas });

    const items = buildDrawingItems(drawing, project.convention, pageLayout.scale).concat(
      getLegendItems(legendLayout, pageLayout.legend, pageLayout.scale),
      getTitleBlockItem(project, sheet, pageLayout),
      buildFrameItem(pageLayout),
    );
    const labels = placedLabels.map((label) => ({ symbolId: label.symbol.id, bounds: label.bounds }));
    return { ...pageLayout, drawingBounds: bounds, items, labels };
  }

  function getScene(project: Project, sheet: Sheet): Scene {
    const { convention, paperSize, orientation, titleBlock, sheets } = project;
    const labelNotes = sheet.symbols.map((symbol) => getLabelNote(project, symbol));
    // Lists everything that assembleScene reads from `project`.
    const projectInputs = [convention, paperSize, orientation, titleBlock, sheets.indexOf(sheet), sheets.length];
    return memoizeScene(() => assembleScene(project, sheet, labelNotes), [sheet, labelNotes, projectInputs]);
  }

  // Store selectors call buildScene many times with one project, and getScene reads every symbol.
  return (project, sheet) => {
    const scene = latestScene.get(project) ?? getScene(project, sheet);
    if (!latestScene.has(project)) latestScene = new WeakMap([[project, scene]]);
    return scene;
  };
}

function getSceneBuilder(sheetId: string): SceneBuilder {
  const builder = buildersBySheetId.get(sheetId) ?? createSceneBuilder();
  buildersBySheetId.delete(sheetId);
  buildersBySheetId.set(sheetId, builder);
  const [oldestSheetId = sheetId] = buildersBySheetId.keys();
  if (buildersBySheetId.size > MAX_BUILDER_COUNT) buildersBySheetId.delete(oldestSheetId);
  return builder;
}

/**
 * Returns the routed sheet with id `sheetId` as it prints. The result depends only on the contents of `project`,
 * and keeps its identity between consecutive calls while nothing on the page changes.
 */
export function buildScene(project: Project, sheetId: string): Scene {
  const sheet = findSheet(project, sheetId);
  if (!sheet) throw new Error(`The project has no sheet with the id "${sheetId}".`);
  return getSceneBuilder(sheetId)(project, sheet);
}

/** Like `buildScene`, but adds nothing to the cache, so that a pass over all sheets does not evict the open one. */
export function buildTransientScene(project: Project, sheet: Sheet): Scene {
  const builder = buildersBySheetId.get(sheet.id) ?? createSceneBuilder();
  return builder(project, sheet);
}
