import { screen } from "@testing-library/react-native";
import { pressButton, pressControl } from "@test/editor-driver";
import { renderApp } from "@test/render-app";

test("the defaults preselect the New project options after a restart", async () => {
  const { services, unmount } = await renderApp();
  await pressButton("Settings");
  await pressControl("radio", "ANSI/JIC");
  await pressControl("radio", "Letter");
  unmount();

  await renderApp({ services });
  await pressButton("New project");

  for (const name of ["ANSI/JIC", "Letter", "Landscape"]) expect(screen.getByRole("radio", { name })).toBeChecked();
});

test("the grid is on by default and stays off after a restart", async () => {
  const { services, unmount } = await renderApp({ initialUrl: "/settings" });
  expect(screen.getByRole("switch", { name: "Grid" })).toBeChecked();

  await pressControl("switch", "Grid");
  unmount();
  await renderApp({ initialUrl: "/settings", services });

  expect(screen.getByRole("switch", { name: "Grid" })).not.toBeChecked();
});
