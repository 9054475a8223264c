/** Distance between grid points, in sheet units. */
export const GRID_STEP = 10;

/** One sheet unit is 0.25 mm on paper at 100% print scale. */
export const UNITS_PER_MILLIMETER = 4;

export const UNITS_PER_INCH = UNITS_PER_MILLIMETER * 25.4;

export const UNITS_PER_POINT = UNITS_PER_INCH / 72;

export function snapToGrid(value: number): number {
  // Adding 0 converts -0 to 0, which is the value that JSON serialization returns.
  return Math.round(value / GRID_STEP) * GRID_STEP + 0;
}
