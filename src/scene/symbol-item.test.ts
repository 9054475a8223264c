import svgpath from "svgpath";
import { containsBox, expandBox } from "@/geometry/box";
import { ROTATIONS, transformPoint } from "@/geometry/placement";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import { CONVENTIONS } from "@/project/types";
import { getSymbolDefinition, SYMBOL_LIBRARY } from "@/symbols/library";
import { ARTWORK_STYLES } from "@/symbols/types";
import { CAP_HEIGHT_RATIO } from "@/text/measure-text";
import { buildSymbol } from "@test/builders";
import { buildSymbolItem } from "./symbol-item";

const ORIENTATIONS = ROTATIONS.flatMap((rotation) => [false, true].map((isMirrored) => ({ rotation, isMirrored })));

function getCapitalBounds({ x, y, width, fontSize }) {
  return { x, y: y - fontSize * CAP_HEIGHT_RATIO, width, height: fontSize * CAP_HEIGHT_RATIO };
}

describe.each(ORIENTATIONS)("at rotation $rotation with isMirrored $isMirrored", (orientation) => {
  const symbols = SYMBOL_LIBRARY.symbols.map(({ key }) => buildSymbol({ defKey: key, x: -130, y: 70, ...orientation }));

  test("the paths of every symbol equal its artwork transformed by svgpath", () => {
    const transform = `translate(-130 70) rotate(${orientation.rotation}) scale(${orientation.isMirrored ? -1 : 1} 1)`;
    for (const symbol of symbols) {
      const { artwork } = getSymbolDefinition(symbol.defKey);
      const expectedPaths = ARTWORK_STYLES.filter((style) => artwork[style]).map(
        (style) => `M-130 70${svgpath(artwork[style]).abs().transform(transform).round(1)}`,
      );

      const paths = buildSymbolItem(symbol, "ISO", 1).paths.filter((path) => path.styleName !== "symbol-junction");

      expect(paths.map((path) => svgpath(path.pathData).abs().round(1).toString())).toEqual(expectedPaths);
    }
  });

  test.each(CONVENTIONS)("every %s port label is inside a reserved area", (convention) => {
    const misplacedLabels = symbols.flatMap((symbol) => {
      const areas = getSymbolGeometry(symbol).ports.flatMap((port) => port.labelBounds ?? []);
      return buildSymbolItem(symbol, convention, 1)
        .texts.filter((text) => text.kind === "portLabel")
        .filter((text) => !areas.some((area) => containsBox(expandBox(area, 0.1), getCapitalBounds(text))));
    });

    expect(misplacedLabels).toEqual([]);
  });

  test("a letter is centered on its transformed position", () => {
    const symbol = buildSymbol({ defKey: "pump-electric-motor", ...orientation });
    const expectedCenter = transformPoint(getSymbolDefinition(symbol.defKey).artwork.letters[0], symbol);

    const bounds = getCapitalBounds(buildSymbolItem(symbol, "ISO", 1).texts.find((text) => text.kind === "letter"));

    expect(bounds.x + bounds.width / 2).toBeCloseTo(expectedCenter.x);
    expect(bounds.y + bounds.height / 2).toBeCloseTo(expectedCenter.y);
  });
});

test.each([
  ["ISO", ["P", "S"]],
  ["ANSI", ["OUT", "IN"]],
])("a pump has the %s port labels %j", (convention, expectedLabels) => {
  expect(buildSymbolItem(buildSymbol(), convention, 1).texts.map(({ text }) => text)).toEqual(expectedLabels);
});

test.each([false, true])("both conventions put a label equally near its stub with isMirrored %s", (isMirrored) => {
  const pump = buildSymbol({ x: 0, isMirrored });

  const [isoGap, ansiGap] = CONVENTIONS.map((convention) => {
    const { x, width } = buildSymbolItem(pump, convention, 1).texts[0];
    return Math.max(x, -(x + width));
  });

  expect(isoGap).toBeCloseTo(ansiGap);
});
