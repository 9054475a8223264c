import type { Point } from "@/geometry/point";
import { LINE_TYPES, type LineType } from "@/symbols/types";
import type { PortPair } from "./connection-ports";
import { findRangeAtCell } from "./goal";
import { getCell, type RoutingGrid } from "./grid";
import { type NetComponents, trackNetComponents } from "./net-components";
import { getTreePath, type NetTree, traceNetTree } from "./net-tree";
import type { RouteMap, RouteTask } from "./route-task";
import { findPath, type SearchContext } from "./search";
import { createJoinTarget } from "./search-ends";

/** The connections of one net that need a route and have no bends. */
export interface PendingNet {
  readonly netId: number;
  readonly tasks: readonly RouteTask[];
  /** Two ports to join first, so that the other lines tee into theirs. */
  readonly trunk?: PortPair;
}

/** A link is a path between two components of a net that touches the net only at its ends, so it closes no loop. */
export interface LinkedNet extends PendingNet {
  /** In the order in which they were added to the grid. */
  readonly links: readonly (readonly Point[])[];
  readonly routes: RouteMap;
}

/** Returns the route of each task whose ports the lines on the grid join. */
function extractRoutes(grid: RoutingGrid, { netId, tasks }: PendingNet): RouteMap {
  const routes: RouteMap = new Map();
  let tree: NetTree | undefined;
  for (const { connection, from, to } of tasks) {
    const fromCell = getCell(grid, from);
    const toCell = getCell(grid, to);
    if (!tree?.parents.has(fromCell) && !tree?.parents.has(toCell)) tree = traceNetTree(grid, netId, from);
    if (!tree.parents.has(fromCell) || !tree.parents.has(toCell)) continue;
    routes.set(connection, getTreePath(grid, tree, fromCell, toCell));
  }
  return routes;
}

function hasLine(grid: RoutingGrid, port: Point): boolean {
  return grid.branches[getCell(grid, port)] !== 0;
}

/** Adds links until the two ports are joined or a search fails, and returns them. */
function linkPorts(
  context: SearchContext,
  netId: number,
  components: NetComponents,
  { from, to, teePoint }: PortPair & Pick<RouteTask, "teePoint">,
  lineType: LineType,
) {
  const { grid } = context;
  const links: (readonly Point[])[] = [];
  for (;;) {
    const fromComponent = components.getComponent(from);
    const toComponent = components.getComponent(to);
    if (fromComponent === toComponent) return links;

    // A search from the smaller component has fewer starts, and ends sooner when that component is enclosed.
    const isReversed =
      !teePoint && (hasLine(grid, to) ? toComponent.length < fromComponent.length : hasLine(grid, from));
    const source = { goals: isReversed ? toComponent : fromComponent };
    const target = createJoinTarget(grid, {
      netId,
      goals: isReversed ? fromComponent : toComponent,
      // A link cannot cross a third component of its net, so it may end there. The next link continues from it.
      isTargetCell: (cell) => !findRangeAtCell(grid, source.goals, cell),
      port: isReversed ? from : to,
      lineType,
      teePoint,
    });
    const link = findPath(context, { netId, source, target, canOverlapNet: false });
    if (!link) return links;
    components.addLink(link);
    links.push(link);
  }
}

/**
 * Adds to the grid the links that join the ports of each task.
 * Heavier line types come first, so that a pilot line tees off a working line and not the reverse.
 */
export function linkNet(context: SearchContext, { netId, tasks, trunk }: PendingNet): LinkedNet {
  const { grid } = context;
  const components = trackNetComponents(grid, netId);
  // After any other link, the two ends of a tee could already be joined elsewhere than at its teePoint.
  const firstPair = tasks.find(({ teePoint }) => teePoint) ?? trunk;
  // The first link is the one that the others tee into, so it has the costs of a working line whatever its type.
  const links = firstPair ? linkPorts(context, netId, components, firstPair, "working") : [];
  for (const lineType of LINE_TYPES) {
    const queue = tasks.filter(({ connection }) => connection.lineType === lineType);
    while (queue.length > 0) {
      // Extending one component gives tees. Separate components would run side by side until a link joins them.
      const index = queue.findIndex(({ from, to }) => hasLine(grid, from) || hasLine(grid, to));
      const [task] = queue.splice(Math.max(index, 0), 1);
      if (task) links.push(...linkPorts(context, netId, components, task, lineType));
    }
  }
  return { netId, tasks, trunk, links, routes: extractRoutes(grid, { netId, tasks }) };
}
