import { uniqBy } from "es-toolkit";
import type { HydraulicBehavior, InternalPath } from "@/symbols/behavior";
import { createBranchPaths } from "../behaviors";
import type { Spool } from "../primitives/spool";

/** Returns each pair of ports that some position joins, once. */
function listSpoolPaths({ positions }: Spool): InternalPath[] {
  const paths = positions
    .flatMap(({ flowPaths }) => flowPaths)
    .flatMap((portIds) => portIds.flatMap((from, index) => createBranchPaths(from, portIds.slice(index + 1))));
  return uniqBy(paths, (path) => [...path].sort().join());
}

export function deriveSpoolPaths(spool: Spool): HydraulicBehavior["paths"] {
  const paths = listSpoolPaths(spool);
  if (spool.ports.length === 2) return { closable: paths };

  const isInletAlwaysOpen = spool.positions.every(({ flowPaths }) => flowPaths.flat().includes("P"));
  const isSelector = isInletAlwaysOpen && !spool.ports.some(({ id }) => id === "T");
  return isSelector ? { partial: paths } : { switched: paths };
}
