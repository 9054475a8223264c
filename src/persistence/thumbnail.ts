import { attempt, clamp, minBy } from "es-toolkit";
import { z } from "zod";
import { type Box, expandBox, getBoxCenter } from "@/geometry/box";
import { getDistance } from "@/geometry/point";
import type { Project, Sheet } from "@/project/types";
import { buildScene } from "@/scene/build-scene";
import { buildDisplayList } from "@/scene/display-list";
import { scaleStroke } from "@/scene/path-styles";
import { parseJson } from "./parse-json";
import type { FileStore } from "./storage-types";

/** In screen points. */
export const THUMBNAIL_SIZE = { width: 96, height: 84 };
const MIN_STROKE_WIDTH = 0.5;
/** A drawing that would need a smaller zoom is cropped, which keeps its symbols recognizable and the file small. */
const MIN_ZOOM = 0.06;
const MAX_ZOOM = 0.5;
const DRAWING_MARGIN = 30;

const thumbnailSchema = z.object({
  viewBox: z.object({ x: z.number(), y: z.number(), width: z.number().positive(), height: z.number().positive() }),
  paths: z.array(
    z.object({
      styleName: z.string(),
      pathData: z.string(),
      stroke: z.object({ width: z.number(), dashArray: z.array(z.number()).readonly().optional() }).optional(),
      color: z.enum(["sheetForeground", "sheetForegroundSecondary"]),
    }),
  ),
});

/** The symbols and lines of a sheet, merged into one path per style. */
export type Thumbnail = z.infer<typeof thumbnailSchema>;

function getViewBox(sheet: Sheet, drawingBounds: Box): Box {
  const bounds = expandBox(drawingBounds, DRAWING_MARGIN);
  const fittedZoom = Math.min(THUMBNAIL_SIZE.width / bounds.width, THUMBNAIL_SIZE.height / bounds.height);
  const drawingCenter = getBoxCenter(bounds);
  // The center of a sparse drawing can be empty, so a crop is centered on a symbol.
  const centralSymbol = minBy(sheet.symbols, (symbol) => getDistance(symbol, drawingCenter));
  const center = fittedZoom < MIN_ZOOM && centralSymbol ? centralSymbol : drawingCenter;
  const zoom = clamp(fittedZoom, MIN_ZOOM, MAX_ZOOM);
  const width = THUMBNAIL_SIZE.width / zoom;
  const height = THUMBNAIL_SIZE.height / zoom;
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Draws the first sheet that has symbols. Returns undefined when there is none. */
export function buildThumbnail(project: Project): Thumbnail | undefined {
  const sheet = project.sheets.find(({ symbols }) => symbols.length > 0);
  const scene = sheet && buildScene(project, sheet.id);
  if (!sheet || !scene?.drawingBounds) return undefined;

  const viewBox = getViewBox(sheet, scene.drawingBounds);
  const zoom = THUMBNAIL_SIZE.width / viewBox.width;
  const drawingItems = scene.items.filter((item) => item.symbolId ?? item.connectionIds);
  const paths = buildDisplayList(drawingItems, { viewport: viewBox, zoom }).paths.map(({ stroke, ...path }) => ({
    ...path,
    stroke: stroke && scaleStroke(stroke, Math.max(1, MIN_STROKE_WIDTH / (stroke.width * zoom))),
  }));
  return { viewBox, paths };
}

export function createThumbnailRepository(files: FileStore) {
  const getFileName = (projectId: string) => `${projectId}.json`;

  return {
    /** Throws when the write fails. */
    writeThumbnail: (project: Project): void => {
      const thumbnail = buildThumbnail(project);
      if (thumbnail) files.writeFile(getFileName(project.id), JSON.stringify(thumbnail));
      else files.deleteFile(getFileName(project.id));
    },
    /** Returns undefined when the file is missing or damaged. */
    readThumbnail: (projectId: string): Thumbnail | undefined => {
      const [, text] = attempt(() => files.readFile(getFileName(projectId)));
      return text === null ? undefined : thumbnailSchema.safeParse(parseJson(text)).data;
    },
    deleteThumbnail: (projectId: string): void => void attempt(() => files.deleteFile(getFileName(projectId))),
  };
}
