// Lists the direct dependencies and every package in the source maps that `npm run export:native` writes.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { sortBy, uniq, uniqBy } from "es-toolkit";
import { z } from "zod";
import { dependencies } from "../package.json";
import { listNativeBundles, readJson } from "./native-bundles";

const OUTPUT_PATH = "src/screens/about/licenses.json";

/** Greedy, so that it matches the innermost package of a nested installation. */
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/.][^/]*/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)(?!\.WTFPL)/i;
/** The WTFPL contains profanity. It requires no notice, and the packages that ship its text offer a second license. */
const WTFPL_SECTION_PATTERN = /## WTFPL[^#]*/;

const manifestSchema = z.object({ name: z.string(), license: z.string() });

function listBundledPackageDirectories(): string[] {
  return listNativeBundles()
    .flatMap(({ sources }) => sources)
    .flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
}

/** License files are wrapped at about 80 columns, which leaves ragged lines on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^[-=]{4,}\s*$/gm, "")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n");
}

function readLicense(packageDirectory: string) {
  const { name, license } = manifestSchema.parse(readJson(join(packageDirectory, "package.json")));
  const texts = readdirSync(packageDirectory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => readFileSync(join(packageDirectory, fileName), "utf8"))
    .map((text) => unwrapParagraphs(text.replace(WTFPL_SECTION_PATTERN, "")));
  return { name, license, text: texts.join("\n\n") || `${name} is published under the ${license} license.` };
}

const directDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
const packageDirectories = uniq([...directDirectories, ...listBundledPackageDirectories()]);
const licenses = sortBy(
  uniqBy(packageDirectories.map(readLicense), ({ name }) => name),
  ["name"],
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, undefined, 2)}\n`);
console.log(`Wrote ${licenses.length} licenses to ${OUTPUT_PATH}`);
