/** Compares nested arrays by their elements, and other values by identity. */
export function haveSameElements(first: readonly unknown[], second: readonly unknown[]): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index] && !areEqualArrays(first[index], second[index])) return false;
  }
  return true;
}

function areEqualArrays(first: unknown, second: unknown): boolean {
  return Array.isArray(first) && Array.isArray(second) && haveSameElements(first, second);
}

/** Returns a function that, like `useMemo`, calls `compute` only when `inputs` differ from those of the latest call. */
export function createMemo<Result>() {
  let latest: { inputs: readonly unknown[]; result: Result } | undefined;
  return (compute: () => Result, inputs: readonly unknown[]): Result => {
    if (!latest || !haveSameElements(latest.inputs, inputs)) latest = { inputs, result: compute() };
    return latest.result;
  };
}

/**
 * Returns a function that maps `items` through `compute`. While `inputs` are the same, it reuses the result of each
 * item of the latest call, compared by identity.
 */
export function createListMemo<Item, Result extends object>() {
  let latest: { items: readonly Item[]; inputs: readonly unknown[]; results: readonly Result[] } | undefined;
  return (
    items: readonly Item[],
    compute: (item: Item) => Result,
    inputs: readonly unknown[] = [],
  ): readonly Result[] => {
    const previous = latest && haveSameElements(latest.inputs, inputs) ? latest : undefined;
    const results = items.map((item, index) => {
      if (!previous) return compute(item);
      // Most edits keep each item at its index.
      const previousIndex = previous.items[index] === item ? index : previous.items.indexOf(item);
      return previous.results[previousIndex] ?? compute(item);
    });
    latest = { items, inputs, results };
    return results;
  };
}
