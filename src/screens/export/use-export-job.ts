import { useEffect, useRef, useState } from "react";
import { useEntitlementStore, useNotificationStore } from "@/store/AppStoresProvider";

export interface ExportProgress {
  readonly completedSheetCount: number;
  readonly sheetCount: number;
}

export interface ExportContext {
  readonly signal: AbortSignal;
  readonly reportProgress: (progress: ExportProgress) => void;
}

export interface ExportTask {
  /** What users call the file, such as "PDF". */
  readonly fileLabel: string;
  /** What `deliverFile` does, for the failure message. */
  readonly deliveryVerb: "share" | "save" | "print";
  /** Resolves to the file's URI. */
  readonly createFile: (context: ExportContext) => Promise<string>;
  readonly deliverFile: (uri: string) => Promise<void>;
}

/** Present while the file is being created. */
export interface ExportJob {
  readonly fileLabel: string;
  readonly progress?: ExportProgress;
}

/** Runs one export at a time, with progress, cancellation and a retry after a failure. */
export function useExportJob() {
  const requireAccess = useEntitlementStore((state) => state.requireAccess);
  const showDialog = useNotificationStore((state) => state.showDialog);
  const [job, setJob] = useState<ExportJob>();
  // A ref, because the second tap of a double tap can arrive before the next render.
  const activeController = useRef<AbortController>(undefined);

  useEffect(() => () => activeController.current?.abort(), []);

  function showFailure(task: ExportTask, verb: string, error: unknown) {
    const cause = error instanceof Error ? error.message : String(error);
    showDialog({
      title: `Couldn't ${verb} the ${task.fileLabel}`,
      message: `Your project is unchanged. The device reported: ${cause}`,
      tone: "error",
      actions: [{ label: "Try again", onPress: () => startExport(task) }, { label: "Close" }],
    });
  }

  async function runTask(task: ExportTask, { signal }: AbortController) {
    const { fileLabel } = task;
    let uri: string | undefined;
    try {
      setJob({ fileLabel });
      uri = await task.createFile({ signal, reportProgress: (progress) => setJob({ fileLabel, progress }) });
      if (signal.aborted) return;
      setJob(undefined);
      await task.deliverFile(uri);
    } catch (error) {
      if (signal.aborted) return;
      showFailure(task, uri === undefined ? "create" : task.deliveryVerb, error);
    }
    clearJob();
  }

  function clearJob() {
    activeController.current = undefined;
    setJob(undefined);
  }

  function startExport(task: ExportTask) {
    if (activeController.current || !requireAccess(() => startExport(task))) return;
    activeController.current = new AbortController();
    void runTask(task, activeController.current);
  }

  function cancelExport() {
    activeController.current?.abort();
    clearJob();
  }

  return { job, startExport, cancelExport };
}
