import { uniq } from "es-toolkit";
import { getBoxCenter } from "@/geometry/box";
import { buildPumpGrid, buildSheetScene, findPaths } from "@test/scene-builders";
import { buildDisplayList, FULL_DETAIL } from "./display-list";

const scene = buildSheetScene({ symbols: buildPumpGrid(300, { note: "6 GPM" }) });
const firstThreePumps = { x: 0, y: 0, width: 800, height: 200 };

const getKinds = ({ texts }) => uniq(texts.map(({ kind }) => kind)).sort();

test("paths of one style merge into one path", () => {
  const outlines = findPaths(scene, "symbol-outline");

  const { paths } = buildDisplayList(scene.items, { viewport: scene.page, zoom: 1 });

  expect(paths.filter(({ styleName }) => styleName === "symbol-outline")).toEqual([
    { ...outlines[0], pathData: outlines.map(({ pathData }) => pathData).join("") },
  ]);
});

test("items outside the viewport are omitted", () => {
  const { texts } = buildDisplayList(scene.items, { viewport: firstThreePumps, zoom: 1 });

  expect(texts.filter(({ kind }) => kind === "designator").map(({ text }) => text)).toEqual(["P1", "P2", "P3"]);
});

test.each([
  [0.35, ["designator", "note", "portLabel"]],
  [0.3, ["designator", "note"]],
  [0.25, ["designator"]],
  [0.2, []],
])("at zoom %d the legible texts are %j", (zoom, expectedKinds) => {
  expect(getKinds(buildDisplayList(scene.items, { viewport: firstThreePumps, zoom }))).toEqual(expectedKinds);
});

test("at the element limit, the port labels farthest from the center are omitted first", () => {
  const options = { viewport: firstThreePumps, zoom: 1 };
  const complete = buildDisplayList(scene.items, options);
  const maxElementCount = complete.paths.length + 2 * (complete.texts.length - 4);

  const { texts } = buildDisplayList(scene.items, { ...options, maxElementCount });

  const expectedTexts = complete.texts.filter(({ kind, x }) => kind !== "portLabel" || Math.abs(x - 400) < 50);
  expect(new Set(texts)).toEqual(new Set(expectedTexts));
});

test.each([0.05, 0.1, 0.2, 0.4, 0.6, 1, 4])("300 symbols need at most 420 elements on a phone at zoom %d", (zoom) => {
  const [width, height] = [(2 * 390) / zoom, (2 * 844) / zoom];
  for (const center of [scene.drawingBounds, scene.legend].map(getBoxCenter)) {
    const viewport = { x: center.x - width / 2, y: center.y - height / 2, width, height };

    const { paths, texts } = buildDisplayList(scene.items, { viewport, zoom });

    const spanCount = texts.length + texts.filter((text) => text.boldPrefixLength).length;
    expect(paths.length + texts.length + spanCount).toBeLessThanOrEqual(420);
  }
});

test("FULL_DETAIL omits no text", () => {
  const { texts } = buildDisplayList(scene.items, { viewport: scene.page, zoom: 0.01, ...FULL_DETAIL });

  expect(texts).toEqual(scene.items.flatMap((item) => item.texts));
});
