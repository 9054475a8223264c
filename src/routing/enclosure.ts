import { findRangeAtCell, type Goal } from "./goal";
import { FREE, type RoutingGrid } from "./grid";

/** In grid steps. A line that can get this far from a goal is taken to have a way out. */
const ESCAPE_DISTANCE = 24;

/**
 * Returns whether symbols and other nets confine every line from `goal` to a small area that holds no other part of its
 * net. A search toward such a goal would run to its limit, whereas this depth-first fill ends after a few dozen tracks.
 */
export function isEnclosed(grid: RoutingGrid, netId: number, goal: Goal): boolean {
  const { owners, columnCount } = grid;
  const { firstColumn, firstRow } = goal;
  const firstCell = firstRow * columnCount + firstColumn;
  const stack = [2 * firstCell, 2 * firstCell + 1];
  const visitedTracks = new Set<number>();
  for (let track = stack.pop(); track !== undefined; track = stack.pop()) {
    const owner = owners[track];
    if ((owner !== FREE && owner !== netId) || visitedTracks.has(track)) continue;
    const cell = track >> 1;
    if (owner === netId && !findRangeAtCell(grid, [goal], cell)) return false;
    const distance = Math.abs((cell % columnCount) - firstColumn) + Math.abs(Math.floor(cell / columnCount) - firstRow);
    if (distance >= ESCAPE_DISTANCE) return false;
    visitedTracks.add(track);
    const trackStep = track & 1 ? 2 * columnCount : 2;
    stack.push(track ^ 1, track - trackStep, track + trackStep);
  }
  return true;
}
