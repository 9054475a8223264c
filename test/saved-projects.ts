import { parseProjectFile, serializeProjectFile } from "@/persistence/project-file";
import { createProjectRepository } from "@/persistence/project-repository";
import type { Project } from "@/project/types";
import type { StorageServices } from "@/services/storage-services";

type ProjectServices = Pick<StorageServices, "projectFiles">;

/** Writes project files only. The app indexes them on start, and routes connections that have no route on load. */
export function saveProjects<Services extends ProjectServices>(services: Services, projects: readonly Project[]) {
  const repository = createProjectRepository(services.projectFiles);
  for (const project of projects) {
    // A builder can produce a project that the app would list as unreadable.
    const file = parseProjectFile(serializeProjectFile(project));
    if (!file.ok) throw new Error(`Project "${project.name}" is invalid. ${file.reason}`);
    repository.loadProject(project.id);
    repository.saveProject(project);
  }
  return services;
}

/** Returns the latest valid save of each project, read from the files. */
export function readSavedProjects({ projectFiles }: ProjectServices): Project[] {
  const repository = createProjectRepository(projectFiles);
  return repository.listProjectIds().flatMap((projectId) => {
    const result = repository.loadProject(projectId);
    return result.status === "loaded" ? result.project : [];
  });
}
