// Usage: capture-screenshots.ts OUTPUT_DIRECTORY [--state NAME_PREFIX]... [--size WIDTHxHEIGHT]... [--text-scale FACTOR]
import { join } from "node:path";
import { parseArgs } from "node:util";
import { type Browser, chromium, type Page } from "@playwright/test";
import { getChromiumLaunchOptions } from "../../scripts/chromium";
import { startServer } from "../support/server";
import { createTouchScreen } from "../support/touch";
import { findViolations } from "./accessibility-violations";
import { loadScreenStates, type ScreenState } from "./screen-state";
import { scaleInterfaceText } from "./text-scale";

/** Viewport sizes, with the safe area insets of a typical device of each size. */
const SAFE_AREA_INSETS = {
  "320x568": { top: 20 },
  "390x844": { top: 47, bottom: 34 },
  "844x390": { left: 47, right: 47, bottom: 21 },
  "820x1180": { top: 24, bottom: 20 },
  "1180x820": { top: 24, bottom: 20 },
};
const ANIMATION_DURATION = 350;

interface CaptureOptions {
  baseURL: string;
  outputDirectory: string;
  size: string;
  textScale: number;
}

async function captureState(page: Page, state: ScreenState, { outputDirectory, size, textScale }: CaptureOptions) {
  page.setDefaultTimeout(15_000);
  page.on("pageerror", (error) => console.error(`${state.name} at ${size}: ${error.message}`));
  await scaleInterfaceText(page, textScale);
  const touch = await createTouchScreen(page);
  // After a navigation, only the override of the newest session applies.
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS[size] ?? {} });
  try {
    await state.openState({ page, touch });
    await page.waitForTimeout(ANIMATION_DURATION);
    const violations = await findViolations(page);
    if (violations.length > 0) throw new Error(violations.join(" "));
  } catch (error) {
    console.error(`${state.name} at ${size}: ${error.message}`);
    process.exitCode = 1;
  }
  await page.screenshot({ path: join(outputDirectory, size, `${state.name}.png`) });
}

/** The pages share one context and one renderer process, so the bundle is compiled once. */
async function captureStates(browser: Browser, states: ScreenState[], options: CaptureOptions) {
  const [width, height] = options.size.split("x").map(Number);
  const context = await browser.newContext({
    baseURL: options.baseURL,
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
  });
  // Any file of the export gives access to its storage without starting the app.
  const storagePage = await context.newPage();
  await storagePage.goto("/metadata.json");
  for (const state of states) {
    const page = await context.newPage();
    await storagePage.evaluate(() => localStorage.clear());
    await captureState(page, state, options);
    await page.close();
  }
  await context.close();
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      state: { type: "string", multiple: true, default: [""] },
      size: { type: "string", multiple: true, default: Object.keys(SAFE_AREA_INSETS) },
      "text-scale": { type: "string", default: "1" },
    },
  });
  const [outputDirectory] = positionals;
  if (!outputDirectory) throw new Error("The OUTPUT_DIRECTORY argument is required.");

  const states = loadScreenStates().filter(({ name }) => values.state.some((prefix) => name.startsWith(prefix)));
  const { url, stopServer } = await startServer();
  const launchOptions = getChromiumLaunchOptions();
  const browser = await chromium.launch({ ...launchOptions, args: [...launchOptions.args, "--process-per-site"] });
  const textScale = Number(values["text-scale"]);
  for (const size of values.size)
    await captureStates(browser, states, { baseURL: url, outputDirectory, size, textScale });
  await browser.close();
  stopServer();
  console.log(`Wrote ${states.length * values.size.length} screenshots to ${outputDirectory}`);
}

void main();
