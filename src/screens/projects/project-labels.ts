import type { ProjectSummary } from "@/persistence/project-summary";
import { formatCount } from "@/text/format-count";

export function getProjectName({ status, details }: ProjectSummary): string {
  return details?.name ?? (status === "newerVersion" ? "Newer project" : "Unreadable project");
}

export function getProjectDescription({ status, details }: ProjectSummary): string {
  if (status === "newerVersion") return "Update Portline to open it";
  if (status === "unreadable" || !details) return "Can't be read";
  const sheetCountText = formatCount(details.sheetCount, "sheet");
  return details.jobNumber === "" ? sheetCountText : `${details.jobNumber} · ${sheetCountText}`;
}
