import { range } from "es-toolkit";
import { addPoints } from "@/geometry/point";
import { MAX_NOTE_LENGTH, MAX_SHEET_COUNT, MAX_TITLE_TEXT_LENGTH } from "@/project/limits";
import type { Project } from "@/project/types";
import { buildProject, buildSheet } from "@test/builders";
import { buildPumpCircuit, PUMP } from "@test/pump-circuit";
import { readReferenceCircuit } from "@test/reference-circuits";
import { getPortPoint } from "@test/symbol-points";
import { seedBillingScript } from "../../support/billing";
import { getWindowPoint, openProjectCanvas } from "../../support/canvas";
import { getControl, searchPalette, tapControls, type TouchPage } from "../../support/editor-controls";
import type { ScreenState } from "../screen-state";

const LONGEST_TITLE = "Hydraulic power unit for the north line baler ".repeat(2).slice(0, MAX_TITLE_TEXT_LENGTH);
const LONGEST_NOTE = LONGEST_TITLE.padEnd(MAX_NOTE_LENGTH, " 2500 PSI");

const EMPTY_PROJECT = buildProject();
const PUMP_CIRCUIT = buildPumpCircuit();
const LOG_SPLITTER = readReferenceCircuit("log-splitter");
const POWER_UNIT = readReferenceCircuit("power-unit");
const LARGEST_PROJECT = {
  ...LOG_SPLITTER,
  name: LONGEST_TITLE,
  titleBlock: { ...LOG_SPLITTER.titleBlock, jobName: LONGEST_TITLE, customer: LONGEST_TITLE, drawnBy: LONGEST_TITLE },
  sheets: [
    {
      ...LOG_SPLITTER.sheets[0],
      title: LONGEST_TITLE,
      symbols: LOG_SPLITTER.sheets[0].symbols.map((symbol) =>
        symbol.designator === "A1" ? { ...symbol, note: LONGEST_NOTE } : symbol,
      ),
    },
    ...range(1, MAX_SHEET_COUNT).map((index) => buildSheet({ id: `added-sheet-${index}` })),
  ],
};
const PUMP_OUTLET = getPortPoint(PUMP, "P");
const [BEND] = PUMP_CIRCUIT.sheets[0].connections.flatMap((connection) => connection.bends);

/** A string is the name of a control to tap. */
type Step = string | ((context: TouchPage) => Promise<unknown>);

function defineState(name: string, project: Project, ...steps: Step[]): ScreenState {
  return {
    name: `editor-${name}`,
    async openState(context) {
      await openProjectCanvas(context.page, project);
      for (const step of steps) await (typeof step === "string" ? tapControls(context, step) : step(context));
    },
  };
}

function createFillStep(label: string, text: string): Step {
  return ({ page }) => page.getByLabel(label, { exact: true }).fill(text);
}

function createCanvasTapStep(sheetPoint): Step {
  return async ({ page, touch }) => touch.tapTarget(await getWindowPoint(page, sheetPoint));
}

/** A tablet starts with the palette open. */
async function openPalette(context: TouchPage) {
  if (!(await getControl(context.page, "Recent").isVisible())) await tapControls(context, "Symbols");
}

/** A side panel is always a grid. */
async function expandPalette(context: TouchPage) {
  if (await getControl(context.page, "Expand panel").isVisible()) await tapControls(context, "Expand panel");
}

function failWrites({ page }: TouchPage) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("The storage quota is exceeded.");
    };
  });
}

function waitForToastDismissal({ page }: TouchPage) {
  return page.getByTestId("toast").waitFor({ state: "hidden" });
}

export const SCREEN_STATES: ScreenState[] = [
  defineState("empty", EMPTY_PROJECT),
  defineState("full", POWER_UNIT),
  defineState("longest-text", LARGEST_PROJECT),
  defineState("save-failed", LOG_SPLITTER, failWrites, "ISO 1219", "Save", waitForToastDismissal),
  {
    name: "editor-view-only",
    async openState({ page }) {
      await seedBillingScript(page, { subscription: "lapsed" });
      await openProjectCanvas(page, LOG_SPLITTER);
    },
  },

  defineState("palette-valves", LOG_SPLITTER, openPalette, "Directional valves", "Lever", "Fit to drawing"),
  defineState("palette-expanded", LOG_SPLITTER, openPalette, "Pressure/Flow", expandPalette),
  defineState("palette-search", EMPTY_PROJECT, (context) => searchPalette(context, "open centre")),
  defineState("palette-no-results", EMPTY_PROJECT, (context) => searchPalette(context, "sprocket")),
  defineState("palette-no-recent", EMPTY_PROJECT, "Recent"),

  defineState("bar-connect", LOG_SPLITTER, "Connect"),
  defineState(
    "bar-line-in-progress",
    PUMP_CIRCUIT,
    "Connect",
    "Pilot",
    createCanvasTapStep(PUMP_OUTLET),
    createCanvasTapStep(addPoints(PUMP_OUTLET, { x: -90, y: -50 })),
  ),
  defineState("bar-selected-bend", PUMP_CIRCUIT, createCanvasTapStep(BEND), createCanvasTapStep(BEND)),
  defineState("bar-multi-select", PUMP_CIRCUIT, createCanvasTapStep(PUMP), "Select several", "Select all"),
  defineState("legend", LOG_SPLITTER, "Legend", "G1 – gauge, pressure, 0–5000 PSI"),
  defineState("legend-longest-text", LARGEST_PROJECT, "Legend"),
  defineState("legend-empty", EMPTY_PROJECT, "Legend"),

  defineState("menu", LOG_SPLITTER, "Legend", "Actions for V2"),
  defineState("menu-connector", POWER_UNIT, "Legend", "Actions for MF1"),
  defineState("link", POWER_UNIT, "Legend", "Actions for MF1", "Unlink", "More actions for MF1", "Link to sheet"),
  defineState("replace", LOG_SPLITTER, "Legend", "Actions for V2", "Replace"),

  defineState("notes", LOG_SPLITTER, "Legend", "Actions for A1", "Notes"),
  defineState(
    "notes-too-long",
    LOG_SPLITTER,
    "Legend",
    "Actions for A1",
    "Notes",
    createFillStep("Note", `${LONGEST_NOTE} max.`),
  ),
  defineState("title-block", LOG_SPLITTER, "Title block"),
  defineState("title-block-longest-text", LARGEST_PROJECT, "Title block"),
  defineState("title-block-invalid", LOG_SPLITTER, "Title block", createFillStep("Revision", "Second")),
  defineState("title-block-discard", LOG_SPLITTER, "Title block", createFillStep("Revision", "B"), "Close"),

  defineState("sheet-actions", POWER_UNIT, "1 Supply"),
  defineState("sheet-rename", POWER_UNIT, "1 Supply", "Rename"),
  defineState("sheet-reorder", POWER_UNIT, "1 Supply", "Reorder"),
  defineState("sheet-delete", POWER_UNIT, "1 Supply", "Delete"),
  defineState("sheet-copy-target", PUMP_CIRCUIT, createCanvasTapStep(PUMP), "Select several", "Copy to sheet"),
  defineState("sheet-limit", LARGEST_PROJECT, "Add sheet"),
  defineState("sheet-list", LARGEST_PROJECT, `1 ${LONGEST_TITLE}`, "All sheets"),
];
