import { render, screen } from "@testing-library/react-native";
import { processColor } from "react-native";
import { getSceneTexts } from "@test/scene-queries";
import { SymbolPreview } from "./SymbolPreview";

beforeEach(() => render(<SymbolPreview defKey="pump-electric-motor" width={90} height={48} color="#A8CCE8" />));

test("a preview has the symbol's letters and no port labels", () => {
  expect(getSceneTexts("letter")).toEqual(["M"]);
  expect(getSceneTexts("portLabel")).toEqual([]);
});

test("strokes, fills and letters use the color prop", () => {
  const expectedBrush = { payload: processColor("#A8CCE8") };

  expect(screen.getByTestId("scene-path-symbol-outline").props.stroke).toMatchObject(expectedBrush);
  expect(screen.getByTestId("scene-path-symbol-solid").props.fill).toMatchObject(expectedBrush);
  expect(screen.getByTestId("scene-text-letter").props.fill).toMatchObject(expectedBrush);
});

test("a stroked path has a transparent fill, so iOS draws it without a clip mask", () => {
  expect(screen.getByTestId("scene-path-symbol-outline").props).toMatchObject({
    fill: expect.anything(),
    fillOpacity: 0,
  });
});
