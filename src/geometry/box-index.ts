import { uniq } from "es-toolkit";
import type { Box } from "./box";

/** A cell is 2 ** CELL_SIZE_EXPONENT units wide, so a shift maps a coordinate to its column or row. */
const CELL_SIZE_EXPONENT = 8;
/** A cell key is `row * KEY_ROW_LENGTH + column`. A row of this many cells exceeds the coordinate limits. */
const KEY_ROW_LENGTH = 4096;

function getCellKeys({ x, y, width, height }: Box): number[] {
  const firstColumn = x >> CELL_SIZE_EXPONENT;
  const lastColumn = (x + width) >> CELL_SIZE_EXPONENT;
  const lastRow = (y + height) >> CELL_SIZE_EXPONENT;
  const keys: number[] = [];
  for (let row = y >> CELL_SIZE_EXPONENT; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) keys.push(row * KEY_ROW_LENGTH + column);
  }
  return keys;
}

/** A uniform grid that finds the boxes in an area. */
export class BoxIndex<Entry extends Box> {
  private readonly cells = new Map<number, Entry[]>();

  insert(entry: Entry): void {
    for (const key of getCellKeys(entry)) {
      const cell = this.cells.get(key);
      if (cell) cell.push(entry);
      else this.cells.set(key, [entry]);
    }
  }

  /** `entry` is compared by identity. */
  remove(entry: Entry): void {
    for (const key of getCellKeys(entry)) {
      const cell = this.cells.get(key) ?? [];
      const index = cell.indexOf(entry);
      if (index >= 0) cell.splice(index, 1);
    }
  }

  /** Returns each entry that overlaps `area` once, in no specified order. */
  search(area: Box): Entry[] {
    const { x: left, y: top } = area;
    const right = left + area.width;
    const bottom = top + area.height;
    const keys = getCellKeys(area);
    const entries: Entry[] = [];
    for (const key of keys) {
      const cell = this.cells.get(key);
      if (!cell) continue;
      for (const entry of cell) {
        // Equivalent to hasOverlap, whose call would take half the time of a search in an interpreter.
        const { x, y } = entry;
        if (x < right && y < bottom && left < x + entry.width && top < y + entry.height) entries.push(entry);
      }
    }
    return keys.length > 1 && entries.length > 1 ? uniq(entries) : entries;
  }
}
