import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  // Touch gestures depend on timing, which parallel browsers on a small machine disturb.
  workers: 1,
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: "only-on-failure",
  },
});
