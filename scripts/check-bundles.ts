// Checks the output of `npm run export:native`.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { listNativeBundles } from "./native-bundles";

const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
const NON_PRODUCTION_SOURCE = /^\/?(dev|test|e2e|scripts)\/|^\/?(app|src|modules)\/.*\.test\.tsx?$/;

for (const { platform, path, sources } of listNativeBundles()) {
  const bytecode = readFileSync(path);
  assert.equal(bytecode.toString("hex", 0, 8), HERMES_MAGIC_NUMBER, `${path} is not Hermes bytecode.`);

  // Proves that paths are relative to the repository root, which NON_PRODUCTION_SOURCE assumes.
  assert.ok(sources.includes("/index.ts"), `The source map of ${path} does not list /index.ts.`);
  const unexpectedSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  assert.deepEqual(unexpectedSources, [], `${path} contains non-production sources: ${unexpectedSources.join(", ")}`);

  const megabytes = (bytecode.length / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode from ${sources.length} production sources`);
}
