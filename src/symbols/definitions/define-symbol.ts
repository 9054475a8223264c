import type { Side } from "@/geometry/placement";
import { CATEGORY_DETAILS } from "@/symbols/categories";
import type { LineType, PortDefinition, SymbolDefinition } from "@/symbols/types";
import { buildArtwork, getArtworkBounds } from "./artwork";
import type { Coordinates, Drawing } from "./drawing/elements";
import { drawLine } from "./drawing/shapes";
import { expandBoundsForLabels, placePortLabels } from "./port-labels";

export type PortLabels = readonly [isoLabel: string, ansiLabel: string];

export interface PortSource {
  readonly port: PortDefinition;
  readonly stubStart: Coordinates;
}

/** Every field of a SymbolDefinition that is not computed is copied from the source unchanged. */
export interface SymbolSource extends Omit<SymbolDefinition, "prefix" | "bounds" | "ports" | "artwork"> {
  readonly ports: readonly PortSource[];
  /** Everything except the port stubs. */
  readonly drawing: Drawing;
}

function getStubSide([startX, startY]: Coordinates, [endX, endY]: Coordinates): Side {
  if (startX === endX) return endY < startY ? "top" : "bottom";
  return endX < startX ? "left" : "right";
}

/** A port at `position`, with a horizontal or vertical stub from `stubStart`. The stub's direction sets its side. */
export function definePort(
  id: string,
  [isoLabel, ansiLabel]: PortLabels,
  stubStart: Coordinates,
  position: Coordinates,
  kind: LineType = "working",
): PortSource {
  const [x, y] = position;
  return { port: { id, x, y, side: getStubSide(stubStart, position), kind, isoLabel, ansiLabel }, stubStart };
}

// A dashed stub is drawn from the port inward, so that a dash and not a gap meets the connected line.
function drawStub({ port, stubStart }: PortSource): Drawing {
  return drawLine([port.x, port.y], stubStart, port.kind);
}

export function defineSymbol({ ports, drawing, ...details }: SymbolSource): SymbolDefinition {
  const artwork = buildArtwork([drawing, ports.map(drawStub)]);
  const bounds = getArtworkBounds(artwork);
  const labeledPorts = placePortLabels({ key: details.key, bounds, ports: ports.map(({ port }) => port), artwork });
  return {
    ...details,
    prefix: CATEGORY_DETAILS[details.category].prefix,
    bounds: expandBoundsForLabels(bounds, labeledPorts),
    ports: labeledPorts,
    artwork,
  };
}
