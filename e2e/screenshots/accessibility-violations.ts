import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ["button", "link", "menuitem", "radio", "searchbox", "switch", "tab", "textbox"];
// react-native-web gives every Pressable a tabindex, whether or not it has a role.
const CONTROL_SELECTOR = ["[tabindex]", "input", "textarea", ...CONTROL_ROLES.map((role) => `[role=${role}]`)].join();

/** Describes each control that a screen reader can reach. */
function readControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((elements) => {
    const topOverlay = [...document.querySelectorAll("[role=dialog], [role=alertdialog], [role=menu]")].at(-1);
    return elements
      .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
      .map((element) => ({
        role: element.role ?? (element.matches("input, textarea") ? "textbox" : null),
        name: element.ariaLabel ?? element.textContent.trim(),
        width: element.offsetWidth,
        height: element.offsetHeight,
        isBeneathOverlay: topOverlay !== undefined && !topOverlay.contains(element),
      }));
  });
}

export async function findViolations(page: Page): Promise<string[]> {
  const controls = await readControls(page);
  const violations = controls.length === 0 ? ["The page has no control."] : [];
  for (const { role, name, width, height, isBeneathOverlay } of controls) {
    if (!CONTROL_ROLES.includes(role)) violations.push(`"${name}" has role ${role}.`);
    if (name === "") violations.push(`A ${role} has no name.`);
    if (Math.min(width, height) < MIN_TARGET_SIZE) violations.push(`"${name}" is ${width} × ${height} points.`);
    if (isBeneathOverlay) violations.push(`"${name}" is reachable beneath an overlay.`);
  }
  return violations;
}
