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
