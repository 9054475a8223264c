import { difference, partition } from "es-toolkit";
import { getBoxFromEdges, isSameEdges } from "@/geometry/box-edges";
import { BoxIndex } from "@/geometry/box-index";
import type { SymbolInstance } from "@/project/types";
import { haveSameElements } from "../memoize";
import type { PlacedLabel } from "./label-text";
import { ObstacleQueries } from "./obstacle-queries";
import { createObstacle, type Obstacle, type OccupiedArea } from "./obstacles";
import { searchLabelPosition } from "./search-label-position";

interface LabelRequest {
  readonly symbol: SymbolInstance;
  /** The text beneath the designator. */
  readonly note: string;
}

interface LabelResult extends PlacedLabel, LabelRequest {
  readonly queries: ObstacleQueries;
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
    if (previous?.queries.revalidate(this.addedObstacles, this.removedObstacles)) return previous;

    const queries = new ObstacleQueries(this.obstacles, this.isPlaced);
    const { text, edges } = searchLabelPosition(symbol, note, queries);
    const isUnmoved = previous !== undefined && isSameEdges(previous.area.edges, edges);
    const area = isUnmoved ? previous.area : { edges, obstacles: [createObstacle("label", edges, symbol.id)] };
    if (!isUnmoved) {
      if (previous) this.removeArea(previous.area);
      this.addArea(area);
    }
    return { symbol, note, text, bounds: getBoxFromEdges(edges), area, queries };
  }

  /** During a call, `obstacles` still holds the previous positions of the labels that are yet to be placed. */
  private readonly isPlaced = ({ kind, symbolId = "" }: Obstacle) => kind !== "label" || this.results.has(symbolId);

  private addArea({ obstacles }: OccupiedArea): void {
    for (const obstacle of obstacles) {
      this.obstacles.insert(obstacle);
      // Only the revalidation of a previous result reads addedObstacles.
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
