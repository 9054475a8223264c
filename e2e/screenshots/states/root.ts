import { tapControls } from "../../support/editor-controls";
import type { ScreenState } from "../screen-state";

/** Every form reads the keyboard store while it renders. React logs the error that its boundary catches. */
function injectRenderError() {
  console.error = () => {};
  globalThis.keyboardStore.getState = () => {
    throw new Error("Injected render error.");
  };
}

export const SCREEN_STATES: ScreenState[] = [
  {
    name: "route-not-found",
    async openState({ page }) {
      await page.goto("/unknown");
      await page.getByText("Page not found").waitFor();
    },
  },
  {
    name: "render-error",
    async openState({ page, touch }) {
      await page.goto("/");
      await page.getByText("No projects yet").waitFor();
      await page.evaluate(injectRenderError);
      await tapControls({ page, touch }, "New project");
      await page.getByText("Something went wrong").waitFor();
    },
  },
];
