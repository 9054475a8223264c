import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform, TextInput } from "react-native";
import { tapSymbol } from "@test/canvas-driver";
import { fillField, openEditor, pressButton, pressControl } from "@test/editor-driver";
import { buildPumpCircuit, PUMP } from "@test/pump-circuit";
import { advanceTime } from "@test/render-app";

describe("Notes", () => {
  async function openNotes() {
    const editor = await openEditor();
    await tapSymbol(PUMP);
    await pressButton("Notes for P1");
    return editor;
  }

  test("a note of 200 characters on several lines is saved", async () => {
    const { readSavedSheet } = await openNotes();
    const note = "5 GPM\n".padEnd(200, "x");

    await fillField("Note", note);
    expect(screen.getByText("200/200")).toBeOnTheScreen();
    await pressButton("Save note");

    expect((await readSavedSheet()).symbols[0].note).toBe(note);
  });

  test("a longer note is refused and stays in the field", async () => {
    const { readSavedSheet } = await openNotes();

    await fillField("Note", "x".repeat(201));
    await pressButton("Save note");

    expect(screen.getByText("Use 200 characters or fewer.")).toBeOnTheScreen();
    expect(screen.getByText("201/200")).toBeOnTheScreen();
    expect((await readSavedSheet()).symbols[0].note).toBe("");
  });

  test("the back button asks before it discards typed text", async () => {
    const { services } = await openNotes();
    await fillField("Note", "5 GPM");

    await services.pressBackButton();
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("5 GPM");
  });
});

describe("Title block", () => {
  async function openTitleBlock() {
    const editor = await openEditor();
    await pressButton("Title block");
    return editor;
  }

  async function pickDate(date) {
    if (Platform.OS === "android") await pressButton("Date");
    const picker =
      Platform.OS === "android"
        ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
        : screen.getByLabelText("Date").props;
    await act(async () => picker.onValueChange({}, date));
  }

  test("saving stores every field", async () => {
    const { readSavedProject } = await openTitleBlock();

    await fillField("Job name", " Baler ");
    await fillField("Job number", "J-7");
    await fillField("Revision", "B");
    await fillField("Customer", "Müller & Söhne");
    await fillField("Drawn by", "Sam");
    await fillField("Sheet title", "Supply");
    await pickDate(new Date(2027, 1, 28, 23, 30));
    await pressControl("radio", "A3");
    await pressControl("radio", "Portrait");
    await pressButton("Save title block");

    expect(await readSavedProject()).toMatchObject({
      titleBlock: {
        jobName: "Baler",
        jobNumber: "J-7",
        revision: "B",
        customer: "Müller & Söhne",
        drawnBy: "Sam",
        date: "2027-02-28",
      },
      paperSize: "A3",
      orientation: "portrait",
      sheets: [{ title: "Supply" }, { title: "" }],
    });
  });

  test("a five-digit year is refused with a message", async () => {
    await openTitleBlock();

    await pickDate(new Date(10_000, 0, 1));

    expect(screen.getByRole("alert")).toHaveTextContent("Use a date in the form 2027-01-31.");
  });

  test("one undo reverts the whole form", async () => {
    const { readSavedProject } = await openTitleBlock();
    await fillField("Customer", "Acme");
    await fillField("Sheet title", "Supply");
    await pressControl("radio", "A3");
    await pressButton("Save title block");

    await pressButton("Undo");

    const { titleBlock } = buildPumpCircuit();
    expect(await readSavedProject()).toMatchObject({ titleBlock, paperSize: "A4", sheets: [{ title: "" }, {}] });
    expect(screen.getByLabelText("Redo")).toBeEnabled();
  });

  test("saving an unchanged form records no step", async () => {
    await openTitleBlock();

    await pressButton("Save title block");

    expect(screen.getByLabelText("Undo")).toBeDisabled();
  });

  test("a value past its limit keeps the form open and names the limit", async () => {
    await openTitleBlock();

    await fillField("Revision", "Second");
    await pressButton("Save title block");

    expect(screen.getByText("Use 5 characters or fewer.")).toBeOnTheScreen();
  });

  test("the keyboard's Next key visits every text field in order", async () => {
    await openTitleBlock();
    const labels = ["Job name"];

    while (screen.getByLabelText(labels.at(-1)).props.returnKeyType === "next" && labels.length < 10) {
      fireEvent(screen.getByLabelText(labels.at(-1)), "submitEditing");
      await advanceTime();
      labels.push(jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1).props.accessibilityLabel);
    }

    expect(labels).toEqual(["Job name", "Job number", "Revision", "Customer", "Drawn by", "Sheet title"]);
  });

  test("Discard closes the form without an edit", async () => {
    await openTitleBlock();
    await fillField("Customer", "Acme");

    await pressButton("Close");
    await pressButton("Discard");

    expect(screen.getByLabelText("Undo")).toBeDisabled();
  });
});
