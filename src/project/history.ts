import type { Project } from "./types";

export const MAX_HISTORY_LENGTH = 100;

export type EditOperation =
  | "place"
  | "move"
  | "rotate"
  | "mirror"
  | "replace"
  | "copy"
  | "delete"
  | "editNote"
  | "moveLabel"
  | "connect"
  | "changeLineType"
  | "editBends"
  | "rerouteSheet"
  | "link"
  | "addSheet"
  | "renameSheet"
  | "moveSheet"
  | "deleteSheet"
  | "changeConvention"
  | "changePaper"
  | "editTitleBlock";

export interface HistoryEntry {
  readonly op: EditOperation;
  readonly before: Project;
  readonly after: Project;
  /** The sheet that was active during the edit. Absent when the edit left `sheets` unchanged. */
  readonly sheetId?: string;
}

/** In both stacks the last entry is the next one to apply. */
export interface History {
  readonly undoStack: readonly HistoryEntry[];
  readonly redoStack: readonly HistoryEntry[];
}

interface HistoryTransition extends Pick<HistoryEntry, "sheetId"> {
  readonly history: History;
  readonly project: Project;
}

export const EMPTY_HISTORY: History = { undoStack: [], redoStack: [] };

export function recordEdit(history: History, entry: HistoryEntry): History {
  return { undoStack: [...history.undoStack, entry].slice(-MAX_HISTORY_LENGTH), redoStack: [] };
}

export function undoEdit({ undoStack, redoStack }: History, project: Project): HistoryTransition | undefined {
  const entry = undoStack.at(-1);
  if (!entry) return undefined;
  return {
    history: { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, entry] },
    project: restoreSnapshot(project, entry.before),
    sheetId: entry.sheetId,
  };
}

export function redoEdit({ undoStack, redoStack }: History, project: Project): HistoryTransition | undefined {
  const entry = redoStack.at(-1);
  if (!entry) return undefined;
  return {
    history: { undoStack: [...undoStack, entry], redoStack: redoStack.slice(0, -1) },
    project: restoreSnapshot(project, entry.after),
    sheetId: entry.sheetId,
  };
}

function restoreSnapshot(project: Project, snapshot: Project): Project {
  // Lowering designatorCounters would let a new symbol take a designator that an exported PDF already lists.
  return { ...snapshot, designatorCounters: project.designatorCounters };
}
