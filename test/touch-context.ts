import { IDLE_CONNECT_STATE } from "@/editor/connect-state";
import type { Interaction, TouchContext } from "@/editor/interaction";
import { NO_SELECTION } from "@/editor/selection";
import { repairRoutes } from "@/routing/repair-routes";
import { buildScene } from "@/scene/build-scene";
import { buildPumpCircuit } from "./pump-circuit";

/** Points of the routed pump circuit, in sheet units. */
export const PRESSURE_LINE_POINT = { x: 290, y: 330 };
export const RETRACT_BEND = { x: 340, y: 160 };
export const EMPTY_POINT = { x: 190, y: 340 };

/** Returns the routed pump circuit, with the select tool and no selection unless `overrides` say otherwise. */
export function buildTouchContext(overrides: Partial<Interaction> = {}, zoom = 1): TouchContext {
  const project = buildPumpCircuit();
  const sheet = repairRoutes(project.sheets[0]);
  const interaction = {
    tool: "select",
    lineType: "working",
    isMultiSelect: false,
    selection: NO_SELECTION,
    connectState: IDLE_CONNECT_STATE,
    ...overrides,
  };
  const scene = buildScene({ ...project, sheets: [sheet] }, sheet.id);
  return { sheet, scene, interaction, zoom, visibleBounds: scene.page };
}

export function getDesignatorBounds(symbolId: string) {
  return buildTouchContext().scene.labels.find((label) => label.symbolId === symbolId).bounds;
}
