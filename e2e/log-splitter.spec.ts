import { expect, type Locator, type Page } from "@playwright/test";
import { omit } from "es-toolkit";
import { readFile } from "node:fs/promises";
import { containsPoint, getBoxCenter } from "@/geometry/box";
import { addPoints, type Point, subtractPoints } from "@/geometry/point";
import { findSymbol } from "@/project/lookup";
import type { Sheet, SymbolInstance } from "@/project/types";
import { getSymbolDefinition } from "@/symbols/library";
import { readReferenceCircuit } from "@test/reference-circuits";
import { getPortPoint } from "@test/symbol-points";
import { seedBillingScript } from "./support/billing";
import { getSettledCamera, getWindowPoint, hoverPaletteSymbol } from "./support/canvas";
import { getControl, type TouchPage } from "./support/editor-controls";
import { test } from "./support/fixtures";
import { readBrowserProjects } from "./support/saved-projects";

/** Taps, drags, pans and scrolls. Keystrokes are not gestures. */
const MAX_GESTURE_COUNT = 58;
const TAP_ERROR = 6;
/** The part of the window that is canvas and is clear of its edges, the floating buttons and the palette. */
const REACHABLE_AREA = { x: 40, y: 140, width: 310, height: 340 };

const REFERENCE = readReferenceCircuit("log-splitter");
const [REFERENCE_SHEET] = REFERENCE.sheets;
const SEARCH_QUERIES = {
  T1: "reservoir",
  T2: "strainer",
  P1: "pump engine",
  V1: "relief",
  G1: "gauge",
  V2: "tandem",
  A1: "cylinder",
  T3: "filter bypass",
};

/** Each tap misses in a different direction. */
function tapOffTarget({ touch }: TouchPage, target: Point | Locator) {
  const angle = (touch.gestureCount * 3 * Math.PI) / 4;
  touch.tapOffset = { x: TAP_ERROR * Math.cos(angle), y: TAP_ERROR * Math.sin(angle) };
  return touch.tapTarget(target);
}

async function tapButtons(device: TouchPage, ...names: string[]) {
  for (const name of names) await tapOffTarget(device, getControl(device.page, name));
}

/** The field must already have the focus, because giving it the focus would be a gesture. */
async function typeIntoField(page: Page, label: string, text: string) {
  await expect(page.getByLabel(label, { exact: true })).toBeFocused();
  await page.keyboard.type(text);
}

/** Pans `sheetPoint` to the middle of the reachable area if it is outside it. */
async function panIntoReach({ page, touch }: TouchPage, sheetPoint: Point) {
  const windowPoint = await getWindowPoint(page, sheetPoint);
  if (containsPoint(REACHABLE_AREA, windowPoint)) return;
  const center = getBoxCenter(REACHABLE_AREA);
  const { x, y } = subtractPoints(center, windowPoint);
  const getFingers = (fraction: number) =>
    [-20, 20].map((spread) => addPoints(center, { x: x * fraction, y: y * fraction + spread + 20 }));
  await touch.dragTwoFingers(getFingers(-0.4), getFingers(0.6));
}

async function drawSymbol(device: TouchPage, symbol: SymbolInstance) {
  const { page, touch } = device;
  await panIntoReach(device, symbol);
  await tapButtons(device, "Search symbols");
  await typeIntoField(page, "Search symbols", SEARCH_QUERIES[symbol.designator]);
  await hoverPaletteSymbol(page, touch, symbol.defKey, symbol);
  await touch.releaseFingers();
  for (let rotation = 0; rotation < symbol.rotation; rotation += 90) {
    await getSettledCamera(page);
    await tapOffTarget(device, getBoxCenter(await page.getByTestId("canvas-rotate-handle").boundingBox()));
  }
}

async function tapPort(device: TouchPage, symbolId: string, portId: string) {
  const port = getPortPoint(findSymbol(REFERENCE_SHEET, symbolId), portId);
  await panIntoReach(device, port);
  await tapOffTarget(device, await getWindowPoint(device.page, port));
}

async function fillTitleBlock(device: TouchPage) {
  const { jobNumber, revision, customer, drawnBy } = REFERENCE.titleBlock;
  await tapButtons(device, "Title block");
  await tapOffTarget(device, device.page.getByLabel("Job number"));
  for (const [label, text] of Object.entries({
    "Job number": jobNumber,
    Revision: revision,
    Customer: customer,
    "Drawn by": drawnBy,
  })) {
    await typeIntoField(device.page, label, text);
    // The keyboard's Next key.
    await device.page.keyboard.press("Enter");
  }
  await typeIntoField(device.page, "Sheet title", REFERENCE_SHEET.title);
  await tapButtons(device, "Save title block");
}

function getTopology(sheet: Sheet) {
  const formatPort = (symbolId: string, portId: string) => `${findSymbol(sheet, symbolId).designator}.${portId}`;
  return {
    symbols: sheet.symbols.map(({ designator, defKey, rotation }) => ({ designator, defKey, rotation })),
    lines: sheet.connections.map(({ fromSymbolId, fromPortId, toSymbolId, toPortId, lineType, isRouteBlocked }) => ({
      from: formatPort(fromSymbolId, fromPortId),
      to: formatPort(toSymbolId, toPortId),
      lineType,
      isRouteBlocked,
    })),
  };
}

test("a new user draws the log splitter and shares its PDF in at most 58 gestures", async ({ page, touch }) => {
  const device = { page, touch };
  await seedBillingScript(page, { subscription: "none" });
  await page.goto("/");
  await expect(page.getByText("No projects yet")).toBeVisible();

  await tapButtons(device, "New project", "Start trial");
  await typeIntoField(page, "Name", REFERENCE.name);
  await tapButtons(device, "Create project");
  for (const symbol of REFERENCE_SHEET.symbols) await drawSymbol(device, symbol);
  await tapButtons(device, "Connect");
  for (const { fromSymbolId, fromPortId, toSymbolId, toPortId } of REFERENCE_SHEET.connections) {
    await tapPort(device, fromSymbolId, fromPortId);
    await tapPort(device, toSymbolId, toPortId);
  }
  await fillTitleBlock(device);
  await tapButtons(device, "Export");
  const [download] = await Promise.all([page.waitForEvent("download"), tapButtons(device, "Share")]);

  expect(touch.gestureCount).toBeLessThanOrEqual(MAX_GESTURE_COUNT);

  const titleBlock = omit(REFERENCE.titleBlock, ["date"]);
  await expect.poll(() => readBrowserProjects(page)).toMatchObject([{ titleBlock }]);
  const [savedProject] = await readBrowserProjects(page);
  expect(getTopology(savedProject.sheets[0])).toEqual(getTopology(REFERENCE_SHEET));

  // A browser cannot write the PDF, so it shares the HTML that a phone prints.
  expect(download.suggestedFilename()).toMatch(/Log splitter.*\.pdf/);
  const sharedPage = await page.context().newPage();
  await sharedPage.setContent(await readFile(await download.path(), "utf8"));
  await expect(sharedPage.locator("svg")).toHaveCount(1);
  const sharedText = (await sharedPage.locator("svg text").allTextContents()).join(" ");
  const legendRows = REFERENCE_SHEET.symbols.map(
    ({ designator, defKey }) => `${designator} – ${getSymbolDefinition(defKey).name}`,
  );
  for (const text of [...legendRows, ...Object.values(titleBlock), REFERENCE_SHEET.title, "Sheet 1 of 1"]) {
    expect(sharedText).toContain(text);
  }
});
