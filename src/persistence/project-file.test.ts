import { readFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { applyGeneratedEdit, editArbitrary } from "@test/project-edits";
import { buildPumpCircuit } from "@test/pump-circuit";
import { MAX_COORDINATE, ROUTE_MARGIN } from "@/project/limits";
import { cacheSheetTexts, parseProjectFile, serializeProjectFile } from "./project-file";

const VERSION_1_TEXT = readFileSync(join(__dirname, "../../test/fixtures/project-version-1.json"), "utf8");

test("a version 1 file with every optional field loads unchanged", () => {
  const { project } = JSON.parse(VERSION_1_TEXT);

  expect(parseProjectFile(VERSION_1_TEXT)).toEqual({ ok: true, project });
});

test("the serializer writes the version 1 format", () => {
  const document = JSON.parse(VERSION_1_TEXT);

  expect(JSON.parse(serializeProjectFile(document.project, 7))).toEqual(document);
});

test("a project parses back unchanged after each edit of a random sequence", () => {
  const property = fc.property(fc.array(editArbitrary, { minLength: 30, maxLength: 50 }), (edits) => {
    let project = buildPumpCircuit();
    for (const edit of edits) {
      project = applyGeneratedEdit(project, edit);
      expect(parseProjectFile(serializeProjectFile(project, 3))).toEqual({ ok: true, project });
    }
  });

  fc.assert(property, { seed: 1, numRuns: 30 });
});

test("the serializer escapes every non-ASCII character", () => {
  const project = buildProject({
    name: "Presse à 2½″",
    sheets: [buildSheet({ symbols: [buildSymbol({ note: "液压 🔧" })] })],
  });

  expect(serializeProjectFile(project)).toMatch(/^[ -~]+$/);
});

test("a sheet that has not changed is serialized once", () => {
  const toJSON = jest.fn(() => buildSheet());
  const project = buildProject({ sheets: [{ ...buildSheet(), toJSON }] });

  serializeProjectFile(project, 1);
  serializeProjectFile({ ...project, name: "Renamed" }, 2);

  expect(toJSON).toHaveBeenCalledTimes(1);
});

test("the first save after cacheSheetTexts serializes no sheet", async () => {
  const toJSON = jest.fn(() => buildSheet());
  const project = buildProject({ sheets: [{ ...buildSheet(), toJSON }] });
  await cacheSheetTexts(project);
  toJSON.mockClear();

  serializeProjectFile(project, 1);

  expect(toJSON).not.toHaveBeenCalled();
});

test("a route that reaches the router's margin is kept", () => {
  const document = JSON.parse(VERSION_1_TEXT);
  const { route } = document.project.sheets[0].connections[0];
  route[0].x = MAX_COORDINATE + ROUTE_MARGIN;

  const { project } = parseProjectFile(JSON.stringify(document));

  expect(project.sheets[0].connections[0].route).toEqual(route);
});
