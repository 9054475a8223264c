import { countBy, uniq } from "es-toolkit";
import { findCircuitFindings } from "@/checks/find-circuit-findings";
import { hasIllegibleText } from "@/export/legibility";
import { parseDesignator } from "@/project/designators";
import { getLinkDestination, isOffSheetConnector } from "@/project/sheet-links";
import { buildScene } from "@/scene/build-scene";
import { createIdGenerator, TIMESTAMP } from "@test/builders";
import { createFakeStorageServices } from "@test/fakes/storage-services";
import { countCrossings, findLineViolations } from "@test/line-rules";
import { readSavedProjects, saveProjects } from "@test/saved-projects";
import { findLabelCollisions, findPageViolations } from "@test/scene-rules";
import { createStarterProject } from "./create-starter-project";
import { POWER_UNIT } from "./circuits/power-unit";
import { STARTERS } from "./starters";

function buildStarterProject(starter, overrides = {}, createId = createIdGenerator()) {
  const fields = { name: "Job 7", convention: "ISO", paperSize: "A4", orientation: "landscape", ...overrides };
  return createStarterProject(starter, fields, { createId, timestamp: TIMESTAMP });
}

function getIds(project) {
  const items = project.sheets.flatMap((sheet) => [sheet, ...sheet.symbols, ...sheet.connections]);
  return [project, ...items].map(({ id }) => id);
}

describe.each(STARTERS)("$name", (starter) => {
  const project = buildStarterProject(starter);
  const symbols = project.sheets.flatMap((sheet) => sheet.symbols);

  test("has no findings", () => {
    expect(findCircuitFindings(project)).toEqual([]);
  });

  test("obeys the line rules", () => {
    expect(project.sheets.flatMap(findLineViolations)).toEqual([]);
  });

  test("has at most 3 crossings on a sheet", () => {
    expect(Math.max(...project.sheets.map(countCrossings))).toBeLessThanOrEqual(3);
  });

  test("is unchanged after a save and a load", () => {
    const services = saveProjects(createFakeStorageServices(), [project]);

    expect(readSavedProjects(services)).toEqual([project]);
  });

  test("has one counter per designator prefix, equal to its symbol count", () => {
    expect(project.designatorCounters).toEqual(countBy(symbols, (symbol) => parseDesignator(symbol.designator).prefix));
  });

  test("repeats no id within or between projects", () => {
    const createId = createIdGenerator();

    const ids = [buildStarterProject(starter, {}, createId), buildStarterProject(starter, {}, createId)].flatMap(
      getIds,
    );

    expect(ids).toEqual(uniq(ids));
  });

  test("states no rating in a note", () => {
    expect(symbols.filter(({ note }) => /\d/.test(note))).toEqual([]);
  });

  describe.each([
    ["ISO", "A4"],
    ["ISO", "Letter"],
    ["ANSI", "A4"],
    ["ANSI", "Letter"],
  ])("%s on %s landscape", (convention, paperSize) => {
    const printedProject = buildStarterProject(starter, { convention, paperSize });

    test.each(printedProject.sheets)(
      "$title prints legibly at a scale of 0.9 or more, with nothing covered",
      (sheet) => {
        const scene = buildScene(printedProject, sheet.id);

        expect(scene.scale).toBeGreaterThanOrEqual(0.9);
        expect(hasIllegibleText(scene)).toBe(false);
        expect([...findLabelCollisions(sheet, scene), ...findPageViolations(sheet, scene)]).toEqual([]);
      },
    );
  });
});

test("the name, convention and paper come from the form", () => {
  const fields = { name: "Baler", convention: "ANSI", paperSize: "Tabloid", orientation: "portrait" };

  const project = buildStarterProject(POWER_UNIT, fields);

  expect(project).toMatchObject({ ...fields, titleBlock: { jobName: "Baler" } });
});

test("the power unit links pressure to pressure and return to return on adjacent sheets", () => {
  const project = buildStarterProject(POWER_UNIT);

  const links = project.sheets.map(({ title, symbols }) => [
    title,
    ...symbols.filter(isOffSheetConnector).map((connector) => {
      const { sheetNumber, symbol } = getLinkDestination(project, connector);
      return `${connector.note} to ${symbol.note} on ${sheetNumber}`;
    }),
  ]);

  expect(links).toEqual([
    ["Pump and reservoir", "Pressure to Pressure on 2", "Return to Return on 2"],
    [
      "Clamp station",
      "Pressure to Pressure on 1",
      "Return to Return on 1",
      "Pressure to Pressure on 3",
      "Return to Return on 3",
    ],
    ["Lift station", "Pressure to Pressure on 2", "Return to Return on 2"],
  ]);
});

test("a symbol gets the placement and note of its description", () => {
  const pump = { defKey: "pump-fixed", x: 100, y: 200, rotation: 270, isMirrored: true, note: "Main" };

  const project = buildStarterProject({ sheets: [{ title: "", symbols: { pump }, connections: [] }] });

  expect(project.sheets).toMatchObject([{ symbols: [pump] }]);
});

test.each([
  ["tank.OUT", 'no symbol named "tank"'],
  ["pump.X", "portNotFound"],
])("a connection to %s throws", (portPath, message) => {
  const sheet = {
    title: "",
    symbols: { pump: { defKey: "pump-fixed", x: 0, y: 0 } },
    connections: [["pump.S", portPath]],
  };

  expect(() => buildStarterProject({ sheets: [sheet] })).toThrow(message);
});
