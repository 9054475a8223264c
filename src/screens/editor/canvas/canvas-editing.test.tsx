import { screen } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { PointerType } from "react-native-gesture-handler";
import { toScreenBox, toSheetPoint } from "@/editor/camera";
import { containsBox, getBoxCenter, hasOverlap } from "@/geometry/box";
import { addPoints } from "@/geometry/point";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import {
  CANVAS_SIZE,
  dragOnCanvas,
  dropPaletteSymbol,
  getRenderedCamera,
  hoverPaletteSymbol,
  pressCanvas,
  rightClickCanvas,
  tapCanvas,
  tapSymbol,
} from "@test/canvas-driver";
import { openEditor, pressButton } from "@test/editor-driver";
import { createFakeStorageServices } from "@test/fakes/storage-services";
import { CYLINDER, PUMP, VALVE } from "@test/pump-circuit";
import { advanceTime } from "@test/render-app";
import { buildTouchContext, getDesignatorBounds, RETRACT_BEND } from "@test/touch-context";

test("a drag previews the symbol with its guides, and moves it on release in one step", async () => {
  const { readSavedSheet } = await openEditor();

  const finger = await pressCanvas(CYLINDER);
  await finger.moveToPoint(addPoints(CYLINDER, { x: 12, y: 0 }));
  await finger.moveToPoint(addPoints(CYLINDER, { x: 32, y: 18 }));
  expect(screen.getByTestId("canvas-guides")).toBeOnTheScreen();
  await finger.releaseFinger();

  expect((await readSavedSheet()).symbols).toContainEqual({ ...CYLINDER, x: 330, y: 100 });
  await pressButton("Undo");
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
});

test.each([true, false])(
  "with isGridVisible %s, the grid follows the setting and a drag snaps",
  async (isGridVisible) => {
    const services = createFakeStorageServices();
    await services.keyValueStore.setItem("settings", JSON.stringify({ isGridVisible }));
    const { readSavedSheet } = await openEditor({ services });

    await dragOnCanvas(PUMP, { x: 233, y: 418 });

    expect(screen.queryByTestId("canvas-grid") !== null).toBe(isGridVisible);
    expect((await readSavedSheet()).symbols).toContainEqual({ ...PUMP, x: 230, y: 420 });
  },
);

test("holding a dragged symbol at an edge scrolls the canvas until the release", async () => {
  const { readSavedSheet } = await openEditor();
  const edgePoint = { x: CANVAS_SIZE.width - 2, y: 300 };
  const rightEdgeX = toSheetPoint(getRenderedCamera(), edgePoint).x;

  const finger = await pressCanvas(PUMP);
  await finger.moveToScreenPoint(edgePoint);
  await advanceTime(1000);
  await finger.releaseFinger();

  const [pump] = (await readSavedSheet()).symbols;
  expect(pump.x).toBeGreaterThan(rightEdgeX + 200);
  expect(Math.abs(toSheetPoint(getRenderedCamera(), edgePoint).x - pump.x)).toBeLessThanOrEqual(5);
});

test("the rotate handle turns the selected symbol, with a haptic", async () => {
  const { services, readSavedSheet } = await openEditor();
  await tapSymbol(PUMP);

  const { left, top, width, height } = StyleSheet.flatten(screen.getByTestId("canvas-rotate-handle").props.style);
  await tapCanvas(toSheetPoint(getRenderedCamera(), getBoxCenter({ x: left, y: top, width, height })));

  expect((await readSavedSheet()).symbols).toContainEqual({ ...PUMP, rotation: 90 });
  expect(services.playHaptic).toHaveBeenCalledWith("rotate");
});

test("a marquee selects a group, which moves with the bends between its symbols", async () => {
  const { readSavedSheet } = await openEditor();
  await tapSymbol(CYLINDER);
  await pressButton("Select several");

  await dragOnCanvas({ x: 180, y: 150 }, { x: 230, y: 220 });
  await dragOnCanvas(VALVE, addPoints(VALVE, { x: 20, y: 30 }));

  const { symbols, connections } = await readSavedSheet();
  expect(symbols).toEqual([PUMP, { ...VALVE, x: 320, y: 270 }, { ...CYLINDER, x: 320, y: 110 }]);
  expect(connections.at(-1).bends).toEqual([{ x: 360, y: 190 }]);
});

test("dragging a designator moves the label and not its symbol", async () => {
  const { readSavedSheet } = await openEditor();
  const bounds = getDesignatorBounds("pump");

  await dragOnCanvas(getBoxCenter(bounds), addPoints(getBoxCenter(bounds), { x: -15, y: 40 }));

  const labelOffset = { x: Math.round(bounds.x - 15 - PUMP.x), y: Math.round(bounds.y + 40 - PUMP.y) };
  expect((await readSavedSheet()).symbols).toContainEqual({ ...PUMP, labelOffset });
});

test("a bend of the selected line can be moved and then removed", async () => {
  const { readSavedSheet } = await openEditor();
  await tapCanvas(RETRACT_BEND);

  await dragOnCanvas(RETRACT_BEND, { x: 402, y: 168 });
  expect((await readSavedSheet()).connections.at(-1).bends).toEqual([{ x: 400, y: 170 }]);

  await pressButton("Remove bend");
  expect((await readSavedSheet()).connections.at(-1).bends).toEqual([]);
});

describe("the palette", () => {
  test("tapping a tile places its symbol in view, clear of the others", async () => {
    const { readSavedSheet } = await openEditor();
    await pressButton("Symbols");

    await pressButton("pump");

    const allBounds = (await readSavedSheet()).symbols.map((symbol) => getSymbolGeometry(symbol).bounds);
    const placedBounds = allBounds[3];
    expect(allBounds.filter((bounds) => hasOverlap(bounds, placedBounds))).toEqual([placedBounds]);
    expect(containsBox({ x: 0, y: 0, ...CANVAS_SIZE }, toScreenBox(getRenderedCamera(), placedBounds))).toBe(true);
  });

  test("a drop that puts a port on another port connects them, with a haptic", async () => {
    const { services, readSavedSheet } = await openEditor();
    await pressButton("Symbols");
    await dropPaletteSymbol("pump-fixed", { x: 120, y: 200 });

    await dropPaletteSymbol("pump-fixed", { x: 120, y: 300 });

    expect((await readSavedSheet()).connections[4]).toMatchObject({ fromPortId: "P", toPortId: "S" });
    expect(services.playHaptic).toHaveBeenLastCalledWith("connect");
  });

  test("a drop on the palette places nothing", async () => {
    const { readSavedSheet } = await openEditor();
    await pressButton("Symbols");

    const dropSymbol = await hoverPaletteSymbol("pump-fixed", toSheetPoint(getRenderedCamera(), { x: 200, y: 540 }));
    expect(screen.queryByTestId("canvas-drag-layer")).toBeNull();
    await dropSymbol();

    expect((await readSavedSheet()).symbols).toHaveLength(3);
  });
});

describe("the context menu", () => {
  const isMenuOpen = () => screen.queryByText("Replace") !== null;

  test("a right-click opens it, except on iOS", async () => {
    await openEditor();

    await rightClickCanvas(PUMP);

    expect(isMenuOpen()).toBe(Platform.OS !== "ios");
  });

  test("a finger tap that the right-click recognizer reports does not open it", async () => {
    await openEditor();

    await rightClickCanvas(PUMP, PointerType.TOUCH);

    expect(isMenuOpen()).toBe(false);
  });

  test("a finger that moves after a long-press does not drag the symbol", async () => {
    const { readSavedSheet } = await openEditor();

    const finger = await pressCanvas(PUMP);
    await finger.holdFinger();
    await finger.moveToPoint({ x: 200, y: 400 });
    await finger.releaseFinger();

    expect(isMenuOpen()).toBe(true);
    expect((await readSavedSheet()).symbols).toContainEqual(PUMP);
  });
});

test("tapping the title block opens its form", async () => {
  await openEditor();

  await tapCanvas(getBoxCenter(buildTouchContext().scene.titleBlock));

  expect(screen.getByLabelText("Job number")).toBeOnTheScreen();
});
