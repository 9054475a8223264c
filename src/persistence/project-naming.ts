import type { CreationContext } from "@/project/create-project";
import { MAX_PROJECT_NAME_LENGTH } from "@/project/limits";
import type { Project } from "@/project/types";

const COPY_SUFFIX_PATTERN = / copy(?: \d+)?$/;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Returns `name`, or the first of "name copy", "name copy 2" and so on that is not in `usedNames`. */
function getUnusedName(name: string, usedNames: ReadonlySet<string>): string {
  const baseName = name.replace(COPY_SUFFIX_PATTERN, "");
  let candidate = name;
  for (let copyNumber = 1; usedNames.has(candidate); copyNumber++) {
    const suffix = copyNumber === 1 ? " copy" : ` copy ${copyNumber}`;
    const truncatedName = baseName.slice(0, MAX_PROJECT_NAME_LENGTH - suffix.length);
    candidate = truncatedName.replace(TRAILING_HIGH_SURROGATE_PATTERN, "").trimEnd() + suffix;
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

/** A job name that still equals the project name follows it. */
export function renameProject(project: Project, name: string, timestamp: string): Project {
  const { titleBlock } = project;
  const jobName = titleBlock.jobName === project.name ? name : titleBlock.jobName;
  return { ...project, name, titleBlock: { ...titleBlock, jobName }, updatedAt: timestamp };
}
