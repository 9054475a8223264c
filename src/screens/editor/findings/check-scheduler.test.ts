import { buildCircuit } from "@test/circuit-builder";
import { createCheckScheduler } from "./check-scheduler";

const buildGaugeProject = (designator) => buildCircuit({ symbols: { [designator]: "gauge-pressure" }, lines: [] });

/** Returns a scheduler whose check of the gauge G1 has run for one time slice. */
function startSlowCheck() {
  let time = 0;
  jest.spyOn(Date, "now").mockImplementation(() => (time += 100));
  const onFindings = jest.fn();
  const scheduler = createCheckScheduler(onFindings);
  scheduler.scheduleCheck(buildGaugeProject("G1"));
  jest.runOnlyPendingTimers();
  return { ...scheduler, onFindings };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("only the last of several edits in quick succession is checked", () => {
  const onFindings = jest.fn();
  const { scheduleCheck } = createCheckScheduler(onFindings);

  scheduleCheck(buildGaugeProject("G1"));
  jest.advanceTimersByTime(100);
  scheduleCheck(buildGaugeProject("G2"));
  jest.runAllTimers();

  expect(onFindings.mock.calls).toMatchObject([[[{ designator: "G2" }]]]);
});

test("a check that outlasts its time slice continues in later ones", () => {
  const { onFindings } = startSlowCheck();
  expect(onFindings).not.toHaveBeenCalled();

  jest.runAllTimers();

  expect(onFindings.mock.calls).toMatchObject([[[{ designator: "G1" }]]]);
});

test("an edit abandons a check in progress", () => {
  const { scheduleCheck, onFindings } = startSlowCheck();

  scheduleCheck(buildGaugeProject("G2"));
  jest.runAllTimers();

  expect(onFindings.mock.calls).toMatchObject([[[{ designator: "G2" }]]]);
});

test("a canceled check reports nothing", () => {
  const { cancelCheck, onFindings } = startSlowCheck();

  cancelCheck();
  jest.runAllTimers();

  expect(onFindings).not.toHaveBeenCalled();
});
