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

/**
 * Keeps the latest result of the pure function `compute` for each key, and returns it while the arguments are the same.
 * Arrays are compared by their elements, and other values by identity.
 */
export function memoizeByKey<Arguments extends unknown[], Result>(compute: (...args: Arguments) => Result) {
  const entries = new Map<string, { args: Arguments; result: Result }>();
  return (key: string, ...args: Arguments): Result => {
    const entry = entries.get(key);
    if (entry && haveSameElements(entry.args, args)) return entry.result;
    const result = compute(...args);
    entries.set(key, { args, result });
    return result;
  };
}

/**
 * Returns a function that maps `items` through the pure function `compute`. While `args` are the same, it reuses the
 * result for each item of the previous call, compared by identity.
 */
export function memoizeMapping<Item, Arguments extends unknown[], Result extends object>(
  compute: (item: Item, ...args: Arguments) => Result,
) {
  let previous: { args: Arguments; results: Map<Item, Result> } | undefined;
  return (items: readonly Item[], ...args: Arguments): Result[] => {
    const previousResults = previous && haveSameElements(previous.args, args) ? previous.results : undefined;
    const results = new Map<Item, Result>();
    previous = { args, results };
    return items.map((item) => {
      const result = previousResults?.get(item) ?? compute(item, ...args);
      results.set(item, result);
      return result;
    });
  };
}
