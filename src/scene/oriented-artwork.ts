import { type Placement, transformPoint } from "@/geometry/placement";
import type { Point } from "@/geometry/point";
import type { SymbolPlacement } from "@/project/symbol-geometry";
import { getSymbolDefinition } from "@/symbols/library";
import { ARTWORK_STYLES, type ArtworkStyle } from "@/symbols/types";
import { roundLength } from "./path-data";

const ORIGIN: Point = { x: 0, y: 0 };
/** A point after its command letter or after the previous point of a curve, or a Z command. */
const POINT_PATTERN = /([MLC ])([-\d.]+) ([-\d.]+)|Z/g;

interface OrientedPath {
  readonly style: ArtworkStyle;
  /** Relative commands that start from the symbol's origin. */
  readonly relativePathData: string;
}

// Holds at most eight entries per symbol definition.
const pathsByOrientation = new Map<string, readonly OrientedPath[]>();

/**
 * Converts absolute M, L, C and Z commands to relative ones under a rotation and mirror.
 * svgpath gives the same result, but it would take most of the time that opening a full sheet may use.
 */
function orientPathData(pathData: string, orientation: Placement): string {
  let currentPoint = ORIGIN;
  let commandStart = ORIGIN;
  let subpathStart = ORIGIN;
  return pathData.replace(POINT_PATTERN, (_match, prefix: string | undefined, x: string, y: string) => {
    if (prefix === undefined) {
      currentPoint = subpathStart;
      return "z";
    }
    if (prefix !== " ") commandStart = currentPoint;
    currentPoint = transformPoint({ x: Number(x), y: Number(y) }, orientation);
    if (prefix === "M") subpathStart = currentPoint;
    return `${prefix.toLowerCase()}${roundLength(currentPoint.x - commandStart.x)} ${roundLength(currentPoint.y - commandStart.y)}`;
  });
}

/** Returns the artwork after the mirror and rotation of `placement`. Every position shares the result. */
export function getOrientedPaths(placement: SymbolPlacement): readonly OrientedPath[] {
  const cacheKey = `${placement.defKey} ${placement.rotation} ${placement.isMirrored ? "mirrored" : ""}`;
  const cachedPaths = pathsByOrientation.get(cacheKey);
  if (cachedPaths) return cachedPaths;

  const { artwork } = getSymbolDefinition(placement.defKey);
  const orientation = { x: 0, y: 0, rotation: placement.rotation, isMirrored: placement.isMirrored };
  const paths = ARTWORK_STYLES.flatMap((style) => {
    const pathData = artwork[style];
    return pathData ? { style, relativePathData: orientPathData(pathData, orientation) } : [];
  });
  pathsByOrientation.set(cacheKey, paths);
  return paths;
}
