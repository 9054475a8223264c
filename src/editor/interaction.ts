import type { Box } from "@/geometry/box";
import type { Sheet } from "@/project/types";
import type { Scene } from "@/scene/types";
import type { LineType } from "@/symbols/types";
import type { ConnectState } from "./connect-state";
import type { Selection } from "./selection";

export type Tool = "select" | "connect";

/** Editor state that determines what a touch does. It is neither saved nor recorded in the history. */
export interface Interaction {
  readonly tool: Tool;
  /** The type of the next connection. */
  readonly lineType: LineType;
  /** When true, a tap toggles a symbol and a one-finger drag on empty canvas draws a marquee. */
  readonly isMultiSelect: boolean;
  readonly selection: Selection;
  readonly connectState: ConnectState;
}

/** Everything that the meaning of a touch depends on. */
export interface TouchContext {
  readonly sheet: Sheet;
  readonly scene: Scene;
  readonly interaction: Interaction;
  /** Screen points per sheet unit. */
  readonly zoom: number;
  /** The part of the sheet that is on screen and not under a panel, in sheet units. */
  readonly visibleBounds: Box;
}
