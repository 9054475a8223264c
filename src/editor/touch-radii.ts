import { mapValues } from "es-toolkit";

/** Distance from each kind of target within which a touch hits it, in screen points. */
const TOUCH_RADII = {
  port: 24,
  /** The rotate handle and the bends of the selected connection. */
  handle: 22,
  /** A symbol or designator this near wins over a line. */
  symbol: 8,
  /** Applies to a selected symbol, and to a tap that hits nothing else. */
  extendedSymbol: 20,
  line: 16,
  /** Smaller than `line`, so that a bend can be added beside a line. */
  tee: 10,
  /** From the previous tap. */
  repeatedTap: 24,
};

/** Returns the radii in sheet units. */
export function getTouchRadii(zoom: number) {
  return mapValues(TOUCH_RADII, (radius) => radius / zoom);
}
