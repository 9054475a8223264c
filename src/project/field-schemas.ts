import { z } from "zod";
import { normalizeSpaces } from "@/text/wrap-text";
import {
  MAX_JOB_NUMBER_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  MAX_REVISION_LENGTH,
  MAX_TITLE_TEXT_LENGTH,
} from "./limits";
import { CONVENTIONS, ORIENTATIONS, PAPER_SIZES } from "./types";

// Forms and the project file validate with these schemas. Users read the messages.

/** Pasted text can hold zero-width spaces and direction marks, which are format characters. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}]/u;

function createLengthCheck(maxLength: number) {
  return z.maxLength(maxLength, `Use ${maxLength} characters or fewer.`);
}

function createSingleLineSchema(maxLength: number) {
  return z.string().overwrite(normalizeSpaces).check(createLengthCheck(maxLength));
}

export const projectNameSchema = createSingleLineSchema(MAX_PROJECT_NAME_LENGTH).regex(
  VISIBLE_CHARACTER_PATTERN,
  "Enter a name.",
);

export const noteSchema = z.string().trim().check(createLengthCheck(MAX_NOTE_LENGTH));

export const sheetTitleSchema = createSingleLineSchema(MAX_TITLE_TEXT_LENGTH);

export const conventionSchema = z.enum(CONVENTIONS);

export const paperSchema = z.object({ paperSize: z.enum(PAPER_SIZES), orientation: z.enum(ORIENTATIONS) });

export const titleBlockSchema = z.object({
  jobName: createSingleLineSchema(MAX_TITLE_TEXT_LENGTH),
  jobNumber: createSingleLineSchema(MAX_JOB_NUMBER_LENGTH),
  customer: createSingleLineSchema(MAX_TITLE_TEXT_LENGTH),
  drawnBy: createSingleLineSchema(MAX_TITLE_TEXT_LENGTH),
  date: z.iso.date("Use a date in the form 2027-01-31."),
  revision: createSingleLineSchema(MAX_REVISION_LENGTH),
});
