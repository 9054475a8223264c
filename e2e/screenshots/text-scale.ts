import type { Page } from "@playwright/test";

/**
 * Emulates the system text size by scaling the style sheet's sizes. Call before the first navigation.
 * The window's `fontScale` stays 1, so a layout that reads it, such as a palette tile, does not grow.
 */
export async function scaleInterfaceText(page: Page, textScale: number) {
  await page.addInitScript((factor) => {
    addEventListener("DOMContentLoaded", () => {
      for (const { style } of document.querySelector<HTMLLinkElement>("link[rel=stylesheet]").sheet.cssRules) {
        for (const property of ["fontSize", "lineHeight"]) {
          if (style?.[property].endsWith("px")) style[property] = `${parseFloat(style[property]) * factor}px`;
        }
      }
    });
  }, textScale);
}
