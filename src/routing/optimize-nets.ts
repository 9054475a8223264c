import { sumBy, uniq } from "es-toolkit";
import { getDistance, type Point } from "@/geometry/point";
import { getPolylineLength } from "@/geometry/polyline";
import type { PortPair } from "./connection-ports";
import { entersAnyBox, getContactBoxes } from "./contact";
import { getPathCost } from "./costs";
import { occupyPath, releasePath, type RoutingGrid } from "./grid";
import { type LinkedNet, linkNet } from "./link-net";
import type { RouteTask } from "./route-task";
import type { SearchContext } from "./search";

const BLOCKED_CONNECTION_COST = 100_000;
const LENGTH_COST_PER_UNIT = 0.2;
const BASE_VERTEX_COST = 30;
const VERTEX_COST_PER_UNIT = 0.15;
const MAX_TRUNK_COUNT = 15;
const ROUND_COUNT = 2;

/**
 * Returns the cost of the way from port to port, on top of the cost of the links. Each turn counts, also at a junction.
 * On a working line it costs more the farther apart the ports are, which keeps main lines straight.
 */
function getRouteCost({ from, to, connection }: RouteTask, route: readonly Point[] | undefined): number {
  if (!route) return BLOCKED_CONNECTION_COST;
  const mainLineCost = connection.lineType === "working" ? getDistance(from, to) * VERTEX_COST_PER_UNIT : 0;
  return getPolylineLength(route) * LENGTH_COST_PER_UNIT + route.length * (BASE_VERTEX_COST + mainLineCost);
}

/** Removes the links of `nets` from the grid and returns what they cost there. */
function releaseNets(grid: RoutingGrid, nets: readonly LinkedNet[]): number {
  let cost = 0;
  for (const { netId, tasks, links, routes } of nets) {
    cost += sumBy(tasks, (task) => getRouteCost(task, routes.get(task.connection)));
    for (const link of links.toReversed()) {
      releasePath(grid, link);
      cost += getPathCost(grid, netId, link);
    }
  }
  return cost;
}

/** Links `nets` again in their order, and keeps the cheaper of the old and new results on the grid. */
function relinkNets(context: SearchContext, nets: readonly LinkedNet[], trunk?: PortPair): readonly LinkedNet[] {
  const { grid } = context;
  const currentCost = releaseNets(grid, nets);
  const candidates = nets.map((net) => linkNet(context, net, trunk));
  const bestNets = releaseNets(grid, candidates) < currentCost ? candidates : nets;
  for (const { netId, links } of bestNets) {
    for (const link of links) occupyPath(grid, netId, link);
  }
  return bestNets;
}

/** Returns the pairs of ports whose line could be the one that the others tee into, longest first. */
function listTrunks({ tasks }: LinkedNet): PortPair[] {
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
 * A net that is linked early cannot know what the later nets need. Until the budget is spent, this tries each net with
 * other trunks, and each pair of crossing nets in both orders.
 */
export function optimizeNets(context: SearchContext, linkedNets: readonly LinkedNet[]): LinkedNet[] {
  const hasBudget = () => context.budget.expansionCount < context.budget.optimizationLimit;
  const netsById = new Map(linkedNets.map((net) => [net.netId, net]));
  const getCurrentNet = (net: LinkedNet) => netsById.get(net.netId) ?? net;

  function* listAttempts(): Generator<{ nets: LinkedNet[]; trunk?: PortPair }> {
    for (const net of linkedNets) {
      for (const otherNet of linkedNets) {
        if (otherNet !== net && hasCrossing(getCurrentNet(net), getCurrentNet(otherNet)))
          yield { nets: [otherNet, net] };
      }
    }
    for (const net of linkedNets.filter(({ tasks }) => tasks.length > 1)) {
      for (const trunk of listTrunks(net)) yield { nets: [net], trunk };
    }
  }

  for (let round = 0; round < ROUND_COUNT && hasBudget(); round++) {
    for (const { nets, trunk } of listAttempts()) {
      for (const net of relinkNets(context, nets.map(getCurrentNet), trunk)) netsById.set(net.netId, net);
      if (!hasBudget()) break;
    }
  }
  return [...netsById.values()];
}
