import { type Box, expandBox, getBoxCenter, hasOverlap } from "@/geometry/box";
import { MAX_JUNCTION_RADIUS } from "./path-styles";
import type { SceneItem, ScenePath, SceneText } from "./types";

/** In screen points, each of which is two or three pixels on a phone. */
const MIN_LEGIBLE_FONT_SIZE = 3;
/** Each SVG element is a native view. The limit leaves room for the canvas overlays within 500. */
const MAX_ELEMENT_COUNT = 420;

/** When there are too many texts, the last kind is omitted first. */
const TEXT_KINDS_BY_PRIORITY = ["titleBlock", "designator", "letter", "legend", "note", "portLabel"] as const;

export interface DisplayList {
  /** One path per `styleName`. */
  readonly paths: readonly ScenePath[];
  readonly texts: readonly SceneText[];
}

interface DisplayListOptions {
  /** The area to draw in sheet units, including any overscan. */
  readonly viewport: Box;
  /** Screen points per sheet unit. */
  readonly zoom: number;
  /** Text below this size in screen points is omitted. */
  readonly minFontSize?: number;
  /** Texts beyond this total of paths, texts and text spans are omitted. */
  readonly maxElementCount?: number;
}

/** Options for an export, which omits no text. */
export const FULL_DETAIL = { minFontSize: 0, maxElementCount: Infinity };

function mergePaths(items: readonly SceneItem[]): ScenePath[] {
  const groups = new Map<string, { firstPath: ScenePath; parts: string[] }>();
  for (const item of items) {
    for (const path of item.paths) {
      const group = groups.get(path.styleName);
      if (group) group.parts.push(path.pathData);
      else groups.set(path.styleName, { firstPath: path, parts: [path.pathData] });
    }
  }
  return Array.from(groups.values(), ({ firstPath, parts }) => ({ ...firstPath, pathData: parts.join("") }));
}

/** Keeps texts by kind, then by distance from the center of `viewport`, so that the overscan loses its texts first. */
function limitTexts(texts: readonly SceneText[], viewport: Box, maxElementCount: number): readonly SceneText[] {
  // react-native-svg mounts a text element, and a span for each of its strings.
  const countElements = (text: SceneText) => (text.boldPrefixLength ? 3 : 2);
  if (texts.reduce((total, text) => total + countElements(text), 0) <= maxElementCount) return texts;

  const center = getBoxCenter(viewport);
  const rankedTexts = texts
    .map((text) => ({
      text,
      priority: TEXT_KINDS_BY_PRIORITY.indexOf(text.kind),
      distance: Math.max(Math.abs(text.x - center.x) / viewport.width, Math.abs(text.y - center.y) / viewport.height),
    }))
    .sort((first, second) => first.priority - second.priority || first.distance - second.distance);

  const keptTexts: SceneText[] = [];
  let elementCount = 0;
  for (const { text } of rankedTexts) {
    elementCount += countElements(text);
    if (elementCount > maxElementCount) break;
    keptTexts.push(text);
  }
  return keptTexts;
}

/** Reduces `items` to the few SVG elements that draw `viewport`. Only texts are ever omitted from the visible area. */
export function buildDisplayList(items: readonly SceneItem[], options: DisplayListOptions): DisplayList {
  const { viewport, zoom, minFontSize = MIN_LEGIBLE_FONT_SIZE, maxElementCount = MAX_ELEMENT_COUNT } = options;
  // Item bounds exclude stroke widths and dots.
  const cullingBox = expandBox(viewport, MAX_JUNCTION_RADIUS);
  const visibleItems = items.filter((item) => hasOverlap(item.bounds, cullingBox));
  const paths = mergePaths(visibleItems);
  const legibleTexts: SceneText[] = [];
  for (const item of visibleItems) {
    for (const text of item.texts) if (text.fontSize * zoom >= minFontSize) legibleTexts.push(text);
  }
  return { paths, texts: limitTexts(legibleTexts, viewport, maxElementCount - paths.length) };
}
