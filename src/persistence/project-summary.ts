import { z } from "zod";
import type { Project } from "@/project/types";

export const projectSummarySchema = z.object({
  id: z.string(),
  status: z.enum(["readable", "unreadable", "newerVersion"]),
  /** Absent when this installation has never been able to read the project. */
  details: z
    .object({
      name: z.string(),
      jobName: z.string(),
      jobNumber: z.string(),
      customer: z.string(),
      sheetCount: z.int().positive(),
      updatedAt: z.iso.datetime({ offset: true }),
    })
    .optional(),
  /** Identifies the files that this summary and the thumbnail describe. When absent, the next start reads the project. */
  fingerprint: z.string().optional(),
});

/** What the Projects list knows about a project without reading its files. */
export type ProjectSummary = Readonly<z.infer<typeof projectSummarySchema>>;

export function summarizeProject({ id, name, titleBlock, sheets, updatedAt }: Project): ProjectSummary {
  const { jobName, jobNumber, customer } = titleBlock;
  return {
    id,
    status: "readable",
    details: { name, jobName, jobNumber, customer, sheetCount: sheets.length, updatedAt },
  };
}

export function sortByLastEdit(summaries: readonly ProjectSummary[]): ProjectSummary[] {
  return summaries
    .map((summary) => ({ summary, editTime: summary.details ? Date.parse(summary.details.updatedAt) : 0 }))
    .sort((first, second) => second.editTime - first.editTime)
    .map(({ summary }) => summary);
}
