import { screen } from "@testing-library/react-native";
import { difference } from "es-toolkit";
import { Platform } from "react-native";
import { pressButton } from "@test/editor-driver";
import { renderApp } from "@test/render-app";
import { dependencies } from "../../../package.json";
import licenses from "./licenses.json";

test("About states the platform's backup behavior and the port label caveat", async () => {
  await renderApp({ initialUrl: "/settings" });

  await pressButton("About Portline");

  expect(screen.getByText(Platform.OS === "ios" ? /iCloud/ : /Android's cloud backup/)).toBeOnTheScreen();
  expect(screen.getByText(/marking on the actual part/)).toBeOnTheScreen();
});

test.each(["inter", "roboto-condensed"])("the license of the font %s is shown in full", async (fontName) => {
  await renderApp({ initialUrl: "/about" });

  await pressButton("Open-source licenses");
  await pressButton(`@expo-google-fonts/${fontName}`);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

test("licenses.json lists every dependency (npm run generate:licenses updates it)", () => {
  const listedNames = licenses.map(({ name }) => name);

  expect(difference(Object.keys(dependencies), listedNames)).toEqual([]);
});
