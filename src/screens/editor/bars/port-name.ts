import { findPort, findSymbol } from "@/project/lookup";
import { getPortLabel } from "@/project/port-label";
import type { PortReference } from "@/project/types";
import { type EditorState, getActiveSheet } from "@/store/editor-store";

/** Returns "V3 · X", or the designator alone for a port that has no label in the project's convention. */
export function formatPortName(state: EditorState, port: PortReference): string {
  const sheet = getActiveSheet(state);
  const definition = findPort(sheet, port)?.definition;
  const label = definition && getPortLabel(definition, state.project.convention);
  return [findSymbol(sheet, port.symbolId)?.designator, label].filter(Boolean).join(" · ");
}
