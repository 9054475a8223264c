import type { Page } from "@playwright/test";
import { subMinutes } from "date-fns/subMinutes";
import { PROJECT_INDEX_KEY } from "@/persistence/project-index";
import { buildProject } from "@test/builders";
import { readReferenceCircuit, REFERENCE_CIRCUIT_NAMES } from "@test/reference-circuits";
import { seedBillingScript, updateBillingScript } from "../../support/billing";
import { tapControls } from "../../support/editor-controls";
import { importFile, seedProjectFiles, seedProjects } from "../../support/saved-projects";
import type { ScreenState } from "../screen-state";

const MINUTES_SINCE_EDIT = [2, 190, 1500, 6000, 40_000];
const PROJECTS = REFERENCE_CIRCUIT_NAMES.map((name, index) => ({
  ...readReferenceCircuit(name),
  updatedAt: subMinutes(Date.now(), MINUTES_SINCE_EDIT[index]).toISOString(),
}));

const LONGEST_NAME = "Northwestern Aggregates mobile jaw crusher, main hydraulic power unit, rebuild 2";
const LONG_TEXT_PROJECT = buildProject({
  name: LONGEST_NAME,
  titleBlock: { ...buildProject().titleBlock, jobNumber: "WO-2027-000418-NW-CRUSHER-HPU2" },
});

async function openList(page: Page, projects = PROJECTS) {
  await seedProjects(page, projects);
  await page.goto("/");
  await page.getByTestId("project-card").first().waitFor();
}

async function openPath(page: Page, path: string, expectedText: string) {
  await page.goto(path);
  await page.getByText(expectedText).last().waitFor();
}

/** Makes `localStorage[methodName]` throw for every key that starts with `keyPrefix`. */
async function injectStorageError(page: Page, methodName: string, keyPrefix: string) {
  await page.addInitScript(
    (parameters) => {
      const originalMethod = Storage.prototype[parameters.methodName];
      Storage.prototype[parameters.methodName] = function (key, value) {
        if (key.startsWith(parameters.keyPrefix)) throw new Error("Injected storage error.");
        return originalMethod.call(this, key, value);
      };
    },
    { methodName, keyPrefix },
  );
}

const STATE_OPENERS: Record<string, ScreenState["openState"]> = {
  "projects-empty": ({ page }) => openPath(page, "/", "No projects yet"),
  async "projects-first-launch"({ page }) {
    await seedBillingScript(page, { subscription: "none" });
    await openPath(page, "/", "No projects yet");
  },
  async "projects-loading"({ page }) {
    await page.addInitScript((indexKey) => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (key) {
        return key === indexKey ? new Promise(() => {}) : getItem.call(this, key);
      };
    }, PROJECT_INDEX_KEY);
    await page.goto("/");
    await page.getByLabel("Loading projects").waitFor();
  },
  async "projects-load-failed"({ page }) {
    // The browser's file store lists files with Object.keys(localStorage).
    await page.addInitScript(() => {
      Object.keys = new Proxy(Object.keys, {
        apply(getKeys, _receiver, [value]) {
          if (value instanceof Storage) throw new Error("Injected storage error.");
          return getKeys(value);
        },
      });
    });
    await openPath(page, "/", "Couldn't load your projects");
  },
  "projects-list": ({ page }) => openList(page),
  async "projects-view-only"({ page }) {
    await seedBillingScript(page, { subscription: "lapsed" });
    await openList(page);
  },
  async "projects-long-text-and-unreadable"({ page }) {
    await seedProjectFiles(page, { "damaged.a.json": "", "newer.a.json": '{"schemaVersion":2}' });
    await openList(page, [LONG_TEXT_PROJECT]);
  },
  async "projects-no-results"({ page }) {
    await openList(page);
    await page.getByRole("searchbox").fill("baler");
  },
  async "projects-new"({ page, touch }) {
    await openList(page);
    await tapControls({ page, touch }, "New project");
    await page.getByRole("textbox", { name: "Name" }).fill("Scissor lift");
  },
  async "projects-new-invalid"({ page, touch }) {
    await page.goto("/");
    await tapControls({ page, touch }, "New project", "Create project");
  },
  async "projects-menu"({ page, touch }) {
    await openList(page, [LONG_TEXT_PROJECT]);
    await tapControls({ page, touch }, `Actions for ${LONGEST_NAME}`);
  },
  async "projects-rename-invalid"({ page, touch }) {
    await openList(page);
    await tapControls({ page, touch }, "Actions for Log splitter", "Rename");
    await page.getByRole("textbox", { name: "Name" }).fill(`${LONGEST_NAME}0`);
    await tapControls({ page, touch }, "Save name");
  },
  async "projects-delete"({ page, touch }) {
    await openList(page);
    await tapControls({ page, touch }, "Actions for Log splitter", "Delete");
  },
  async "projects-importing"({ page, touch }) {
    await page.goto("/");
    await Promise.all([page.waitForEvent("filechooser"), tapControls({ page, touch }, "Import project")]);
  },
  async "projects-import-refused"({ page }) {
    await page.goto("/");
    await importFile(page, '{"schemaVersion":2}');
    await page.getByText("Couldn't import this file").waitFor();
  },
  async "projects-save-failed"({ page, touch }) {
    await injectStorageError(page, "setItem", `projects/${PROJECTS[0].id}.b`);
    await openList(page);
    await tapControls({ page, touch }, "Actions for Log splitter", "Rename");
    await page.getByRole("textbox", { name: "Name" }).fill("Wood splitter");
    await tapControls({ page, touch }, "Save name");
  },
  async "project-opening"({ page }) {
    // The project loads in a timeout that starts once the loading screen is in the document.
    await page.addInitScript(() => {
      globalThis.setTimeout = new Proxy(setTimeout, {
        apply(startTimeout, _receiver, parameters) {
          return document.body?.textContent.includes("Opening project…") && parameters.length === 1
            ? 0
            : startTimeout(...parameters);
        },
      });
    });
    await openPath(page, "/project/any", "Opening project…");
  },
  "project-not-found": ({ page }) => openPath(page, "/project/missing", "Project not found"),
  async "project-unreadable"({ page }) {
    await seedProjectFiles(page, { "damaged.a.json": "" });
    await openPath(page, "/project/damaged", "This project can't be read");
  },
  async "project-newer-version"({ page }) {
    await seedProjectFiles(page, { "newer.a.json": '{"schemaVersion":2}' });
    await openPath(page, "/project/newer", "Update Portline to open this project");
  },
  async "project-read-failed"({ page }) {
    await seedProjects(page, PROJECTS);
    await injectStorageError(page, "getItem", `projects/${PROJECTS[0].id}.b`);
    await openPath(page, `/project/${PROJECTS[0].id}`, "Couldn't open this project");
  },
  async "project-recovered"({ page }) {
    await seedProjects(page, PROJECTS);
    await seedProjectFiles(page, { [`${PROJECTS[0].id}.b.json`]: '{"schemaVersion":1,"seq' });
    await openPath(page, `/project/${PROJECTS[0].id}`, "Recovered the last good save");
  },
  settings: ({ page }) => openPath(page, "/settings", "Default convention"),
  async "settings-restoring"({ page, touch }) {
    await seedBillingScript(page, { subscription: "lapsed" });
    await openPath(page, "/settings", "View only");
    await updateBillingScript(page, { responseDelay: 60_000 });
    await tapControls({ page, touch }, "Restore purchases");
  },
  about: ({ page }) => openPath(page, "/about", "Version"),
  "about-licenses": ({ page }) => openPath(page, "/licenses", "zustand"),
  async "about-license-text"({ page, touch }) {
    await page.goto("/licenses");
    await tapControls({ page, touch }, "date-fns");
  },
};

export const SCREEN_STATES: ScreenState[] = Object.entries(STATE_OPENERS).map(([name, openState]) => ({
  name,
  openState,
}));
