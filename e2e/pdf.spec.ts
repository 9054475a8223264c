import { expect, test as baseTest } from "@playwright/test";
import { range } from "es-toolkit";
import { buildPrintHtml } from "@/export/print-html";
import { UNITS_PER_POINT } from "@/geometry/units";
import { buildScene } from "@/scene/build-scene";
import { routeProject } from "@/routing/repair-routes";
import { buildConnection, buildProject, buildSheet, buildSymbol } from "@test/builders";
import { findTexts, PAPERS } from "@test/scene-builders";
import { printProjectPdf } from "../scripts/render/print-pdf";
import { readBase64SheetFonts } from "../scripts/sheet-fonts";
import { parsePdf } from "./support/parse-pdf";

const PORTRAIT_SIZES = { A4: [595.28, 841.89], A3: [841.89, 1190.55], Letter: [612, 792], Tabloid: [792, 1224] };

const buildPumpProject = (note = "") => buildProject({ sheets: [buildSheet({ symbols: [buildSymbol({ note })] })] });

const test = baseTest.extend({
  printPages: ({ browser, page }, provideFixture) =>
    provideFixture(async (project) => parsePdf(page, await printProjectPdf(browser, project))),
});

for (const paper of PAPERS) {
  test(`50 sheets print as 50 pages of ${paper.paperSize} ${paper.orientation}`, async ({ printPages }) => {
    const portraitSize = PORTRAIT_SIZES[paper.paperSize];
    const [width, height] = paper.orientation === "portrait" ? portraitSize : portraitSize.toReversed();
    const sheets = range(50).map((index) => buildSheet({ id: `sheet-${index + 1}` }));

    const pages = await printPages(buildProject({ ...paper, sheets }));

    expect(pages).toHaveLength(50);
    pages.forEach((page, index) => {
      expect(Math.max(Math.abs(page.width - width), Math.abs(page.height - height))).toBeLessThanOrEqual(1);
      expect(page.text).toContain(`Sheet ${index + 1} of 50`);
    });
  });
}

test("one sheet prints as one page", async ({ printPages }) => {
  expect(await printPages(buildPumpProject())).toHaveLength(1);
});

for (const note of ['Ø63 ½" 10 µm 60 °C Δp <A&B> Насос </svg>', "off-line filter, fine flow 1/2 &amp; 5 μm"]) {
  test(`the note ${note} comes back as typed`, async ({ printPages }) => {
    const [page] = await printPages(buildPumpProject(note));

    expect(page.text).toContain(note);
  });
}

test("a legend row is searchable", async ({ printPages }) => {
  const [page] = await printPages(buildPumpProject());

  expect(page.text).toContain("P1 – pump");
});

test("only an empty sheet is marked blank", async ({ printPages }) => {
  const sheets = [buildSheet({ symbols: [buildSymbol()] }), buildSheet({ id: "sheet-2" })];

  const pages = await printPages(buildProject({ sheets }));

  expect(pages.map((page) => page.text.includes("blank"))).toEqual([false, true]);
});

test("the only fonts are the two weights of the sheet font, both embedded", async ({ browser }) => {
  const contents = (await printProjectPdf(browser, buildPumpProject())).toString("latin1");

  expect(contents.match(/(?<=\/FontName \/\w+\+)\S+/g)).toEqual(["RobotoCondensed-Regular", "RobotoCondensed-Bold"]);
  expect(contents.match(/\/FontFile2/g)).toHaveLength(2);
});

test("measureText agrees with Chromium's layout of the bundled fonts", async ({ page }) => {
  const project = buildPumpProject('AVATAR filter Ø63 ½" 10 µm 60 °C Δp Насос');
  await page.setContent(await buildPrintHtml(project, { fonts: readBase64SheetFonts() }));

  const widthErrors = await page.locator("text").evaluateAll(async (elements) => {
    await document.fonts.ready;
    return elements.map((element) => {
      const measuredWidth = Number(element.getAttribute("textLength"));
      element.removeAttribute("textLength");
      return Math.abs(element.getComputedTextLength() - measuredWidth);
    });
  });

  expect(Math.max(...widthErrors)).toBeCloseTo(0, 0);
});

test("title block text prints at the position and width that the scene gives it", async ({ printPages }) => {
  const project = buildProject({ titleBlock: { ...buildProject().titleBlock, customer: "W".repeat(80) } });
  const scene = buildScene(project, "sheet-1");
  const expectedLine = findTexts(scene, "titleBlock").find(({ text }) => text.startsWith("WW"));

  const [page] = await printPages(project);

  expect(page.textItems.find(({ text }) => text === expectedLine.text)).toMatchObject({
    x: expect.closeTo((expectedLine.x - scene.page.x) / UNITS_PER_POINT, 0),
    y: expect.closeTo((expectedLine.y - scene.page.y) / UNITS_PER_POINT, 0),
    width: expect.closeTo(expectedLine.width / UNITS_PER_POINT, 0),
  });
});

for (const { distance, scale } of [
  { distance: 300, scale: 1 },
  { distance: 1300, scale: 0.5 },
]) {
  for (const [lineType, expectedWidth] of Object.entries({ working: 0.5, pilot: 0.35, drain: 0.35 })) {
    test(`a vertical ${lineType} line prints ${expectedWidth} mm wide at scale ${scale}`, async ({ printPages }) => {
      const symbols = [buildSymbol({ id: "upper" }), buildSymbol({ id: "lower", designator: "P2", y: 200 + distance })];
      const connections = [buildConnection("upper.S", "lower.P", { lineType })];
      const project = routeProject(buildProject({ sheets: [buildSheet({ symbols, connections })] }));

      const [page] = await printPages(project);

      expect(buildScene(project, "sheet-1").scale).toBe(scale);
      // Connections are drawn first.
      expect((page.pathWidths[0] * 25.4) / 72).toBeCloseTo(expectedWidth);
    });
  }
}
