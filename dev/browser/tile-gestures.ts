import { getDistance } from "@/geometry/point";
import { HOLD_DURATION } from "@/screens/editor/palette/tile-gesture";

const MAX_CLICK_DISTANCE = 16;

/**
 * On a phone, a gesture that activates cancels the press and the scrolling beneath it. A browser still clicks a palette
 * tile after a hold or a mouse drag, which would place its symbol twice, and scrolls the list under a held tile, which
 * would cancel its drag.
 */
export function emulateTileGestureCancellation(): void {
  let press: { startEvent: PointerEvent; isHeld: boolean } | undefined;
  let holdTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function startPress(startEvent: PointerEvent) {
    const tile = startEvent.target instanceof Element && startEvent.target.closest('[data-testid^="palette-tile-"]');
    const isDraggable = tile && !tile.closest('[role="dialog"]');
    press = isDraggable ? { startEvent, isHeld: false } : undefined;
    if (press) holdTimeoutId = setTimeout(() => (press = { startEvent, isHeld: true }), HOLD_DURATION);
  }

  function filterClick(event: MouseEvent) {
    if (press && (press.isHeld || getDistance(press.startEvent, event) > MAX_CLICK_DISTANCE)) event.stopPropagation();
    press = undefined;
  }

  function filterScroll(event: TouchEvent) {
    if (press?.isHeld && event.cancelable) event.preventDefault();
  }

  document.addEventListener("pointerdown", startPress, { capture: true });
  document.addEventListener("pointerup", () => clearTimeout(holdTimeoutId), { capture: true });
  document.addEventListener("pointercancel", () => clearTimeout(holdTimeoutId), { capture: true });
  document.addEventListener("touchmove", filterScroll, { passive: false });
  document.addEventListener("click", filterClick, { capture: true });
}
