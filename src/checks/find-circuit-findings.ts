import type { Convention, Project, Sheet } from "@/project/types";
import type { SheetContext } from "./check-context";
import { findBlockedRoutes } from "./codes/blocked-route";
import { findDrainsNotToTank } from "./codes/drain-not-to-tank";
import { findLineTypeMismatches } from "./codes/line-type-mismatch";
import { findMissingReliefs } from "./codes/missing-relief";
import { findMissingSuctions } from "./codes/missing-suction";
import { findOverlappingSymbols } from "./codes/overlapping-symbols";
import { findReversedValves } from "./codes/reversed-valve";
import { findUnconnectedPorts } from "./codes/unconnected-port";
import { findUnlinkedConnectors } from "./codes/unlinked-connector";
import type { Finding } from "./finding";
import { buildSheetGraph, type CircuitNode } from "./sheet-graph";

// Findings are listed in the order of these checks: faults that damage parts come before gaps in the drawing.
const CIRCUIT_CHECKS = [findMissingReliefs, findReversedValves, findMissingSuctions, findDrainsNotToTank];
const SHEET_CHECKS = [
  findUnconnectedPorts,
  findUnlinkedConnectors,
  findLineTypeMismatches,
  findBlockedRoutes,
  findOverlappingSymbols,
];

interface SheetAnalysis {
  readonly context: SheetContext;
  readonly findings: readonly Finding[];
}

/** The latest analysis of each sheet, by sheet id. Keyed by identity, it would retain a graph for each undo step. */
export type CheckCache = Map<string, SheetAnalysis>;

function* analyzeSheet(sheet: Sheet, convention: Convention, cache: CheckCache): Generator<void, SheetAnalysis, void> {
  const cachedAnalysis = cache.get(sheet.id);
  if (cachedAnalysis?.context.sheet === sheet && cachedAnalysis.context.convention === convention)
    return cachedAnalysis;

  const context = { ...buildSheetGraph(sheet), convention };
  yield;
  const analysis = { context, findings: SHEET_CHECKS.flatMap((runCheck) => runCheck(context)) };
  cache.set(sheet.id, analysis);
  return analysis;
}

/** Yields after each step, which is at most the work of one sheet, so that the caller can pause or abandon it. */
export function* checkCircuitInSteps(project: Project, cache: CheckCache): Generator<void, Finding[], void> {
  const analyses: SheetAnalysis[] = [];
  const connectorNodes = new Map<string, CircuitNode>();
  for (const sheet of project.sheets) {
    const analysis = yield* analyzeSheet(sheet, project.convention, cache);
    analyses.push(analysis);
    for (const { symbol, node } of analysis.context.connectorPorts) connectorNodes.set(symbol.id, node);
    yield;
  }

  const circuitFindings: Finding[] = [];
  for (const runCheck of CIRCUIT_CHECKS) {
    for (const { context } of analyses) {
      circuitFindings.push(...runCheck({ ...context, connectorNodes }));
      yield;
    }
  }
  return circuitFindings.concat(...analyses.map(({ findings }) => findings));
}

/** Runs every check to completion. A connection that has not been routed is not reported as blocked. */
export function findCircuitFindings(project: Project, cache: CheckCache = new Map()): Finding[] {
  const steps = checkCircuitInSteps(project, cache);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
