import type { Locator } from "@playwright/test";
import { minBy } from "es-toolkit";
import { toSheetPoint } from "@/editor/camera";
import { getBoxCenter } from "@/geometry/box";
import { addPoints, getDistance, type Point } from "@/geometry/point";
import type { Project, Sheet } from "@/project/types";
import { getSymbolCenter } from "@test/symbol-points";
import { getSettledCamera, getWindowPoint, hoverPaletteSymbol } from "../support/canvas";
import { getControl, tapControls, type TouchPage } from "../support/editor-controls";
import { getFingerPair, MOVE_STEP_COUNT } from "../support/touch";
import type { TimeAction } from "./cpu-timer";

const CANVAS_CENTER = { x: 195, y: 340 };
/** Port labels are drawn from this zoom. */
const MIN_EDITING_ZOOM = 0.55;

export interface TimedPage extends TouchPage {
  timeAction: TimeAction;
}

/** The response ends with the first frame that has an element matching the CSS `resultSelector`. */
async function timeTap({ page, touch, timeAction }: TimedPage, name: string, target: Locator, resultSelector: string) {
  await target.tap({ trial: true });
  const point = getBoxCenter(await target.boundingBox());
  await timeAction(name, async () => {
    await touch.tapTarget(point);
    await page.waitForFunction((selector) => document.querySelector(selector) !== null, resultSelector);
  });
}

async function timeZoom({ page, touch, timeAction }: TimedPage) {
  do {
    for (const finger of getFingerPair(CANVAS_CENTER, 80)) await touch.addFinger(finger);
    await timeAction("zoom step", () => touch.moveFingers(...getFingerPair(CANVAS_CENTER, 220)), MOVE_STEP_COUNT);
    await timeAction("zoom release", touch.releaseFingers);
  } while ((await getSettledCamera(page)).zoom < MIN_EDITING_ZOOM);
}

async function timeDrag({ page, touch, timeAction }: TimedPage, dropName: string, start: Point, end: Point) {
  await touch.addFinger(start);
  // A finger that waited for the timer without moving would open the context menu.
  await touch.moveFingersBy({ x: 0, y: 200 });
  await timeAction("drag step", () => touch.moveFingers(end), MOVE_STEP_COUNT);
  await page.getByTestId("canvas-drag-layer").waitFor();
  await timeAction(dropName, touch.releaseFingers);
}

async function timeSymbolMoves(device: TimedPage, sheet: Sheet) {
  const viewCenter = toSheetPoint(await getSettledCamera(device.page), CANVAS_CENTER);
  const symbolCenter = minBy(sheet.symbols.map(getSymbolCenter), (center) => getDistance(center, viewCenter));
  const start = await getWindowPoint(device.page, symbolCenter);
  const end = addPoints(start, { x: 0, y: 30 });
  // Chromium compiles the router during the first edit.
  await timeDrag(device, "drop after the first move", start, end);
  await timeDrag(device, "drop after the second move", end, start);
}

async function timePalette(device: TimedPage) {
  const { page, touch, timeAction } = device;
  await tapControls(device, "Symbols");
  await hoverPaletteSymbol(page, touch, "pump-fixed", toSheetPoint(await getSettledCamera(page), CANVAS_CENTER));
  await timeAction("drop from the palette", touch.releaseFingers);
  await timeTap(device, "palette tab", getControl(page, "Motors"), "[data-testid=palette-tile-motor-fixed]");
}

/** Starts on the Projects list. `project` has two sheets, and room for one more symbol on the first. */
export async function timeEditor(device: TimedPage, project: Project) {
  const { page } = device;
  await timeTap(device, "open", getControl(page, `Open ${project.name}`), "[data-testid=canvas-static-layer]");
  await timeZoom(device);
  await timeSymbolMoves(device, project.sheets[0]);
  await timePalette(device);
  await timeTap(device, "sheet switch", getControl(page, "Sheet 2"), '[aria-label="Sheet 2"][aria-selected=true]');
  await timeTap(device, "preview", getControl(page, "Export"), "[data-testid=page-preview] svg");
}

export async function timeProjectList({ page, touch, timeAction }: TimedPage, { name }: Project) {
  await timeAction("scroll step", () => touch.dragFinger({ x: 195, y: 700 }, { x: 195, y: 220 }), MOVE_STEP_COUNT);
  await touch.tapTarget(page.getByLabel("Search name, job or customer"));
  await timeAction("search keystroke", () => page.keyboard.type(name), name.length);
  await getControl(page, `Open ${name}`).waitFor();
}
