import { delay, escape } from "es-toolkit";
import type { Size } from "@/geometry/box";
import { UNITS_PER_POINT } from "@/geometry/units";
import type { Project } from "@/project/types";
import { buildTransientScene } from "@/scene/build-scene";
import { getPageSizeInPoints } from "@/scene/paper";
import type { Scene } from "@/scene/types";
import type { FontWeight } from "@/text/measure-text";
import { normalizeSpaces } from "@/text/wrap-text";
import { formatSceneSvg } from "./scene-svg";

/** A block of the full paper height can overflow by rounding and add a blank page. In points; it is part of the margin. */
const PAGE_HEIGHT_REDUCTION = 4;

/** Base64-encoded TrueType files of the sheet font. */
type SheetFonts = Readonly<Record<FontWeight, string>>;

interface PrintHtmlOptions {
  readonly fonts: SheetFonts;
  /** Called after each sheet. */
  readonly onProgress?: (completedSheetCount: number, sheetCount: number) => void;
  readonly signal?: AbortSignal;
}

// `swap` prints a fallback font instead of blank text when the print engine does not wait for fonts.
function formatFontFace(fontData: string, cssFontWeight: string): string {
  const source = `url(data:font/ttf;base64,${fontData}) format("truetype")`;
  return `@font-face { font-family: Sheet; font-weight: ${cssFontWeight}; font-display: swap; src: ${source}; }`;
}

// Sizes are percentages because print engines disagree on the size of a CSS pixel.
// Kerning and ligatures are off so that lines have their measured widths and each glyph maps to one character.
function formatStyleSheet(fonts: SheetFonts, blockSize: Size): string {
  return `
${formatFontFace(fonts.regular, "normal")}
${formatFontFace(fonts.bold, "bold")}
@page { margin: 0; }
html, body { margin: 0; padding: 0; }
body {
  font-family: Sheet, "Roboto Condensed", sans-serif-condensed, "Avenir Next Condensed", sans-serif;
  font-kerning: none;
  font-variant-ligatures: none;
  text-rendering: geometricPrecision;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
}
section {
  position: relative;
  width: 100%;
  height: 0;
  padding-top: ${(100 * blockSize.height) / blockSize.width}%;
  overflow: hidden;
  break-inside: avoid;
}
section + section { break-before: page; }
svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
`;
}

function formatPage(scene: Scene, blockSize: Size): string {
  const unitsPerPoint = UNITS_PER_POINT / scene.scale;
  const viewBox = { ...scene.page, width: blockSize.width * unitsPerPoint, height: blockSize.height * unitsPerPoint };
  return `<section>${formatSceneSvg(scene, viewBox)}</section>`;
}

/**
 * Returns a self-contained document with one page per routed sheet, to print at `getPageSizeInPoints(project)`.
 * Yields to the event loop before each sheet. Rejects with the AbortError of es-toolkit when `signal` aborts.
 */
export async function buildPrintHtml(project: Project, options: PrintHtmlOptions): Promise<string> {
  const { fonts, onProgress, signal } = options;
  const pageSize = getPageSizeInPoints(project);
  const blockSize = { width: pageSize.width, height: pageSize.height - PAGE_HEIGHT_REDUCTION };

  const pages: string[] = [];
  for (const sheet of project.sheets) {
    await delay(0, { signal });
    pages.push(formatPage(buildTransientScene(project, sheet), blockSize));
    onProgress?.(pages.length, project.sheets.length);
  }

  return [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    `<title>${escape(normalizeSpaces(project.name))}</title>`,
    `<style>${formatStyleSheet(fonts, blockSize)}</style>`,
    "</head><body>",
    ...pages,
    "</body></html>",
  ].join("");
}
