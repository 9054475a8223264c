import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import type { TouchScreen } from "../support/touch";

export interface ScreenState {
  /** In kebab case, starting with the screen's name. */
  name: string;
  /** Starts from a blank page with empty storage, and leaves the app showing the state. */
  openState: (context: { page: Page; touch: TouchScreen }) => Promise<unknown>;
}

/** Each file in states/ exports `SCREEN_STATES`. */
export function loadScreenStates(): ScreenState[] {
  const directory = join(__dirname, "states");
  const requireModule = createRequire(__filename);
  return readdirSync(directory).flatMap((fileName) => requireModule(join(directory, fileName)).SCREEN_STATES);
}
