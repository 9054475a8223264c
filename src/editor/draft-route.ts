import type { Point } from "@/geometry/point";
import { findPort, findSymbol } from "@/project/lookup";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { PortReference, Sheet } from "@/project/types";
import { findPatternRoute, type PatternEnd } from "@/routing/patterns";

function getPortEnds(sheet: Sheet, reference: PortReference): PatternEnd[] {
  const symbol = findSymbol(sheet, reference.symbolId);
  const port = findPort(sheet, reference);
  return symbol && port ? [{ point: port, side: port.side, bounds: getSymbolGeometry(symbol).bounds }] : [];
}

/** Returns an approximate orthogonal route from `fromPort` through `bends`, and on to `toPort` when it is given. */
export function getDraftRoute(
  sheet: Sheet,
  fromPort: PortReference,
  bends: readonly Point[],
  toPort?: PortReference,
): Point[] {
  const obstacles = sheet.symbols.map((symbol) => getSymbolGeometry(symbol).bounds);
  const ends = [
    ...getPortEnds(sheet, fromPort),
    ...bends.map((point) => ({ point })),
    ...(toPort ? getPortEnds(sheet, toPort) : []),
  ];
  return ends.flatMap((end, index) => {
    const previousEnd = ends[index - 1];
    return previousEnd ? findPatternRoute(previousEnd, end, obstacles).slice(1) : [end.point];
  });
}
