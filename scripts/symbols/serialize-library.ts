import type { SymbolLibrary } from "@/symbols/types";

function serializeList(name: keyof SymbolLibrary, library: SymbolLibrary): string {
  return `"${name}":[\n${library[name].map((entry) => JSON.stringify(entry)).join(",\n")}\n]`;
}

/** Writes one entry per line, so that a diff shows which symbols changed. */
export function serializeLibrary(library: SymbolLibrary): string {
  const lists = (["symbols", "spools", "operators"] as const).map((name) => serializeList(name, library));
  return `{${lists.join(",")}}\n`;
}
