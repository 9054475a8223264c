import type { Project } from "@/project/types";
import { buildProject, buildSymbol } from "@test/builders";
import { readReferenceCircuit } from "@test/reference-circuits";
import { openProjectCanvas } from "../../support/canvas";
import { tapControls, type TouchPage } from "../../support/editor-controls";
import type { ScreenState } from "../screen-state";

const DRAWER_ANIMATION_TIMEOUT = 800;

/** The power unit with a fixed pump, no relief, only working lines and a stray connector. */
function buildFaultyProject(): Project {
  const project = readReferenceCircuit("power-unit");
  const [sheet, ...otherSheets] = project.sheets;
  const relief = sheet.symbols.find(({ defKey }) => defKey === "relief");
  const connector = buildSymbol({
    defKey: "off-sheet-connector-outgoing",
    designator: "MF16",
    x: relief.x,
    y: relief.y,
  });
  const symbols = sheet.symbols
    .filter((symbol) => symbol !== relief)
    .map((symbol) => (symbol.designator === "P1" ? { ...symbol, defKey: "pump-fixed-drain" } : symbol));
  const connections = sheet.connections
    .filter(({ fromSymbolId, toSymbolId }) => ![fromSymbolId, toSymbolId].includes(relief.id))
    .map((connection) => ({ ...connection, lineType: "working" }));
  return {
    ...project,
    designatorCounters: { ...project.designatorCounters, MF: 16 },
    sheets: [{ ...sheet, symbols: [...symbols, connector], connections }, ...otherSheets],
  };
}

function defineState(
  name: string,
  project: Project,
  showState?: (context: TouchPage) => Promise<unknown>,
): ScreenState {
  return {
    name: `findings-${name}`,
    async openState({ page, touch }) {
      await openProjectCanvas(page, project);
      await page.getByRole("button", { name: /^Circuit check, .* finding/ }).tap();
      // A tap during the animation would make Playwright scroll the clipped canvas area.
      await page.waitForTimeout(DRAWER_ANIMATION_TIMEOUT);
      await showState?.({ page, touch });
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  defineState("empty-project", buildProject()),
  defineState("none", readReferenceCircuit("log-splitter")),
  defineState("list", buildFaultyProject()),
  defineState("revealed", buildFaultyProject(), ({ page }) => page.getByText("P1 has no relief valve").tap()),
  defineState("export", buildFaultyProject(), (context) => tapControls(context, "Export")),
];
