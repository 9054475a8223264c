import { screen } from "@testing-library/react-native";
import { buildProject } from "@test/builders";
import { pressButton } from "@test/editor-driver";
import { createFakeServices, renderApp } from "@test/render-app";
import { readSavedProjects, saveProjects } from "@test/saved-projects";

function FailingDatePicker() {
  throw new Error("DatePicker failed to render.");
}

/** Adds a sheet and, before the save is due, opens a form that throws while rendering. */
async function causeRenderErrorAfterEdit() {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const project = buildProject();
  const services = { ...saveProjects(createFakeServices(), [project]), DatePicker: FailingDatePicker };
  const app = await renderApp({ initialUrl: `/project/${project.id}`, services });
  await pressButton("Add sheet");
  await pressButton("Title block");
  return app;
}

afterEach(() => jest.restoreAllMocks());

test("an unknown route leads back to the Projects list", async () => {
  await renderApp({ initialUrl: "/unknown" });
  expect(screen.getByText("Page not found")).toBeOnTheScreen();

  await pressButton("Back to projects");

  expect(screen.getByText("No projects yet")).toBeOnTheScreen();
});

test("a render error loses no edit", async () => {
  const { services } = await causeRenderErrorAfterEdit();

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  expect(readSavedProjects(services)[0].sheets).toHaveLength(2);
});

test("the recovery screen leads back to the Projects list", async () => {
  const { getPathname } = await causeRenderErrorAfterEdit();

  await pressButton("Back to projects");

  expect(getPathname()).toBe("/");
  expect(screen.getByText("Shop press")).toBeOnTheScreen();
});
