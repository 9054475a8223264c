import { screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { Profiler } from "react";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import * as pageBackgroundModule from "@/components/camera/PageBackground";
import { addPoints } from "@/geometry/point";
import * as gridSnapshotModule from "@/routing/grid-snapshot";
import { dragOnCanvas, getRenderedCamera, pressCanvas, pressTwoFingers, tapSymbol } from "@test/canvas-driver";
import { openEditor, pressButton } from "@test/editor-driver";
import { PUMP } from "@test/pump-circuit";
import { advanceTime } from "@test/render-app";
import { EMPTY_POINT } from "@test/touch-context";
import { generateProject } from "../../../../scripts/benchmark/generate-project";
import * as editorScreenModule from "../EditorScreen";

const CANVAS_CENTER = { x: 195, y: 320 };
const MAX_SVG_ELEMENT_COUNT = 500;

afterEach(() => jest.restoreAllMocks());

/** The returned mock is called for each commit that renders any component of the editor. */
function spyOnEditorRenders() {
  const { EditorScreen } = editorScreenModule;
  const onRender = jest.fn();
  jest.spyOn(editorScreenModule, "EditorScreen").mockImplementation(() => (
    <Profiler id="editor" onRender={onRender}>
      <EditorScreen />
    </Profiler>
  ));
  return onRender;
}

function getSvgElements() {
  return screen
    .getByTestId("editor-canvas")
    .findAll(({ type }) => typeof type === "string" && type.startsWith("RNSVG"));
}

test("a pinch renders nothing until it ends", async () => {
  const onRender = spyOnEditorRenders();
  await openEditor();
  await pressCanvas(EMPTY_POINT);
  onRender.mockClear();

  const fingers = await pressTwoFingers(CANVAS_CENTER);
  for (const step of range(10)) await fingers.moveFingers({ scale: 1 + step / 10, translation: { x: step * 9, y: 0 } });
  expect(onRender).not.toHaveBeenCalled();

  await fingers.releaseFingers();
  expect(onRender).toHaveBeenCalledTimes(1);
});

test("a one-finger pan renders nothing until it leaves the overscan", async () => {
  const onRender = spyOnEditorRenders();
  await openEditor();
  const finger = await pressCanvas(EMPTY_POINT);
  onRender.mockClear();

  for (const step of range(10)) await finger.moveToPoint(addPoints(EMPTY_POINT, { x: 0, y: -step * 10 }));
  expect(onRender).not.toHaveBeenCalled();

  await finger.moveToPoint(addPoints(EMPTY_POINT, { x: 0, y: -250 }));
  expect(onRender).toHaveBeenCalledTimes(1);
});

test("a pan keeps the mounted SVG elements", async () => {
  await openEditor();
  const grid = screen.getByTestId("canvas-grid");

  await dragOnCanvas(EMPTY_POINT, addPoints(EMPTY_POINT, { x: 0, y: -250 }));

  expect(grid).toBeOnTheScreen();
});

test("a drag renders the static layer twice", async () => {
  // The static layer renders this component each time that it renders.
  const renderPageBackground = jest.spyOn(pageBackgroundModule, "PageBackground");
  await openEditor();
  renderPageBackground.mockClear();

  const finger = await pressCanvas(PUMP);
  for (const step of range(1, 10)) await finger.moveToPoint(addPoints(PUMP, { x: step * 10, y: 0 }));
  await finger.releaseFinger();

  expect(renderPageBackground).toHaveBeenCalledTimes(2);
});

test("the routing grid of an open sheet is built before its first edit", async () => {
  await openEditor();
  const getGridSnapshot = jest.spyOn(gridSnapshotModule, "getGridSnapshot");

  await advanceTime(1000);

  expect(getGridSnapshot).toHaveBeenCalled();
});

test("a 300-symbol sheet has at most 500 SVG elements at any zoom, also during a drag of every symbol", async () => {
  const project = generateProject({ seed: 1, sheetCount: 1, symbolCount: 300 });
  const [symbol] = project.sheets[0].symbols;
  await openEditor({ project });
  await tapSymbol(symbol);
  await pressButton("Select several");
  await pressButton("Select all");

  for (const zoom of [0.01, 0.2, 0.36, 0.46, 0.8, 1.5, 4, 0.56]) {
    const fingers = await pressTwoFingers(CANVAS_CENTER);
    await fingers.moveFingers({ scale: zoom / getRenderedCamera().zoom });
    await fingers.releaseFingers();
    expect(getSvgElements().length).toBeLessThanOrEqual(MAX_SVG_ELEMENT_COUNT);
    // Android throws on a path with a coordinate that is not finite.
    expect(getSvgElements().filter(({ props }) => /NaN|Infinity|undefined/.test(props.d ?? ""))).toHaveLength(0);
  }

  const finger = await pressCanvas(symbol);
  await finger.moveToPoint(addPoints(symbol, { x: 20, y: 0 }));
  expect(screen.getByTestId("canvas-drag-layer")).toBeOnTheScreen();
  expect(getSvgElements().length).toBeLessThanOrEqual(MAX_SVG_ELEMENT_COUNT);
});

/** Returns the name of each captured function that `worklet` calls, at any depth, and that is not a worklet. */
function findNonWorkletCalls(worklet): string[] {
  if (!worklet.__workletHash) return [worklet.name];
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    // Babel compiles `name?.()` to a call of `_name`.
    const isCalled = new RegExp(`\\b_?${name}\\(`).test(worklet.__initData.code);
    // Jest replaces scheduleOnRN, which is a worklet on a device.
    return isCalled && name !== "scheduleOnRN" ? findNonWorkletCalls(value) : [];
  });
}

test("gesture callbacks on the UI thread call only worklets", async () => {
  await openEditor();

  const callbacks = ["canvas-drag", "canvas-tap", "canvas-long-press", "canvas-pinch", "canvas-pan"]
    .flatMap((testId) => Object.values(getByGestureTestId(testId).handlers))
    .filter((handler) => typeof handler === "function");

  expect(callbacks.length).toBeGreaterThanOrEqual(10);
  expect(callbacks.flatMap(findNonWorkletCalls)).toEqual([]);
});
