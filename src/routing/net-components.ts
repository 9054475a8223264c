import type { Point } from "@/geometry/point";
import type { PortGeometry } from "@/project/symbol-geometry";
import { getCell, getCellSegments, type RoutingGrid } from "./grid";
import { createGoal, type Goal } from "./heuristic";
import { type NetComponent, traceNetTree } from "./net-tree";

interface GrowingComponent {
  readonly cells: number[];
  goals: Goal[];
}

/** Tracks the components of one net while links join them, so that no line is traced twice. */
export class NetComponents {
  private readonly componentsByCell = new Map<number, GrowingComponent>();

  constructor(
    private readonly grid: RoutingGrid,
    private readonly netId: number,
  ) {}

  findByCell(cell: number): NetComponent | undefined {
    return this.componentsByCell.get(cell);
  }

  /** `point` is a port of the net or a point on one of its lines. */
  getByPoint(point: Point | PortGeometry): GrowingComponent {
    const knownComponent = this.componentsByCell.get(getCell(this.grid, point));
    if (knownComponent) return knownComponent;
    const { cells, goals } = traceNetTree(this.grid, this.netId, point);
    const component = { cells: [], goals: [...goals] };
    for (const cell of cells) this.addCell(component, cell);
    return component;
  }

  /** Merges `link` and the component at its start into the component at its end. Call it before `link` is on the grid. */
  addLink(source: NetComponent, link: readonly Point[]): void {
    const end = link.at(-1);
    if (!end) return;
    const target = this.getByPoint(end);
    target.goals = [...target.goals, ...source.goals].filter(({ entryDirection }) => entryDirection === undefined);
    for (const cell of source.cells) this.addCell(target, cell);
    for (const { startCell, endCell, direction } of getCellSegments(this.grid, link)) {
      target.goals.push(createGoal(this.grid, startCell, endCell));
      for (let cell = startCell; cell !== endCell; cell += this.grid.cellSteps[direction]) this.addCell(target, cell);
    }
  }

  private addCell(component: GrowingComponent, cell: number): void {
    component.cells.push(cell);
    this.componentsByCell.set(cell, component);
  }
}
