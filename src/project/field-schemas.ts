import { z } from "zod";
import {
  MAX_JOB_NUMBER_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  MAX_REVISION_LENGTH,
  MAX_TITLE_TEXT_LENGTH,
} from "./limits";
import { CONVENTIONS, ORIENTATIONS, PAPER_SIZES } from "./types";

// Forms and the project file validate with these schemas. Users read the messages.

function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export const projectNameSchema = createTextSchema(MAX_PROJECT_NAME_LENGTH).min(1, "Enter a name.");

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const sheetTitleSchema = createTextSchema(MAX_TITLE_TEXT_LENGTH);

export const conventionSchema = z.enum(CONVENTIONS);

export const paperSchema = z.object({ paperSize: z.enum(PAPER_SIZES), orientation: z.enum(ORIENTATIONS) });

export const titleBlockSchema = z.object({
  jobName: createTextSchema(MAX_TITLE_TEXT_LENGTH),
  jobNumber: createTextSchema(MAX_JOB_NUMBER_LENGTH),
  customer: createTextSchema(MAX_TITLE_TEXT_LENGTH),
  drawnBy: createTextSchema(MAX_TITLE_TEXT_LENGTH),
  date: z.iso.date("Use a date in the form 2027-01-31."),
  revision: createTextSchema(MAX_REVISION_LENGTH),
});
