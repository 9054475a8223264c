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

function formatText(text: SceneText): string {
  // textLength keeps a line inside its measured bounds when a fallback font draws it.
  const attributes = `x="${roundLength(text.x)}" y="${roundLength(text.y)}" textLength="${roundLength(text.width)}"`;
  return `<text ${attributes} lengthAdjust="spacingAndGlyphs">${formatTextContent(text)}</text>`;
}

function formatTextStyle({ fontSize, fontWeight, color }: SceneText): string {
  const cssFontWeight = fontWeight === "bold" ? "bold" : "normal";
  return `font-size="${roundLength(fontSize)}" font-weight="${cssFontWeight}" fill="${tokens.colors[color]}"`;
}

function hasSameStyle(first: SceneText, second: SceneText): boolean {
  return first.fontSize === second.fontSize && first.fontWeight === second.fontWeight && first.color === second.color;
}

/** Consecutive texts of one style share its attributes. Their order is kept, because it is the reading order of the PDF. */
function formatTextGroups(texts: readonly SceneText[]): string[] {
  const groups: { firstText: SceneText; elements: string[] }[] = [];
  for (const text of texts) {
    const group = groups.at(-1);
    if (group && hasSameStyle(group.firstText, text)) group.elements.push(formatText(text));
    else groups.push({ firstText: text, elements: [formatText(text)] });
  }
  return groups.map(({ firstText, elements }) => `<g ${formatTextStyle(firstText)}>${elements.join("")}</g>`);
}

/** Returns an `<svg>` element that shows `viewBox` of `scene`. Its text inherits the font family of its parent. */
export function formatSceneSvg(scene: Pick<Scene, "items">, viewBox: Box): string {
  const { paths, texts } = buildDisplayList(scene.items, { viewport: viewBox, zoom: 1, ...FULL_DETAIL });
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${formatViewBox(viewBox)}" stroke-linejoin="round">`,
    ...paths.map(formatPath),
    ...formatTextGroups(texts),
    "</svg>",
  ].join("");
}
