import type { Page } from "@playwright/test";
import { readReferenceCircuit } from "@test/reference-circuits";
import { tapControls } from "../../support/editor-controls";
import { seedProjects } from "../../support/saved-projects";
import type { ScreenState } from "../screen-state";

const PROJECT = readReferenceCircuit("log-splitter");
const EDITOR_PATH = `/project/${PROJECT.id}`;

/** Typical iOS keyboard heights in points, by viewport width. */
const KEYBOARD_HEIGHTS = { 320: 253, 390: 336, 844: 209, 820: 337, 1180: 422 };

/** As on a phone, the keyboard covers the bottom of the window and does not resize it. */
async function showKeyboard(page: Page) {
  const keyboardHeight = KEYBOARD_HEIGHTS[page.viewportSize().width] ?? KEYBOARD_HEIGHTS[390];
  await page.evaluate((height) => globalThis.keyboardStore.setState({ height }), keyboardHeight);
  await page.addStyleTag({
    content: `body::after { content: ""; position: fixed; inset: auto 0 0; height: ${keyboardHeight}px; background: #444 }`,
  });
}

function defineState(name: string, path: string, controlNames: string[], labelPrefix: string): ScreenState {
  return {
    name: `keyboard-${name}`,
    async openState({ page, touch }) {
      await seedProjects(page, [PROJECT]);
      await page.goto(path);
      await tapControls({ page, touch }, ...controlNames);
      // On a phone, the palette's search field is behind a button of the same name.
      const field = page.getByLabel(new RegExp(`^${labelPrefix}`)).last();
      if ((await field.getAttribute("role")) === "button") await touch.tapTarget(field);
      await field.focus();
      await showKeyboard(page);
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  defineState("new-project", "/", ["New project"], "Name"),
  defineState("rename-project", "/", ["Actions for Log splitter", "Rename"], "Name"),
  defineState("title-block", EDITOR_PATH, ["Title block"], "Sheet title"),
  defineState("notes", EDITOR_PATH, ["Legend", "Actions for A1", "Notes"], "Note"),
  defineState("rename-sheet", EDITOR_PATH, ["Add sheet", "Sheet 2", "Rename"], "Sheet title"),
  defineState("project-search", "/", [], "Search"),
  defineState("palette-search", EDITOR_PATH, ["Add sheet"], "Search"),
  defineState("replace-search", EDITOR_PATH, ["Legend", "Actions for A1", "Replace"], "Search"),
];
