import { upperFirst } from "es-toolkit";

/** The number of characters that fit on one line of the narrowest tile. */
const MAX_LINE_LENGTH = 17;
/** The number that fit on two lines, wherever the words break. */
const MAX_TWO_LINE_LENGTH = 26;

interface TileLabel {
  readonly title: string;
  /** The rest of the name, starting with its separator. May be empty. */
  readonly suffix: string;
}

/** A valve starts with its type, because "valve" alone would be the title of most tiles. */
function splitName(name: string): string[] {
  const parts = name.split(", ");
  const [noun, valveType = "", ...qualifiers] = parts;
  if (noun !== "valve") return parts;
  const fullTitle = `${valveType} valve`;
  return [fullTitle.length <= MAX_LINE_LENGTH ? fullTitle : valveType, ...qualifiers];
}

/** The title has a line of its own, unless the name is long enough to need the rest of that line. */
export function getTileLabel(name: string): TileLabel {
  const [title = "", ...qualifiers] = splitName(name);
  const qualifierText = qualifiers.join(", ");
  const separator = title.length > MAX_LINE_LENGTH || qualifierText.length > MAX_TWO_LINE_LENGTH ? ", " : "\n";
  return { title: upperFirst(title), suffix: qualifierText === "" ? "" : separator + qualifierText };
}
