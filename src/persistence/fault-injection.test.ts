import { attempt, attemptAsync, mapValues, sortBy } from "es-toolkit";
import fc from "fast-check";
import { buildProject } from "@test/builders";
import { createFakeStorageServices } from "@test/fakes/storage-services";
import { applyGeneratedEdit, editArbitrary } from "@test/project-edits";
import { createProjectStorage } from "./project-storage";
import { summarizeProject } from "./project-summary";

beforeEach(() => jest.useFakeTimers());

const PROJECT_IDS = ["press", "lift"];

/** What an interrupted write leaves in the file. */
const WRITE_REMAINDERS = [
  () => "",
  (text) => text.slice(0, text.length / 2),
  (text) => "\0".repeat(text.length),
  (text) => text,
];

const actionArbitrary = fc.record({
  kind: fc.oneof(
    { arbitrary: fc.constant("edit"), weight: 12 },
    { arbitrary: fc.constantFrom("wait", "flush"), weight: 9 },
    { arbitrary: fc.constant("restart"), weight: 2 },
    { arbitrary: fc.constant("delete"), weight: 1 },
  ),
  projectId: fc.constantFrom(...PROJECT_IDS),
  edit: editArbitrary,
});

/** The storage call number `fault.stepNumber` throws. After a kill, so does every call until `restartProcess`. */
function injectFault({ keyValueStore, projectFiles, thumbnailFiles }, fault) {
  let stepCount = 0;
  let isKilled = false;

  function wrapMethod(method, methodName) {
    return (...parameters) => {
      if (isKilled) throw new Error("The process was killed.");
      if (++stepCount !== fault?.stepNumber) return method(...parameters);
      if (methodName === "writeFile") method(parameters[0], fault.getRemainder(parameters.slice(1).join("")));
      isKilled = fault.isKill;
      throw new Error(`Injected fault in ${methodName}.`);
    };
  }

  return {
    backends: mapValues({ keyValueStore, projectFiles, thumbnailFiles }, (backend) => mapValues(backend, wrapMethod)),
    getStepCount: () => stepCount,
    isKilled: () => isKilled,
    restartProcess: () => (isKilled = false),
  };
}

/** Returns, by project id, the last completed save followed by every later edit. `undefined` stands for no project. */
async function runActions(injector, actions) {
  const acceptedVersions = Object.fromEntries(PROJECT_IDS.map((projectId) => [projectId, [undefined]]));
  const deletedIds = new Set();
  const listeners = {
    onSummariesChange() {},
    onSaveFailed() {},
    onSaved: (projectId) => (acceptedVersions[projectId] = acceptedVersions[projectId].slice(-1)),
  };
  let storage;

  for (const [actionIndex, { kind, projectId, edit }] of actions.entries()) {
    if (!storage || kind === "restart" || injector.isKilled()) {
      jest.clearAllTimers();
      injector.restartProcess();
      storage = createProjectStorage(injector.backends, listeners);
      await attemptAsync(storage.loadIndex);
    }
    if (kind === "wait") jest.advanceTimersByTime(1000);
    if (kind === "flush") storage.flushSaves();
    if (deletedIds.has(projectId)) continue;

    if (kind === "delete" && attempt(() => storage.deleteProject(projectId))[0] === null) {
      deletedIds.add(projectId);
      acceptedVersions[projectId] = [undefined];
    }
    if (kind === "edit") {
      const { status, project = buildProject({ id: projectId }) } = storage.loadProject(projectId);
      if (status !== "loaded" && status !== "notFound") continue;
      const editedProject = { ...applyGeneratedEdit(project, edit), name: `Version ${actionIndex}` };
      acceptedVersions[projectId].push(editedProject);
      storage.scheduleSave(editedProject);
    }
  }
  jest.clearAllTimers();
  return { acceptedVersions, deletedIds };
}

async function expectNoLossAfterRestart(services, { acceptedVersions, deletedIds }) {
  let summaries;
  const storage = createProjectStorage(services, { onSummariesChange: (value) => (summaries = value) });
  await storage.loadIndex();
  const listedSummaries = summaries;
  const projects = PROJECT_IDS.flatMap((projectId) => {
    const { project } = storage.loadProject(projectId);
    expect(acceptedVersions[projectId]).toContainEqual(project);
    return project ?? [];
  });

  const readableSummaries = listedSummaries.filter((summary) => summary.status === "readable");
  expect(sortBy(readableSummaries, ["id"])).toMatchObject(sortBy(projects.map(summarizeProject), ["id"]));
  expect(services.projectFiles.listFileNames().filter((fileName) => deletedIds.has(fileName.split(".")[0]))).toEqual(
    [],
  );
}

test.each([
  ["failure", false],
  ["kill", true],
])("a %s at any storage step loses no completed save and undoes no deletion", async (_description, isKill) => {
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 16, maxLength: 20 });
  const property = fc.asyncProperty(
    actionsArbitrary,
    fc.constantFrom(...WRITE_REMAINDERS),
    async (actions, getRemainder) => {
      const faultFreeInjector = injectFault(createFakeStorageServices());
      await runActions(faultFreeInjector, actions);

      for (let stepNumber = 1; stepNumber <= faultFreeInjector.getStepCount(); stepNumber++) {
        const services = createFakeStorageServices();
        const expectations = await runActions(injectFault(services, { stepNumber, isKill, getRemainder }), actions);
        await expectNoLossAfterRestart(services, expectations);
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 16, unbiased: true });
});
