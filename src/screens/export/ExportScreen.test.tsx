import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { pressButton, pressControl } from "@test/editor-driver";
import { advanceTime, createFakeServices, renderApp } from "@test/render-app";
import { readSavedProjects, saveProjects } from "@test/saved-projects";

const pressProject = buildProject({
  titleBlock: { ...buildProject().titleBlock, jobNumber: "J-2041" },
  sheets: [buildSheet({ symbols: [buildSymbol()] }), buildSheet({ id: "sheet-2", title: "Clamp" })],
});

async function openExportScreen(project = pressProject) {
  const services = saveProjects(createFakeServices(), [project]);
  await renderApp({ initialUrl: `/project/${project.id}/export`, services });
  await advanceTime(100);
  return services;
}

function getCaptureView() {
  return screen.queryByTestId("png-capture-view", { includeHiddenElements: true });
}

async function layOutCaptureView() {
  act(() => getCaptureView().props.onLayout());
  await advanceTime(100);
}

/** Makes the next PDF render wait. The returned function completes it. */
function deferPdfRender(services) {
  let resolveRender;
  services.writePdfFile.mockReturnValueOnce(new Promise((resolve) => (resolveRender = resolve)));
  return () => act(async () => resolveRender("file:///cache/exports/deferred.pdf"));
}

describe("PDF", () => {
  test("Share sends a file named after the job, at the paper size in points", async () => {
    const services = await openExportScreen();

    await pressButton("Share");

    expect(services.sharedFiles).toEqual([
      {
        fileName: "J-2041 Shop press.pdf",
        size: { width: 842, height: 595 },
        text: expect.stringContaining("Sheet 2 of 2"),
      },
    ]);
  });

  test("Save confirms when the file is written", async () => {
    const services = await openExportScreen();

    await pressButton("Save");

    expect(services.savedFiles).toMatchObject([{ fileName: "J-2041 Shop press.pdf" }]);
    expect(screen.getByText("PDF saved")).toBeOnTheScreen();
  });

  test("a cancelled directory picker shows no message", async () => {
    const services = await openExportScreen();
    services.saveFile.mockResolvedValue("cancelled");

    await pressButton("Save");

    expect(screen.queryByText(/PDF saved|Couldn't/)).toBeNull();
  });

  test("Print opens the system preview with the PDF", async () => {
    const services = await openExportScreen();

    await pressButton("Print");

    expect(services.printedFiles).toMatchObject([{ fileName: "J-2041 Shop press.pdf" }]);
  });

  test("swiping the preview updates its caption", async () => {
    await openExportScreen();

    fireEvent.scroll(screen.getByTestId("page-preview"), {
      nativeEvent: {
        contentOffset: { x: 360, y: 0 },
        contentSize: { width: 750, height: 250 },
        layoutMeasurement: { width: 390, height: 250 },
      },
    });

    expect(screen.getByText("Sheet 2 of 2 · Clamp")).toBeOnTheScreen();
  });

  test("a paper change is saved with the project", async () => {
    const services = await openExportScreen();

    await pressButton("Paper size");
    await pressControl("radio", "Tabloid");
    await advanceTime(1000);

    expect(readSavedProjects(services)[0].paperSize).toBe("Tabloid");
  });

  test("a drawing at full scale has no small-text notice", async () => {
    await openExportScreen();

    expect(screen.getByText("100%")).toBeOnTheScreen();
    expect(screen.queryByText(/5 pt/)).toBeNull();
  });

  test("the small-text notice names the sheet, even when another is previewed", async () => {
    const symbols = [buildSymbol(), buildSymbol({ id: "symbol-2", designator: "P2", x: 3000 })];

    await openExportScreen(buildProject({ sheets: [buildSheet(), buildSheet({ id: "sheet-2", symbols })] }));

    expect(screen.getByText(/text on sheet 2 will print smaller than 5 pt/)).toBeOnTheScreen();
  });
});

describe("export job", () => {
  test("a double tap starts one export", async () => {
    const services = await openExportScreen();
    const shareButton = screen.getByRole("button", { name: "Share" });

    fireEvent.press(shareButton);
    fireEvent.press(shareButton);
    await advanceTime(100);

    expect(services.writePdfFile).toHaveBeenCalledTimes(1);
  });

  test("a slow export shows its progress", async () => {
    deferPdfRender(await openExportScreen());

    await pressButton("Share");

    expect(screen.getByRole("progressbar", { name: "Writing the file" })).toBeOnTheScreen();
  });

  test("a cancelled export shares nothing", async () => {
    const services = await openExportScreen();
    const completeRender = deferPdfRender(services);
    await pressButton("Share");

    await pressButton("Cancel");
    await completeRender();

    expect(services.shareFile).not.toHaveBeenCalled();
  });

  test("the back button cancels the export", async () => {
    const services = await openExportScreen();
    const completeRender = deferPdfRender(services);
    await pressButton("Share");

    await services.pressBackButton();
    await completeRender();

    expect(services.shareFile).not.toHaveBeenCalled();
  });

  test("another export can start after a cancellation", async () => {
    const services = await openExportScreen();
    deferPdfRender(services);
    await pressButton("Share");
    await pressButton("Cancel");

    await pressButton("Share");

    expect(services.sharedFiles).toHaveLength(1);
  });

  test("a failure names the step and the cause", async () => {
    const services = await openExportScreen();
    services.saveFile.mockRejectedValue(new Error("No space left on device"));

    await pressButton("Save");

    expect(screen.getByText("Couldn't save the PDF")).toBeOnTheScreen();
    expect(screen.getByText(/No space left on device/)).toBeOnTheScreen();
  });

  test("Try again repeats a failed export", async () => {
    const services = await openExportScreen();
    services.writePdfFile.mockRejectedValueOnce(new Error("The renderer stopped"));
    await pressButton("Share");

    await pressButton("Try again");

    expect(services.sharedFiles).toHaveLength(1);
  });
});

describe("PNG", () => {
  test.each([
    ["1×", { width: 1403, height: 992 }],
    ["2×", { width: 2806, height: 1984 }],
  ])("at %s the shared image has the size that the screen shows", async (scaleLabel, size) => {
    const services = await openExportScreen();
    await pressControl("radio", "PNG, current sheet");
    await pressControl("radio", scaleLabel);

    await pressButton("Share");
    await layOutCaptureView();

    expect(screen.getByText(`${size.width} × ${size.height} px`)).toBeOnTheScreen();
    expect(services.sharedFiles).toEqual([{ fileName: "J-2041 Shop press sheet 1.png", size }]);
  });

  test("the captured view draws the title block", async () => {
    await openExportScreen();
    await pressControl("radio", "PNG, current sheet");

    await pressButton("Share");

    expect(
      within(getCaptureView()).queryAllByTestId("scene-text-titleBlock", { includeHiddenElements: true }),
    ).not.toEqual([]);
  });

  test("the captured view is unmounted afterwards", async () => {
    await openExportScreen();
    await pressControl("radio", "PNG, current sheet");
    await pressButton("Share");

    await layOutCaptureView();

    expect(getCaptureView()).toBeNull();
  });
});

describe("parts list", () => {
  test("the parts list is shared as a CSV file", async () => {
    const services = await openExportScreen();

    await pressButton("Share parts list");

    expect(services.sharedFiles).toEqual([
      { fileName: "J-2041 Shop press parts.csv", text: expect.stringContaining("1,pump,,P1,1") },
    ]);
  });

  test("a project with no parts shows a message instead", async () => {
    await openExportScreen(buildProject());

    await pressButton("Share parts list");

    expect(screen.getByText("There are no parts to list yet.")).toBeOnTheScreen();
  });
});
