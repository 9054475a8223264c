import { containsBox, hasOverlap } from "@/geometry/box";
import { MAX_JOB_NUMBER_LENGTH, MAX_REVISION_LENGTH, MAX_TITLE_TEXT_LENGTH } from "@/project/limits";
import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { buildSheetScene, getTextBounds, readTexts } from "@test/scene-builders";
import { buildTitleBlockItem, listTitleBlockCells, TITLE_BLOCK_SIZE } from "./title-block";

test("the title block shows every field, the convention, the paper and the sheet number", () => {
  const titleBlock = {
    jobName: "Press",
    jobNumber: "J-2041",
    customer: "Acme",
    drawnBy: "Sam",
    date: "2027-01-09",
    revision: "B",
  };

  const scene = buildSheetScene({ title: "Clamp", symbols: [buildSymbol()] }, { titleBlock, convention: "ANSI" });

  expect(readTexts(scene, "titleBlock")).toEqual(
    expect.arrayContaining([...Object.values(titleBlock), "Clamp", "ANSI/JIC", "A4 LANDSCAPE", "Sheet 1 of 1"]),
  );
});

test.each([
  ["Cooling", "Cooling (blank)"],
  ["", "(blank)"],
])("an empty sheet titled %j prints %j", (title, expectedTitle) => {
  expect(readTexts(buildSheetScene({ title }), "titleBlock")).toContain(expectedTitle);
});

test.each(["W", "Hydraulic repair ", "泵"])("the longest values of %j stay whole inside their cells", (pattern) => {
  const createText = (length = MAX_TITLE_TEXT_LENGTH) => "".padEnd(length, pattern);
  const titleBlock = {
    jobName: createText(),
    jobNumber: createText(MAX_JOB_NUMBER_LENGTH),
    customer: createText(),
    drawnBy: createText(),
    date: "2027-01-09",
    revision: createText(MAX_REVISION_LENGTH),
  };
  const sheet = buildSheet({ title: createText() });

  for (const cell of listTitleBlockCells(buildProject({ titleBlock, sheets: [sheet] }), sheet)) {
    const [caption, ...lines] = buildTitleBlockItem([cell], { x: 0, y: 0, ...TITLE_BLOCK_SIZE }, 1).texts;

    const isMisplaced = (bounds) => !containsBox(cell.bounds, bounds) || hasOverlap(getTextBounds(caption), bounds);
    expect(lines.map(getTextBounds).filter(isMisplaced)).toEqual([]);
    expect(lines.map(({ text }) => text.replaceAll(" ", "")).join("")).toBe(cell.value.replaceAll(" ", ""));
  }
});
