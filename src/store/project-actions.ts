import { attempt, attemptAsync } from "es-toolkit";
import { getExportFileName } from "@/export/file-name";
import { findImportSizeFailure, parseImportedProject } from "@/persistence/import-project";
import { type ProjectFileResult, rejectFile, serializeProjectFile } from "@/persistence/project-file";
import { copyProject, renameProject } from "@/persistence/project-naming";
import type { LoadResult } from "@/persistence/project-repository";
import type { CreationContext } from "@/project/create-project";
import type { Project } from "@/project/types";
import type { Services } from "@/services/services";
import type { EntitlementStore } from "./entitlement-store";
import type { NotificationStore } from "./notification-store";
import { LOAD_FAILURE_MESSAGES } from "./storage-messages";
import { runWithAccess } from "./run-with-access";

/** Without access, each action opens the Paywall and runs after a completed purchase. Each reports its own failures. */
export interface ProjectActions {
  readonly addProject: (
    buildProject: (context: CreationContext) => Project,
    onAdded: (project: Project) => void,
  ) => void;
  /** `name` has passed `projectNameSchema`. */
  readonly renameProject: (projectId: string, name: string) => void;
  readonly duplicateProject: (projectId: string) => void;
  readonly deleteProject: (projectId: string) => void;
  readonly shareProject: (projectId: string) => void;
  readonly importProject: () => void;
}

export interface ProjectActionDependencies {
  readonly services: Pick<Services, "createId" | "pickFile" | "writeExportFile" | "shareFile">;
  readonly entitlement: EntitlementStore;
  readonly notifications: NotificationStore;
}

interface ProjectCollection {
  readonly loadProject: (projectId: string) => LoadResult;
  /** Returns false when the write failed. The user has then been told, and the save is retried. */
  readonly saveProject: (project: Project) => boolean;
  /** Throws when the files cannot be deleted. */
  readonly removeProject: (projectId: string) => void;
  readonly getProjectNames: () => string[];
  readonly setImporting: (isImporting: boolean) => void;
}

export function createProjectActions(
  dependencies: ProjectActionDependencies,
  collection: ProjectCollection,
): ProjectActions {
  const { services, entitlement, notifications } = dependencies;
  const { showToast, showDialog } = notifications.getState();
  const createContext = (): CreationContext => ({ createId: services.createId, timestamp: new Date().toISOString() });

  function guardAccess<Parameters extends unknown[]>(action: (...parameters: Parameters) => unknown) {
    return (...parameters: Parameters) => runWithAccess(entitlement, () => void action(...parameters));
  }

  function showErrorDialog(content: { title: string; message: string }): void {
    showDialog({ ...content, tone: "error", actions: [{ label: "OK" }] });
  }

  function loadOrReport(projectId: string): Project | undefined {
    const result = collection.loadProject(projectId);
    if (result.status === "loaded") return result.project;
    showErrorDialog(LOAD_FAILURE_MESSAGES[result.status]);
    return undefined;
  }

  function saveCopy(project: Project, toastPrefix: string): void {
    const copy = copyProject(project, collection.getProjectNames(), createContext());
    if (collection.saveProject(copy)) showToast({ message: `${toastPrefix} “${copy.name}”`, tone: "success" });
  }

  /** Resolves to undefined when the user cancels. */
  async function readPickedProject(): Promise<ProjectFileResult | undefined> {
    // This also disables the button, as a second picker request would reject.
    collection.setImporting(true);
    try {
      const file = await services.pickFile();
      if (!file) return undefined;
      return findImportSizeFailure(file.size) ?? (await parseImportedProject(await file.readText()));
    } catch {
      return rejectFile("The file couldn't be read. Check that it's a Portline project and is saved on this device.");
    } finally {
      collection.setImporting(false);
    }
  }

  return {
    addProject: guardAccess((buildProject, onAdded) => {
      const project = buildProject(createContext());
      collection.saveProject(project);
      onAdded(project);
    }),

    renameProject: guardAccess((projectId, name) => {
      const project = loadOrReport(projectId);
      if (project && project.name !== name)
        collection.saveProject(renameProject(project, name, createContext().timestamp));
    }),

    duplicateProject: guardAccess((projectId) => {
      const project = loadOrReport(projectId);
      if (project) saveCopy(project, "Created");
    }),

    deleteProject: guardAccess((projectId) => {
      const [error] = attempt(() => collection.removeProject(projectId));
      if (error === null) showToast({ message: "Project deleted", tone: "info" });
      else showToast({ message: "Couldn't delete the project. Try again.", tone: "error" });
    }),

    shareProject: guardAccess(async (projectId) => {
      const project = loadOrReport(projectId);
      if (!project) return;
      const [error] = await attemptAsync(async () => {
        const uri = await services.writeExportFile(getExportFileName(project, "json"), serializeProjectFile(project));
        await services.shareFile(uri, "json");
      });
      if (error !== null) showToast({ message: "Couldn't share the project. Try again.", tone: "error" });
    }),

    importProject: guardAccess(async () => {
      const result = await readPickedProject();
      if (result?.ok) saveCopy(result.project, "Imported");
      else if (result) showErrorDialog({ title: "Couldn't import this file", message: result.reason });
    }),
  };
}
