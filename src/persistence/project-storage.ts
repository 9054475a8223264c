import { attempt } from "es-toolkit";
import type { Project } from "@/project/types";
import { createAutosave } from "./autosave";
import { cacheSheetTexts } from "./project-file";
import { createProjectIndex } from "./project-index";
import { createProjectRepository, type LoadOptions, type LoadResult } from "./project-repository";
import type { ProjectSummary } from "./project-summary";
import type { FileStore, KeyValueStore } from "./storage-types";
import { createThumbnailRepository } from "./thumbnail";

export interface StorageBackends {
  readonly keyValueStore: KeyValueStore;
  readonly projectFiles: FileStore;
  readonly thumbnailFiles: FileStore;
}

interface StorageListeners {
  /** Receives the summaries, most recently edited first. */
  readonly onSummariesChange: (summaries: readonly ProjectSummary[]) => void;
  readonly onSaved: (projectId: string) => void;
  readonly onSaveFailed: (projectId: string, isRetry: boolean) => void;
}

/** Keeps the project files, the unsaved edits, the index and the thumbnails consistent with each other. */
export function createProjectStorage(backends: StorageBackends, listeners: StorageListeners) {
  const repository = createProjectRepository(backends.projectFiles);
  const { writeThumbnail, readThumbnail, deleteThumbnail } = createThumbnailRepository(backends.thumbnailFiles);
  const { keyValueStore } = backends;
  const index = createProjectIndex({
    repository,
    keyValueStore,
    writeThumbnail,
    onChange: listeners.onSummariesChange,
  });
  // Indexing draws a thumbnail, so it waits for a flush and never delays an autosave.
  const unindexedProjects = new Map<string, Project>();

  function indexSavedProjects(): void {
    unindexedProjects.forEach((project) => index.recordSavedProject(project));
    unindexedProjects.clear();
  }

  const autosave = createAutosave({
    saveProject: repository.saveProject,
    onSaved(project, isRetry) {
      unindexedProjects.set(project.id, project);
      // A retry can succeed after the user has left the project, and then no flush follows.
      if (isRetry) indexSavedProjects();
      listeners.onSaved(project.id);
    },
    onFailed(project, isRetry) {
      unindexedProjects.delete(project.id);
      if (!isRetry) index.recordUnsavedProject(project);
      listeners.onSaveFailed(project.id, isRetry);
    },
  });

  function flushSaves(): void {
    autosave.flushSaves();
    indexSavedProjects();
  }

  /** Unsaved edits take precedence over the files. `isRecovered` is reported once per damaged save. */
  function loadProject(projectId: string, options?: LoadOptions): LoadResult {
    const unsavedProject = autosave.getUnsavedProject(projectId);
    if (unsavedProject) return { status: "loaded", project: unsavedProject, isRecovered: false };

    const result = repository.loadProject(projectId, options);
    unindexedProjects.delete(projectId);
    if (result.status !== "loaded") {
      index.recordLoadFailure(projectId, result);
      return result;
    }
    if (result.isRecovered) attempt(() => repository.quarantineDamagedSlot(projectId));
    index.recordSavedProject(result.project);
    void cacheSheetTexts(result.project);
    return result;
  }

  /** Throws, with nothing changed, when the files cannot be deleted. */
  function deleteProject(projectId: string): void {
    repository.deleteProject(projectId);
    autosave.cancelSave(projectId);
    unindexedProjects.delete(projectId);
    deleteThumbnail(projectId);
    index.removeProject(projectId);
  }

  const { loadIndex } = index;
  const { scheduleSave } = autosave;
  return { loadIndex, loadProject, scheduleSave, flushSaves, deleteProject, readThumbnail };
}
