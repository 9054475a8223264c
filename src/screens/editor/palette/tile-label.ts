import { upperFirst } from "es-toolkit";
import type { SymbolDefinition } from "@/symbols/types";

export interface TileLabel {
  readonly title: string;
  /** May be empty. */
  readonly qualifiers: string;
}

/** Splits a name at its first comma. A leading "valve" is dropped, because it would be the title of most tiles. */
export function getTileLabel({ name, combination }: SymbolDefinition): TileLabel {
  const [noun = "", ...qualifiers] = name.split(", ");
  if (noun !== "valve") return { title: upperFirst(noun), qualifiers: qualifiers.join(", ") };

  const [valveType = "", ...valveQualifiers] = qualifiers;
  const isNounShown = !combination && valveQualifiers.length === 0;
  return { title: upperFirst(isNounShown ? `${valveType} valve` : valveType), qualifiers: valveQualifiers.join(", ") };
}
