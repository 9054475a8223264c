import { deburr } from "es-toolkit";
import type { ProjectSummary } from "@/persistence/project-summary";

/** Ignoring these lets "j2041" find "J-2041", and a straight quote find the curly one that iOS types. */
const SEPARATOR_PATTERN = /[\s\-–—_.,/#'‘’"“”]/g;

function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replace(SEPARATOR_PATTERN, "");
}

const searchTextCache = new WeakMap<ProjectSummary, string>();

function getSearchText(summary: ProjectSummary): string {
  if (!summary.details) return "";
  const { name, jobName, jobNumber, customer } = summary.details;
  const text = searchTextCache.get(summary) ?? [name, jobName, jobNumber, customer].map(normalizeText).join("\n");
  searchTextCache.set(summary, text);
  return text;
}

/** Keeps, in order, the projects whose name, job or customer contain every word of `query`. */
export function searchProjects(summaries: readonly ProjectSummary[], query: string): ProjectSummary[] {
  const terms = query.split(/\s+/).map(normalizeText).filter(Boolean);
  return summaries.filter((summary) => terms.every((term) => getSearchText(summary).includes(term)));
}
