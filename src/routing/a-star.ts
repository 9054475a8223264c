import FlatQueue from "flatqueue";
import type { Point } from "@/geometry/point";
import { BEND_COST, getTrackCost, LOOP_COST, STEP_COST } from "./costs";
import { AXES, type Direction, HORIZONTAL, LEFT_TURNS, RIGHT_TURNS } from "./directions";
import { FREE, getCellPoint, type RoutingGrid } from "./grid";
import type { Heuristic } from "./heuristic";
import type { SearchStart, SearchTarget } from "./search-ends";
import type { TurnLines } from "./search-plan";

export interface AStarProblem {
  readonly netId: number;
  readonly starts: readonly SearchStart[];
  readonly target: SearchTarget;
  /** Whether the path may cross or follow lines of its net at which it may not end. */
  readonly canOverlapNet: boolean;
  readonly estimateCosts: Heuristic;
  readonly turnLines: TurnLines;
  readonly maxExpansionCount: number;
}

/** A partial path that is about to leave `cell` in `direction`, or a complete path that ends at `cell`. */
interface SearchNode extends SearchStart {
  readonly parent: SearchNode | undefined;
  readonly isEnd: boolean;
}

function getPath(grid: RoutingGrid, endNode: SearchNode): Point[] {
  const cells = [endNode.cell];
  for (let node = endNode.parent; node; node = node.parent) {
    if (node.direction !== node.parent?.direction) cells.push(node.cell);
  }
  return cells.reverse().map((cell) => getCellPoint(grid, cell));
}

/** `path` is undefined when the search runs out of nodes or reaches `maxExpansionCount`. */
export function runAStar(grid: RoutingGrid, problem: AStarProblem): { path?: Point[]; expansionCount: number } {
  const { owners, cellSteps, columnCount } = grid;
  const { netId, canOverlapNet, estimateCosts, turnLines, maxExpansionCount } = problem;
  const { bendCell, getEndCost } = problem.target;
  const queue = new FlatQueue<SearchNode>();

  function enqueueNode(
    parent: SearchNode | undefined,
    cell: number,
    direction: Direction,
    cost: number,
    estimate: number,
  ) {
    const nextOwner = owners[2 * (cell + cellSteps[direction]) + AXES[direction]];
    if (nextOwner !== FREE && nextOwner !== netId) return;
    queue.push({ cell, direction, cost, parent, isEnd: false }, cost + estimate);
  }

  function enqueueSuccessors(parent: SearchNode, track: number, cost: number): void {
    const { direction } = parent;
    const cell = track >> 1;
    const estimates = estimateCosts(cell % columnCount, Math.floor(cell / columnCount));
    enqueueNode(parent, cell, direction, cost, estimates[direction]);
    const crossingOwner = owners[track ^ 1];
    if (crossingOwner !== FREE && crossingOwner !== netId) return;
    const turnCost = cost + BEND_COST + getTrackCost(grid, netId, track ^ 1);
    enqueueNode(parent, cell, LEFT_TURNS[direction], turnCost, estimates[LEFT_TURNS[direction]]);
    enqueueNode(parent, cell, RIGHT_TURNS[direction], turnCost, estimates[RIGHT_TURNS[direction]]);
  }

  /** Extends the path straight to its end, to the next turn line, or to two steps short of an occupied track. */
  function expandNode(node: SearchNode): void {
    const { cell, direction } = node;
    const axis = AXES[direction];
    const trackStep = 2 * cellSteps[direction];
    const lineStep = trackStep > 0 ? 1 : -1;
    const turnFlags = axis === HORIZONTAL ? turnLines.columns : turnLines.rows;
    let lineIndex = axis === HORIZONTAL ? cell % columnCount : Math.floor(cell / columnCount);
    let { cost } = node;
    for (let track = 2 * cell + axis + trackStep; ; track += trackStep) {
      const owner = owners[track];
      if (owner !== FREE && owner !== netId) return;
      cost += STEP_COST + getTrackCost(grid, netId, track);

      if (owner === netId || owners[track ^ 1] === netId || track >> 1 === bendCell) {
        const endCost = getEndCost(track >> 1, direction);
        if (endCost !== undefined) {
          queue.push({ cell: track >> 1, direction, cost, parent: node, isEnd: true }, cost + endCost);
          return;
        }
        if (!canOverlapNet) return;
        if (owner !== netId) cost += LOOP_COST;
      }
      lineIndex += lineStep;
      const isClearAhead = owners[track + trackStep] === FREE && owners[track + 2 * trackStep] === FREE;
      if (turnFlags[lineIndex] === 1 || owner === netId || !isClearAhead) {
        enqueueSuccessors(node, track, cost);
        return;
      }
    }
  }

  for (const { cell, direction, cost } of problem.starts) {
    const estimates = estimateCosts(cell % columnCount, Math.floor(cell / columnCount));
    enqueueNode(undefined, cell, direction, cost, estimates[direction]);
  }
  const expandedStates = new Set<number>();
  for (let node = queue.pop(); node && expandedStates.size < maxExpansionCount; node = queue.pop()) {
    if (node.isEnd) return { path: getPath(grid, node), expansionCount: expandedStates.size };
    const state = 4 * node.cell + node.direction;
    if (expandedStates.has(state)) continue;
    expandedStates.add(state);
    expandNode(node);
  }
  return { expansionCount: expandedStates.size };
}
