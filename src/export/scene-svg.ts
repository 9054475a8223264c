import { escape } from "es-toolkit";
import type { Box } from "@/geometry/box";
import { buildDisplayList, FULL_DETAIL } from "@/scene/display-list";
import { formatViewBox, roundLength } from "@/scene/path-data";
import type { Scene, ScenePath, SceneText } from "@/scene/types";
import tokens from "@/theme/tokens.json";

function formatPath({ pathData, stroke, lineCap, color }: ScenePath): string {
  if (!stroke) return `<path fill="${tokens.colors[color]}" d="${pathData}"/>`;
  const dashArray = stroke.dashArray?.map(roundLength).join(" ") ?? "none";
  const strokeAttributes = `stroke-width="${roundLength(stroke.width)}" stroke-dasharray="${dashArray}"`;
  return `<path fill="none" stroke="${tokens.colors[color]}" ${strokeAttributes} stroke-linecap="${lineCap ?? "butt"}" d="${pathData}"/>`;
}

function formatTextContent({ text, boldPrefixLength }: SceneText): string {
  if (!boldPrefixLength) return escape(text);
  return `<tspan font-weight="bold">${escape(text.slice(0, boldPrefixLength))}</tspan>${escape(text.slice(boldPrefixLength))}`;
}

function formatText(sceneText: SceneText): string {
  const { x, y, width, fontSize, fontWeight, color } = sceneText;
  const position = `x="${roundLength(x)}" y="${roundLength(y)}"`;
  const font = `font-size="${roundLength(fontSize)}"${fontWeight === "bold" ? ' font-weight="bold"' : ""}`;
  // textLength keeps a line inside its measured bounds when a fallback font draws it.
  const length = `textLength="${roundLength(width)}" lengthAdjust="spacingAndGlyphs"`;
  return `<text ${position} ${font} ${length} fill="${tokens.colors[color]}">${formatTextContent(sceneText)}</text>`;
}

/** Returns an `<svg>` element that shows `viewBox` of `scene`. Its text inherits the font family of its parent. */
export function formatSceneSvg(scene: Pick<Scene, "items">, viewBox: Box): string {
  const { paths, texts } = buildDisplayList(scene.items, { viewport: viewBox, zoom: 1, ...FULL_DETAIL });
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${formatViewBox(viewBox)}" stroke-linejoin="round">`,
    ...paths.map(formatPath),
    ...texts.map(formatText),
    "</svg>",
  ].join("");
}
