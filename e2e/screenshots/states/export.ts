import type { Page } from "@playwright/test";
import { buildProject } from "@test/builders";
import { readReferenceCircuit } from "@test/reference-circuits";
import { seedBillingScript } from "../../support/billing";
import { tapControls } from "../../support/editor-controls";
import { seedProjects } from "../../support/saved-projects";
import type { ScreenState } from "../screen-state";

const powerUnit = readReferenceCircuit("power-unit");

async function openExportScreen(page: Page, project = powerUnit) {
  await seedProjects(page, [project]);
  await page.goto(`/project/${project.id}/export`);
  await page.getByText("Tap a page to zoom").waitFor();
}

function createTapState(name: string, role: "button" | "radio", label: string): ScreenState {
  return {
    name,
    async openState({ page }) {
      await openExportScreen(page);
      await page.getByRole(role, { name: label }).tap();
    },
  };
}

function stallFetch() {
  globalThis.fetch = () => new Promise(() => {});
}

function rejectFetch() {
  globalThis.fetch = () => Promise.reject(new Error("No space left on device"));
}

/** The browser services fetch the sheet fonts for each PDF, so replacing `fetch` stalls or fails the export. */
async function sharePdf(page: Page, replaceFetch: () => void) {
  await openExportScreen(page);
  await page.evaluate(replaceFetch);
  await page.getByRole("button", { name: "Share", exact: true }).tap();
}

export const SCREEN_STATES: ScreenState[] = [
  { name: "export-pdf", openState: ({ page }) => openExportScreen(page) },
  createTapState("export-png", "radio", "PNG, current sheet"),
  createTapState("export-paper", "button", "Paper size"),
  createTapState("export-zoom", "button", "Zoom in on Sheet 1 of 3"),
  {
    name: "export-small-text",
    async openState({ page }) {
      await openExportScreen(page, {
        ...powerUnit,
        name: "Power unit for the number 4 baler line, with accumulators and an off-line cooler",
        paperSize: "A4",
      });
      await page.getByText("smaller than 5 pt").waitFor();
    },
  },
  {
    name: "export-blank-portrait",
    openState: ({ page }) => openExportScreen(page, buildProject({ orientation: "portrait" })),
  },
  {
    name: "export-view-only",
    async openState({ page, touch }) {
      await seedBillingScript(page, { subscription: "lapsed" });
      await seedProjects(page, [powerUnit]);
      await page.goto(`/project/${powerUnit.id}/export`);
      await tapControls({ page, touch }, "Close");
      await page.getByText("Export needs a subscription").waitFor();
    },
  },
  { name: "export-working", openState: ({ page }) => sharePdf(page, stallFetch) },
  { name: "export-failed", openState: ({ page }) => sharePdf(page, rejectFetch) },
];
