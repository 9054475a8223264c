// Lists the direct dependencies and every package in the source maps that `npm run export:native` writes.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { sortBy, uniq, uniqBy } from "es-toolkit";
import { z } from "zod";
import { dependencies } from "../package.json";

const BUNDLE_DIRECTORY = "dist";
const OUTPUT_PATH = "src/screens/about/licenses.json";

/** Greedy, so that it matches the innermost package of a nested installation. */
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/.][^/]*/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const manifestSchema = z.object({ name: z.string(), license: z.string() });

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, "utf8"));
}

function listBundledPackageDirectories(): string[] {
  return readdirSync(BUNDLE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".map"))
    .flatMap((path) => sourceMapSchema.parse(readJson(join(BUNDLE_DIRECTORY, path))).sources)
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
    .map((fileName) => unwrapParagraphs(readFileSync(join(packageDirectory, fileName), "utf8")));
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
