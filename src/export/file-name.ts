import sanitizeFileName from "sanitize-filename";
import type { Project } from "@/project/types";
import { normalizeSpaces } from "@/text/wrap-text";

const FALLBACK_STEM = "Schematic";

/** Leaves room for a suffix within the 255-byte limit of both platforms. */
const MAX_STEM_BYTE_LENGTH = 220;

/** Reserved by a file system, or by the file URIs that the native modules parse. */
const RESERVED_CHARACTERS = /[:*?"<>|#%[\]{}^`]/g;

/** Windows reserves these names before any dot, as in "Aux. pump", and sanitize-filename would drop the whole name. */
const DEVICE_NAME_WITH_DOTS = /^(con|prn|aux|nul|com\d|lpt\d)\.[. ]*/i;

/** Returns "<job number> <project name>.<extension>", valid on iOS, Android and Windows. */
export function getExportFileName(project: Pick<Project, "name" | "titleBlock">, extension: string): string {
  const title = normalizeSpaces(`${project.titleBlock.jobNumber} ${project.name}`)
    .replace(/\p{Bidi_Control}/gu, "")
    .replace(/[\\/]/g, "-")
    .replace(RESERVED_CHARACTERS, " ")
    .replace(/\s+/g, " ")
    .replace(/^[ .]+/, "")
    .replace(DEVICE_NAME_WITH_DOTS, "$1 ")
    .trimEnd();
  const stem = sanitizeFileName(truncateToByteLength(title, MAX_STEM_BYTE_LENGTH));
  return `${stem || FALLBACK_STEM}.${extension}`;
}

function truncateToByteLength(text: string, maxByteLength: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxByteLength));
  return text.slice(0, read);
}

/** Inserts a space and `suffix` before the extension. */
export function addFileNameSuffix(fileName: string, suffix: string): string {
  return fileName.replace(/(\.[^.]*)?$/, (extension) => ` ${suffix}${extension}`);
}

/** Adds "(2)", "(3)" and so on until the name differs from all of `existingNames`. */
export function getUnusedFileName(fileName: string, existingNames: readonly string[]): string {
  const usedNames = new Set(existingNames.map(normalizeFileName));
  let candidate = fileName;
  for (let copyNumber = 2; usedNames.has(normalizeFileName(candidate)); copyNumber++) {
    candidate = addFileNameSuffix(fileName, `(${copyNumber})`);
  }
  return candidate;
}

/** iOS lists names in decomposed Unicode, and shared storage ignores case. */
function normalizeFileName(fileName: string): string {
  return fileName.normalize().toLowerCase();
}
