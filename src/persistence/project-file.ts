import { z } from "zod";
import { parseDesignator } from "@/project/designators";
import type { Project, Sheet } from "@/project/types";
import { parseJson } from "./parse-json";
import { findIntegrityViolation } from "./project-integrity";
import { projectSchema } from "./project-schema";
import { formatIssue, getDefaultIssueMessage } from "./schema-messages";

const SCHEMA_VERSION = 1;

export interface ProjectFileFailure {
  readonly ok: false;
  readonly errorCode: "invalid" | "newerVersion";
  /** The cause, as a sentence that users read. */
  readonly reason: string;
}

export interface ProjectFileContents {
  readonly ok: true;
  readonly project: Project;
  readonly sequenceNumber: number;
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

/** Parses and validates the text of a project file. It neither checks stored routes nor adds missing ones. */
export function parseProjectFile(text: string): ProjectFileContents | ProjectFileFailure {
  // trim() also removes a byte-order mark, which JSON.parse rejects.
  const document = parseJson(text.trim());
  if (document === undefined && text.includes('"schemaVersion"'))
    return rejectFile("The file is incomplete or damaged.");
  if (newerVersionSchema.safeParse(document).success) {
    const reason = "It was saved by a newer version of Portline. Update the app to open it.";
    return { ok: false, errorCode: "newerVersion", reason };
  }

  const envelope = envelopeSchema.safeParse(document);
  if (!envelope.success) return rejectFile("The file isn't a Portline project.");
  const result = projectSchema.safeParse(envelope.data.project, { error: getDefaultIssueMessage });
  if (!result.success) return rejectFile(result.error.issues.slice(0, 1).map(formatIssue).join());
  const violation = findIntegrityViolation(result.data);
  if (violation) return rejectFile(violation);

  return { ok: true, project: raiseDesignatorCounters(result.data), sequenceNumber: envelope.data.sequenceNumber };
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

const sheetTextCache = new WeakMap<Sheet, string>();

function serializeSheet(sheet: Sheet): string {
  const text = sheetTextCache.get(sheet) ?? stringifyAsAscii(sheet);
  sheetTextCache.set(sheet, text);
  return text;
}

/** Returns ASCII JSON. Sheets are cached by identity, so a save serializes only those that changed. */
export function serializeProjectFile({ sheets, ...properties }: Project, sequenceNumber?: number): string {
  const envelope = { schemaVersion: SCHEMA_VERSION, sequenceNumber, project: properties };
  const unclosedEnvelope = stringifyAsAscii(envelope).slice(0, -"}}".length);
  return `${unclosedEnvelope},"sheets":[${sheets.map(serializeSheet).join(",")}]}}`;
}
