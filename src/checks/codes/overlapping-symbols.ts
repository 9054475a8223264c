import { type BoxEdges, getBoxEdges } from "@/geometry/box-edges";
import { BoxIndex } from "@/geometry/box-index";
import { transformBox } from "@/geometry/placement";
import type { SymbolInstance } from "@/project/types";
import { getSymbolDefinition } from "@/symbols/library";
import type { SheetContext } from "../check-context";
import { createFinding, type Finding } from "../finding";

function isMountedOn(accessory: SymbolInstance, tank: SymbolInstance): boolean {
  const { isTankAccessory = false } = getSymbolDefinition(accessory.defKey).behavior;
  return isTankAccessory && getSymbolDefinition(tank.defKey).behavior.roles?.tank !== undefined;
}

/** Reports each symbol that covers an older one once, so a stack of n symbols has n - 1 findings. */
export function findOverlappingSymbols({ sheet }: SheetContext): Finding[] {
  const index = new BoxIndex<BoxEdges & { symbol: SymbolInstance }>();
  const findings: Finding[] = [];
  for (const symbol of sheet.symbols) {
    // getSymbolGeometry would also compute and retain the ports of every sheet that is not open.
    const edges = getBoxEdges(transformBox(getSymbolDefinition(symbol.defKey).bounds, symbol));
    const coveredEntry = index.find(
      edges,
      (entry) => !isMountedOn(symbol, entry.symbol) && !isMountedOn(entry.symbol, symbol),
    );
    if (coveredEntry) {
      const message = `${symbol.designator} overlaps ${coveredEntry.symbol.designator}`;
      findings.push(createFinding("overlappingSymbols", symbol, message));
    }
    index.insert({ left: edges.left, top: edges.top, right: edges.right, bottom: edges.bottom, symbol });
  }
  return findings;
}
