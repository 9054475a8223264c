import { partition } from "es-toolkit";
import { BoxIndex } from "@/geometry/box-index";
import { addPoints } from "@/geometry/point";
import type { SymbolInstance } from "@/project/types";
import type { LabelText, PlacedLabel } from "./label-text";
import { getLabelObstacle, type Obstacle, type OccupiedArea } from "./obstacles";
import { searchLabelPosition } from "./search-label-position";

export interface LabelRequest {
  readonly symbol: SymbolInstance;
  readonly texts: readonly LabelText[];
}

export function placeLabels(requests: readonly LabelRequest[], areas: readonly OccupiedArea[]): PlacedLabel[] {
  const index = new BoxIndex<Obstacle>();
  for (const area of areas) area.obstacles.forEach((obstacle) => index.insert(obstacle));
  const orderedRequests = partition(requests, ({ symbol }) => symbol.labelOffset !== undefined).flat();
  return orderedRequests.map(({ symbol, texts }) => {
    const [text] = texts;
    const label =
      symbol.labelOffset && text
        ? { symbol, text, bounds: { ...addPoints(symbol, symbol.labelOffset), width: text.width, height: text.height } }
        : searchLabelPosition(symbol, texts, (area) => index.search(area));
    index.insert(getLabelObstacle(label.bounds));
    return label;
  });
}
