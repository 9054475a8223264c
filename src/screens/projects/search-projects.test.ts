import { summarizeProject } from "@/persistence/project-summary";
import { buildProject } from "@test/builders";
import { searchProjects } from "./search-projects";

const SUMMARIES = [
  { id: "press", name: "25-ton shop press", jobName: "Frame rebuild", jobNumber: "J-2041", customer: "Müller GmbH" },
  { id: "lift", name: "Scissor lift", jobName: "", jobNumber: "J-2037", customer: "O’Brien (east)" },
].map(({ id, name, ...titleBlock }) => summarizeProject(buildProject({ id, name, titleBlock })));

test.each([
  ["  ", ["press", "lift"]],
  ["PRESS 25", ["press"]],
  ["rebuild", ["press"]],
  ["j20", ["press", "lift"]],
  ["#2037", ["lift"]],
  ["muller", ["press"]],
  ["o'brien lift", ["lift"]],
  ["(east", ["lift"]],
  ["muller lift", []],
])("%j finds %j", (query, expectedIds) => {
  expect(searchProjects(SUMMARIES, query).map((summary) => summary.id)).toEqual(expectedIds);
});
