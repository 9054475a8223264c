import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { kebabCase } from "es-toolkit";
import { SYMBOL_CATEGORIES } from "@/symbols/categories";
import { buildLibrary } from "@/symbols/definitions/build-library";
import type { SymbolDefinition } from "@/symbols/types";
import { renderContactSheets } from "./symbols/contact-sheet";
import { serializeLibrary } from "./symbols/serialize-library";

const LIBRARY_PATH = join(__dirname, "../src/symbols/symbols.json");

const { values: options } = parseArgs({
  options: {
    sheets: { type: "string" },
    match: { type: "string", default: "" },
    scale: { type: "string", default: "1.8" },
    ansi: { type: "boolean", default: false },
    bounds: { type: "boolean", default: false },
  },
});

function writeContactSheets(symbols: readonly SymbolDefinition[], outputDirectory: string): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const category of SYMBOL_CATEGORIES) {
    const images = renderContactSheets(
      symbols.filter((symbol) => symbol.category === category),
      { labelField: options.ansi ? "ansiLabel" : "isoLabel", scale: Number(options.scale), hasBounds: options.bounds },
    );
    for (const [index, image] of images.entries()) {
      const path = join(outputDirectory, `${kebabCase(category)}-${index + 1}.png`);
      writeFileSync(path, image);
      console.log(`Wrote ${path}`);
    }
  }
}

const library = buildLibrary();
writeFileSync(LIBRARY_PATH, serializeLibrary(library));
console.log(`Wrote ${library.symbols.length} symbols to ${LIBRARY_PATH}`);

if (options.sheets) {
  const pattern = new RegExp(options.match);
  writeContactSheets(
    library.symbols.filter(({ key, category }) => pattern.test(key) || pattern.test(category)),
    options.sheets,
  );
}
