import type { Box } from "@/geometry/box";
import type { Side } from "@/geometry/placement";
import type { Point } from "@/geometry/point";
import type { HydraulicBehavior } from "./behavior";
import type { SymbolCategory } from "./categories";

export const LINE_TYPES = ["working", "pilot", "drain"] as const;
export type LineType = (typeof LINE_TYPES)[number];

export const PORT_LABEL_FONT_SIZE = 9;

/**
 * Area reserved for a port label, in symbol coordinates, sized for the wider of isoLabel and ansiLabel.
 * The text stays upright, so the area depends on the rotation. `transformBox` maps it to the sheet.
 */
export interface PortLabelBounds {
  /** For rotations 0 and 180. */
  readonly horizontal: Box;
  /** For rotations 90 and 270. */
  readonly vertical: Box;
}

export interface PortDefinition extends Point {
  readonly id: string;
  readonly side: Side;
  readonly kind: LineType;
  readonly isoLabel: string;
  readonly ansiLabel: string;
  /** Absent when both labels are empty. */
  readonly labelBounds?: PortLabelBounds;
  /** Set on the ports of a valve face, whose labels repeat within the symbol. One-based. */
  readonly stationNumber?: number;
}

/** `solid` is filled and has no stroke. Every other style is stroked and has no fill. */
export const ARTWORK_STYLES = ["outline", "working", "pilot", "drain", "enclosure", "solid"] as const;
export type ArtworkStyle = (typeof ARTWORK_STYLES)[number];

/** Text inside a symbol, centered on (x, y), in the bold sheet font and upright in every placement. */
export interface ArtworkLetter extends Point {
  readonly text: string;
  readonly fontSize: number;
}

/** One SVG path string per style, with only the relative commands m, l, c and z, so a leading move positions it. */
export interface Artwork extends Readonly<Partial<Record<ArtworkStyle, string>>> {
  readonly letters: readonly ArtworkLetter[];
  /** Centers of junction dots. The scene draws them at the size of the dots on connection lines. */
  readonly junctions: readonly Point[];
}

export interface SymbolDefinition {
  readonly key: string;
  readonly category: SymbolCategory;
  readonly prefix: string;
  readonly name: string;
  readonly aliases: readonly string[];
  readonly bounds: Box;
  readonly ports: readonly PortDefinition[];
  readonly artwork: Artwork;
  readonly behavior: HydraulicBehavior;
  /** Set on each directional valve that is generated from a spool and an operator. */
  readonly combination?: { readonly spoolKey: string; readonly operatorKey: string };
  /** Set on drawing notation, which is not a part that can be ordered. */
  readonly notation?: "tankReturn" | "outgoingConnector" | "incomingConnector";
}

/** Contents of symbols.json. Within a category, `symbols` are ordered commonest first. */
export interface SymbolLibrary {
  readonly symbols: readonly SymbolDefinition[];
}
