import { test as baseTest, expect } from "@playwright/test";
import { startServer } from "./server";
import { createTouchScreen, type TouchScreen } from "./touch";

/** Adds the app's server and `touch`, and fails a test whose page throws or logs an error. */
export const test = baseTest.extend<{ touch: TouchScreen }, { serverUrl: string }>({
  serverUrl: [
    async ({ browser: _browser }, provideFixture) => {
      const { url, stopServer } = await startServer();
      await provideFixture(url);
      stopServer();
    },
    { scope: "worker" },
  ],
  baseURL: ({ serverUrl }, provideFixture) => provideFixture(serverUrl),
  page: async ({ page }, provideFixture) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await provideFixture(page);
    expect(errors).toEqual([]);
  },
  touch: async ({ page }, provideFixture) => provideFixture(await createTouchScreen(page)),
});
