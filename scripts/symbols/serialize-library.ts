import type { SymbolLibrary } from "@/symbols/types";

/** Writes one symbol per line, so that a diff shows which symbols changed. */
export function serializeLibrary({ symbols }: SymbolLibrary): string {
  return `{"symbols":[\n${symbols.map((symbol) => JSON.stringify(symbol)).join(",\n")}\n]}\n`;
}
