import { sortBy } from "es-toolkit";
import { FOUR_WAY_SPOOLS } from "./four-way";
import { SIX_WAY_SPOOLS } from "./six-way";
import type { SpoolSource } from "./spool-source";
import { THREE_WAY_SPOOLS } from "./three-way";
import { TWO_WAY_SPOOLS } from "./two-way";

/** Commonest first. A spool that is not listed sorts last. */
const PALETTE_ORDER = [
  "4-3-tandem",
  "4-3-closed",
  "4-3-open",
  "4-3-float",
  "2-2-poppet-normally-closed",
  "2-2-poppet-normally-open",
  "2-2-normally-closed",
  "2-2-normally-open",
  "6-3-open-center",
  "6-3-motor",
  "6-2-selector",
  "4-2-parallel",
  "4-2-crossed",
  "3-3-tandem",
  "3-2-normally-closed",
  "3-2-normally-open",
  "3-2-selector",
  "4-4-float",
  "6-4-float",
  "4-3-float-restricted",
  "4-3-regenerative",
  "4-3-a-to-tank",
  "4-2-closed",
  "4-2-tandem",
  "3-3-closed",
  "2-2-double-poppet-normally-closed",
  "2-2-double-poppet-normally-open",
  "3-2-poppet-normally-closed",
];

export const SPOOLS = sortBy(
  [...TWO_WAY_SPOOLS, ...THREE_WAY_SPOOLS, ...FOUR_WAY_SPOOLS, ...SIX_WAY_SPOOLS],
  [({ key }) => (PALETTE_ORDER.includes(key) ? PALETTE_ORDER.indexOf(key) : PALETTE_ORDER.length)],
);

export function getSpool(key: string): SpoolSource {
  const spool = SPOOLS.find((candidate) => candidate.key === key);
  if (!spool) throw new Error(`No spool has the key "${key}".`);
  return spool;
}
