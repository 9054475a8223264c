import { noteSchema, projectNameSchema, sheetTitleSchema } from "./field-schemas";

test.each(["", "   ", "\u00a0\u3000", "\u200b", "\u200f \u200e", "\0"])("the invisible name %j is refused", (name) => {
  expect(projectNameSchema.safeParse(name).error.issues).toMatchObject([{ message: "Enter a name." }]);
});

test.each([" Clamp station\n", "Clamp  station", "Clamp\tstation", "Clamp\r\nstation"])(
  "the title %j becomes one line with single spaces",
  (title) => {
    expect(sheetTitleSchema.parse(title)).toBe("Clamp station");
  },
);

test("a note keeps its line breaks", () => {
  expect(noteSchema.parse(" 6 GPM\n15 HP ")).toBe("6 GPM\n15 HP");
});

test("a length limit counts code points", () => {
  expect(noteSchema.safeParse("🔧".repeat(200)).success).toBe(true);
});
