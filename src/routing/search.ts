import { clamp } from "es-toolkit";
import FlatQueue from "flatqueue";
import type { Point } from "@/geometry/point";
import { BEND_COST, getTrackCost, LOOP_COST, STEP_COST } from "./costs";
import { AXES, type Direction, LEFT_TURNS, RIGHT_TURNS } from "./directions";
import { FREE, getCellPoint, type RoutingGrid } from "./grid";
import { estimateCost, type Goal } from "./heuristic";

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
  /** Manhattan distance from the starts to the nearest goal, in grid steps. */
  readonly distance: number;
  /** A cell outside the net at which the path may end. */
  readonly bendCell?: number;
  /** Called for `bendCell` and for cells of the net. Returns undefined where the path may not end. */
  readonly getEndCost: (cell: number, direction: Direction) => number | undefined;
}

export interface SearchRequest {
  readonly netId: number;
  readonly starts: readonly SearchStart[];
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
 * Weighted A*: a `stepEstimate` above STEP_COST expands fewer nodes and may miss the cheapest path.
 * A search runs the first level that covers its distance, and the next level when it reaches `maxExpansionCount`.
 */
const SEARCH_LEVELS = [
  { maxDistance: 100, stepEstimate: 12, maxExpansionCount: 800 },
  { maxDistance: 300, stepEstimate: 20, maxExpansionCount: 1500 },
  { maxDistance: Infinity, stepEstimate: 40, maxExpansionCount: 20_000 },
];

/** The limit of each search after the budget is spent. It suffices for a short, unobstructed line. */
const MIN_EXPANSION_COUNT = 150;

function getPath(grid: RoutingGrid, endNode: SearchNode): Point[] {
  const cells = [endNode.cell];
  for (let node = endNode; node.parent; node = node.parent) {
    if (node.parent.direction !== node.direction || !node.parent.parent) cells.push(node.parent.cell);
  }
  return cells.reverse().map((cell) => getCellPoint(grid, cell));
}

function runSearch(grid: RoutingGrid, request: SearchRequest, stepEstimate: number, maxExpansionCount: number) {
  const { owners, cellSteps, columnCount } = grid;
  const { netId, canOverlapNet } = request;
  const { goals, bendCell, getEndCost } = request.target;
  const queue = new FlatQueue<SearchNode>();
  const expandedStates = new Set<number>();

  function enqueueNode(node: SearchNode): void {
    const column = node.cell % columnCount;
    const row = (node.cell - column) / columnCount;
    let estimate = Infinity;
    for (const goal of goals)
      estimate = Math.min(estimate, estimateCost(goal, column, row, node.direction, stepEstimate));
    queue.push(node, node.cost + estimate);
  }

  function visitNeighbor(parent: SearchNode, direction: Direction, turnCost: number): void {
    const cell = parent.cell + cellSteps[direction];
    const track = 2 * cell + AXES[direction];
    const owner = owners[track];
    if ((owner !== FREE && owner !== netId) || expandedStates.has(track)) return;

    let cost = parent.cost + turnCost + STEP_COST + getTrackCost(grid, netId, track);
    if (owner === netId || owners[track ^ 1] === netId || cell === bendCell) {
      const endCost = getEndCost(cell, direction);
      if (endCost !== undefined) {
        queue.push({ cell, direction, cost, parent, isEnd: true }, cost + endCost);
        return;
      }
      if (!canOverlapNet) return;
      if (owner !== netId) cost += LOOP_COST;
    }
    enqueueNode({ cell, direction, cost, parent, isEnd: false });
  }

  function expandNode(node: SearchNode): void {
    const { cell, direction, parent } = node;
    const track = 2 * cell + AXES[direction];
    if (parent && expandedStates.has(track)) return;
    visitNeighbor(node, direction, 0);
    if (!parent) return;
    expandedStates.add(track);
    const crossingOwner = owners[track ^ 1];
    if (crossingOwner !== FREE && crossingOwner !== netId) return;
    const turnCost = BEND_COST + getTrackCost(grid, netId, track ^ 1);
    visitNeighbor(node, LEFT_TURNS[direction], turnCost);
    visitNeighbor(node, RIGHT_TURNS[direction], turnCost);
  }

  for (const { cell, direction, cost } of request.starts) {
    enqueueNode({ cell, direction, cost, parent: undefined, isEnd: false });
  }
  for (let expansionCount = 0; expansionCount < maxExpansionCount; expansionCount++) {
    const node = queue.pop();
    if (!node || node.isEnd) return { isComplete: true, expansionCount, path: node && getPath(grid, node) };
    expandNode(node);
  }
  return { isComplete: false, expansionCount: maxExpansionCount, path: undefined };
}

/** Returns the vertices of a path from a start to the target, or undefined when the bounded search finds none. */
export function findPath({ grid, budget }: SearchContext, request: SearchRequest): Point[] | undefined {
  for (const { maxDistance, stepEstimate, maxExpansionCount } of SEARCH_LEVELS) {
    if (request.target.distance > maxDistance) continue;
    const expansionLimit = clamp(budget.expansionCount, MIN_EXPANSION_COUNT, maxExpansionCount);
    const { isComplete, expansionCount, path } = runSearch(grid, request, stepEstimate, expansionLimit);
    budget.expansionCount -= expansionCount;
    if (isComplete) return path;
  }
  return undefined;
}
