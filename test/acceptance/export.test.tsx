import { fireEvent, screen, within } from "@testing-library/react-native";
import { readReferenceCircuit } from "../reference-circuits";
import { advanceTime, createFakeServices, renderApp } from "../render-app";
import { saveProjects } from "../saved-projects";
import { getSceneTexts } from "../scene-queries";

test("acceptance 9: the preview of 3 sheets shows 3 pages, each with a title block and its sheet number", async () => {
  const project = readReferenceCircuit("power-unit");
  await renderApp({ initialUrl: `/project/${project.id}`, services: saveProjects(createFakeServices(), [project]) });

  fireEvent.press(screen.getByRole("button", { name: "Export" }));
  await advanceTime(1000);

  const pages = screen.getAllByRole("button", { name: /^Zoom in on/ });
  expect(pages.map((page) => getSceneTexts("titleBlock", within(page)))).toEqual([
    expect.arrayContaining([project.titleBlock.jobName, "Sheet 1 of 3"]),
    expect.arrayContaining([project.titleBlock.jobName, "Sheet 2 of 3"]),
    expect.arrayContaining([project.titleBlock.jobName, "Sheet 3 of 3"]),
  ]);
});
