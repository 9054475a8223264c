import { lowerCase, upperFirst } from "es-toolkit";
import type { z } from "zod";

const MAX_QUOTED_LENGTH = 60;

const ITEM_NAMES = new Map<PropertyKey, string>([
  ["sheets", "sheet"],
  ["symbols", "symbol"],
  ["connections", "line"],
  ["bends", "bend"],
]);

/** Limits text from a file, which can have any length, to what fits in a message. */
export function truncateFileText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

/** Supplies the message of each check that declares none. */
export function getDefaultIssueMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return "This value is missing.";
  if (issue.code === "invalid_value") return `Use one of ${issue.values.join(", ")}.`;
  if (issue.code === "invalid_type" && issue.expected === "number") return "Use a number.";
  if (issue.code === "invalid_type" && issue.expected === "string") return "Use text in quotes.";
  return "This value isn't valid.";
}

/** Prefixes the message with its location: the path sheets.0.symbols.2.note reads "Sheet 1, symbol 3, note". */
export function formatFirstIssue({ issues: [issue] }: z.ZodError): string {
  if (!issue) throw new Error("The ZodError has no issues.");
  const { path, message } = issue;
  const locations = path.flatMap((key, index) => {
    if (typeof key !== "string") return [];
    const nextKey = path[index + 1];
    if (typeof nextKey === "number") return `${ITEM_NAMES.get(key) ?? key} ${nextKey + 1}`;
    return lowerCase(truncateFileText(key));
  });
  return locations.length === 0 ? message : `${upperFirst(locations.join(", "))}: ${message}`;
}
