import { screen, within } from "@testing-library/react-native";
import { CONNECTION_STROKES } from "@/symbols/strokes";
import { buildSymbol } from "@test/builders";
import { dragOnCanvas, pressCanvas, pressTwoFingers, tapCanvas, tapPort, tapSymbol } from "@test/canvas-driver";
import { openEditor, pressButton, pressControl } from "@test/editor-driver";
import { buildPumpCircuit, CYLINDER, PUMP, VALVE } from "@test/pump-circuit";
import { getScenePaths } from "@test/scene-queries";
import { EMPTY_POINT, PRESSURE_LINE_POINT } from "@test/touch-context";

const GAUGE = buildSymbol({ id: "gauge", defKey: "gauge-pressure", designator: "G1", x: 100, y: 250 });

function buildGaugeCircuit(gauge = GAUGE) {
  const project = buildPumpCircuit();
  const [sheet] = project.sheets;
  return { ...project, sheets: [{ ...sheet, symbols: [...sheet.symbols, gauge] }] };
}

async function startConnection(symbol, portId) {
  const editor = await openEditor({ project: buildGaugeCircuit() });
  await pressButton("Connect");
  await tapPort(symbol, portId);
  return editor;
}

test("the line in progress has the chosen type, and its bends are saved", async () => {
  const { services, readSavedSheet } = await startConnection(GAUGE, "IN");
  await pressControl("radio", "Pilot");

  await tapCanvas({ x: 42, y: 328 });
  const [pendingLine] = getScenePaths("connection-pilot", within(screen.getByTestId("canvas-pending-line")));
  expect(pendingLine.pathData).toMatch(/^M100 290.*L40 330$/);
  expect(pendingLine.dashArray).toEqual(CONNECTION_STROKES.pilot.dashArray);
  await tapPort(CYLINDER, "A");

  expect((await readSavedSheet()).connections[4]).toMatchObject({ lineType: "pilot", bends: [{ x: 40, y: 330 }] });
  expect(services.playHaptic).toHaveBeenLastCalledWith("connect");
});

test("tapping a line makes a tee at the tap", async () => {
  const { readSavedSheet } = await startConnection(GAUGE, "IN");

  await tapCanvas(PRESSURE_LINE_POINT);

  expect((await readSavedSheet()).connections[4].route).toContainEqual(PRESSURE_LINE_POINT);
  expect(getScenePaths("junction")).toHaveLength(1);
});

test("tapping the start port removes the line in progress", async () => {
  await startConnection(GAUGE, "IN");

  await tapPort(GAUGE, "IN");

  expect(screen.queryByTestId("canvas-pending-line")).toBeNull();
});

test.each([
  ["Those two ports are already joined.", () => tapPort(VALVE, "P")],
  ["That port is already joined to this line.", () => tapCanvas(PRESSURE_LINE_POINT)],
  ["Tap a circled port on A1.", () => tapSymbol(CYLINDER)],
])("a refused tap keeps the start port and says: %s", async (message, tapTarget) => {
  await startConnection(PUMP, "P");

  await tapTarget();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByTestId("canvas-pending-line")).toBeOnTheScreen();
});

test("panning, pinching and a two-finger tap during a connection add no bend and keep the start port", async () => {
  const { readSavedSheet } = await startConnection(GAUGE, "IN");

  await dragOnCanvas(EMPTY_POINT, { x: 220, y: 360 });
  // On Android, the tap recognizer still activates when the point between two fingers has not moved.
  const firstFinger = await pressCanvas(EMPTY_POINT);
  const fingers = await pressTwoFingers({ x: 200, y: 300 });
  await fingers.moveFingers({ scale: 1.2 });
  await fingers.releaseFingers();
  await firstFinger.releaseFinger();
  await tapPort(CYLINDER, "A");

  expect((await readSavedSheet()).connections[4]).toMatchObject({ fromSymbolId: "gauge", bends: [] });
});

test("a blocked line is highlighted until the symbol that blocks it moves away", async () => {
  const blockingGauge = { ...GAUGE, x: 300, y: 370 };
  await openEditor({ project: buildGaugeCircuit(blockingGauge) });
  expect(screen.getByTestId("canvas-blocked-lines")).toBeOnTheScreen();

  await dragOnCanvas(blockingGauge, { x: 190, y: 340 });

  expect(screen.queryByTestId("canvas-blocked-lines")).toBeNull();
});
