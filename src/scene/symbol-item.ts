import { clamp, memoize } from "es-toolkit";
import { type Box, getUnionBox, translateBox } from "@/geometry/box";
import { SIDE_DIRECTIONS, transformPoint } from "@/geometry/placement";
import { GRID_STEP } from "@/geometry/units";
import { getPortLabel } from "@/project/port-label";
import { getSymbolGeometry, type PortGeometry, type SymbolPlacement } from "@/project/symbol-geometry";
import type { Convention } from "@/project/types";
import { getSymbolDefinition } from "@/symbols/library";
import { type ArtworkLetter, PORT_LABEL_FONT_SIZE } from "@/symbols/types";
import { createMeasuredText } from "@/text/wrap-text";
import { getOrientation } from "./orientation";
import { getOrientedPaths } from "./oriented-artwork";
import { formatMove } from "./path-data";
import { createArtworkPath, createJunctionPath } from "./path-styles";
import { createSceneText, getCenteredBaseline, type TextStyle, translateText } from "./scene-text";
import type { SceneItem, ScenePath, SceneText } from "./types";

const PORT_LABEL_STYLE: TextStyle = {
  kind: "portLabel",
  fontSize: PORT_LABEL_FONT_SIZE,
  fontWeight: "regular",
  color: "sheetForegroundSecondary",
};

function buildLetterText(letter: ArtworkLetter, placement: SymbolPlacement): SceneText {
  const style: TextStyle = { kind: "letter", fontSize: letter.fontSize, fontWeight: "bold", color: "sheetForeground" };
  const line = createMeasuredText(letter.text, style);
  const center = transformPoint(letter, placement);
  return createSceneText(line, style, center.x - line.width / 2, getCenteredBaseline(center.y, letter.fontSize));
}

/** `labelBounds` fits the wider convention, so a narrower label moves within it toward the stub. */
function buildPortLabelText(label: string, port: PortGeometry, labelBounds: Box): SceneText {
  const line = createMeasuredText(label, PORT_LABEL_STYLE);
  const stubX = port.x - SIDE_DIRECTIONS[port.side].x * GRID_STEP;
  const x = clamp(stubX - line.width / 2, labelBounds.x, labelBounds.x + labelBounds.width - line.width);
  const baselineY = getCenteredBaseline(labelBounds.y + labelBounds.height / 2, PORT_LABEL_FONT_SIZE);
  return createSceneText(line, PORT_LABEL_STYLE, x, baselineY);
}

/** Returns the bounds with the port labels, and a function that returns the letters and port labels. */
const layOutTexts = memoize((orientation: SymbolPlacement) => {
  const { bounds, ports } = getSymbolGeometry(orientation);
  const { letters } = getSymbolDefinition(orientation.defKey).artwork;

  function buildTexts(convention: Convention): readonly SceneText[] {
    const texts = letters.map((letter) => buildLetterText(letter, orientation));
    for (const port of ports) {
      const label = getPortLabel(port.definition, convention);
      if (port.labelBounds && label !== "") texts.push(buildPortLabelText(label, port, port.labelBounds));
    }
    return texts;
  }

  const labelBounds = ports.map((port) => port.labelBounds ?? bounds);
  return { bounds: getUnionBox([bounds, ...labelBounds]) ?? bounds, getTexts: memoize(buildTexts) };
});

function buildSymbolPaths(symbol: SymbolPlacement, orientation: SymbolPlacement, scale: number): ScenePath[] {
  const moveToOrigin = formatMove(symbol);
  const paths = getOrientedPaths(orientation).map(({ style, relativePathData }) =>
    createArtworkPath(style, moveToOrigin + relativePathData, scale),
  );
  const junctions = getSymbolDefinition(symbol.defKey).artwork.junctions.map((center) =>
    transformPoint(center, symbol),
  );
  if (junctions.length > 0) paths.push(createJunctionPath("symbol-junction", junctions, scale));
  return paths;
}

/** Returns a symbol's artwork and port labels at print scale `scale`. `symbol` has no `id` until it is on a sheet. */
export function buildSymbolItem(
  symbol: SymbolPlacement & { readonly id?: string },
  convention: Convention,
  scale: number,
): SceneItem {
  const orientation = getOrientation(symbol);
  const { bounds, getTexts } = layOutTexts(orientation);
  return {
    bounds: translateBox(bounds, symbol),
    symbolId: symbol.id,
    paths: buildSymbolPaths(symbol, orientation, scale),
    texts: getTexts(convention).map((text) => translateText(text, symbol)),
  };
}
