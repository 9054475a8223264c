import { difference, intersection, partition } from "es-toolkit";
import { type Box, getUnionBox, isSameBox } from "@/geometry/box";
import { BoxIndex } from "@/geometry/box-index";
import { addPoints } from "@/geometry/point";
import type { SymbolInstance } from "@/project/types";
import { haveSameElements } from "../memoize-by-key";
import type { FindObstacles } from "./free-label";
import { layOutFullTexts, type PlacedLabel } from "./label-text";
import { getLabelObstacle, type Obstacle, type OccupiedArea } from "./obstacles";
import { searchLabelPosition } from "./search-label-position";

interface LabelRequest {
  readonly symbol: SymbolInstance;
  /** The text beneath the designator. */
  readonly note: string;
}

interface LabelResult {
  readonly label: PlacedLabel;
  readonly obstacle: Obstacle;
  /** Encloses every area that the search read. Absent when `labelOffset` positions the label. */
  readonly searchBounds?: Box;
}

function placeLabel({ symbol, note }: LabelRequest, findObstacles: FindObstacles): LabelResult {
  if (symbol.labelOffset) {
    const [text] = layOutFullTexts(symbol, note);
    const bounds = { ...addPoints(symbol, symbol.labelOffset), width: text.width, height: text.height };
    return { label: { symbol, text, bounds }, obstacle: getLabelObstacle(bounds) };
  }
  const searchedAreas: Box[] = [];
  const label = searchLabelPosition(symbol, note, (area) => {
    searchedAreas.push(area);
    return findObstacles(area);
  });
  return { label, obstacle: getLabelObstacle(label.bounds), searchBounds: getUnionBox(searchedAreas) };
}

/**
 * Returns a function that places the labels of one sheet: those with a `labelOffset` first, then the rest in order,
 * each clear of `areas` and of the labels before it. It repeats a search only when an obstacle has changed where the
 * search read, so the result equals that of placing every label again. Requests and areas are compared by identity.
 */
export function createLabelPlacer() {
  const drawingObstacles = new BoxIndex<Obstacle>();
  let previousAreas: readonly OccupiedArea[] = [];
  let previousResults = new Map<LabelRequest, LabelResult>();

  /** Returns the areas that were added or removed. */
  function updateDrawingObstacles(areas: readonly OccupiedArea[]): OccupiedArea[] {
    const removedAreas = difference(previousAreas, areas);
    const addedAreas = difference(areas, previousAreas);
    for (const area of removedAreas) area.obstacles.forEach((obstacle) => drawingObstacles.remove(obstacle));
    for (const area of addedAreas) area.obstacles.forEach((obstacle) => drawingObstacles.insert(obstacle));
    previousAreas = areas;
    return removedAreas.concat(addedAreas);
  }

  /** Returns the obstacles that differ from the previous call, or undefined when no result can be reused. */
  function findChanges(requests: readonly LabelRequest[], changedAreas: readonly OccupiedArea[]) {
    const previousRequests = Array.from(previousResults.keys());
    const keptRequests = intersection(requests, previousRequests);
    const isOrderKept = haveSameElements(keptRequests, intersection(previousRequests, requests));
    if (keptRequests.length === 0 || !isOrderKept) return undefined;

    const changes = new BoxIndex<Obstacle>();
    for (const area of changedAreas) area.obstacles.forEach((obstacle) => changes.insert(obstacle));
    for (const request of difference(previousRequests, requests)) {
      const removedResult = previousResults.get(request);
      if (removedResult) changes.insert(removedResult.obstacle);
    }
    return changes;
  }

  return function placeLabels(requests: readonly LabelRequest[], areas: readonly OccupiedArea[]): PlacedLabel[] {
    const orderedRequests = partition(requests, ({ symbol }) => symbol.labelOffset !== undefined).flat();
    const changes = findChanges(orderedRequests, updateDrawingObstacles(areas));
    const labelObstacles = new BoxIndex<Obstacle>();
    const findObstacles = (area: Box) => drawingObstacles.search(area).concat(labelObstacles.search(area));

    function resolveRequest(request: LabelRequest): LabelResult {
      if (!changes) return placeLabel(request, findObstacles);
      const previous = previousResults.get(request);
      if (previous && (!previous.searchBounds || changes.search(previous.searchBounds).length === 0)) return previous;

      const result = placeLabel(request, findObstacles);
      if (!previous || !isSameBox(result.obstacle, previous.obstacle)) {
        changes.insert(result.obstacle);
        if (previous) changes.insert(previous.obstacle);
      }
      return result;
    }

    const results = new Map<LabelRequest, LabelResult>();
    for (const request of orderedRequests) {
      const result = resolveRequest(request);
      labelObstacles.insert(result.obstacle);
      results.set(request, result);
    }
    previousResults = results;
    return Array.from(results.values(), (result) => result.label);
  };
}
