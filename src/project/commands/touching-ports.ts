import { partition } from "es-toolkit";
import { expandBox, hasOverlap } from "@/geometry/box";
import { isSamePoint } from "@/geometry/point";
import type { LineType } from "@/symbols/types";
import type { EditResult } from "../edit-result";
import { getSymbolGeometry } from "../symbol-geometry";
import type { PortReference, Project, Sheet, SymbolInstance } from "../types";
import { addConnection, hasDirectConnection } from "./connections";
import { replaceSheet } from "./update";

interface PortPair {
  readonly fromPort: PortReference;
  readonly toPort: PortReference;
  readonly lineType: LineType;
}

function findTouchingSymbols(symbol: SymbolInstance, otherSymbols: readonly SymbolInstance[]): SymbolInstance[] {
  const expandedBounds = expandBox(getSymbolGeometry(symbol).bounds, 1);
  return otherSymbols.filter((otherSymbol) => hasOverlap(expandedBounds, getSymbolGeometry(otherSymbol).bounds));
}

function findTouchingPorts(fromSymbol: SymbolInstance, toSymbol: SymbolInstance): PortPair[] {
  const fromPorts = getSymbolGeometry(fromSymbol).ports;
  const toPorts = getSymbolGeometry(toSymbol).ports;
  return fromPorts.flatMap((fromPort) =>
    toPorts
      .filter((toPort) => isSamePoint(fromPort, toPort))
      .map((toPort) => ({
        fromPort: { symbolId: fromSymbol.id, portId: fromPort.id },
        toPort: { symbolId: toSymbol.id, portId: toPort.id },
        lineType: fromPort.definition.kind === "working" ? toPort.definition.kind : fromPort.definition.kind,
      })),
  );
}

/** Stores `sheet` in the project, and connects each port of a dropped symbol that lies on a port of another symbol. */
export function completeDrop(
  project: Project,
  sheet: Sheet,
  droppedSymbolIds: ReadonlySet<string>,
  createId: () => string,
): EditResult {
  const [droppedSymbols, otherSymbols] = partition(sheet.symbols, (symbol) => droppedSymbolIds.has(symbol.id));
  const portPairs = droppedSymbols
    .flatMap((symbol) => findTouchingSymbols(symbol, otherSymbols).flatMap((other) => findTouchingPorts(symbol, other)))
    .filter(({ fromPort, toPort }) => !hasDirectConnection(sheet, fromPort, toPort));

  let updatedProject = replaceSheet(project, sheet);
  for (const portPair of portPairs) {
    const result = addConnection(updatedProject, {
      ...portPair,
      sheetId: sheet.id,
      connectionId: createId(),
      bends: [],
    });
    if (!result.ok) return result;
    updatedProject = result.project;
  }
  return { ok: true, project: updatedProject };
}
