import { addSheet } from "@/project/commands/sheets";
import type { EditFailure } from "@/project/edit-result";
import type { Project } from "@/project/types";
import type { EditContext } from "@/store/editor-store";

export type TargetSheet = { readonly kind: "existing"; readonly sheetId: string } | { readonly kind: "new" };

/** Returns a command for `applyEdit` that adds the target sheet when it is new, in the same history step. */
export function bindTargetSheet<Result>(
  targetSheet: TargetSheet,
  runCommand: (project: Project, context: EditContext & { readonly targetSheetId: string }) => Result,
) {
  return (project: Project, context: EditContext): Result | EditFailure => {
    if (targetSheet.kind === "existing") return runCommand(project, { ...context, targetSheetId: targetSheet.sheetId });
    const result = addSheet(project, context);
    return result.ok ? runCommand(result.project, { ...context, targetSheetId: result.sheetId }) : result;
  };
}
