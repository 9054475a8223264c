import { format } from "date-fns/format";
import type { LoadFailure } from "@/persistence/project-repository";
import type { Project } from "@/project/types";
import type { DialogRequest } from "./notification-store";

export const SAVE_FAILURE_MESSAGE = "Couldn't save — retrying";

export const LOAD_FAILURE_MESSAGES: Record<LoadFailure["status"], { title: string; message: string }> = {
  notFound: { title: "Project not found", message: "It isn't on this device. It may have been deleted." },
  unreadable: {
    title: "This project can't be read",
    message: "Its file is damaged. Portline has left it untouched, and your other projects aren't affected.",
  },
  newerVersion: {
    title: "Update Portline to open this project",
    message: "It was saved by a newer version of the app, so this version has left it untouched.",
  },
  readFailed: {
    title: "Couldn't open this project",
    message: "This device couldn't read its file just now. Nothing has been changed.",
  },
};

export function createRecoveryDialog({ name, updatedAt }: Project): DialogRequest {
  return {
    title: "Recovered the last good save",
    message: `A save of “${name}” was interrupted or damaged. Edits made after ${format(updatedAt, "PPp")} may be missing.`,
    tone: "warning",
    actions: [{ label: "OK" }],
  };
}
