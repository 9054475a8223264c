import { type CheckCache, checkCircuitInSteps } from "@/checks/find-circuit-findings";
import type { Finding } from "@/checks/finding";
import type { Project } from "@/project/types";

/** Longer than the render and the animation that follow an edit. */
const DEBOUNCE_MILLISECONDS = 300;
/** Half a frame, because touches are handled on the same thread. */
const TIME_SLICE_MILLISECONDS = 8;

/** Checks the most recently scheduled project in time slices. Scheduling another abandons a check in progress. */
export function createCheckScheduler(onFindings: (findings: readonly Finding[]) => void) {
  const cache: CheckCache = new Map();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runTimeSlice(steps: ReturnType<typeof checkCircuitInSteps>): void {
    const deadline = Date.now() + TIME_SLICE_MILLISECONDS;
    let step = steps.next();
    while (!step.done && Date.now() < deadline) step = steps.next();
    if (step.done) onFindings(step.value);
    else timer = setTimeout(() => runTimeSlice(steps), 0);
  }

  function cancelCheck(): void {
    clearTimeout(timer);
  }

  function scheduleCheck(project: Project): void {
    cancelCheck();
    timer = setTimeout(() => runTimeSlice(checkCircuitInSteps(project, cache)), DEBOUNCE_MILLISECONDS);
  }

  return { scheduleCheck, cancelCheck };
}
