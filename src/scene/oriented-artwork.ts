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

// Holds at most eight entries per symbol definition.
const pathsByOrientation = new Map<string, readonly OrientedPath[]>();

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

/** Returns the artwork after the mirror and rotation of `placement`. Every position shares the result. */
export function getOrientedPaths(placement: SymbolPlacement): readonly OrientedPath[] {
  const cacheKey = `${placement.defKey} ${placement.rotation} ${placement.isMirrored ? "mirrored" : ""}`;
  const cachedPaths = pathsByOrientation.get(cacheKey);
  if (cachedPaths) return cachedPaths;

  const { artwork } = getSymbolDefinition(placement.defKey);
  const paths = ARTWORK_STYLES.flatMap((style) => {
    const pathData = artwork[style];
    return pathData ? { style, relativePathData: orientPathData(pathData, placement) } : [];
  });
  pathsByOrientation.set(cacheKey, paths);
  return paths;
}
