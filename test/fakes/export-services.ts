interface ExportedFile {
  fileName: string;
  /** For a PDF, the print HTML. */
  text?: string;
  /** Points for a PDF, pixels for a PNG. */
  size?: { width: number; height: number };
}

/** Records each file that reaches the share sheet, the picked directory or the print dialog. */
export function createFakeExportServices() {
  const temporaryFiles = new Map<string, ExportedFile>();
  const sharedFiles: ExportedFile[] = [];
  const savedFiles: ExportedFile[] = [];
  const printedFiles: ExportedFile[] = [];

  async function registerFile(file: ExportedFile) {
    const uri = `file:///cache/exports/${file.fileName}`;
    temporaryFiles.set(uri, file);
    return uri;
  }

  return {
    sharedFiles,
    savedFiles,
    printedFiles,
    writeExportFile: jest.fn((fileName, text) => registerFile({ fileName, text })),
    writePdfFile: jest.fn((fileName, { html, pageSize }) => registerFile({ fileName, text: html, size: pageSize })),
    writePngFile: jest.fn((fileName, { pixelSize }) => registerFile({ fileName, size: pixelSize })),
    shareFile: jest.fn(async (uri) => void sharedFiles.push(temporaryFiles.get(uri))),
    saveFile: jest.fn(async (uri) => {
      savedFiles.push(temporaryFiles.get(uri));
      return "saved";
    }),
    printFile: jest.fn(async (uri) => void printedFiles.push(temporaryFiles.get(uri))),
    loadSheetFonts: jest.fn(async () => ({ regular: "cmVndWxhcg==", bold: "Ym9sZA==" })),
  };
}
