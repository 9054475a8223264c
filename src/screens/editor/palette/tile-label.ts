import { upperFirst } from "es-toolkit";

/** The number of characters that fit on one line of the narrowest tile. */
const MAX_LINE_LENGTH = 16;

interface TileLabel {
  readonly title: string;
  /** May be empty. */
  readonly qualifiers: string;
}

/** Splits a symbol's name at its first comma. A valve takes its type as the title, which tells it from the others. */
export function getTileLabel(name: string): TileLabel {
  const [noun = "", ...qualifiers] = name.split(", ");
  if (noun !== "valve") return { title: upperFirst(noun), qualifiers: qualifiers.join(", ") };

  const [valveType = "", ...valveQualifiers] = qualifiers;
  const fullTitle = `${valveType} valve`;
  return {
    title: upperFirst(fullTitle.length <= MAX_LINE_LENGTH ? fullTitle : valveType),
    qualifiers: valveQualifiers.join(", "),
  };
}
