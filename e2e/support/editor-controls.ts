import type { Locator, Page } from "@playwright/test";
import type { TouchScreen } from "./touch";

export interface TouchPage {
  page: Page;
  touch: TouchScreen;
}

/** Finds a button, tab, radio button or menu item by its whole accessible name. */
export function getControl(page: Page, name: string) {
  const roles = ["button", "tab", "radio", "menuitem"] as const;
  return roles.map((role) => page.getByRole(role, { name, exact: true })).reduce((union, locator) => union.or(locator));
}

/** Playwright's own scrolling also moves views that only clip their content, such as the drawer's container. */
function centerInScrollView(control: Locator) {
  return control.evaluate((element) => {
    let parent = element.parentElement;
    while (parent && !getComputedStyle(parent).overflow.includes("auto")) parent = parent.parentElement;
    if (!parent) return;
    const box = element.getBoundingClientRect();
    const parentBox = parent.getBoundingClientRect();
    parent.scrollLeft += box.x + box.width / 2 - parentBox.x - parentBox.width / 2;
    parent.scrollTop += box.y + box.height / 2 - parentBox.y - parentBox.height / 2;
  });
}

/** Scrolls to each control and taps it. The scrolling is not counted as a gesture. */
export async function tapControls({ page, touch }: TouchPage, ...names: string[]) {
  for (const name of names) {
    await centerInScrollView(getControl(page, name));
    await touch.tapTarget(getControl(page, name));
  }
}

/** One tap and the typed query. The palette must be open. */
export async function searchPalette({ page, touch }: TouchPage, query: string) {
  await touch.tapTarget(page.getByLabel("Search symbols"));
  await page.keyboard.type(query);
}
