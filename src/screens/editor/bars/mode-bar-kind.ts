import type { Interaction } from "@/editor/interaction";

export type ModeBarKind = "line" | "connect" | "multiSelect";

export function getModeBarKind({ tool, selection, isMultiSelect }: Interaction): ModeBarKind | undefined {
  if (selection.kind === "connection") return "line";
  if (tool === "connect") return "connect";
  return isMultiSelect ? "multiSelect" : undefined;
}
