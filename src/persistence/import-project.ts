import { formatLimit } from "@/project/limit-messages";
import type { Sheet } from "@/project/types";
import { repairRoutes } from "@/routing/repair-routes";
import {
  hasSchemaVersionKey,
  parseProjectFile,
  type ProjectFileFailure,
  type ProjectFileResult,
  rejectFile,
} from "./project-file";
import { processInTimeSlices } from "./time-slices";

const MAX_IMPORT_MEGABYTES = 50;
const BYTES_PER_MEGABYTE = 1024 * 1024;
/** Far below the largest designator that the schema accepts, so that later edits cannot produce an invalid file. */
const MAX_IMPORTED_DESIGNATOR_NUMBER = 999_999;

export function findImportSizeFailure(byteCount: number): ProjectFileFailure | undefined {
  if (byteCount <= MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) return undefined;
  return rejectFile(`The file is larger than the ${MAX_IMPORT_MEGABYTES} MB limit.`);
}

/** Read as UTF-8, UTF-16 has a NUL beside each letter, and an accented letter in Windows-1252 becomes U+FFFD. */
function hasWrongEncoding(text: string): boolean {
  return (text.includes("\0") || text.includes("\uFFFD")) && hasSchemaVersionKey(text.replaceAll("\0", ""));
}

/** Validates a file from outside the app and repairs its routes. The caller must replace `project.id` before saving. */
export async function parseImportedProject(text: string): Promise<ProjectFileResult> {
  if (text.trim() === "") return rejectFile("The file is empty. Download it again, or ask for another copy.");
  if (hasWrongEncoding(text)) return rejectFile("The file is damaged or isn't saved as UTF-8 text.");
  const result = findImportSizeFailure(text.length) ?? parseProjectFile(text);
  if (!result.ok) return result;
  const { project } = result;
  if (Object.values(project.designatorCounters).some((counter) => counter > MAX_IMPORTED_DESIGNATOR_NUMBER)) {
    return rejectFile(`Designator numbers can go up to ${formatLimit(MAX_IMPORTED_DESIGNATOR_NUMBER)}.`);
  }

  const sheets: Sheet[] = [];
  await processInTimeSlices(project.sheets, (sheet) => sheets.push(repairRoutes(sheet)));
  return { ok: true, project: { ...project, sheets } };
}
