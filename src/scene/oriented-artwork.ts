import { memoize } from "es-toolkit";
import type { Placement } from "@/geometry/placement";
import type { SymbolPlacement } from "@/project/symbol-geometry";
import { getSymbolDefinition } from "@/symbols/library";
import { ARTWORK_STYLES, type ArtworkStyle } from "@/symbols/types";

const POINT_PATTERN = /([-\d.]+) ([-\d.]+)/g;

interface OrientedPath {
  readonly style: ArtworkStyle;
  /** Relative commands that start from the symbol's origin. */
  readonly relativePathData: string;
}

/**
 * Applies the mirror and rotation of `transformPoint` to relative path data. They only swap and negate coordinates, so
 * no number is parsed: svgpath would take most of the time that opening a full sheet may use.
 */
function orientPathData(pathData: string, { rotation, isMirrored }: Placement): string {
  if (rotation === 0 && !isMirrored) return pathData;
  const x = isMirrored ? "-$1" : "$1";
  const y = "$2";
  const replacements = { 0: `${x} ${y}`, 90: `-${y} ${x}`, 180: `-${x} -${y}`, 270: `${y} -${x}` };
  return pathData.replace(POINT_PATTERN, replacements[rotation]).replaceAll("--", "");
}

/** `orientation` must come from `getOrientation`. */
export const getOrientedPaths = memoize((orientation: SymbolPlacement): readonly OrientedPath[] => {
  const { artwork } = getSymbolDefinition(orientation.defKey);
  const paths: OrientedPath[] = [];
  for (const style of ARTWORK_STYLES) {
    const pathData = artwork[style];
    if (pathData) paths.push({ style, relativePathData: orientPathData(pathData, orientation) });
  }
  return paths;
});
