import { difference, partition } from "es-toolkit";
import { isSameBox } from "@/geometry/box";
import { type BoxEdges, getBoxFromEdges, getUnionEdges } from "@/geometry/box-edges";
import { BoxIndex } from "@/geometry/box-index";
import type { SymbolInstance } from "@/project/types";
import { haveSameElements } from "../memoize";
import type { PlacedLabel } from "./label-text";
import { createObstacle, type Obstacle, type OccupiedArea } from "./obstacles";
import { type ObstacleQueries, searchLabelPosition } from "./search-label-position";

interface LabelRequest {
  readonly symbol: SymbolInstance;
  /** The text beneath the designator. */
  readonly note: string;
}

/** A search gives the same result until one of `blockers` is removed or an obstacle is added in `freeArea`. */
interface LabelResult extends PlacedLabel {
  readonly note: string;
  /** Every obstacle that a query of the search returned. */
  readonly blockers: readonly Obstacle[];
  /** Contains every area in which a query found no further obstacle. */
  readonly freeArea: BoxEdges;
}

/** Returns queries that ignore the obstacles for which `isActive` is false, and the record of their answers. */
function createRecordedQueries(index: BoxIndex<Obstacle>, isActive: (obstacle: Obstacle) => boolean) {
  const blockers: Obstacle[] = [];
  const freeAreas: BoxEdges[] = [];
  const queries: ObstacleQueries = {
    findObstacle(area, predicate) {
      const blocker = index.find(area, predicate ? (obstacle) => predicate(obstacle) && isActive(obstacle) : isActive);
      if (blocker) blockers.push(blocker);
      else freeAreas.push(area);
      return blocker;
    },
    listObstacles(area) {
      const obstacles = index.findAll(area).filter(isActive);
      blockers.push(...obstacles);
      freeAreas.push(area);
      return obstacles;
    },
  };
  return { queries, blockers, freeAreas };
}

/**
 * Places the labels of one sheet: those with a `labelOffset` first, then the rest in order, each clear of the drawing
 * and of the labels before it. It repeats only the searches whose answers have changed since the previous call, so the
 * result equals that of placing every label again.
 */
export class LabelPlacer {
  /** The obstacles of `areas` and of every label. */
  private readonly obstacles = new BoxIndex<Obstacle>();
  private areas: readonly OccupiedArea[] = [];
  /** By symbol id, in the order of placement. */
  private results = new Map<string, LabelResult>();

  // These describe the changes of the current call.
  private previousResults = new Map<string, LabelResult>();
  private addedObstacles = new BoxIndex<Obstacle>();
  private removedObstacles = new Set<Obstacle>();

  /** Symbols and `areas` are compared by identity. */
  placeLabels(requests: readonly LabelRequest[], areas: readonly OccupiedArea[]): PlacedLabel[] {
    const [draggedRequests, otherRequests] = partition(requests, ({ symbol }) => symbol.labelOffset !== undefined);
    const orderedRequests = draggedRequests.concat(otherRequests);
    this.previousResults = this.results;
    this.results = new Map();
    this.addedObstacles = new BoxIndex();
    this.removedObstacles = new Set();

    for (const { symbol, area } of this.findObsoleteResults(orderedRequests)) {
      this.previousResults.delete(symbol.id);
      this.removeArea(area);
    }
    for (const area of difference(this.areas, areas)) this.removeArea(area);
    for (const area of difference(areas, this.areas)) this.addArea(area);
    this.areas = areas;

    for (const request of orderedRequests) this.results.set(request.symbol.id, this.placeLabel(request));
    return [...this.results.values()];
  }

  /** Returns the previous results whose request has changed or is gone, or all of them when the order has changed. */
  private findObsoleteResults(requests: readonly LabelRequest[]): LabelResult[] {
    const keptResults: LabelResult[] = [];
    for (const { symbol, note } of requests) {
      const result = this.previousResults.get(symbol.id);
      if (result?.symbol === symbol && result.note === note) keptResults.push(result);
    }
    const allResults = [...this.previousResults.values()];
    const changedResults = difference(allResults, keptResults);
    const isOrderKept = haveSameElements(difference(allResults, changedResults), keptResults);
    return isOrderKept ? changedResults : allResults;
  }

  private placeLabel({ symbol, note }: LabelRequest): LabelResult {
    const previous = this.previousResults.get(symbol.id);
    if (previous && !this.isAffected(previous)) return previous;

    // The index still holds the previous positions of this label and of those after it.
    const isPlaced = ({ kind, symbolId = "" }: Obstacle) => kind !== "label" || this.results.has(symbolId);
    const { queries, blockers, freeAreas } = createRecordedQueries(this.obstacles, isPlaced);
    const { text, edges } = searchLabelPosition(symbol, note, queries);
    const bounds = getBoxFromEdges(edges);
    const isUnmoved = previous !== undefined && isSameBox(previous.bounds, bounds);
    const area = isUnmoved ? previous.area : { edges, obstacles: [createObstacle("label", edges, symbol.id)] };
    if (!isUnmoved) {
      if (previous) this.removeArea(previous.area);
      this.addArea(area);
    }
    return { symbol, note, text, bounds, area, blockers, freeArea: getUnionEdges(edges, freeAreas) };
  }

  private isAffected({ blockers, freeArea }: LabelResult): boolean {
    return (
      this.addedObstacles.find(freeArea) !== undefined || blockers.some((blocker) => this.removedObstacles.has(blocker))
    );
  }

  private addArea({ obstacles }: OccupiedArea): void {
    for (const obstacle of obstacles) {
      this.obstacles.insert(obstacle);
      if (this.previousResults.size > 0) this.addedObstacles.insert(obstacle);
    }
  }

  private removeArea({ obstacles }: OccupiedArea): void {
    for (const obstacle of obstacles) {
      this.obstacles.remove(obstacle);
      this.removedObstacles.add(obstacle);
    }
  }
}
