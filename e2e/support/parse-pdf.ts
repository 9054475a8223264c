import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";

/** Runs in the browser, so it can refer to nothing outside its body. */
async function readPages({ pdfjsSource, base64Pdf }) {
  const { getDocument, OPS } = await import(URL.createObjectURL(new Blob([pdfjsSource], { type: "text/javascript" })));

  /** Returns the horizontal extent of each painted path, including its stroke. */
  function readPathWidths({ fnArray: operators, argsArray: operands }) {
    const savedStates = [];
    const pathWidths = [];
    let state = { scale: 1, lineWidth: 1 };
    operators.forEach((operator, index) => {
      const operand = operands[index]?.[0];
      if (operator === OPS.save) savedStates.push({ ...state });
      else if (operator === OPS.restore) state = savedStates.pop();
      else if (operator === OPS.transform) state.scale *= Math.abs(operand);
      else if (operator === OPS.setGState) state.lineWidth = Object.fromEntries(operand).LW ?? state.lineWidth;
      else if (operator === OPS.constructPath && operand !== OPS.endPath) {
        const [left, , right] = operands[index][2];
        pathWidths.push((right - left + (operand === OPS.stroke ? state.lineWidth : 0)) * state.scale);
      }
    });
    return pathWidths;
  }

  async function readPage(page) {
    const [, , width, height] = page.view;
    const { items } = await page.getTextContent({ disableNormalization: true });
    return {
      width,
      height,
      text: items.map((item) => item.str + (item.hasEOL ? "\n" : "")).join(""),
      textItems: items.map((item) => ({
        text: item.str,
        x: item.transform[4],
        y: height - item.transform[5],
        width: item.width,
      })),
      pathWidths: readPathWidths(await page.getOperatorList()),
    };
  }

  const pdf = await getDocument({ data: atob(base64Pdf) }).promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1).then(readPage)));
}

/**
 * Returns one entry per page, with sizes and positions in points from the top-left corner.
 * PDF.js runs in `page` because it needs built-ins that Node 20 lacks.
 */
export function parsePdf(page: Page, contents: Buffer) {
  const pdfjsSource = readFileSync(require.resolve("unpdf/pdfjs"), "utf8");
  return page.evaluate(readPages, { pdfjsSource, base64Pdf: contents.toString("base64") });
}
