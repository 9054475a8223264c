import type { CreationContext } from "@/project/create-project";
import { MAX_PROJECT_NAME_LENGTH } from "@/project/limits";
import type { Project } from "@/project/types";
import { truncateText } from "./truncate-text";

function removeCopySuffix(name: string): string {
  return name.replace(/ copy(?: \d+)?$/, "");
}

/** Returns `name`, or the first of "name copy", "name copy 2" and so on that is not in `usedNames`. */
function getUnusedName(name: string, usedNames: ReadonlySet<string>): string {
  const baseName = removeCopySuffix(name);
  let candidate = name;
  for (let copyNumber = 1; usedNames.has(candidate); copyNumber++) {
    const suffix = copyNumber === 1 ? " copy" : ` copy ${copyNumber}`;
    candidate = truncateText(baseName, MAX_PROJECT_NAME_LENGTH - suffix.length).trimEnd() + suffix;
  }
  return candidate;
}

/** Returns an independent project with the same drawing. Only the project id must differ; the others are local to it. */
export function copyProject(project: Project, usedNames: readonly string[], context: CreationContext): Project {
  return {
    ...project,
    id: context.createId(),
    name: getUnusedName(project.name, new Set(usedNames)),
    createdAt: context.timestamp,
    updatedAt: context.timestamp,
  };
}

/** Also replaces a job name that still equals the name of the project, or of the original that it was copied from. */
export function renameProject(project: Project, name: string, timestamp: string): Project {
  const { titleBlock } = project;
  const hasDefaultJobName = [project.name, removeCopySuffix(project.name)].includes(titleBlock.jobName);
  const jobName = hasDefaultJobName ? name : titleBlock.jobName;
  return { ...project, name, titleBlock: { ...titleBlock, jobName }, updatedAt: timestamp };
}
