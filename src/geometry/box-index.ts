import { uniq } from "es-toolkit";
import type { Box } from "./box";

const CELL_SIZE = 160;
/** A cell key is `row * KEY_ROW_LENGTH + column`. A row of this many cells exceeds the coordinate limits. */
const KEY_ROW_LENGTH = 4096;

function getCellKeys({ x, y, width, height }: Box): number[] {
  const firstColumn = Math.floor(x / CELL_SIZE);
  const lastColumn = Math.floor((x + width) / CELL_SIZE);
  const lastRow = Math.floor((y + height) / CELL_SIZE);
  const keys: number[] = [];
  for (let row = Math.floor(y / CELL_SIZE); row <= lastRow; row++) {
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
      const remainingEntries = this.cells.get(key)?.filter((other) => other !== entry);
      if (remainingEntries) this.cells.set(key, remainingEntries);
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
