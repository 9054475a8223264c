import symbolsJson from "./symbols.json";
import type { SymbolDefinition, SymbolLibrary } from "./types";

// A JSON import widens string literals to `string`. The file is generated from a value of this type.
export const SYMBOL_LIBRARY = symbolsJson as SymbolLibrary;

const definitionsByKey = new Map(SYMBOL_LIBRARY.symbols.map((definition) => [definition.key, definition]));

export function findSymbolDefinition(key: string): SymbolDefinition | undefined {
  return definitionsByKey.get(key);
}

/** Throws when `key` is unknown. Use `findSymbolDefinition` for a key that has not been validated. */
export function getSymbolDefinition(key: string): SymbolDefinition {
  const definition = definitionsByKey.get(key);
  if (!definition) throw new Error(`No symbol definition has the key "${key}".`);
  return definition;
}
