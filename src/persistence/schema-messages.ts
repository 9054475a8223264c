import { lowerCase, upperFirst } from "es-toolkit";
import type { z } from "zod";
import { truncateText } from "./truncate-text";

const MAX_QUOTED_LENGTH = 60;

const ITEM_NAMES = new Map<PropertyKey, string>([
  ["sheets", "sheet"],
  ["symbols", "symbol"],
  ["connections", "line"],
  ["bends", "bend"],
]);

const TYPE_MESSAGES: Partial<Record<string, string>> = {
  number: "Use a number.",
  string: "Use text in quotes.",
  boolean: "Use true or false.",
  array: "Use a list in square brackets.",
  object: "Use fields in curly brackets.",
  record: "Use fields in curly brackets.",
};

/** Limits text from a file, which can have any length, to what fits in a message. */
export function truncateFileText(text: string): string {
  const quotedText = truncateText(text, MAX_QUOTED_LENGTH);
  return quotedText === text ? text : `${quotedText}…`;
}

/** Supplies the message of each check that declares none. */
export function getDefaultIssueMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return "This value is missing.";
  if (issue.code === "invalid_value") return `Use one of ${issue.values.join(", ")}.`;
  if (issue.code === "invalid_key" && issue.issues[0]) return issue.issues[0].message;
  const typeMessage = issue.code === "invalid_type" ? TYPE_MESSAGES[issue.expected] : undefined;
  return typeMessage ?? "This value isn't valid.";
}

/** "jobNumber" reads "job number". A designator prefix, such as "MF", keeps its case. */
function formatKey(key: string): string {
  return truncateFileText(key === key.toUpperCase() ? key : lowerCase(key));
}

/** Prefixes the message with its location: the path sheets.0.symbols.2.note reads "Sheet 1, symbol 3, note". */
export function formatFirstIssue({ issues: [issue] }: z.ZodError): string {
  if (!issue) throw new Error("The ZodError has no issues.");
  const { path, message } = issue;
  const locations = path.flatMap((key, index) => {
    if (typeof key !== "string") return [];
    const nextKey = path[index + 1];
    if (typeof nextKey === "number") return `${ITEM_NAMES.get(key) ?? key} ${nextKey + 1}`;
    return formatKey(key);
  });
  return locations.length === 0 ? message : `${upperFirst(locations.join(", "))}: ${message}`;
}
