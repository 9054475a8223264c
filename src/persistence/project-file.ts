import { delay } from "es-toolkit";
import { z } from "zod";
import { parseDesignator } from "@/project/designators";
import type { Project, Sheet } from "@/project/types";
import { parseJson } from "./parse-json";
import { findIntegrityViolation } from "./project-integrity";
import { projectSchema } from "./project-schema";
import { formatFirstIssue, getDefaultIssueMessage } from "./schema-messages";

const SCHEMA_VERSION = 1;

export interface ProjectFileFailure {
  readonly ok: false;
  readonly errorCode: "invalid" | "newerVersion";
  /** The cause, as a sentence that users read. */
  readonly reason: string;
}

export type ProjectFileResult = { readonly ok: true; readonly project: Project } | ProjectFileFailure;

interface Envelope {
  readonly ok: true;
  readonly sequenceNumber: number;
  /** Not yet validated. */
  readonly project: unknown;
}

const newerVersionSchema = z.object({ schemaVersion: z.int().gt(SCHEMA_VERSION) });

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  sequenceNumber: z.int().nonnegative().default(0),
  project: z.looseObject({}),
});

export function rejectFile(reason: string): ProjectFileFailure {
  return { ok: false, errorCode: "invalid", reason };
}

function raiseDesignatorCounters(project: Project): Project {
  const designatorCounters = { ...project.designatorCounters };
  for (const sheet of project.sheets) {
    for (const symbol of sheet.symbols) {
      const { prefix, number } = parseDesignator(symbol.designator);
      designatorCounters[prefix] = Math.max(designatorCounters[prefix] ?? 0, number);
    }
  }
  return { ...project, designatorCounters };
}

/** Distinguishes a project file, even a damaged one, from a file of another type. */
export function hasSchemaVersionKey(text: string): boolean {
  return text.includes('"schemaVersion"');
}

/** Succeeds when the file is complete JSON with a supported `schemaVersion`. */
export function parseEnvelope(text: string): Envelope | ProjectFileFailure {
  if (!hasSchemaVersionKey(text)) return rejectFile("The file isn't a Portline project.");
  // trim() also removes a byte-order mark, which JSON.parse rejects.
  const document = parseJson(text.trim());
  if (document === undefined) return rejectFile("The file is incomplete or damaged: it isn't valid JSON.");
  if (newerVersionSchema.safeParse(document).success) {
    const reason = "It was saved by a newer version of Portline. Update the app to open it.";
    return { ok: false, errorCode: "newerVersion", reason };
  }

  const envelope = envelopeSchema.safeParse(document, { error: getDefaultIssueMessage });
  return envelope.success
    ? { ok: true, ...envelope.data }
    : rejectFile(`The file isn't a Portline project. ${formatFirstIssue(envelope.error)}`);
}

/** Neither checks that stored routes obey the routing rules nor adds missing ones. */
export function validateProject(envelope: Envelope): ProjectFileResult {
  const result = projectSchema.safeParse(envelope.project, { error: getDefaultIssueMessage });
  if (!result.success) return rejectFile(formatFirstIssue(result.error));
  const violation = findIntegrityViolation(result.data);
  return violation ? rejectFile(violation) : { ok: true, project: raiseDesignatorCounters(result.data) };
}

export function parseProjectFile(text: string): ProjectFileResult {
  const envelope = parseEnvelope(text);
  return envelope.ok ? validateProject(envelope) : envelope;
}

/**
 * iOS fails to read a file that ends inside a multi-byte character. With ASCII output, a file that is cut at any
 * byte stays readable, so an interrupted write is never mistaken for an I/O error.
 */
function stringifyAsAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

let sheetTextCache = new WeakMap<Sheet, string>();

function serializeSheet(sheet: Sheet): string {
  const text = sheetTextCache.get(sheet) ?? stringifyAsAscii(sheet);
  sheetTextCache.set(sheet, text);
  return text;
}

/** Caches the text of one sheet per turn of the event loop, so that the first save is as fast as later ones. */
export async function cacheSheetTexts({ sheets }: Project): Promise<void> {
  for (const sheet of sheets) {
    await delay(0);
    serializeSheet(sheet);
  }
}

/**
 * Returns consecutive chunks of ASCII JSON. Each sheet is one chunk, cached by identity, so a save serializes only the
 * sheets that changed and never allocates the whole file, which can reach 10 MB.
 */
export function serializeProjectChunks({ sheets, ...properties }: Project, sequenceNumber?: number): string[] {
  const envelope = { schemaVersion: SCHEMA_VERSION, sequenceNumber, project: { ...properties, sheets: [] } };
  const closingChunk = "]}}";
  const openingChunk = stringifyAsAscii(envelope).slice(0, -closingChunk.length);
  const sheetChunks = sheets.flatMap((sheet) => [",", serializeSheet(sheet)]).slice(1);
  // The undo history keeps replaced sheets alive, and would otherwise keep their texts alive too.
  sheetTextCache = new WeakMap(sheets.map((sheet) => [sheet, serializeSheet(sheet)]));
  return [openingChunk, ...sheetChunks, closingChunk];
}

export function serializeProjectFile(project: Project, sequenceNumber?: number): string {
  return serializeProjectChunks(project, sequenceNumber).join("");
}
