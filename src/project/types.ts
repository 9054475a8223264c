import type { Placement } from "@/geometry/placement";
import type { Point } from "@/geometry/point";
import type { LineType } from "@/symbols/types";

export const CONVENTIONS = ["ISO", "ANSI"] as const;
export type Convention = (typeof CONVENTIONS)[number];

export const CONVENTION_NAMES: Record<Convention, string> = { ISO: "ISO 1219", ANSI: "ANSI/JIC" };

export const PAPER_SIZES = ["A4", "A3", "Letter", "Tabloid"] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const ORIENTATIONS = ["landscape", "portrait"] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export interface Paper {
  readonly paperSize: PaperSize;
  readonly orientation: Orientation;
}

export interface TitleBlock {
  readonly jobName: string;
  readonly jobNumber: string;
  readonly customer: string;
  readonly drawnBy: string;
  /** Local calendar date, formatted yyyy-MM-dd. */
  readonly date: string;
  readonly revision: string;
}

export interface SymbolInstance extends Placement {
  readonly id: string;
  readonly defKey: string;
  readonly designator: string;
  readonly note: string;
  /** Top-left corner of the designator label relative to (x, y). Absent when the label is placed automatically. */
  readonly labelOffset?: Point;
  /** The partner of an off-sheet connector. Both ends of a link refer to each other. */
  readonly linkedSymbolId?: string;
}

export interface PortReference {
  readonly symbolId: string;
  readonly portId: string;
}

export interface Connection {
  readonly id: string;
  readonly fromSymbolId: string;
  readonly fromPortId: string;
  readonly toSymbolId: string;
  readonly toPortId: string;
  readonly lineType: LineType;
  readonly bends: readonly Point[];
  /** Corner points from the `from` port to the `to` port, both included. Absent until the connection is routed. */
  readonly route?: readonly Point[];
  /** True when no valid route exists; `route` then holds only the two ports. */
  readonly isRouteBlocked?: boolean;
}

export interface Sheet {
  readonly id: string;
  /** May be empty. */
  readonly title: string;
  readonly createdAt: string;
  readonly symbols: readonly SymbolInstance[];
  /** Oldest first. */
  readonly connections: readonly Connection[];
}

export interface Project extends Paper {
  readonly id: string;
  readonly name: string;
  readonly convention: Convention;
  readonly titleBlock: TitleBlock;
  /** Highest number ever assigned, by designator prefix. */
  readonly designatorCounters: Readonly<Record<string, number>>;
  readonly createdAt: string;
  readonly updatedAt: string;
  /** Never empty. */
  readonly sheets: readonly Sheet[];
}
