import { formatISO } from "date-fns/formatISO";
import type { Convention, Paper, Project, Sheet } from "./types";

export interface NewProjectFields extends Paper {
  readonly name: string;
  readonly convention: Convention;
}

export interface CreationContext {
  readonly createId: () => string;
  /** The current time in ISO 8601 format. */
  readonly timestamp: string;
}

export function createSheet({ createId, timestamp }: CreationContext): Sheet {
  return { id: createId(), title: "", createdAt: timestamp, symbols: [], connections: [] };
}

/** Formats the local calendar date as yyyy-MM-dd. */
export function formatCalendarDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}

export function createProject(fields: NewProjectFields, context: CreationContext): Project {
  const { name, convention, paperSize, orientation } = fields;
  const date = formatCalendarDate(new Date(context.timestamp));
  return {
    id: context.createId(),
    name,
    convention,
    paperSize,
    orientation,
    titleBlock: { jobName: name, jobNumber: "", customer: "", drawnBy: "", date, revision: "" },
    designatorCounters: {},
    createdAt: context.timestamp,
    updatedAt: context.timestamp,
    sheets: [createSheet(context)],
  };
}
