import type { Point } from "@/geometry/point";
import type { ArtworkLetter, ArtworkStyle } from "@/symbols/types";

/** A point in symbol coordinates: x grows to the right and y grows downward. */
export type Coordinates = readonly [x: number, y: number];

interface PathElement {
  readonly kind: "path";
  readonly style: ArtworkStyle;
  /** SVG path data. */
  readonly data: string;
}

interface LetterElement extends ArtworkLetter {
  readonly kind: "letter";
}

interface JunctionElement extends Point {
  readonly kind: "junction";
}

type DrawingElement = PathElement | LetterElement | JunctionElement;

/** Drawings compose by nesting in arrays. An empty array draws nothing. */
export type Drawing = DrawingElement | readonly Drawing[];

export function flattenDrawing(drawing: Drawing): DrawingElement[] {
  return "kind" in drawing ? [drawing] : drawing.flatMap(flattenDrawing);
}
