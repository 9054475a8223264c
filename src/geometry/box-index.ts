import type { BoxEdges } from "./box-edges";

/** A cell is 2 ** CELL_SIZE_EXPONENT units wide, so a shift maps a coordinate to its column or row. */
const CELL_SIZE_EXPONENT = 8;
/** A cell key is `row * KEY_ROW_LENGTH + column`. A row of this many cells exceeds the coordinate limits. */
const KEY_ROW_LENGTH = 4096;

/** A uniform grid that finds the rectangles in an area. */
export class BoxIndex<Entry extends BoxEdges> {
  private readonly cells = new Map<number, Entry[]>();

  insert(entry: Entry): void {
    this.forEachCell(entry, (cell) => cell.push(entry));
  }

  /** `entry` is compared by identity. */
  remove(entry: Entry): void {
    this.forEachCell(entry, (cell) => {
      const index = cell.indexOf(entry);
      if (index >= 0) cell.splice(index, 1);
    });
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

  /** Returns up to `maxCount` distinct entries that overlap `area` and satisfy `predicate`, in no specified order. */
  filter(area: BoxEdges, predicate: (entry: Entry) => boolean, maxCount: number): Entry[] {
    const entries = new Set<Entry>();
    this.find(area, (entry) => {
      if (predicate(entry)) entries.add(entry);
      return entries.size === maxCount;
    });
    return [...entries];
  }

  /** Creates the cells that do not exist. */
  private forEachCell({ left, top, right, bottom }: BoxEdges, visitCell: (cell: Entry[]) => void): void {
    for (let row = top >> CELL_SIZE_EXPONENT; row <= bottom >> CELL_SIZE_EXPONENT; row++) {
      for (let column = left >> CELL_SIZE_EXPONENT; column <= right >> CELL_SIZE_EXPONENT; column++) {
        const key = row * KEY_ROW_LENGTH + column;
        const cell = this.cells.get(key) ?? [];
        if (cell.length === 0) this.cells.set(key, cell);
        visitCell(cell);
      }
    }
  }
}
