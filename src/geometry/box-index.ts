import type { BoxEdges } from "./box-edges";

/** A cell is 2 ** CELL_SIZE_EXPONENT units wide, so a shift maps a coordinate to its column or row. */
const CELL_SIZE_EXPONENT = 8;
/** A cell key is `row * KEY_ROW_LENGTH + column`. A row of this many cells exceeds the coordinate limits. */
const KEY_ROW_LENGTH = 4096;

function getCellKeys({ left, top, right, bottom }: BoxEdges): number[] {
  const keys: number[] = [];
  for (let row = top >> CELL_SIZE_EXPONENT; row <= bottom >> CELL_SIZE_EXPONENT; row++) {
    for (let column = left >> CELL_SIZE_EXPONENT; column <= right >> CELL_SIZE_EXPONENT; column++) {
      keys.push(row * KEY_ROW_LENGTH + column);
    }
  }
  return keys;
}

/** A uniform grid that finds the rectangles in an area. */
export class BoxIndex<Entry extends BoxEdges> {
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

  /** Returns any one entry that overlaps the area and satisfies `predicate`. */
  find({ left, top, right, bottom }: BoxEdges, predicate?: (entry: Entry) => boolean): Entry | undefined {
    // Label placement spends most of its time here, so these loops allocate nothing and call no helper.
    for (let row = top >> CELL_SIZE_EXPONENT; row <= bottom >> CELL_SIZE_EXPONENT; row++) {
      for (let column = left >> CELL_SIZE_EXPONENT; column <= right >> CELL_SIZE_EXPONENT; column++) {
        const cell = this.cells.get(row * KEY_ROW_LENGTH + column);
        if (!cell) continue;
        for (let index = 0; index < cell.length; index++) {
          const entry = cell[index];
          const isOverlapping =
            entry && entry.left < right && left < entry.right && entry.top < bottom && top < entry.bottom;
          if (isOverlapping && (!predicate || predicate(entry))) return entry;
        }
      }
    }
    return undefined;
  }

  /** Returns each entry that overlaps `area` once, in no specified order. */
  findAll(area: BoxEdges): Entry[] {
    const entries = new Set<Entry>();
    this.find(area, (entry) => {
      entries.add(entry);
      return false;
    });
    return [...entries];
  }
}
