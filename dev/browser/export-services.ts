import { RobotoCondensed_400Regular } from "@expo-google-fonts/roboto-condensed/400Regular";
import { RobotoCondensed_700Bold } from "@expo-google-fonts/roboto-condensed/700Bold";
import { Asset } from "expo-asset";
import { toBlob } from "html-to-image";
import type { ExportServices } from "@/services/export-services";

async function readAssetAsBase64(moduleId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return (await response.bytes()).toBase64();
}

/** A page cannot write a PDF, so the print HTML takes its place. Sharing and saving download the file. */
export function createBrowserExportServices(): ExportServices {
  const fileNames = new Map<string, string>();

  function registerFile(fileName: string, blob: Blob): Promise<string> {
    const uri = URL.createObjectURL(blob);
    fileNames.set(uri, fileName);
    return Promise.resolve(uri);
  }

  function downloadFile(uri: string): Promise<void> {
    Object.assign(document.createElement("a"), { href: uri, download: fileNames.get(uri) }).click();
    return Promise.resolve();
  }

  return {
    writeExportFile: (fileName, text) => registerFile(fileName, new Blob([text])),
    writePdfFile: (fileName, { html }) => registerFile(`${fileName}.html`, new Blob([html], { type: "text/html" })),
    async writePngFile(fileName, { viewRef: { current: view }, pixelSize: { width, height } }) {
      const options = { canvasWidth: width, canvasHeight: height, pixelRatio: 1 };
      const blob = view instanceof HTMLElement && (await toBlob(view, options));
      if (!blob) throw new Error(`The view for ${fileName} could not be captured.`);
      return registerFile(fileName, blob);
    },
    shareFile: downloadFile,
    saveFile: (uri) => downloadFile(uri).then(() => "saved"),
    printFile(uri) {
      const printWindow = window.open(uri);
      printWindow?.addEventListener("load", () => printWindow.print());
      return Promise.resolve();
    },
    loadSheetFonts: async () => ({
      regular: await readAssetAsBase64(RobotoCondensed_400Regular),
      bold: await readAssetAsBase64(RobotoCondensed_700Bold),
    }),
  };
}
