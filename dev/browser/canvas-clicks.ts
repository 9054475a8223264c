/**
 * After a touch, a browser clicks whatever is then under the finger. A phone does not, and the click would land on
 * the menu, form or bar that the touch on the canvas has just opened.
 */
export function suppressClicksAfterCanvasTouches(): void {
  document.addEventListener("touchend", (event) => {
    const isOnCanvas = event.target instanceof Element && event.target.closest('[data-testid="editor-canvas"]');
    if (isOnCanvas && event.cancelable) event.preventDefault();
  });
}
