import { attemptAsync, omit } from "es-toolkit";
import { AppState } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { LoadOptions, LoadResult } from "@/persistence/project-repository";
import { createProjectStorage, type StorageBackends } from "@/persistence/project-storage";
import type { ProjectSummary } from "@/persistence/project-summary";
import type { Thumbnail } from "@/persistence/thumbnail";
import type { Project } from "@/project/types";
import { createProjectActions, type ProjectActionDependencies, type ProjectActions } from "./project-actions";
import { createRecoveryDialog, SAVE_FAILURE_MESSAGE } from "./storage-messages";

type SaveStatus = "pending" | "failed";

interface ProjectsState extends ProjectActions {
  /** While the index is rebuilt, the status is "loading" and `summaries` grows. */
  readonly listStatus: "loading" | "ready" | "failed";
  /** Most recently edited first. */
  readonly summaries: readonly ProjectSummary[];
  /** By project id. A saved project has no entry. */
  readonly saveStatuses: Readonly<Record<string, SaveStatus>>;
  readonly isImporting: boolean;
  /** Loads the list and saves whenever the app leaves the foreground. Returns a function that unsubscribes. */
  readonly startPersistence: () => () => void;
  readonly loadList: () => Promise<void>;
  /** Tells the user when it falls back to an earlier save. */
  readonly loadProject: (projectId: string, options?: LoadOptions) => LoadResult;
  readonly readThumbnail: (projectId: string) => Thumbnail | undefined;
  readonly scheduleSave: (project: Project) => void;
  /** Synchronous: afterwards no save is "pending". */
  readonly flushSaves: () => void;
}

type ProjectsStore = StoreApi<ProjectsState>;

export function createProjectsStore(
  dependencies: ProjectActionDependencies & { services: StorageBackends },
): ProjectsStore {
  const { showToast, showDialog } = dependencies.notifications.getState();

  return createStore<ProjectsState>()((set, get) => {
    function setSaveStatus(projectId: string, status: SaveStatus | undefined): void {
      const { saveStatuses } = get();
      if (saveStatuses[projectId] === status) return;
      set({ saveStatuses: status ? { ...saveStatuses, [projectId]: status } : omit(saveStatuses, [projectId]) });
    }

    const storage = createProjectStorage(dependencies.services, {
      onSummariesChange: (summaries) => set({ summaries }),
      onSaved(projectId) {
        if (get().saveStatuses[projectId] === "failed")
          showToast({ message: "Your changes are saved", tone: "success" });
        setSaveStatus(projectId, undefined);
      },
      onSaveFailed(projectId, isRetry) {
        if (!isRetry) showToast({ message: SAVE_FAILURE_MESSAGE, tone: "error" });
        setSaveStatus(projectId, "failed");
      },
    });

    function scheduleSave(project: Project): void {
      storage.scheduleSave(project);
      setSaveStatus(project.id, get().saveStatuses[project.id] ?? "pending");
    }

    function loadProject(projectId: string, options?: LoadOptions): LoadResult {
      const result = storage.loadProject(projectId, options);
      if (result.status === "loaded" && result.isRecovered) showDialog(createRecoveryDialog(result.project));
      return result;
    }

    const actions = createProjectActions(dependencies, {
      loadProject,
      saveProject(project) {
        scheduleSave(project);
        storage.flushSaves();
        return get().saveStatuses[project.id] === undefined;
      },
      removeProject(projectId) {
        storage.deleteProject(projectId);
        setSaveStatus(projectId, undefined);
      },
      getProjectNames: () => get().summaries.flatMap((summary) => summary.details?.name ?? []),
      setImporting: (isImporting) => set({ isImporting }),
    });

    return {
      ...actions,
      listStatus: "loading",
      summaries: [],
      saveStatuses: {},
      isImporting: false,
      loadProject,
      readThumbnail: storage.readThumbnail,
      scheduleSave,
      flushSaves: storage.flushSaves,

      startPersistence() {
        void get().loadList();
        // The iOS app switcher can end the app while it is "inactive", and Android stops timers in the background.
        const subscription = AppState.addEventListener("change", (appState) => {
          if (appState !== "active") storage.flushSaves();
        });
        return () => subscription.remove();
      },

      async loadList() {
        set({ listStatus: "loading" });
        const [error] = await attemptAsync(storage.loadIndex);
        set({ listStatus: error === null ? "ready" : "failed" });
      },
    };
  });
}
