import type { Page } from "@playwright/test";

const TEXT_SIZE_DECLARATION = /(font-size|line-height):\s*([\d.]+)px/g;

/**
 * Emulates the system text size. Call before the first navigation.
 * The window's `fontScale` stays 1, so a layout that reads it, such as a palette tile, does not grow.
 */
export async function scaleInterfaceText(page: Page, textScale: number) {
  await page.route("**/*.css", async (route) => {
    const response = await route.fetch();
    const styleSheet = await response.text();
    const body = styleSheet.replace(
      TEXT_SIZE_DECLARATION,
      (_declaration, property, size) => `${property}:${size * textScale}px`,
    );
    await route.fulfill({ response, body });
  });
}
