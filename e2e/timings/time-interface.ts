// Usage: time-interface.ts [--seed INTEGER] [--runs COUNT] [--profile OUTPUT_DIRECTORY]
import { mkdirSync } from "node:fs";
import { parseArgs } from "node:util";
import { type BrowserContext, chromium } from "@playwright/test";
import { groupBy, mapValues, medianBy, range } from "es-toolkit";
import { z } from "zod";
import type { Project } from "@/project/types";
import { generateRoutedProject } from "../../scripts/benchmark/routed-project";
import { getChromiumLaunchOptions } from "../../scripts/chromium";
import { seedProjects } from "../support/saved-projects";
import { startServer } from "../support/server";
import { createTouchScreen } from "../support/touch";
import { createCpuTimer, type TimerOptions, type Timing } from "./cpu-timer";
import { type TimedPage, timeEditor, timeProjectList } from "./scenarios";

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

const optionsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  runs: z.coerce.number().int().positive().default(3),
  profile: z.string().optional(),
});

interface Scenario {
  label: string;
  projects: Project[];
  /** Receives the last of `projects`. */
  timeActions: (device: TimedPage, project: Project) => Promise<void>;
}

function createScenarios(seed: number): Scenario[] {
  const editorScenarios = [12, 300].map((symbolCount) => ({
    label: `${symbolCount} symbols`,
    // The drop from the palette adds the last symbol, which a full sheet would refuse.
    projects: [generateRoutedProject({ seed, sheetCount: 2, symbolCount: symbolCount - 1 })],
    timeActions: timeEditor,
  }));
  const projects = range(500).map((index) =>
    generateRoutedProject({ seed: seed + index, sheetCount: 1, symbolCount: 6 }),
  );
  return [...editorScenarios, { label: `${projects.length} projects`, projects, timeActions: timeProjectList }];
}

async function runScenario(context: BrowserContext, { label, projects, timeActions }: Scenario, options: TimerOptions) {
  async function launchApp(launchName: string, newProjects: Project[]): Promise<TimedPage> {
    const page = await context.newPage();
    const timePageAction = await createCpuTimer(page, options);
    const timeAction = (name, runAction, stepCount?) => timePageAction(`${label}, ${name}`, runAction, stepCount);
    await seedProjects(page, newProjects);
    await timeAction(launchName, async () => {
      await page.goto("/");
      await page.getByTestId("project-card").first().waitFor();
    });
    return { page, timeAction, touch: await createTouchScreen(page) };
  }

  const firstLaunch = await launchApp("launch and index", projects);
  await firstLaunch.page.close();
  await timeActions(await launchApp("launch to first cards", []), projects.at(-1));
}

async function main() {
  const { values } = parseArgs({
    options: { seed: { type: "string" }, runs: { type: "string" }, profile: { type: "string" } },
  });
  const { seed, runs: runCount, profile: profileDirectory } = optionsSchema.parse(values);
  if (profileDirectory) mkdirSync(profileDirectory, { recursive: true });

  const timings: Timing[] = [];
  const { url, stopServer } = await startServer();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const scenario of createScenarios(seed)) {
    for (let runIndex = 0; runIndex < runCount; runIndex++) {
      const context = await browser.newContext({ ...PHONE, baseURL: url });
      await runScenario(context, scenario, { profileDirectory, onTiming: (timing) => timings.push(timing) });
      await context.close();
    }
  }
  await browser.close();
  stopServer();

  const samplesByName = groupBy(timings, ({ name }) => name);
  const medians = mapValues(samplesByName, (samples) => ({
    "response ms": Math.round(medianBy(samples, ({ responseCpuTime }) => responseCpuTime)),
    "deferred ms": Math.round(medianBy(samples, ({ deferredCpuTime }) => deferredCpuTime)),
  }));
  console.log(`Median CPU time of the main thread, with seed ${seed} and ${runCount} runs`);
  console.table(medians);
}

void main();
