import { range } from "es-toolkit";
import fc from "fast-check";
import { ROTATIONS } from "@/geometry/placement";
import { repairRoutes, routeProject } from "@/routing/repair-routes";
import { SYMBOL_LIBRARY } from "@/symbols/library";
import { buildProject, buildSheet, buildSymbol, createIdGenerator } from "@test/builders";
import { readReferenceCircuit, REFERENCE_CIRCUIT_NAMES } from "@test/reference-circuits";
import { readTexts } from "@test/scene-builders";
import { findLabelCollisions, findPageViolations } from "@test/scene-rules";
import { generateProject } from "../../scripts/benchmark/generate-project";
import { buildScene } from "./build-scene";

const createId = createIdGenerator();

describe.each([
  ...REFERENCE_CIRCUIT_NAMES.map((name) => [name, readReferenceCircuit(name)]),
  ...[60, 300].map((symbolCount) => [
    `${symbolCount} symbols`,
    generateProject({ seed: 1, sheetCount: 1, symbolCount }),
  ]),
])("%s", (_name, unroutedProject) => {
  const project = routeProject(unroutedProject);

  test("no label collides", () => {
    expect(project.sheets.flatMap((sheet) => findLabelCollisions(sheet, buildScene(project, sheet.id)))).toEqual([]);
  });

  test("nothing is clipped or covered", () => {
    expect(project.sheets.flatMap((sheet) => findPageViolations(sheet, buildScene(project, sheet.id)))).toEqual([]);
  });

  test("path data holds only commands and finite numbers", () => {
    const paths = project.sheets.flatMap(({ id }) => buildScene(project, id).items).flatMap((item) => item.paths);

    expect(paths.filter(({ pathData }) => !/^M[MLmlchvaz\d .-]+$/.test(pathData))).toEqual([]);
  });

  test("the convention changes only port labels and the title block", () => {
    const [isoScene, ansiScene] = ["ISO", "ANSI"].map((convention) => {
      const scene = buildScene({ ...project, convention }, project.sheets[0].id);
      const isShared = ({ kind }) => kind !== "portLabel" && kind !== "titleBlock";
      return { ...scene, items: scene.items.map((item) => ({ ...item, texts: item.texts.filter(isShared) })) };
    });

    expect(ansiScene).toEqual(isoScene);
  });
});

describe("a project with linked sheets", () => {
  const project = routeProject(readReferenceCircuit("power-unit"));
  const [supply, valves, actuators] = project.sheets;

  test("a connector's label says where it continues", () => {
    expect(readTexts(buildScene(project, supply.id), "note")).toContain("Sheet 2 · MF3");
  });

  test("a connector's label follows a reordering of the other sheets", () => {
    buildScene(project, supply.id);

    const scene = buildScene({ ...project, sheets: [supply, actuators, valves] }, supply.id);

    expect(readTexts(scene, "note")).toContain("Sheet 3 · MF3");
  });

  test("the sheet count follows an added sheet", () => {
    buildScene(project, supply.id);

    const scene = buildScene({ ...project, sheets: [...project.sheets, buildSheet()] }, supply.id);

    expect(readTexts(scene, "titleBlock")).toContain("Sheet 1 of 4");
  });

  test("a scene keeps its identity when another sheet changes", () => {
    const scene = buildScene(project, supply.id);

    expect(buildScene({ ...project, sheets: [supply, valves, { ...actuators, title: "Lift" }] }, supply.id)).toBe(
      scene,
    );
  });
});

test("the cache does not hold the scenes of all 50 sheets", () => {
  const project = buildProject({ sheets: range(50).map(() => buildSheet({ id: createId() })) });
  const [firstScene] = project.sheets.map(({ id }) => buildScene(project, id));

  expect(buildScene(project, project.sheets[0].id)).not.toBe(firstScene);
});

test("an unknown sheetId throws", () => {
  expect(() => buildScene(buildProject(), "missing")).toThrow('The project has no sheet with the id "missing".');
});

describe("after any sequence of edits on a crowded sheet", () => {
  const coordinate = fc.integer({ min: 0, max: 70 }).map((value) => value * 10);
  const position = fc.record({ x: coordinate, y: coordinate });
  const note = fc.lorem({ maxCount: 12 });
  const edit = fc.record({
    kind: fc.constantFrom("place", "place", "update", "update", "update", "delete", "reorder", "undo"),
    index: fc.nat(),
    newSymbol: fc.record({
      defKey: fc.constantFrom(...SYMBOL_LIBRARY.symbols.map(({ key }) => key)),
      x: coordinate,
      y: coordinate,
      note,
    }),
    changes: fc.oneof(
      position,
      fc.record({ note }),
      fc.record({ rotation: fc.constantFrom(...ROTATIONS) }),
      fc.record({ labelOffset: position }),
    ),
  });

  function applyEdit(sheet, { kind, index, newSymbol, changes }) {
    const { symbols, connections } = sheet;
    const targetId = symbols[index % symbols.length]?.id;
    if (kind === "place") return { ...sheet, symbols: [...symbols, buildSymbol({ ...newSymbol, id: createId() })] };
    if (kind === "reorder") return { ...sheet, symbols: symbols.toReversed() };
    if (kind === "update") {
      return {
        ...sheet,
        symbols: symbols.map((symbol) => (symbol.id === targetId ? { ...symbol, ...changes } : symbol)),
      };
    }
    return {
      ...sheet,
      symbols: symbols.filter(({ id }) => id !== targetId),
      connections: connections.filter(({ fromSymbolId, toSymbolId }) => ![fromSymbolId, toSymbolId].includes(targetId)),
    };
  }

  test("the scene equals one built without a cache", () => {
    const [initialSheet] = routeProject(readReferenceCircuit("log-splitter")).sheets;
    const serializeScene = (sheet) => JSON.stringify(buildScene(buildProject({ sheets: [sheet] }), sheet.id));

    const property = fc.property(fc.array(edit, { minLength: 20, maxLength: 30 }), (edits) => {
      const history = [initialSheet];
      for (const nextEdit of edits) {
        if (nextEdit.kind !== "undo") history.push(repairRoutes(applyEdit(history.at(-1), nextEdit), history.at(-1)));
        else if (history.length > 1) history.pop();

        const uncachedSheet = { ...JSON.parse(JSON.stringify(history.at(-1))), id: createId() };
        expect(serializeScene(history.at(-1))).toBe(serializeScene(uncachedSheet));
      }
    });

    fc.assert(property, { seed: 1, numRuns: 20 });
  });
});
