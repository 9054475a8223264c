import svgpath from "svgpath";
import type { SymbolPlacement } from "@/project/symbol-geometry";
import { getSymbolDefinition } from "@/symbols/library";
import { ARTWORK_STYLES, type ArtworkStyle } from "@/symbols/types";

export interface OrientedPath {
  readonly style: ArtworkStyle;
  /** Relative commands that start from the symbol's origin. */
  readonly relativePathData: string;
}

// Holds at most eight entries per symbol definition.
const pathsByOrientation = new Map<string, readonly OrientedPath[]>();

function orientPathData(pathData: string, { rotation, isMirrored }: SymbolPlacement): string {
  const path = svgpath(pathData)
    .scale(isMirrored ? -1 : 1, 1)
    .rotate(rotation);
  // `rel` leaves the first command absolute.
  return `m${path.rel().round(2).toString().slice(1)}`;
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
