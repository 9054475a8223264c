import { memoize } from "es-toolkit";
import type { Rotation } from "@/geometry/placement";
import type { SymbolPlacement } from "@/project/symbol-geometry";

const getOrientations = memoize((defKey: string) => {
  const createOrientations = (rotation: Rotation) => ({
    unmirrored: { defKey, x: 0, y: 0, rotation, isMirrored: false },
    mirrored: { defKey, x: 0, y: 0, rotation, isMirrored: true },
  });
  return {
    0: createOrientations(0),
    90: createOrientations(90),
    180: createOrientations(180),
    270: createOrientations(270),
  };
});

/**
 * Returns the symbol at the origin. Symbols with the same definition, rotation and mirror share the returned object, so
 * it is the cache key for work that each of them only has to translate.
 */
export function getOrientation({ defKey, rotation, isMirrored }: SymbolPlacement): SymbolPlacement {
  return getOrientations(defKey)[rotation][isMirrored ? "mirrored" : "unmirrored"];
}
