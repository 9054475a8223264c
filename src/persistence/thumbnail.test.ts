import { containsBox, containsPoint } from "@/geometry/box";
import { repairRoutes } from "@/routing/repair-routes";
import { buildScene } from "@/scene/build-scene";
import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { createFakeFileStore } from "@test/fakes/storage-services";
import { buildPumpCircuit } from "@test/pump-circuit";
import { createThumbnailRepository } from "./thumbnail";

const CIRCUIT = buildProject({ sheets: [buildSheet({ id: "blank" }), repairRoutes(buildPumpCircuit().sheets[0])] });

function drawThumbnail(project, files = createFakeFileStore()) {
  const { writeThumbnail, readThumbnail } = createThumbnailRepository(files);
  writeThumbnail(project);
  return readThumbnail(project.id);
}

test("a thumbnail shows the whole drawing of the first sheet with symbols, without the frame", () => {
  const { viewBox, paths } = drawThumbnail(CIRCUIT);

  const styleNames = paths.map((path) => path.styleName);
  expect(containsBox(viewBox, buildScene(CIRCUIT, "sheet-1").drawingBounds)).toBe(true);
  expect(styleNames).toEqual(expect.arrayContaining(["symbol-outline", "connection-working"]));
  expect(styleNames).not.toContain("frame");
});

test("a large drawing is cropped around a symbol", () => {
  const symbols = [buildSymbol(), buildSymbol({ id: "distant", designator: "P2", x: 9000, y: 9000 })];

  const { viewBox } = drawThumbnail(buildProject({ sheets: [buildSheet({ symbols })] }));

  expect(symbols.filter((symbol) => containsPoint(viewBox, symbol))).toHaveLength(1);
});

test("the thumbnail is removed with the last symbol", () => {
  const files = createFakeFileStore();
  drawThumbnail(CIRCUIT, files);

  expect(drawThumbnail(buildProject(), files)).toBeUndefined();
});

test("a damaged thumbnail reads as missing", () => {
  const files = createFakeFileStore();
  files.writeFile("press.json", '{"viewBox":{"x":0');

  expect(createThumbnailRepository(files).readThumbnail("press")).toBeUndefined();
});
