import type { Page } from "@playwright/test";
import { getControl, tapControls } from "../../support/editor-controls";
import type { ScreenState } from "../screen-state";

async function selectStarter(page: Page, name: string) {
  await page.goto("/");
  await tapControls(page, "New project");
  await getControl(page, name).tap();
  await getControl(page, name).getByTestId("scene-path-connection-working").waitFor();
}

export const SCREEN_STATES: ScreenState[] = [
  { name: "starters-selected", openState: ({ page }) => selectStarter(page, "Log splitter") },
  { name: "starters-row-end", openState: ({ page }) => selectStarter(page, "Power unit") },
  {
    name: "starters-editor",
    async openState({ page }) {
      await selectStarter(page, "Log splitter");
      await tapControls(page, "Create project");
      await getControl(page, "Export").waitFor();
    },
  },
];
