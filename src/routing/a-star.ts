import FlatQueue from "flatqueue";
import type { Point } from "@/geometry/point";
import { BEND_COST, getTrackCost, LOOP_COST, STEP_COST } from "./costs";
import { AXES, type Direction, HORIZONTAL, LEFT_TURNS, RIGHT_TURNS } from "./directions";
import { FREE, getCellPoint, type RoutingGrid } from "./grid";
import type { DirectionCosts, Heuristic } from "./heuristic";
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

/** Replaces the cost of a state that was expanded. It is lower than any cost, so the state is not queued again. */
const EXPANDED = -1;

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
  /** The lowest cost at which each state, `4 * cell + direction`, was queued. */
  const stateCosts = new Map<number, number>();
  const estimatesByCell = new Map<number, DirectionCosts>();

  function enqueueNode(parent: SearchNode | undefined, cell: number, direction: Direction, cost: number): void {
    const state = 4 * cell + direction;
    if ((stateCosts.get(state) ?? Infinity) <= cost) return;
    const nextOwner = owners[2 * (cell + cellSteps[direction]) + AXES[direction]];
    if (nextOwner !== FREE && nextOwner !== netId) return;

    let estimates = estimatesByCell.get(cell);
    if (!estimates) {
      estimates = estimateCosts(cell % columnCount, Math.floor(cell / columnCount));
      estimatesByCell.set(cell, estimates);
    }
    stateCosts.set(state, cost);
    queue.push({ cell, direction, cost, parent, isEnd: false }, cost + estimates[direction]);
  }

  function enqueueSuccessors(parent: SearchNode, track: number, cost: number): void {
    const { direction } = parent;
    const cell = track >> 1;
    enqueueNode(parent, cell, direction, cost);
    const crossingOwner = owners[track ^ 1];
    if (crossingOwner !== FREE && crossingOwner !== netId) return;
    const turnCost = cost + BEND_COST + getTrackCost(grid, netId, track ^ 1);
    enqueueNode(parent, cell, LEFT_TURNS[direction], turnCost);
    enqueueNode(parent, cell, RIGHT_TURNS[direction], turnCost);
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

  for (const { cell, direction, cost } of problem.starts) enqueueNode(undefined, cell, direction, cost);
  let expansionCount = 0;
  for (let node = queue.pop(); node && expansionCount < maxExpansionCount; node = queue.pop()) {
    if (node.isEnd) return { path: getPath(grid, node), expansionCount };
    const state = 4 * node.cell + node.direction;
    if (stateCosts.get(state) === EXPANDED) continue;
    stateCosts.set(state, EXPANDED);
    expansionCount++;
    expandNode(node);
  }
  return { expansionCount };
}
