import { findSheet } from "@/project/lookup";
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

type ConnectorNodes = ReadonlyMap<string, CircuitNode | undefined>;

interface CircuitResult {
  /** One list for each of CIRCUIT_CHECKS. */
  readonly findingLists: readonly (readonly Finding[])[];
  /** The connectors that the traces looked up. Every node of an edited sheet is new, so they reveal any change. */
  readonly visitedConnectors: ConnectorNodes;
}

interface SheetAnalysis {
  readonly sheet: Sheet;
  readonly convention: Convention;
  /** The findings of SHEET_CHECKS. */
  readonly findings: readonly Finding[];
  /** Kept only for a sheet with links, because a graph is large and no other sheet is traced twice. */
  readonly linkedContext?: SheetContext;
  circuitResult?: CircuitResult;
}

/** The latest analysis of each sheet, by sheet id. Keyed by identity, it would retain a graph for each undo step. */
export type CheckCache = Map<string, SheetAnalysis>;

type Steps<Result> = Generator<void, Result, void>;

function* traceSheet(context: SheetContext, connectorNodes: ConnectorNodes): Steps<CircuitResult> {
  const visitedConnectors = new Map<string, CircuitNode | undefined>();
  function findConnectorNode(symbolId: string): CircuitNode | undefined {
    const node = connectorNodes.get(symbolId);
    visitedConnectors.set(symbolId, node);
    return node;
  }

  const findingLists: Finding[][] = [];
  for (const runCheck of CIRCUIT_CHECKS) {
    findingLists.push(runCheck({ ...context, findConnectorNode }));
    yield;
  }
  return { findingLists, visitedConnectors };
}

function isResultCurrent({ visitedConnectors }: CircuitResult, connectorNodes: ConnectorNodes): boolean {
  return [...visitedConnectors].every(([symbolId, node]) => connectorNodes.get(symbolId) === node);
}

/** Runs every check that needs no other sheet. */
function* analyzeSheet(sheet: Sheet, convention: Convention): Steps<SheetAnalysis> {
  const graph = yield* buildSheetGraph(sheet);
  const context = { ...graph, convention };
  yield;
  const findings: Finding[] = [];
  for (const runCheck of SHEET_CHECKS) {
    findings.push(...runCheck(context));
    yield;
  }
  const hasLinks = context.connectorPorts.some(({ symbol }) => symbol.linkedSymbolId !== undefined);
  if (hasLinks) return { sheet, convention, findings, linkedContext: context };
  return { sheet, convention, findings, circuitResult: yield* traceSheet(context, new Map()) };
}

function listFindings(analyses: readonly SheetAnalysis[]): Finding[] {
  const findings: Finding[] = [];
  for (const checkIndex of CIRCUIT_CHECKS.keys()) {
    for (const { circuitResult } of analyses) findings.push(...(circuitResult?.findingLists[checkIndex] ?? []));
  }
  return findings.concat(...analyses.map((analysis) => analysis.findings));
}

/** Yields after each step, which is at most one check of one sheet, so that the caller can pause or abandon it. */
export function* checkCircuitInSteps(project: Project, cache: CheckCache): Steps<Finding[]> {
  const { sheets, convention } = project;
  for (const sheetId of cache.keys()) if (!findSheet(project, sheetId)) cache.delete(sheetId);

  const analyses: SheetAnalysis[] = [];
  const connectorNodes = new Map<string, CircuitNode>();
  for (const sheet of sheets) {
    let analysis = cache.get(sheet.id);
    if (analysis?.sheet !== sheet || analysis.convention !== convention) {
      analysis = yield* analyzeSheet(sheet, convention);
      cache.set(sheet.id, analysis);
    }
    analyses.push(analysis);
    for (const { symbol, node } of analysis.linkedContext?.connectorPorts ?? []) connectorNodes.set(symbol.id, node);
  }
  for (const analysis of analyses) {
    const { linkedContext, circuitResult } = analysis;
    if (linkedContext && !(circuitResult && isResultCurrent(circuitResult, connectorNodes))) {
      analysis.circuitResult = yield* traceSheet(linkedContext, connectorNodes);
    }
  }
  return listFindings(analyses);
}

/** Runs every check to completion. A connection that has not been routed is not reported as blocked. */
export function findCircuitFindings(project: Project, cache: CheckCache = new Map()): Finding[] {
  const steps = checkCircuitInSteps(project, cache);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
