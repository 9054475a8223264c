import { expect } from "@playwright/test";
import { findViolations } from "./screenshots/accessibility-violations";
import { loadScreenStates } from "./screenshots/screen-state";
import { scaleInterfaceText } from "./screenshots/text-scale";
import { test } from "./support/fixtures";

const STATES = loadScreenStates();
/** Together they show every control that has an icon above its label. */
const ICON_LABEL_STATE_NAMES = ["editor-bar-multi-select", "editor-menu-connector"];

for (const { name, openState } of STATES) {
  test(`every control in ${name} is accessible`, async ({ page, touch }) => {
    await openState({ page, touch });

    await expect.poll(() => findViolations(page), { timeout: 5000 }).toEqual([]);
  });
}

test.describe("at 320 × 568 with 1.3× text", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const stateName of ICON_LABEL_STATE_NAMES) {
    test(`no button label in ${stateName} is truncated`, async ({ page, touch }) => {
      await scaleInterfaceText(page, 1.3);
      await STATES.find(({ name }) => name === stateName).openState({ page, touch });

      const truncatedLabels = await page
        .locator(":is([role=button], [role=menuitem]) [dir=auto]")
        .evaluateAll((labels) =>
          labels.filter((label) => label.scrollWidth > label.clientWidth).map((label) => label.textContent),
        );

      expect(truncatedLabels).toEqual([]);
    });
  }
});
