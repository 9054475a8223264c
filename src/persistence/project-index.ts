import { attempt, attemptAsync } from "es-toolkit";
import { z } from "zod";
import type { Project } from "@/project/types";
import { parseJson } from "./parse-json";
import type { LoadFailure, ProjectRepository } from "./project-repository";
import { type ProjectSummary, projectSummarySchema, sortByLastEdit, summarizeProject } from "./project-summary";
import type { KeyValueStore } from "./storage-types";
import { processInTimeSlices } from "./time-slices";

export const PROJECT_INDEX_KEY = "projectIndex";

const indexSchema = z.array(projectSummarySchema).catch([]);

interface ProjectIndexOptions {
  readonly repository: ProjectRepository;
  readonly keyValueStore: KeyValueStore;
  /** Throws when the write fails. */
  readonly writeThumbnail: (project: Project) => void;
  /** Receives the summaries, most recently edited first. */
  readonly onChange: (summaries: readonly ProjectSummary[]) => void;
}

/** Caches a summary of each project. Cache errors are ignored, because `loadIndex` rebuilds it from the files. */
export function createProjectIndex({ repository, keyValueStore, writeThumbnail, onChange }: ProjectIndexOptions) {
  const summaries = new Map<string, ProjectSummary>();
  let isStoredIndexRead = false;

  function publishSummaries(): void {
    onChange(sortByLastEdit(Array.from(summaries.values())));
  }

  function commitSummaries(): void {
    publishSummaries();
    // An earlier write would replace the stored index with a partial one.
    if (!isStoredIndexRead) return;
    void attemptAsync(() => keyValueStore.setItem(PROJECT_INDEX_KEY, JSON.stringify(Array.from(summaries.values()))));
  }

  function isCurrent(summary: ProjectSummary | undefined): boolean {
    if (!summary?.fingerprint) return false;
    const [, fingerprint] = attempt(() => repository.getFingerprint(summary.id));
    return summary.fingerprint === fingerprint;
  }

  function indexSavedProject(project: Project): void {
    // The fingerprint is recorded last, so a current fingerprint implies a current thumbnail.
    const [, fingerprint] = attempt(() => {
      writeThumbnail(project);
      return repository.getFingerprint(project.id);
    });
    summaries.set(project.id, { ...summarizeProject(project), fingerprint: fingerprint ?? undefined });
  }

  /** Records no fingerprint, because an app update or the end of an I/O error can make the same files readable. */
  function indexLoadFailure(projectId: string, { status }: LoadFailure): void {
    if (status === "notFound") {
      summaries.delete(projectId);
      return;
    }
    const details = summaries.get(projectId)?.details;
    summaries.set(projectId, { id: projectId, status: status === "newerVersion" ? status : "unreadable", details });
  }

  function reindexProject(projectId: string): void {
    const result = repository.loadProject(projectId);
    if (result.status === "loaded") indexSavedProject(result.project);
    else indexLoadFailure(projectId, result);
  }

  /** Reads only the projects whose summary is missing or stale. Rejects when the directory cannot be listed. */
  async function loadIndex(): Promise<void> {
    const [, text] = await attemptAsync(() => keyValueStore.getItem(PROJECT_INDEX_KEY));
    const storedSummaries = new Map(indexSchema.parse(parseJson(text ?? "")).map((summary) => [summary.id, summary]));
    const staleIds: string[] = [];
    for (const projectId of repository.listProjectIds()) {
      if (summaries.has(projectId)) continue;
      const storedSummary = storedSummaries.get(projectId);
      if (storedSummary) summaries.set(projectId, storedSummary);
      if (!isCurrent(storedSummary)) staleIds.push(projectId);
    }
    isStoredIndexRead = true;

    await processInTimeSlices(
      staleIds,
      (projectId) => {
        // The user may have edited the project between two time slices.
        if (summaries.get(projectId) === storedSummaries.get(projectId)) reindexProject(projectId);
      },
      publishSummaries,
    );
    commitSummaries();
  }

  return {
    loadIndex,
    recordUnsavedProject(project: Project): void {
      summaries.set(project.id, summarizeProject(project));
      publishSummaries();
    },
    /** `project` must equal the latest save in its files. */
    recordSavedProject(project: Project): void {
      if (isCurrent(summaries.get(project.id))) return;
      indexSavedProject(project);
      commitSummaries();
    },
    recordLoadFailure(projectId: string, failure: LoadFailure): void {
      indexLoadFailure(projectId, failure);
      commitSummaries();
    },
    removeProject(projectId: string): void {
      summaries.delete(projectId);
      commitSummaries();
    },
  };
}
