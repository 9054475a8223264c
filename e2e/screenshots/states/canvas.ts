import { addPoints, type Point } from "@/geometry/point";
import type { Project } from "@/project/types";
import { buildProject, buildSymbol } from "@test/builders";
import { buildPumpCircuit, CYLINDER, PUMP, VALVE } from "@test/pump-circuit";
import { readReferenceCircuit } from "@test/reference-circuits";
import { getPortPoint, getSymbolCenter } from "@test/symbol-points";
import { generateProject } from "../../../scripts/benchmark/generate-project";
import { getPaletteTile, getWindowPoint, hoverPaletteSymbol, openProjectCanvas } from "../../support/canvas";
import { tapControls, type TouchPage } from "../../support/editor-controls";
import type { ScreenState } from "../screen-state";

function defineState(name: string, getProject: () => Project, interact?: (context: TouchPage) => Promise<void>) {
  return {
    name: `canvas-${name}`,
    async openState(context: TouchPage) {
      await openProjectCanvas(context.page, getProject());
      await interact?.(context);
    },
  };
}

async function tapPoints({ page, touch }: TouchPage, ...points: Point[]) {
  for (const point of points) await touch.tapTarget(await getWindowPoint(page, point));
}

async function startDrag({ page, touch }: TouchPage, startPoint: Point, offset: Point) {
  const endPoint = await getWindowPoint(page, addPoints(startPoint, offset));
  await touch.addFinger(await getWindowPoint(page, startPoint));
  await touch.moveFingers(endPoint);
}

/** The gauge covers the pump's outlet. */
function buildBlockedCircuit(): Project {
  const project = buildPumpCircuit();
  const [sheet] = project.sheets;
  const gauge = buildSymbol({ id: "gauge", defKey: "gauge-pressure", designator: "G1", x: 300, y: 370 });
  return { ...project, sheets: [{ ...sheet, symbols: [...sheet.symbols, gauge] }] };
}

export const SCREEN_STATES: ScreenState[] = [
  defineState("empty", buildProject),
  defineState("fitted", () => readReferenceCircuit("log-splitter")),
  defineState("full", () => generateProject({ seed: 1, sheetCount: 1, symbolCount: 300 })),
  defineState("blocked-line", buildBlockedCircuit),
  defineState("symbol-selected", buildPumpCircuit, (context) => tapPoints(context, getSymbolCenter(VALVE))),
  defineState("line-selected", buildPumpCircuit, (context) => tapPoints(context, { x: 340, y: 160 })),
  defineState("symbol-drag", buildPumpCircuit, (context) => startDrag(context, CYLINDER, { x: 30, y: 10 })),
  defineState("palette-drag", buildPumpCircuit, async ({ page, touch }) => {
    if (!(await getPaletteTile(page, "pump-fixed").isVisible())) await tapControls({ page, touch }, "Symbols");
    await hoverPaletteSymbol(page, touch, "pump-fixed", { x: 420, y: 330 });
  }),
  defineState("line-in-progress", buildPumpCircuit, async (context) => {
    await tapControls(context, "Connect", "Pilot");
    await tapPoints(context, getPortPoint(CYLINDER, "A"), { x: 170, y: 150 }, { x: 170, y: 340 });
  }),
  defineState("marquee", buildPumpCircuit, async (context) => {
    await tapPoints(context, getSymbolCenter(PUMP));
    await tapControls(context, "Select several");
    await startDrag(context, { x: 180, y: 185 }, { x: 220, y: 125 });
  }),
];
