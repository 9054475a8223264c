import { attempt } from "es-toolkit";
import type { Project } from "@/project/types";

const SAVE_DELAY_MILLISECONDS = 1000;
const MAX_RETRY_DELAY_MILLISECONDS = 30_000;

interface AutosaveOptions {
  /** Throws when the write fails. */
  readonly saveProject: (project: Project) => void;
  /** `isRetry` is true when the backoff timer, not an edit or a flush, started the attempt. */
  readonly onSaved: (project: Project, isRetry: boolean) => void;
  readonly onFailed: (project: Project, isRetry: boolean) => void;
}

interface PendingSave {
  readonly project: Project;
  readonly timer: ReturnType<typeof setTimeout>;
}

/** Debounces saves per project, and keeps each unsaved project in memory until a write succeeds. */
export function createAutosave({ saveProject, onSaved, onFailed }: AutosaveOptions) {
  const pendingSaves = new Map<string, PendingSave>();

  function cancelSave(projectId: string): void {
    clearTimeout(pendingSaves.get(projectId)?.timer);
    pendingSaves.delete(projectId);
  }

  function startTimer(project: Project, delay: number, failureCount: number): void {
    cancelSave(project.id);
    pendingSaves.set(project.id, { project, timer: setTimeout(() => attemptSave(project, failureCount), delay) });
  }

  function attemptSave(project: Project, failureCount: number): void {
    const [error] = attempt(() => saveProject(project));
    if (error === null) {
      cancelSave(project.id);
      onSaved(project, failureCount > 0);
      return;
    }
    const retryDelay = Math.min(SAVE_DELAY_MILLISECONDS * 2 ** failureCount, MAX_RETRY_DELAY_MILLISECONDS);
    startTimer(project, retryDelay, failureCount + 1);
    onFailed(project, failureCount > 0);
  }

  return {
    scheduleSave: (project: Project) => startTimer(project, SAVE_DELAY_MILLISECONDS, 0),
    /** Attempts every pending save before it returns. */
    flushSaves: () => Array.from(pendingSaves.values()).forEach(({ project }) => attemptSave(project, 0)),
    getUnsavedProject: (projectId: string) => pendingSaves.get(projectId)?.project,
    cancelSave,
  };
}
