import { AbortError, range } from "es-toolkit";
import { routeProject } from "@/routing/repair-routes";
import { buildScene } from "@/scene/build-scene";
import { buildConnection, buildProject, buildSheet, buildSymbol } from "@test/builders";
import { buildPrintHtml } from "./print-html";

const fonts = { regular: "UkVHVUxBUg==", bold: "Qk9MRA==" };
const threeSheetProject = buildProject({ sheets: range(3).map((index) => buildSheet({ id: `sheet-${index}` })) });

test("the pages are in sheet order", async () => {
  const html = await buildPrintHtml(threeSheetProject, { fonts });

  expect(html.match(/Sheet \d of \d/g)).toEqual(["Sheet 1 of 3", "Sheet 2 of 3", "Sheet 3 of 3"]);
});

test("the only resources are the two embedded fonts", async () => {
  const html = await buildPrintHtml(buildProject(), { fonts });

  expect(html.match(/url\(.*?\)|src=|href=/g)).toEqual([
    `url(data:font/ttf;base64,${fonts.regular})`,
    `url(data:font/ttf;base64,${fonts.bold})`,
  ]);
});

test.each([
  ["working", 'stroke-width="2" stroke-dasharray="none"'],
  ["pilot", 'stroke-width="1.4" stroke-dasharray="16 5"'],
  ["drain", 'stroke-width="1.4" stroke-dasharray="4 4"'],
])("a %s line has the attributes %s", async (lineType, expectedAttributes) => {
  const connections = [buildConnection("symbol-1.P", "symbol-1.S", { lineType })];
  const project = routeProject(buildProject({ sheets: [buildSheet({ symbols: [buildSymbol()], connections })] }));

  const [connectionPath] = (await buildPrintHtml(project, { fonts })).match(/<path .*?>/);

  expect(connectionPath).toContain(expectedAttributes);
});

test("markup and control characters in any field stay text", async () => {
  const text = "<b>\u0000&";
  const titleBlock = {
    jobName: text,
    jobNumber: text,
    customer: text,
    drawnBy: text,
    date: "2027-01-09",
    revision: text,
  };
  const sheets = [buildSheet({ title: text, symbols: [buildSymbol({ note: text })] })];

  const html = await buildPrintHtml(buildProject({ name: text, titleBlock, sheets }), { fonts });

  expect(html).toContain("&lt;b&gt; &amp;");
  expect(html).not.toContain("<b>");
  expect(html).not.toContain("\u0000");
});

test("printing many sheets keeps the cached scene of the open sheet", async () => {
  const project = buildProject({ sheets: range(10).map((index) => buildSheet({ id: `sheet-${index}` })) });
  const scene = buildScene(project, "sheet-0");

  await buildPrintHtml(project, { fonts });

  expect(buildScene(project, "sheet-0")).toBe(scene);
});

test("onProgress reports each completed sheet", async () => {
  const onProgress = jest.fn();

  await buildPrintHtml(threeSheetProject, { fonts, onProgress });

  expect(onProgress.mock.calls).toEqual([
    [1, 3],
    [2, 3],
    [3, 3],
  ]);
});

test("an abort from another task stops the export before the next sheet", async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => setTimeout(() => controller.abort(), 0));

  const promise = buildPrintHtml(threeSheetProject, { fonts, onProgress, signal: controller.signal });

  await expect(promise).rejects.toBeInstanceOf(AbortError);
  expect(onProgress).toHaveBeenCalledTimes(1);
});
