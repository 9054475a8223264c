import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { groupBy, kebabCase } from "es-toolkit";
import { buildLibrary } from "@/symbols/definitions/build-library";
import type { SymbolDefinition } from "@/symbols/types";
import type { ContactSheetOptions } from "./symbols/contact-sheet";
import { serializeLibrary } from "./symbols/serialize-library";

const LIBRARY_PATH = join(__dirname, "../src/symbols/symbols.json");
const DOCS_DIRECTORY = join(__dirname, "../docs/symbols");
const DOCS_OPTIONS: ContactSheetOptions = { convention: "ISO", rotation: 0, scale: 1.6 };

async function writeContactSheets(
  symbols: readonly SymbolDefinition[],
  outputDirectory: string,
  options: ContactSheetOptions,
) {
  // The renderer reads symbols.json when it is imported, so it is imported after the file is written.
  const { renderContactSheets } = await import("./symbols/contact-sheet");
  mkdirSync(outputDirectory, { recursive: true });
  for (const [category, members] of Object.entries(groupBy(symbols, (symbol) => symbol.category))) {
    const keys = members.map(({ key }) => key);
    for (const [index, image] of renderContactSheets(keys, options).entries()) {
      const path = join(outputDirectory, `${kebabCase(category)}-${index + 1}.png`);
      writeFileSync(path, image);
      console.log(`Wrote ${path}`);
    }
  }
}

async function generateSymbols(): Promise<void> {
  const { values } = parseArgs({
    options: {
      sheets: { type: "string" },
      match: { type: "string", default: "" },
      scale: { type: "string", default: "2" },
      ansi: { type: "boolean" },
      rotated: { type: "boolean" },
    },
  });
  const scale = Number(values.scale);
  if (!(scale > 0)) throw new Error(`--scale is "${values.scale}"; expected a positive number.`);
  if (values.sheets === undefined && process.argv.length > 2)
    throw new Error("Options require --sheets OUTPUT_DIRECTORY.");

  const library = buildLibrary();
  writeFileSync(LIBRARY_PATH, serializeLibrary(library));
  console.log(`Wrote ${library.symbols.length} symbols to ${LIBRARY_PATH}`);

  if (values.sheets === undefined) {
    rmSync(DOCS_DIRECTORY, { recursive: true, force: true });
    return writeContactSheets(library.symbols, DOCS_DIRECTORY, DOCS_OPTIONS);
  }
  const pattern = new RegExp(values.match);
  const symbols = library.symbols.filter(({ key, category }) => pattern.test(key) || pattern.test(category));
  if (symbols.length === 0) throw new Error(`--match "${values.match}" matches no key or category.`);
  return writeContactSheets(symbols, values.sheets, {
    convention: values.ansi ? "ANSI" : "ISO",
    rotation: values.rotated ? 90 : 0,
    scale,
  });
}

generateSymbols().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
