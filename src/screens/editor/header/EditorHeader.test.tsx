import { screen } from "@testing-library/react-native";
import { openEditor, pressButton, pressControl } from "@test/editor-driver";
import { advanceTime } from "@test/render-app";
import { readSavedProjects } from "@test/saved-projects";

test("the status reads Saving… from an edit until its automatic save", async () => {
  await openEditor();

  await pressControl("radio", "ANSI/JIC");
  expect(screen.getByTestId("save-status")).toHaveTextContent("Saving…");
  await advanceTime(1000);

  expect(screen.getByTestId("save-status")).toHaveTextContent("Saved");
});

test("Save writes the project at once", async () => {
  const { services } = await openEditor();
  await pressControl("radio", "ANSI/JIC");

  await pressButton("Save");

  expect(readSavedProjects(services)).toMatchObject([{ convention: "ANSI" }]);
  expect(screen.getByText("Saved on this device")).toBeOnTheScreen();
});

test("the status reports a failed save until a retry succeeds", async () => {
  const { services } = await openEditor();
  jest.spyOn(services.projectFiles, "writeFile").mockImplementationOnce(() => {
    throw new Error("The disk is full.");
  });
  await pressControl("radio", "ANSI/JIC");

  await pressButton("Save");
  expect(screen.getByTestId("save-status")).toHaveTextContent("Couldn't save — retrying");
  await advanceTime(10_000);

  expect(screen.getByTestId("save-status")).toHaveTextContent("Saved");
});

test("Back returns to the Projects list", async () => {
  const { getPathname } = await openEditor();

  await pressButton("Back");

  expect(getPathname()).toBe("/");
});

test("the convention segments do not grow, which in Yoga would leave no room for the name", async () => {
  await openEditor();

  expect(screen.getByRole("radio", { name: "ISO 1219" })).toHaveStyle({ flexGrow: 0 });
});

test.each([
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
])("at $width × $height the controls that change rows appear once", async (windowSize) => {
  await openEditor({ windowSize });

  expect(screen.getAllByLabelText("Convention")).toHaveLength(1);
  expect(screen.getAllByLabelText(/^Circuit check/)).toHaveLength(1);
});
