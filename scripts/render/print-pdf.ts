import type { Browser } from "@playwright/test";
import { buildPrintHtml } from "@/export/print-html";
import type { Project } from "@/project/types";
import { getPageSizeInPoints } from "@/scene/paper";
import { readBase64SheetFonts } from "../sheet-fonts";

const POINTS_PER_INCH = 72;

/** Prints the app's HTML as expo-print does on Android: at a size in whole points, with JavaScript disabled. */
export async function printProjectPdf(browser: Browser, project: Project): Promise<Buffer> {
  const html = await buildPrintHtml(project, { fonts: readBase64SheetFonts() });
  const { width, height } = getPageSizeInPoints(project);
  const page = await browser.newPage({ javaScriptEnabled: false });
  try {
    await page.setContent(html);
    return await page.pdf({ width: `${width / POINTS_PER_INCH}in`, height: `${height / POINTS_PER_INCH}in` });
  } finally {
    await page.close();
  }
}
