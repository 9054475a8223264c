import { readFileSync } from "node:fs";
import { join } from "node:path";
import { cloneDeep, flattenObject, uniq } from "es-toolkit";
import { get, set } from "es-toolkit/compat";
import fc from "fast-check";
import { buildScene } from "@/scene/build-scene";
import { createFakeFileStore } from "@test/fakes/storage-services";
import { parseImportedProject } from "./import-project";
import { parseProjectFile, serializeProjectFile } from "./project-file";
import { createProjectRepository } from "./project-repository";

const DOCUMENT = JSON.parse(readFileSync(join(__dirname, "../../test/fixtures/project-version-1.json"), "utf8"));
const TEXT = JSON.stringify(DOCUMENT);
const LEAF_PATHS = Object.keys(flattenObject(cloneDeep(DOCUMENT)));
const PATHS = uniq(
  LEAF_PATHS.flatMap((path) => path.split(".").map((_key, index, keys) => keys.slice(0, index + 1).join("."))),
);

/** An accepted project must draw with finite coordinates and save to a valid file. */
function expectUsableProject(project) {
  const paths = project.sheets.flatMap((sheet) => buildScene(project, sheet.id).items.flatMap((item) => item.paths));
  expect(paths.map((path) => path.pathData).join()).not.toMatch(/NaN|Infinity|undefined/);
  expect(parseProjectFile(serializeProjectFile(project))).toMatchObject({ ok: true });
}

async function expectUsableOrRefused(text) {
  const importResult = await parseImportedProject(text);
  if (importResult.ok) expectUsableProject(importResult.project);
  else expect(importResult.reason).toMatch(/^[A-Z].{10,200}\.$/s);

  const files = createFakeFileStore();
  files.writeFile("project.a.json", text);
  const loadResult = createProjectRepository(files).loadProject("project");
  if (loadResult.status === "loaded") expectUsableProject(loadResult.project);
  else expect(["unreadable", "newerVersion"]).toContain(loadResult.status);
}

test("a file with replaced characters is usable or refused", async () => {
  const insertionArbitrary = fc.oneof(fc.string({ unit: "binary", maxLength: 2 }), fc.constantFrom(...'019-e."{}[],'));
  const property = fc.asyncProperty(
    fc.nat(TEXT.length),
    fc.nat(3),
    insertionArbitrary,
    (offset, removedCount, insertion) =>
      expectUsableOrRefused(TEXT.slice(0, offset) + insertion + TEXT.slice(offset + removedCount)),
  );

  await fc.assert(property, { seed: 1, numRuns: 600, unbiased: true });
});

test("a file with a replaced value is usable or refused", async () => {
  const pathArbitrary = fc.constantFrom(...PATHS);
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(undefined, null, true, "", "__proto__", "constructor", [], {}, -2000, 10_000, 1e308),
    fc.integer({ min: -210, max: 1010 }).map((gridIndex) => gridIndex * 10),
    pathArbitrary.map((path) => get(DOCUMENT, path)),
  );
  const property = fc.asyncProperty(pathArbitrary, valueArbitrary, (path, value) =>
    expectUsableOrRefused(JSON.stringify(set(cloneDeep(DOCUMENT), path, value))),
  );

  expect(PATHS).toContain("project.sheets.0.connections.0.route.0.x");
  await fc.assert(property, { seed: 1, numRuns: 1200, unbiased: true });
});

test("a deeply nested file is refused", async () => {
  const nestedArrays = "[".repeat(200_000) + "]".repeat(200_000);

  expect(await parseImportedProject(`{"schemaVersion":1,"project":{"sheets":${nestedArrays}}}`)).toMatchObject({
    ok: false,
  });
});
