import type { Point } from "@/geometry/point";

/** A drag from the palette crosses an edge on its way in, so scrolling starts after this many milliseconds. */
const START_DELAY = 350;
/** Limits the jump after a slow frame, in milliseconds. */
const MAX_FRAME_DURATION = 50;

/** Calls `onScroll` with the offset of each animation frame while the velocity is defined. */
export function createEdgeScroller(onScroll: (offset: Point) => void) {
  let velocity: Point | undefined;
  let frameRequest: number | undefined;
  let previousTime = 0;

  function runFrame() {
    if (!velocity) return;
    frameRequest = requestAnimationFrame(runFrame);
    const time = Date.now();
    if (time <= previousTime) return;
    const seconds = Math.min(time - previousTime, MAX_FRAME_DURATION) / 1000;
    previousTime = time;
    onScroll({ x: velocity.x * seconds, y: velocity.y * seconds });
  }

  /** `nextVelocity` is in screen points per second. */
  function setVelocity(nextVelocity: Point | undefined) {
    if (nextVelocity && !velocity) {
      previousTime = Date.now() + START_DELAY;
      frameRequest = requestAnimationFrame(runFrame);
    }
    if (!nextVelocity && frameRequest !== undefined) {
      cancelAnimationFrame(frameRequest);
      frameRequest = undefined;
    }
    velocity = nextVelocity;
  }

  return { setVelocity };
}
