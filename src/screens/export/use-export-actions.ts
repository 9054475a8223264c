import { addFileNameSuffix, getExportFileName } from "@/export/file-name";
import { buildPartsList, formatPartsCsv } from "@/export/parts-list";
import { getPngSize, type PngScale } from "@/export/png-size";
import { buildPrintHtml } from "@/export/print-html";
import type { Project, Sheet } from "@/project/types";
import { buildScene } from "@/scene/build-scene";
import { getPageSizeInPoints } from "@/scene/paper";
import { useServices } from "@/services/services";
import { useNotificationStore } from "@/store/AppStoresProvider";
import { type ExportContext, type ExportTask, useExportJob } from "./use-export-job";
import { useSheetCapture } from "./use-sheet-capture";

export function getPngFileName(project: Project, sheet: Sheet): string {
  return addFileNameSuffix(getExportFileName(project, "png"), `sheet ${project.sheets.indexOf(sheet) + 1}`);
}

/** Every way in which the Export screen sends `project` out of the app. */
export function useExportActions(project: Project) {
  const services = useServices();
  const showToast = useNotificationStore((state) => state.showToast);
  const { job, startExport, cancelExport } = useExportJob();
  const { captureSheet, captureView } = useSheetCapture();

  async function createPdfFile({ signal, reportProgress }: ExportContext): Promise<string> {
    reportProgress({ completedSheetCount: 0, sheetCount: project.sheets.length });
    const html = await buildPrintHtml(project, {
      fonts: await services.loadSheetFonts(),
      signal,
      onProgress: (completedSheetCount, sheetCount) => reportProgress({ completedSheetCount, sheetCount }),
    });
    return services.writePdfFile(getExportFileName(project, "pdf"), {
      html,
      pageSize: getPageSizeInPoints(project),
      signal,
    });
  }

  function exportPdf(deliveryVerb: ExportTask["deliveryVerb"], deliverFile: ExportTask["deliverFile"]) {
    startExport({ fileLabel: "PDF", deliveryVerb, createFile: createPdfFile, deliverFile });
  }

  async function savePdfFile(uri: string) {
    if ((await services.saveFile(uri, "pdf")) === "saved") showToast({ message: "PDF saved", tone: "success" });
  }

  function sharePng(sheet: Sheet, scale: PngScale) {
    startExport({
      fileLabel: "PNG",
      deliveryVerb: "share",
      createFile: ({ signal }) =>
        captureSheet(buildScene(project, sheet.id), getPngSize(project, scale), getPngFileName(project, sheet), signal),
      deliverFile: (uri) => services.shareFile(uri, "png"),
    });
  }

  function sharePartsList() {
    const rows = buildPartsList(project);
    if (rows.length === 0) {
      showToast({ message: "There are no parts to list yet.", tone: "info" });
      return;
    }
    const fileName = addFileNameSuffix(getExportFileName(project, "csv"), "parts");
    startExport({
      fileLabel: "parts list",
      deliveryVerb: "share",
      createFile: () => services.writeExportFile(fileName, formatPartsCsv(rows)),
      deliverFile: (uri) => services.shareFile(uri, "csv"),
    });
  }

  return {
    job,
    cancelExport,
    captureView,
    sharePdf: () => exportPdf("share", (uri) => services.shareFile(uri, "pdf")),
    savePdf: () => exportPdf("save", savePdfFile),
    printPdf: () => exportPdf("print", (uri) => services.printFile(uri, project.orientation)),
    sharePng,
    sharePartsList,
  };
}
