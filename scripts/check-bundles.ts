// Checks the output of `npm run export:native`.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";

const EXPORT_DIRECTORY = "dist";
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
const NON_PRODUCTION_SOURCE = /^\/?(dev|test|e2e|scripts)\/|^\/?(app|src|modules)\/.*\.test\.tsx?$/;

const platformSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({ fileMetadata: z.object({ ios: platformSchema, android: platformSchema }) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readExportedJson(path: string): unknown {
  return JSON.parse(readFileSync(join(EXPORT_DIRECTORY, path), "utf8"));
}

const { fileMetadata } = metadataSchema.parse(readExportedJson("metadata.json"));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bytecode = readFileSync(join(EXPORT_DIRECTORY, bundle));
  assert.equal(bytecode.toString("hex", 0, 8), HERMES_MAGIC_NUMBER, `${bundle} is not Hermes bytecode.`);

  const { sources } = sourceMapSchema.parse(readExportedJson(`${bundle}.map`));
  // Proves that paths are relative to the repository root, which NON_PRODUCTION_SOURCE assumes.
  assert.ok(sources.includes("/index.ts"), `The source map of ${bundle} does not list /index.ts.`);
  const unexpectedSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  assert.deepEqual(unexpectedSources, [], `${bundle} contains non-production sources: ${unexpectedSources.join(", ")}`);

  const megabytes = (bytecode.length / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode from ${sources.length} production sources`);
}
