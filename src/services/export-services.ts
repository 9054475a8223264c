import { RobotoCondensed_400Regular } from "@expo-google-fonts/roboto-condensed/400Regular";
import { RobotoCondensed_700Bold } from "@expo-google-fonts/roboto-condensed/700Bold";
import { Mutex, withTimeout } from "es-toolkit";
import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import { shareAsync } from "expo-sharing";
import type { RefObject } from "react";
import { Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { getUnusedFileName } from "@/export/file-name";
import type { Size } from "@/geometry/box";
import type { Orientation } from "@/project/types";

const EXPORT_FILE_TYPES = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  png: { mimeType: "image/png", UTI: "public.png" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  json: { mimeType: "application/json", UTI: "public.json" },
};
export type ExportFileType = keyof typeof EXPORT_FILE_TYPES;

interface PdfRequest {
  readonly html: string;
  /** Whole points, with the sides already swapped for landscape. */
  readonly pageSize: Size;
  readonly signal: AbortSignal;
}

interface PngRequest {
  /** The view is laid out at `pixelSize` divided by the device's pixel ratio. */
  readonly viewRef: RefObject<View | null>;
  readonly pixelSize: Size;
  readonly signal: AbortSignal;
}

/** Each `write` function returns the URI of a temporary file, and deletes the file of the previous export. */
export interface ExportServices {
  readonly writeExportFile: (fileName: string, text: string) => Promise<string>;
  readonly writePdfFile: (fileName: string, request: PdfRequest) => Promise<string>;
  readonly writePngFile: (fileName: string, request: PngRequest) => Promise<string>;
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  readonly shareFile: (uri: string, type: ExportFileType) => Promise<void>;
  /** Copies the file into a directory that the user picks. Never overwrites. */
  readonly saveFile: (uri: string, type: ExportFileType) => Promise<"saved" | "cancelled">;
  /** Opens the system's print preview for a PDF. */
  readonly printFile: (uri: string, orientation: Orientation) => Promise<void>;
  /** Returns the sheet's TrueType fonts in base64. */
  readonly loadSheetFonts: () => Promise<{ regular: string; bold: string }>;
}

/** Android's renderer can hang without rejecting. */
const PDF_RENDER_TIMEOUT = 180_000;

/** The codes with which the iOS picker, the Android picker and the iOS print dialog report a dismissal. */
const CANCELLATION_CODES = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED", "ERR_PRINT_INCOMPLETE"];

function ignoreCancellation(error: unknown): undefined {
  if (error instanceof Error && "code" in error && CANCELLATION_CODES.includes(String(error.code))) return undefined;
  throw error;
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

// An export is kept until the next one, because an Android app may read it after the share sheet has closed.
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, "exports");
  deleteDirectory(directory);
  directory.create();
  return new File(directory, fileName);
}

async function moveToExportFile(sourceUri: string, fileName: string, signal: AbortSignal): Promise<string> {
  const source = new File(sourceUri);
  // Native work outlives a cancellation, and must not then replace the file of a later export.
  if (signal.aborted) {
    source.delete();
    throw new Error(`The export of ${fileName} was aborted.`);
  }
  const file = prepareExportFile(fileName);
  await source.move(file);
  return file.uri;
}

async function readAssetAsBase64(moduleId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri.`);
  return new File(localUri).base64();
}

/** iOS multiplies a requested size by the device scale, draws very large views only in context, and returns a path. */
async function captureView({ viewRef, pixelSize }: PngRequest): Promise<string> {
  if (Platform.OS === "android") return captureRef(viewRef, { format: "png", ...pixelSize });
  return `file://${await captureRef(viewRef, { format: "png", useRenderInContext: true })}`;
}

export function createExportServices(): ExportServices {
  // Concurrent renders fail on Android, and a cancelled export's render keeps running.
  const renderMutex = new Mutex();

  return {
    writeExportFile(fileName, text) {
      const file = prepareExportFile(fileName);
      file.write(text);
      return Promise.resolve(file.uri);
    },

    async writePdfFile(fileName, { html, pageSize, signal }) {
      await renderMutex.acquire();
      try {
        // expo-print writes here, so a timed-out render leaves its file here.
        deleteDirectory(new Directory(Paths.cache, "Print"));
        const options = { html, ...pageSize, textZoom: 100 };
        const { uri } = await withTimeout(() => Print.printToFileAsync(options), PDF_RENDER_TIMEOUT);
        return await moveToExportFile(uri, fileName, signal);
      } finally {
        renderMutex.release();
      }
    },

    writePngFile: async (fileName, request) => moveToExportFile(await captureView(request), fileName, request.signal),

    shareFile: (uri, type) => shareAsync(uri, EXPORT_FILE_TYPES[type]),

    async saveFile(uri, type) {
      const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation);
      if (!directory) return "cancelled";

      const source = new File(uri);
      const bytes = await source.bytes();
      const existingNames = directory.list().map((entry) => entry.name);
      // If the name is taken after all, createFile throws on iOS and picks another name on Android.
      directory
        .createFile(getUnusedFileName(source.name, existingNames), EXPORT_FILE_TYPES[type].mimeType)
        .write(bytes);
      return "saved";
    },

    printFile: (uri, orientation) => Print.printAsync({ uri, orientation }).catch(ignoreCancellation),

    async loadSheetFonts() {
      const regular = await readAssetAsBase64(RobotoCondensed_400Regular);
      const bold = await readAssetAsBase64(RobotoCondensed_700Bold);
      return { regular, bold };
    },
  };
}
