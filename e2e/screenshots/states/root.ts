import type { ScreenState } from "../screen-state";

export const SCREEN_STATES: ScreenState[] = [
  {
    name: "route-not-found",
    async openState({ page }) {
      await page.goto("/unknown");
      await page.getByText("Page not found").waitFor();
    },
  },
];
