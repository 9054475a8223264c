import type { ProjectSummary } from "@/persistence/project-summary";

export function getProjectName({ status, details }: ProjectSummary): string {
  return details?.name ?? (status === "newerVersion" ? "Newer project" : "Unreadable project");
}

export function getProjectDescription({ status, details }: ProjectSummary): string {
  if (status === "newerVersion") return "Update Portline to open it";
  if (status === "unreadable" || !details) return "Can't be read";
  const sheetCountText = details.sheetCount === 1 ? "1 sheet" : `${details.sheetCount} sheets`;
  return details.jobNumber === "" ? sheetCountText : `${details.jobNumber} · ${sheetCountText}`;
}
