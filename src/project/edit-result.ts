import type { Project } from "./types";

export type EditErrorCode =
  | "sheetNotFound"
  | "symbolNotFound"
  | "connectionNotFound"
  | "portNotFound"
  | "minimumSheetCount"
  | "maximumSheetCount"
  | "maximumSymbolCount"
  | "maximumConnectionCount"
  | "maximumBendCount"
  | "coordinateOutOfRange"
  | "samePort"
  | "duplicateConnection"
  | "sameNet"
  | "invalidLink";

export interface EditFailure {
  readonly ok: false;
  readonly errorCode: EditErrorCode;
}

/** A command that changes nothing returns the `project` that it received, by reference. */
export type EditResult = { readonly ok: true; readonly project: Project } | EditFailure;

export function rejectEdit(errorCode: EditErrorCode): EditFailure {
  return { ok: false, errorCode };
}
