import type { Rotation } from "@/geometry/placement";
import type { Point } from "@/geometry/point";
import type { LineType } from "@/symbols/types";

export interface StarterSymbol extends Point {
  readonly defKey: string;
  readonly rotation?: Rotation;
  readonly isMirrored?: boolean;
  /** Describes a function and never a rating, which could stay on a customer's drawing unnoticed. */
  readonly note?: string;
  /** On an off-sheet connector: the name of its partner on the previous sheet. */
  readonly partnerName?: string;
}

/** A symbol name and a port id, such as "pump.P". */
export type PortPath = `${string}.${string}`;

/** `lineType` defaults to "working". */
export type StarterConnection = readonly [from: PortPath, to: PortPath, lineType?: LineType];

export interface StarterSheet {
  readonly title: string;
  /** By name, in the order in which designators are assigned. */
  readonly symbols: Readonly<Record<string, StarterSymbol>>;
  readonly connections: readonly StarterConnection[];
}

export interface Starter {
  /** Unique. Also the default name of the project. */
  readonly name: string;
  readonly description: string;
  readonly sheets: readonly StarterSheet[];
}
