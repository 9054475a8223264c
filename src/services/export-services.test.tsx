import { Directory, File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import { Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import { createExportServices } from "./export-services";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn(), printAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const pdfRequest = { html: "<p>P1</p>", pageSize: { width: 842, height: 595 }, signal: new AbortController().signal };
const pngRequest = { viewRef: { current: {} }, pixelSize: { width: 1403, height: 992 }, signal: pdfRequest.signal };

function createFile(directory, name, text) {
  directory.create({ idempotent: true, intermediates: true });
  const file = new File(directory, name);
  file.write(text);
  return file;
}

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

function listFileNames(directoryName) {
  return new Directory(Paths.cache, directoryName).list().map((file) => file.name);
}

beforeEach(() => {
  let renderCount = 0;
  Print.printToFileAsync.mockReset().mockImplementation(async ({ html }) => ({
    uri: createFile(new Directory(Paths.cache, "Print"), `${++renderCount}.pdf`, html).uri,
  }));
});

test("the PDF is rendered with its size and without orientation or margins", async () => {
  await createExportServices().writePdfFile("Press.pdf", pdfRequest);

  expect(Print.printToFileAsync).toHaveBeenCalledWith({ html: "<p>P1</p>", width: 842, height: 595, textZoom: 100 });
});

test("only the latest export stays in the cache", async () => {
  const services = createExportServices();
  await services.writeExportFile("Press parts.csv", "Quantity");
  await expect(services.writePdfFile("Winch.pdf", { ...pdfRequest, signal: { aborted: true } })).rejects.toThrow(
    "aborted",
  );

  await services.writePdfFile("Press.pdf", pdfRequest);

  expect([...listFileNames("exports"), ...listFileNames("Print")]).toEqual(["Press.pdf"]);
});

test("a second PDF render waits for the first to time out", async () => {
  jest.useFakeTimers();
  const services = createExportServices();
  Print.printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  const results = Promise.allSettled([
    services.writePdfFile("Winch.pdf", pdfRequest),
    services.writePdfFile("Press.pdf", pdfRequest),
  ]);

  await jest.advanceTimersByTimeAsync(179_000);
  expect(Print.printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await results).toMatchObject([{ status: "rejected" }, { status: "fulfilled" }]);
  jest.useRealTimers();
});

test("the PNG is captured with the options of the platform", async () => {
  const { uri } = createFile(Paths.cache, "capture.png", "pixels");
  captureRef.mockResolvedValue(Platform.select({ ios: uri.replace("file://", ""), android: uri }));

  await createExportServices().writePngFile("Press.png", pngRequest);

  const expectedOptions = Platform.select({ ios: { useRenderInContext: true }, android: { width: 1403, height: 992 } });
  expect(captureRef).toHaveBeenCalledWith(pngRequest.viewRef, { format: "png", ...expectedOptions });
});

test("a cancelled PNG capture that finishes late keeps the file of the next export", async () => {
  const services = createExportServices();
  const capture = createFile(Paths.cache, "late.png", "pixels");
  captureRef.mockResolvedValue(Platform.select({ ios: capture.uri.replace("file://", ""), android: capture.uri }));
  await services.writeExportFile("Press parts.csv", "Quantity");

  const result = services.writePngFile("Press.png", { ...pngRequest, signal: { aborted: true } });

  await expect(result).rejects.toThrow("aborted");
  expect(listFileNames("exports")).toEqual(["Press parts.csv"]);
});

test("saving keeps a file of the same name in the picked directory", async () => {
  const services = createExportServices();
  const directory = new Directory(Paths.document, "jobs");
  const existingFile = createFile(directory, "Press.pdf", "revision A");
  Directory.pickDirectoryAsync = async () => directory;

  await services.saveFile(await services.writeExportFile("Press.pdf", "revision B"), "pdf");

  expect(await existingFile.text()).toBe("revision A");
  expect(await new File(directory, "Press (2).pdf").text()).toBe("revision B");
});

test("dismissing the directory picker is not an error", async () => {
  const code = Platform.select({ ios: "ERR_FILE_PICKING_CANCELLED", android: "ERR_PICKER_CANCELLED" });
  Directory.pickDirectoryAsync = () => Promise.reject(createCodedError(code));

  await expect(createExportServices().saveFile("file:///Press.pdf", "pdf")).resolves.toBe("cancelled");
});

test("dismissing the print dialog is not an error", async () => {
  Print.printAsync.mockRejectedValue(createCodedError("ERR_PRINT_INCOMPLETE"));

  await expect(createExportServices().printFile("file:///Press.pdf", "landscape")).resolves.toBeUndefined();
});

test("a failed print job is an error", async () => {
  Print.printAsync.mockRejectedValue(createCodedError("ERR_PRINTING_JOB_FAILED"));

  await expect(createExportServices().printFile("file:///Press.pdf", "landscape")).rejects.toThrow(
    "ERR_PRINTING_JOB_FAILED",
  );
});
