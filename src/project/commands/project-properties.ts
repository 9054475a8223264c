import { isEqual } from "es-toolkit";
import type { EditResult } from "../edit-result";
import type { Convention, Paper, Project, TitleBlock } from "../types";
import { renameSheet } from "./sheets";
import type { SheetTarget } from "./update";

/** The values of the title block form, which have passed their field schemas. */
interface TitleBlockParameters extends SheetTarget, Paper {
  readonly titleBlock: TitleBlock;
  readonly sheetTitle: string;
}

function applyPaper(project: Project, { paperSize, orientation }: Paper): Project {
  const isUnchanged = project.paperSize === paperSize && project.orientation === orientation;
  return isUnchanged ? project : { ...project, paperSize, orientation };
}

export function setConvention(project: Project, convention: Convention): EditResult {
  return { ok: true, project: project.convention === convention ? project : { ...project, convention } };
}

export function setPaper(project: Project, paper: Paper): EditResult {
  return { ok: true, project: applyPaper(project, paper) };
}

export function updateTitleBlock(project: Project, parameters: TitleBlockParameters): EditResult {
  const { sheetId, sheetTitle, titleBlock } = parameters;
  const titledProject = isEqual(project.titleBlock, titleBlock) ? project : { ...project, titleBlock };
  return renameSheet(applyPaper(titledProject, parameters), { sheetId, title: sheetTitle });
}
