import { difference, intersection, partition } from "es-toolkit";
import { type Box, getUnionBox, hasOverlap, isSameBox } from "@/geometry/box";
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
  /** Every area that the search read. */
  readonly searchedAreas: readonly Box[];
  /** The union of `searchedAreas`. Absent when `labelOffset` positions the label. */
  readonly searchBounds?: Box;
}

function placeLabel({ symbol, note }: LabelRequest, findObstacles: FindObstacles): LabelResult {
  if (symbol.labelOffset) {
    const [text] = layOutFullTexts(symbol, note);
    const bounds = { ...addPoints(symbol, symbol.labelOffset), width: text.width, height: text.height };
    return { label: { symbol, text, bounds }, obstacle: getLabelObstacle(bounds), searchedAreas: [] };
  }
  const searchedAreas: Box[] = [];
  const label = searchLabelPosition(symbol, note, (area) => {
    searchedAreas.push(area);
    return findObstacles(area);
  });
  return { label, obstacle: getLabelObstacle(label.bounds), searchedAreas, searchBounds: getUnionBox(searchedAreas) };
}

function isSearchAffected({ searchedAreas, searchBounds }: LabelResult, changes: BoxIndex<Obstacle>): boolean {
  const nearbyChanges = searchBounds ? changes.search(searchBounds) : [];
  return nearbyChanges.some((change) => searchedAreas.some((area) => hasOverlap(area, change)));
}

function isSameObstacle(first: Obstacle, second: Obstacle): boolean {
  return isSameBox(first, second) && first.symbolId === second.symbolId;
}

/** Returns the obstacles that only one of the lists has. A re-routed net keeps most of its segments. */
function findDifferentObstacles(removed: readonly Obstacle[], added: readonly Obstacle[]): Obstacle[] {
  const removedByPosition = new Map(removed.map((obstacle) => [getPositionHash(obstacle), obstacle]));
  const differentObstacles = new Set(removed);
  for (const obstacle of added) {
    const candidate = removedByPosition.get(getPositionHash(obstacle));
    const isUnchanged = candidate && isSameObstacle(candidate, obstacle) && differentObstacles.delete(candidate);
    if (!isUnchanged) differentObstacles.add(obstacle);
  }
  return [...differentObstacles];
}

/** Two obstacles with one hash only cause a search to be repeated. */
function getPositionHash({ x, y, width }: Box): number {
  return (x << 16) ^ (y << 4) ^ width;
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

  /** Returns the obstacles that were added or removed. */
  function updateDrawingObstacles(areas: readonly OccupiedArea[]): readonly Obstacle[] {
    const removed = difference(previousAreas, areas).flatMap((area) => area.obstacles);
    const added = difference(areas, previousAreas).flatMap((area) => area.obstacles);
    for (const obstacle of removed) drawingObstacles.remove(obstacle);
    for (const obstacle of added) drawingObstacles.insert(obstacle);
    previousAreas = areas;
    return removed.length === 0 ? added : findDifferentObstacles(removed, added);
  }

  /** Returns the obstacles that differ from the previous call, or undefined when no result can be reused. */
  function findChanges(requests: readonly LabelRequest[], changedObstacles: readonly Obstacle[]) {
    const previousRequests = Array.from(previousResults.keys());
    const keptRequests = intersection(requests, previousRequests);
    const isOrderKept = haveSameElements(keptRequests, intersection(previousRequests, requests));
    if (keptRequests.length === 0 || !isOrderKept) return undefined;

    const changes = new BoxIndex<Obstacle>();
    for (const obstacle of changedObstacles) changes.insert(obstacle);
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
      if (previous && !isSearchAffected(previous, changes)) return previous;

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
