import { buildProject, createIdGenerator } from "@test/builders";
import { copyProject, renameProject } from "./project-naming";

const timestamp = "2027-02-01T08:00:00.000Z";
const context = { createId: createIdGenerator(), timestamp };

test.each([
  ["Press", [], "Press"],
  ["Press", ["Press"], "Press copy"],
  ["Press", ["Press", "Press copy"], "Press copy 2"],
  ["Press copy", ["Press copy"], "Press copy 2"],
  ["x".repeat(80), ["x".repeat(80)], `${"x".repeat(75)} copy`],
  ["🔧".repeat(80), ["🔧".repeat(80)], `${"🔧".repeat(75)} copy`],
])("a copy of %j among %j is named %j", (name, usedNames, expectedName) => {
  expect(copyProject(buildProject({ name }), usedNames, context).name).toBe(expectedName);
});

test("a copy has its own id and timestamps and the same sheets", () => {
  const project = buildProject();

  const copy = copyProject(project, [], context);

  expect(copy.id).not.toBe(project.id);
  expect(copy).toEqual({ ...project, id: copy.id, createdAt: timestamp, updatedAt: timestamp });
});

test("a rename updates a job name that equals the old name", () => {
  expect(renameProject(buildProject(), "Lift", timestamp).titleBlock.jobName).toBe("Lift");
});

test("renaming a copy updates the job name that it took from its original", () => {
  const copy = copyProject(buildProject(), ["Shop press"], context);

  expect(renameProject(copy, "Lift", timestamp).titleBlock.jobName).toBe("Lift");
});

test("a rename keeps a job name that differs from the old name", () => {
  expect(renameProject(buildProject({ name: "Draft" }), "Lift", timestamp).titleBlock.jobName).toBe("Shop press");
});
