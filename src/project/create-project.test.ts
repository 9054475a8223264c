import { createIdGenerator } from "@test/builders";
import { createProject } from "./create-project";

const fields = { name: "Scissor lift", convention: "ANSI", paperSize: "Letter", orientation: "landscape" };
const context = { createId: createIdGenerator(), timestamp: new Date(2027, 0, 9, 23, 59).toISOString() };

test("a new project has one empty sheet", () => {
  expect(createProject(fields, context).sheets).toMatchObject([{ symbols: [], connections: [] }]);
});

test("the title block starts with the project's name and the local date", () => {
  expect(createProject(fields, context).titleBlock).toMatchObject({ jobName: "Scissor lift", date: "2027-01-09" });
});
