import { render, screen } from "@testing-library/react-native";
import tokens from "@/theme/tokens.json";
import { buildConnection } from "@test/builders";
import { buildPumpGrid, buildSheetScene } from "@test/scene-builders";
import { getScenePaths, getSceneTexts } from "@test/scene-queries";
import { SceneView } from "./SceneView";

function renderSheet(sheet, detail) {
  const scene = buildSheetScene(sheet);
  render(<SceneView scene={scene} viewBox={scene.page} width={200} height={140} detail={detail} />);
}

test("a drain line is drawn with short dashes", () => {
  const connections = [buildConnection("pump-1.S", "pump-2.S", { lineType: "drain" })];

  renderSheet({ symbols: buildPumpGrid(2), connections }, "thumbnail");

  expect(getScenePaths("connection-drain")).toMatchObject([{ strokeWidth: 1.4, dashArray: [4, 4] }]);
});

test("a thumbnail omits illegible text", () => {
  renderSheet({ symbols: buildPumpGrid(1) }, "thumbnail");

  expect(getSceneTexts("designator")).toEqual([]);
});

test("a preview draws the legend and the title block even when they are illegible", () => {
  renderSheet({ symbols: buildPumpGrid(1) }, "preview");

  expect(getSceneTexts("legend")).toEqual(["LEGEND", "P1 – pump"]);
  expect(getSceneTexts("titleBlock")).toContain("Sheet 1 of 1");
});

test("full detail draws text beyond the element limit", () => {
  renderSheet({ symbols: buildPumpGrid(100) }, "full");

  expect(getSceneTexts("portLabel")).toHaveLength(200);
});

test("bold text selects its font by family name alone", () => {
  renderSheet({ symbols: buildPumpGrid(1) }, "full");

  expect(screen.getByTestId("scene-text-designator").props.font).toEqual({
    fontFamily: tokens.fontFamilies.sheetBold,
    fontSize: 14,
  });
});

test("coinciding labels of two symbols are drawn once", () => {
  renderSheet({ symbols: buildPumpGrid(2, { x: 200 }) }, "full");

  expect(getSceneTexts("portLabel")).toEqual(["P", "S"]);
});
