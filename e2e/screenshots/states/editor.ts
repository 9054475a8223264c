import type { Page } from "@playwright/test";
import { range } from "es-toolkit";
import { MAX_NOTE_LENGTH, MAX_SHEET_COUNT, MAX_TITLE_TEXT_LENGTH } from "@/project/limits";
import type { Project } from "@/project/types";
import { buildProject, buildSheet } from "@test/builders";
import { readReferenceCircuit } from "@test/reference-circuits";
import { seedBillingScript } from "../../support/billing";
import { getControl, openEditorPage, searchPalette, tapControls } from "../../support/editor-controls";
import type { ScreenState } from "../screen-state";

const LONGEST_TITLE = "Hydraulic power unit for the north line baler ".repeat(2).slice(0, MAX_TITLE_TEXT_LENGTH);

const LOG_SPLITTER = readReferenceCircuit("log-splitter");
const POWER_UNIT = readReferenceCircuit("power-unit");
const LARGEST_PROJECT = {
  ...LOG_SPLITTER,
  name: LONGEST_TITLE,
  sheets: [
    { ...LOG_SPLITTER.sheets[0], title: LONGEST_TITLE },
    ...range(1, MAX_SHEET_COUNT).map((index) => buildSheet({ id: `added-sheet-${index}` })),
  ],
};
const CONNECTOR = POWER_UNIT.sheets[0].symbols.find((symbol) => symbol.linkedSymbolId);

function defineState(name: string, project: Project, showState?: (page: Page) => Promise<unknown>): ScreenState {
  return {
    name: `editor-${name}`,
    async openState({ page }) {
      await openEditorPage(page, project);
      await showState?.(page);
    },
  };
}

async function openPalette(page: Page, ...controlNames: string[]) {
  if (!(await getControl(page, "Recent").isVisible())) await tapControls(page, "Symbols");
  await tapControls(page, ...controlNames);
}

function openMenu(page: Page, designator: string, ...controlNames: string[]) {
  return tapControls(page, "Legend", `Actions for ${designator}`, ...controlNames);
}

export const SCREEN_STATES: ScreenState[] = [
  defineState("empty", buildProject()),
  defineState("full", POWER_UNIT),
  defineState("longest-text", LARGEST_PROJECT),
  defineState("save-failed", LOG_SPLITTER, async (page) => {
    await page.evaluate("Storage.prototype.setItem = () => { throw new Error('Storage is full.'); }; undefined");
    await tapControls(page, "ANSI/JIC", "Save");
    await page.getByTestId("toast").waitFor({ state: "hidden" });
  }),
  {
    name: "editor-view-only",
    async openState({ page }) {
      await seedBillingScript(page, { subscription: "lapsed" });
      await openEditorPage(page, LOG_SPLITTER);
    },
  },

  defineState("palette-valves", LOG_SPLITTER, (page) => openPalette(page, "Directional valves", "Lever")),
  defineState("palette-expanded", LOG_SPLITTER, async (page) => {
    await openPalette(page, "Pressure/Flow");
    if (await getControl(page, "Expand panel").isVisible()) await tapControls(page, "Expand panel");
  }),
  defineState("palette-search", buildProject(), (page) => searchPalette(page, "open centre")),
  defineState("palette-no-results", buildProject(), (page) => searchPalette(page, "sprocket")),
  defineState("palette-no-recent", buildProject(), (page) => tapControls(page, "Recent")),

  defineState("connect", LOG_SPLITTER, (page) => tapControls(page, "Connect", "Pilot")),
  defineState("multi-select", LOG_SPLITTER, (page) => openMenu(page, "G1", "Mirror", "Select several", "Select all")),
  defineState("legend", LOG_SPLITTER, (page) => openMenu(page, "G1", "Mirror")),
  defineState("legend-empty", buildProject(), (page) => tapControls(page, "Legend")),

  defineState("menu", LOG_SPLITTER, (page) => openMenu(page, "V2")),
  defineState("menu-connector", POWER_UNIT, (page) => openMenu(page, CONNECTOR.designator)),
  defineState("link", POWER_UNIT, (page) =>
    openMenu(page, CONNECTOR.designator, "Unlink", `More actions for ${CONNECTOR.designator}`, "Link to sheet"),
  ),
  defineState("replace", LOG_SPLITTER, (page) => openMenu(page, "V2", "Replace")),

  defineState("notes", LOG_SPLITTER, (page) => openMenu(page, "A1", "Notes")),
  defineState("notes-too-long", LOG_SPLITTER, async (page) => {
    await openMenu(page, "A1", "Notes");
    await page.getByLabel("Note", { exact: true }).fill(LONGEST_TITLE.padEnd(MAX_NOTE_LENGTH + 5, " 2500 PSI"));
  }),
  defineState("title-block", LOG_SPLITTER, (page) => tapControls(page, "Title block")),
  defineState("title-block-invalid", LOG_SPLITTER, async (page) => {
    await tapControls(page, "Title block");
    await page.getByLabel("Revision").fill("Second");
  }),
  defineState("title-block-discard", LOG_SPLITTER, async (page) => {
    await tapControls(page, "Title block");
    await page.getByLabel("Revision").fill("B");
    await tapControls(page, "Close");
  }),

  defineState("sheet-actions", POWER_UNIT, (page) => page.getByRole("tab").first().tap()),
  ...["Rename", "Reorder", "Delete"].map((action) =>
    defineState(`sheet-${action.toLowerCase()}`, POWER_UNIT, async (page) => {
      await page.getByRole("tab").first().tap();
      await tapControls(page, action);
    }),
  ),
  defineState("sheet-list", LARGEST_PROJECT, (page) => tapControls(page, "All sheets")),
];
