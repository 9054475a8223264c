import { expandBox } from "@/geometry/box";
import { buildLegendRows } from "@/project/legend-rows";
import { findSheet } from "@/project/lookup";
import type { Project, Sheet } from "@/project/types";
import { createDrawingBuilder, getLabelNote } from "./drawing-builder";
import { haveSameElements, memoizeByKey } from "./memoize-by-key";
import { buildLegendItems } from "./page/legend-items";
import { layOutLegend } from "./page/legend-layout";
import { createLegendRowWrapper } from "./page/legend-row-text";
import { layOutPage, type PageLayout } from "./page/page-layout";
import { createTitleBlockBuilder } from "./page/title-block";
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
  const getRowWrapper = memoizeByKey(createLegendRowWrapper);
  const getLegendLayout = memoizeByKey(layOutLegend);
  const getLegendItems = memoizeByKey(buildLegendItems);
  const getTitleBlockItem = createTitleBlockBuilder();
  let latest: { inputs: readonly unknown[]; scene: Scene } | undefined;

  function assembleScene(project: Project, sheet: Sheet, labelNotes: readonly string[]): Scene {
    const drawing = layOutDrawing(sheet, labelNotes);
    const drawingBounds = drawing.bounds;

    const frameSize = getFrameSize(project);
    const rowWrappers = buildLegendRows(sheet).map((row) =>
      getRowWrapper(row.symbolId, row.designator, row.name, row.note),
    );
    const legendLayout = getLegendLayout(sheet.id, rowWrappers, frameSize.width, frameSize.height);
    const pageLayout = layOutPage(
      { frame: frameSize, legend: legendLayout },
      drawingBounds && { bounds: drawingBounds, boxes: drawing.boxes },
    );

    const { scale, legend, titleBlock } = pageLayout;
    const items = [
      ...buildDrawingItems(drawing, project.convention, scale),
      ...getLegendItems(sheet.id, legendLayout, legend.x, legend.y, scale),
      getTitleBlockItem(project, sheet, titleBlock, scale),
      buildFrameItem(pageLayout),
    ];
    const junctions = drawing.nets.flatMap((net) => net.junctions);
    return { ...pageLayout, drawingBounds, items, labels: drawing.labels, junctions };
  }

  return (project, sheet) => {
    const { convention, paperSize, orientation, titleBlock, sheets } = project;
    const labelNotes = sheet.symbols.map((symbol) => getLabelNote(project, symbol));
    // Lists everything that assembleScene reads.
    const inputs = [
      sheet,
      convention,
      paperSize,
      orientation,
      titleBlock,
      sheets.indexOf(sheet),
      sheets.length,
      labelNotes,
    ];
    if (!latest || !haveSameElements(latest.inputs, inputs)) {
      latest = { inputs, scene: assembleScene(project, sheet, labelNotes) };
    }
    return latest.scene;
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
