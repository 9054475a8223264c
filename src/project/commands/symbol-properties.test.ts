import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { ROTATIONS } from "@/geometry/placement";
import { getSymbolGeometry } from "../symbol-geometry";
import { mirrorSymbol, rotateSymbol, setLabelOffset, setSymbolNote } from "./symbol-properties";

const target = { sheetId: "sheet-1", symbolId: "symbol-1" };

function buildPumpProject(overrides = {}) {
  return buildProject({
    sheets: [buildSheet({ symbols: [buildSymbol({ defKey: "pump-variable", x: 200, ...overrides })] })],
  });
}

function getPortPositions(project) {
  return getSymbolGeometry(project.sheets[0].symbols[0]).ports.map(({ x, y }) => ({ x, y }));
}

test.each([
  [0, 90],
  [270, 0],
])("rotateSymbol turns %d into %d", (rotation, expectedRotation) => {
  const { project } = rotateSymbol(buildPumpProject({ rotation }), target);

  expect(project.sheets[0].symbols[0].rotation).toBe(expectedRotation);
});

test.each(ROTATIONS)("at rotation %d, mirrorSymbol reflects the ports left to right on the sheet", (rotation) => {
  const original = buildPumpProject({ rotation });

  const { project } = mirrorSymbol(original, target);

  expect(getPortPositions(project)).toEqual(getPortPositions(original).map(({ x, y }) => ({ x: 400 - x, y })));
});

test.each(ROTATIONS)("at rotation %d, mirroring twice restores the original", (rotation) => {
  const original = buildPumpProject({ rotation, labelOffset: { x: 50, y: 0 } });

  const { project } = mirrorSymbol(mirrorSymbol(original, target).project, target);

  expect(project).toStrictEqual(original);
});

test("setting the same note changes nothing", () => {
  const original = buildPumpProject({ note: "6 GPM" });

  expect(setSymbolNote(original, { ...target, note: "6 GPM" }).project).toBe(original);
});

test("setLabelOffset rejects a position past the coordinate limits", () => {
  const result = setLabelOffset(buildPumpProject(), { ...target, labelOffset: { x: 9900, y: 0 } });

  expect(result).toEqual({ ok: false, errorCode: "coordinateOutOfRange" });
});

test("rotateSymbol restores automatic label placement", () => {
  const { project } = rotateSymbol(buildPumpProject({ labelOffset: { x: 50, y: 0 } }), target);

  expect(project.sheets[0].symbols[0]).not.toHaveProperty("labelOffset");
});
