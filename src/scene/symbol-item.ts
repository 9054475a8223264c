import { clamp, memoize } from "es-toolkit";
import { type Box, getUnionBox } from "@/geometry/box";
import { SIDE_DIRECTIONS, transformPoint } from "@/geometry/placement";
import { GRID_STEP } from "@/geometry/units";
import { getPortLabel } from "@/project/port-label";
import { getSymbolGeometry, type PortGeometry, type SymbolPlacement } from "@/project/symbol-geometry";
import type { Convention } from "@/project/types";
import { getSymbolDefinition } from "@/symbols/library";
import { type ArtworkLetter, PORT_LABEL_FONT_SIZE } from "@/symbols/types";
import { createMeasuredText } from "@/text/wrap-text";
import { getOrientedPaths } from "./oriented-artwork";
import { formatPolyline } from "./path-data";
import { createArtworkPath, createJunctionPaths } from "./path-styles";
import { createSceneText, getCenteredBaseline, type TextStyle } from "./scene-text";
import type { SceneItem, ScenePath, SceneText } from "./types";

const PORT_LABEL_STYLE: TextStyle = {
  kind: "portLabel",
  fontSize: PORT_LABEL_FONT_SIZE,
  fontWeight: "regular",
  color: "sheetForegroundSecondary",
};

// Holds one entry per distinct port label in the library.
const measurePortLabel = memoize((label: string) => createMeasuredText(label, PORT_LABEL_STYLE));

function buildLetterText(letter: ArtworkLetter, placement: SymbolPlacement): SceneText {
  const style: TextStyle = { kind: "letter", fontSize: letter.fontSize, fontWeight: "bold", color: "sheetForeground" };
  const line = createMeasuredText(letter.text, style);
  const center = transformPoint(letter, placement);
  return createSceneText(line, style, center.x - line.width / 2, getCenteredBaseline(center.y, letter.fontSize));
}

/** `labelBounds` fits the wider convention, so a narrower label moves within it toward the stub. */
function buildPortLabelText(label: string, port: PortGeometry, labelBounds: Box): SceneText {
  const line = measurePortLabel(label);
  const stubX = port.x - SIDE_DIRECTIONS[port.side].x * GRID_STEP;
  const x = clamp(stubX - line.width / 2, labelBounds.x, labelBounds.x + labelBounds.width - line.width);
  const baselineY = getCenteredBaseline(labelBounds.y + labelBounds.height / 2, PORT_LABEL_FONT_SIZE);
  return createSceneText(line, PORT_LABEL_STYLE, x, baselineY);
}

/** Returns the paths and letters of a symbol at print scale `scale`. */
export function buildSymbolArtwork(
  placement: SymbolPlacement,
  scale: number,
): { paths: ScenePath[]; texts: SceneText[] } {
  const { junctions, letters } = getSymbolDefinition(placement.defKey).artwork;
  const moveToOrigin = formatPolyline([placement]);
  const artworkPaths = getOrientedPaths(placement).map(({ style, relativePathData }) =>
    createArtworkPath(style, moveToOrigin + relativePathData, scale),
  );
  const junctionCenters = junctions.map((center) => transformPoint(center, placement));
  return {
    paths: artworkPaths.concat(createJunctionPaths("symbol-junction", junctionCenters, scale)),
    texts: letters.map((letter) => buildLetterText(letter, placement)),
  };
}

/** Returns a symbol's artwork and port labels. `symbol` has no `id` until it is placed on a sheet. */
export function buildSymbolItem(
  symbol: SymbolPlacement & { readonly id?: string },
  convention: Convention,
  scale: number,
): SceneItem {
  const { bounds, ports } = getSymbolGeometry(symbol);
  const { paths, texts } = buildSymbolArtwork(symbol, scale);
  const boxes = [bounds];
  for (const port of ports) {
    if (!port.labelBounds) continue;
    boxes.push(port.labelBounds);
    const label = getPortLabel(port.definition, convention);
    if (label !== "") texts.push(buildPortLabelText(label, port, port.labelBounds));
  }
  return { bounds: getUnionBox(boxes) ?? bounds, symbolId: symbol.id, paths, texts };
}
