import type { Point } from "@/geometry/point";
import type { PortGeometry } from "@/project/symbol-geometry";
import { createGoal, findRangeAtCell, type Goal } from "./goal";
import { getCell, getCellSegments, occupySegments, type RoutingGrid } from "./grid";
import { traceNetTree } from "./net-tree";

/** A connected part of a net: the straight runs of lines that touch each other, or one port that has no line. */
type NetComponent = readonly Goal[];

/** Tracks the components of one net while links join them, so that no line is traced twice. */
export interface NetComponents {
  /** `point` is a port of the net or lies on one of its lines. Joined points give the same object. */
  readonly getComponent: (point: Point | PortGeometry) => NetComponent;
  /** Adds `link` to the grid and merges the components at its ends. */
  readonly addLink: (link: readonly Point[]) => void;
}

export function trackNetComponents(grid: RoutingGrid, netId: number): NetComponents {
  let components: NetComponent[] = [];

  function getComponent(point: Point | PortGeometry): NetComponent {
    const cell = getCell(grid, point);
    const knownComponent = components.find((component) => findRangeAtCell(grid, component, cell));
    if (knownComponent) return knownComponent;
    const { edges } = traceNetTree(grid, netId, point);
    components.push(edges);
    return edges;
  }

  function addLink(link: readonly Point[]): void {
    const endComponents = [...link.slice(0, 1), ...link.slice(-1)].map(getComponent);
    const segments = getCellSegments(grid, link);
    const mergedComponent = segments
      .map(({ startCell, endCell }) => createGoal(grid, startCell, endCell))
      .concat(...endComponents.filter(([goal]) => goal?.entryDirection === undefined));
    components = [mergedComponent, ...components.filter((component) => !endComponents.includes(component))];
    occupySegments(grid, netId, segments);
  }

  return { getComponent, addLink };
}
