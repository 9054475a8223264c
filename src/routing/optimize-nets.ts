import { sumBy, uniq } from "es-toolkit";
import { getDistance, type Point } from "@/geometry/point";
import { getPolylineLength, getSegments } from "@/geometry/polyline";
import type { PortPair } from "./connection-ports";
import { entersAnyBox, getContactBoxes } from "./contact";
import { getPathCost } from "./costs";
import { getDirection } from "./directions";
import { occupyPath, releasePath, type RoutingGrid } from "./grid";
import { type LinkedNet, linkNet } from "./link-net";
import type { RouteTask } from "./route-task";
import type { SearchContext } from "./search";

const BLOCKED_CONNECTION_COST = 100_000;
// The next three apply to the route of each connection; see getRouteCost.
const LENGTH_COST_PER_UNIT = 0.2;
const BASE_VERTEX_COST = 30;
const VERTEX_COST_PER_UNIT = 0.15;
const MAX_TRUNK_COUNT = 15;
/** For a branch that leaves its port and turns back beside its own symbol. */
const NARROW_U_TURN_COST = 150;
const MAX_NARROW_U_TURN_WIDTH = 60;

/**
 * Returns the cost of the way from port to port, on top of the cost of the links. Each turn counts, also at a junction.
 * On a working line it costs more the farther apart the ports are, which keeps main lines straight.
 */
function getRouteCost({ from, to, connection }: RouteTask, route: readonly Point[] | undefined): number {
  if (!route) return BLOCKED_CONNECTION_COST;
  const mainLineCost = connection.lineType === "working" ? getDistance(from, to) * VERTEX_COST_PER_UNIT : 0;
  return getPolylineLength(route) * LENGTH_COST_PER_UNIT + route.length * (BASE_VERTEX_COST + mainLineCost);
}

function countNarrowUTurns(link: readonly Point[]): number {
  const segments = getSegments(link);
  const directions = segments.map(({ start, end }) => getDirection(start, end));
  return segments
    .slice(1, -1)
    .filter(
      ({ start, end }, index) =>
        directions[index] !== directions[index + 2] && getDistance(start, end) <= MAX_NARROW_U_TURN_WIDTH,
    ).length;
}

/** Removes the links of `nets` from the grid and returns what they cost there. */
function releaseNets(grid: RoutingGrid, nets: readonly LinkedNet[]): number {
  let cost = 0;
  for (const { netId, tasks, links, routes } of nets) {
    cost += sumBy(tasks, (task) => getRouteCost(task, routes.get(task.connection)));
    for (const link of links.toReversed()) {
      releasePath(grid, link);
      cost += getPathCost(grid, netId, link) + countNarrowUTurns(link) * NARROW_U_TURN_COST;
    }
  }
  return cost;
}

/** Links `nets` again in their order, the first with `trunk`, and keeps the cheaper of the old and new results. */
function relinkNets(context: SearchContext, nets: readonly LinkedNet[], trunk?: PortPair): readonly LinkedNet[] {
  const { grid } = context;
  const currentCost = releaseNets(grid, nets);
  const candidates = nets.map((net, index) => linkNet(context, index === 0 && trunk ? { ...net, trunk } : net));
  const bestNets = releaseNets(grid, candidates) < currentCost ? candidates : nets;
  for (const { netId, links } of bestNets) {
    for (const link of links) occupyPath(grid, netId, link);
  }
  return bestNets;
}

/** Returns the pairs of ports whose line could be the one that the others tee into, longest first. */
function listTrunks({ tasks }: LinkedNet): PortPair[] {
  if (tasks.length === 1) return [];
  const workingTasks = tasks.filter(({ connection }) => connection.lineType === "working");
  const ports = uniq((workingTasks.length > 0 ? workingTasks : tasks).flatMap(({ from, to }) => [from, to]));
  return ports
    .flatMap((from, index) => ports.slice(index + 1).map((to) => ({ from, to })))
    .sort((first, second) => getDistance(second.from, second.to) - getDistance(first.from, first.to))
    .slice(0, MAX_TRUNK_COUNT);
}

function hasCrossing(first: LinkedNet, second: LinkedNet): boolean {
  const boxes = first.links.flatMap(getContactBoxes);
  return second.links.some((link) => entersAnyBox(link, boxes));
}

/**
 * A link that is added early cannot know what later links need. Until the budget is spent, this tries each net with
 * other trunks, and then ahead of each net that it crosses. A net that gains from the new order is tried again.
 */
export function optimizeNets(context: SearchContext, linkedNets: readonly LinkedNet[]): readonly LinkedNet[] {
  const hasBudget = () => context.budget.expansionCount < context.budget.optimizationLimit;
  const netsById = new Map(linkedNets.map((net) => [net.netId, net]));
  const getCurrentNet = (net: LinkedNet) => netsById.get(net.netId) ?? net;

  /** Returns whether the new links were cheaper. */
  function tryRelink(nets: readonly LinkedNet[], trunk?: PortPair): boolean {
    if (!hasBudget()) return false;
    const currentNets = nets.map(getCurrentNet);
    const bestNets = relinkNets(context, currentNets, trunk);
    for (const net of bestNets) netsById.set(net.netId, net);
    return bestNets !== currentNets;
  }

  let pendingNets = linkedNets;
  while (pendingNets.length > 0 && hasBudget()) {
    for (const net of pendingNets) {
      if (!hasBudget()) break;
      for (const trunk of listTrunks(net)) tryRelink([net], trunk);
    }
    const changedNets = new Set<LinkedNet>();
    for (const net of pendingNets.toReversed()) {
      for (const otherNet of linkedNets) {
        const isCrossed = otherNet !== net && hasBudget() && hasCrossing(getCurrentNet(net), getCurrentNet(otherNet));
        if (isCrossed && tryRelink([net, otherNet])) changedNets.add(net).add(otherNet);
      }
    }
    pendingNets = linkedNets.filter((net) => changedNets.has(net));
  }
  return [...netsById.values()];
}
