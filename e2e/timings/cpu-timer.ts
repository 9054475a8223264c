import type { Page } from "@playwright/test";
import { writeFileSync } from "node:fs";
import { join } from "node:path";

// Durations are in milliseconds.
/** Longer than the autosave delay, so that an action is not charged for the previous one. */
const SETTLE_DURATION = 1200;
const POLL_INTERVAL = 100;
/** The main thread is idle when it uses less CPU time than this in one POLL_INTERVAL. */
const MAX_IDLE_CPU_TIME = 3;

export interface Timing {
  name: string;
  /** Until the action's result is on screen. */
  responseCpuTime: number;
  /** After that: animations, the circuit check, the autosave and the filling of caches. */
  deferredCpuTime: number;
}

export interface TimerOptions {
  onTiming: (timing: Timing) => void;
  /** Receives one .cpuprofile file per action name. Profiling inflates the timings. */
  profileDirectory?: string;
}

export type TimeAction = Awaited<ReturnType<typeof createCpuTimer>>;

/** Returns a function that runs an action and reports the main thread's CPU time. */
export async function createCpuTimer(page: Page, { onTiming, profileDirectory }: TimerOptions) {
  const session = await page.context().newCDPSession(page);
  await session.send("Performance.enable", { timeDomain: "threadTicks" });
  await session.send("Profiler.enable");

  async function readCpuTime() {
    const { metrics } = await session.send("Performance.getMetrics");
    return 1000 * metrics.find(({ name }) => name === "TaskDuration").value;
  }

  async function readCpuTimeWhenIdle() {
    const previousCpuTime = await readCpuTime();
    await page.waitForTimeout(POLL_INTERVAL);
    const cpuTime = await readCpuTime();
    return cpuTime - previousCpuTime < MAX_IDLE_CPU_TIME ? cpuTime : readCpuTimeWhenIdle();
  }

  /** `runAction` resolves when its result is on screen. Locators run on the page's main thread, so it avoids them. */
  return async function timeAction(name: string, runAction: () => Promise<unknown>, stepCount = 1) {
    await page.waitForTimeout(SETTLE_DURATION);
    if (profileDirectory) await session.send("Profiler.start");
    const startCpuTime = await readCpuTimeWhenIdle();
    await runAction();
    const endCpuTime = await readCpuTime();
    await page.waitForTimeout(SETTLE_DURATION);
    const deferredCpuTime = (await readCpuTimeWhenIdle()) - endCpuTime;
    onTiming({ name, responseCpuTime: (endCpuTime - startCpuTime) / stepCount, deferredCpuTime });
    if (!profileDirectory) return;
    const { profile } = await session.send("Profiler.stop");
    writeFileSync(join(profileDirectory, `${name}.cpuprofile`), JSON.stringify(profile));
  };
}
