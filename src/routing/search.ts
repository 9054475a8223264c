import { clamp } from "es-toolkit";
import FlatQueue from "flatqueue";
import type { Point } from "@/geometry/point";
import { BEND_COST, getTrackCost, LOOP_COST, STEP_COST } from "./costs";
import { AXES, type Direction, HORIZONTAL, LEFT_TURNS, RIGHT_TURNS } from "./directions";
import { FREE, getCellPoint, isTrackAvailable, type RoutingGrid } from "./grid";
import type { Goal, Heuristic } from "./heuristic";
import { createPlanHeuristic, createTurnLines, planSearch, type TurnLines } from "./search-plan";

/** Limits the total work of a series of searches. Each search subtracts the nodes that it expands. */
export interface SearchBudget {
  expansionCount: number;
}

export interface SearchContext {
  readonly grid: RoutingGrid;
  readonly budget: SearchBudget;
}

/** A path may start at `cell` with a step in `direction`. */
export interface SearchStart {
  readonly cell: number;
  readonly direction: Direction;
  readonly cost: number;
}

export interface SearchTarget {
  readonly goals: readonly Goal[];
  /** A cell outside the net at which the path may end. */
  readonly bendCell?: number;
  /** Called for `bendCell` and for cells of the net. Returns undefined where the path may not end. */
  readonly getEndCost: (cell: number, direction: Direction) => number | undefined;
}

export interface SearchRequest {
  readonly netId: number;
  readonly starts: readonly SearchStart[];
  /** The cells of `starts`, as straight runs. */
  readonly sourceGoals: readonly Goal[];
  readonly target: SearchTarget;
  /** Whether the path may cross or follow lines of its net at which it may not end. */
  readonly canOverlapNet: boolean;
}

/** The last cell of a partial path, entered in `direction`. */
interface SearchNode extends SearchStart {
  readonly parent: SearchNode | undefined;
  readonly isEnd: boolean;
}

/**
 * The levels of weighted A* that a search tries until one finds a path. A `stepEstimate` above STEP_COST and a wider
 * spacing of turn lines both expand fewer nodes and may miss the cheapest path. Only the last level can turn anywhere.
 */
const SEARCH_LEVELS = [
  { maxSpacing: 6, stepEstimate: 13, maxExpansionCount: 300 },
  { maxSpacing: 6, stepEstimate: 25, maxExpansionCount: 3000 },
  { maxSpacing: 1, stepEstimate: 30, maxExpansionCount: 20_000 },
];

/** The spacing of turn lines grows by one for each of this many grid steps of estimated length. */
const LENGTH_PER_SPACING = 25;

/** The limit of each search after the budget is spent. It suffices for a short, unobstructed line. */
const MIN_EXPANSION_COUNT = 150;

function getPath(grid: RoutingGrid, endNode: SearchNode): Point[] {
  const cells = [endNode.cell];
  for (let node = endNode; node.parent; node = node.parent) {
    if (node.parent.direction !== node.direction || !node.parent.parent) cells.push(node.parent.cell);
  }
  return cells.reverse().map((cell) => getCellPoint(grid, cell));
}

function runSearch(
  grid: RoutingGrid,
  request: SearchRequest,
  estimateCost: Heuristic,
  turnLines: TurnLines,
  maxExpansionCount: number,
) {
  const { owners, cellSteps, columnCount } = grid;
  const { netId, canOverlapNet } = request;
  const { bendCell, getEndCost } = request.target;
  const queue = new FlatQueue<SearchNode>();
  const expandedTracks = new Set<number>();

  function enqueueNode(cell: number, direction: Direction, cost: number, parent: SearchNode | undefined): void {
    const column = cell % columnCount;
    const estimate = estimateCost(column, (cell - column) / columnCount, direction);
    queue.push({ cell, direction, cost, parent, isEnd: false }, cost + estimate);
  }

  /** Extends a path in `direction` to the next cell at which it may turn or end. */
  function extendPath(parent: SearchNode, direction: Direction, turnCost: number): void {
    const axis = AXES[direction];
    const cellStep = cellSteps[direction];
    const turnFlags = axis === HORIZONTAL ? turnLines.columns : turnLines.rows;
    let cell = parent.cell;
    let lineIndex = axis === HORIZONTAL ? cell % columnCount : (cell - (cell % columnCount)) / columnCount;
    let cost = parent.cost + turnCost;
    for (;;) {
      cell += cellStep;
      lineIndex += cellStep > 0 ? 1 : -1;
      const track = 2 * cell + axis;
      const owner = owners[track];
      if (owner !== FREE && owner !== netId) return;
      cost += STEP_COST + getTrackCost(grid, netId, track);

      if (owner === netId || owners[track ^ 1] === netId || cell === bendCell) {
        const endCost = getEndCost(cell, direction);
        if (endCost !== undefined) queue.push({ cell, direction, cost, parent, isEnd: true }, cost + endCost);
        if (endCost !== undefined || !canOverlapNet) return;
        if (owner !== netId) cost += LOOP_COST;
      }
      if (
        turnFlags[lineIndex] === 1 ||
        owners[track + 2 * cellStep] !== FREE ||
        owners[track + 4 * cellStep] !== FREE
      ) {
        if (!expandedTracks.has(track)) enqueueNode(cell, direction, cost, parent);
        return;
      }
    }
  }

  for (const { cell, direction, cost } of request.starts) enqueueNode(cell, direction, cost, undefined);
  let expansionCount = 0;
  for (let node = queue.pop(); node && expansionCount < maxExpansionCount; node = queue.pop()) {
    if (node.isEnd) return { expansionCount, path: getPath(grid, node) };
    const { cell, direction, parent } = node;
    const track = 2 * cell + AXES[direction];
    if (parent && expandedTracks.has(track)) continue;
    expansionCount++;
    extendPath(node, direction, 0);
    if (!parent) continue;

    expandedTracks.add(track);
    if (!isTrackAvailable(grid, netId, track ^ 1)) continue;
    const turnCost = BEND_COST + getTrackCost(grid, netId, track ^ 1);
    extendPath(node, LEFT_TURNS[direction], turnCost);
    extendPath(node, RIGHT_TURNS[direction], turnCost);
  }
  return { expansionCount, path: undefined };
}

/** Returns the vertices of a path from a start to the target, or undefined when the bounded search finds none. */
export function findPath({ grid, budget }: SearchContext, request: SearchRequest): Point[] | undefined {
  const plan = planSearch(grid, request.sourceGoals, request.target.goals);
  if (!plan) return undefined;
  for (const { maxSpacing, stepEstimate, maxExpansionCount } of SEARCH_LEVELS) {
    const spacing = Math.min(Math.ceil((plan.estimatedLength + 1) / LENGTH_PER_SPACING), maxSpacing);
    const { expansionCount, path } = runSearch(
      grid,
      request,
      createPlanHeuristic(plan, stepEstimate),
      createTurnLines(grid, plan, spacing),
      clamp(budget.expansionCount, MIN_EXPANSION_COUNT, maxExpansionCount),
    );
    budget.expansionCount -= expansionCount;
    if (path) return path;
  }
  return undefined;
}
