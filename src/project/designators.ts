import type { Project } from "./types";

interface DesignatorParts {
  readonly prefix: string;
  readonly number: number;
}

/** Splits a designator such as "MF12" into its letters and its number. */
export function parseDesignator(designator: string): DesignatorParts {
  const prefix = designator.replace(/\d+$/, "");
  return { prefix, number: Number(designator.slice(prefix.length)) };
}

/** Returns a copy sorted by prefix and then number: M1, MF1, V2, V10. */
export function sortByDesignator<Item extends { readonly designator: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, parts: parseDesignator(item.designator) }))
    .sort((first, second) => compareDesignators(first.parts, second.parts))
    .map(({ item }) => item);
}

function compareDesignators(first: DesignatorParts, second: DesignatorParts): number {
  if (first.prefix === second.prefix) return first.number - second.number;
  return first.prefix < second.prefix ? -1 : 1;
}

/** Returns the next designator for `prefix`, and the project with that counter incremented. */
export function allocateDesignator(project: Project, prefix: string): { project: Project; designator: string } {
  const number = (project.designatorCounters[prefix] ?? 0) + 1;
  return {
    project: { ...project, designatorCounters: { ...project.designatorCounters, [prefix]: number } },
    designator: `${prefix}${number}`,
  };
}
