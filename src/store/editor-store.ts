import { createStore, type StoreApi } from "zustand/vanilla";
import { getChangedSheetId, getRemainingSheetId } from "@/project/active-sheet";
import type { CreationContext } from "@/project/create-project";
import type { EditFailure } from "@/project/edit-result";
import { type EditOperation, EMPTY_HISTORY, type History, recordEdit, redoEdit, undoEdit } from "@/project/history";
import { findSheet } from "@/project/lookup";
import type { Project, Sheet } from "@/project/types";
import { repairRoutes } from "@/routing/repair-routes";
import type { AppStores } from "./app-stores";
import { EDIT_ERROR_MESSAGES } from "./edit-error-messages";

export interface EditContext extends CreationContext {
  /** The active sheet. */
  readonly sheetId: string;
}

export interface EditorState {
  readonly project: Project;
  readonly activeSheetId: string;
  readonly history: History;
  /**
   * The only way to change the project. Returns false when the command fails, which shows its message, or when the
   * user has no access, which opens the Paywall. After a purchase the edit and `onApplied` still run.
   */
  readonly applyEdit: <Success extends { readonly ok: true; readonly project: Project }>(
    op: EditOperation,
    runCommand: (project: Project, context: EditContext) => Success | EditFailure,
    onApplied?: (result: Success) => void,
  ) => boolean;
  readonly undo: () => void;
  readonly redo: () => void;
  readonly selectSheet: (sheetId: string) => void;
}

export type EditorStore = StoreApi<EditorState>;

interface EditorDependencies extends Pick<AppStores, "entitlement" | "notifications" | "projects"> {
  readonly createId: () => string;
}

export function getActiveSheet({ project, activeSheetId }: Pick<EditorState, "project" | "activeSheetId">): Sheet {
  const sheet = findSheet(project, activeSheetId);
  if (!sheet) throw new Error(`activeSheetId ${activeSheetId} is not a sheet of project ${project.id}.`);
  return sheet;
}

function repairChangedSheets(before: Project, after: Project): Project {
  if (after.sheets === before.sheets) return after;
  const sheets = after.sheets.map((sheet) => {
    const previousSheet = findSheet(before, sheet.id);
    return sheet === previousSheet ? sheet : repairRoutes(sheet, previousSheet);
  });
  return { ...after, sheets };
}

/** Holds one open project. Its history ends with the store. */
export function createEditorStore(initialProject: Project, dependencies: EditorDependencies): EditorStore {
  const { entitlement, notifications, projects, createId } = dependencies;
  const [firstSheet] = initialProject.sheets;
  if (!firstSheet) throw new Error(`Project ${initialProject.id} has no sheets.`);

  return createStore<EditorState>()((set, get) => {
    function commitChange(changedProject: Project, history: History, activeSheetId: string) {
      const project = { ...changedProject, updatedAt: new Date().toISOString() };
      // The save is scheduled first, so an error in a subscriber cannot lose the edit.
      projects.getState().scheduleSave(project);
      set({ project, history, activeSheetId });
    }

    function applyHistoryStep(getTransition: typeof undoEdit) {
      const { project, history, activeSheetId } = get();
      const transition = getTransition(history, project);
      if (!transition || !entitlement.getState().requireAccess(() => applyHistoryStep(getTransition))) return;
      const changedSheetId = getChangedSheetId(project, transition.project, transition.sheetId ?? activeSheetId);
      commitChange(transition.project, transition.history, changedSheetId);
    }

    return {
      project: initialProject,
      activeSheetId: firstSheet.id,
      history: EMPTY_HISTORY,

      applyEdit(op, runCommand, onApplied) {
        const { project: before, history, activeSheetId, applyEdit } = get();
        if (!entitlement.getState().requireAccess(() => applyEdit(op, runCommand, onApplied))) return false;

        const result = runCommand(before, { sheetId: activeSheetId, createId, timestamp: new Date().toISOString() });
        if (!result.ok) {
          notifications.getState().showToast({ message: EDIT_ERROR_MESSAGES[result.errorCode], tone: "warning" });
          return false;
        }
        if (result.project !== before) {
          const after = repairChangedSheets(before, result.project);
          const sheetId = after.sheets === before.sheets ? undefined : activeSheetId;
          const nextHistory = recordEdit(history, { op, before, after, sheetId });
          commitChange(after, nextHistory, getRemainingSheetId(before, after, activeSheetId));
        }
        onApplied?.(result);
        return true;
      },

      undo: () => applyHistoryStep(undoEdit),
      redo: () => applyHistoryStep(redoEdit),

      selectSheet(sheetId) {
        if (findSheet(get().project, sheetId)) set({ activeSheetId: sheetId });
      },
    };
  });
}
