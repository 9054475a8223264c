import type { Locator, Page } from "@playwright/test";
import { getBoxCenter } from "@/geometry/box";
import { addPoints, type Point } from "@/geometry/point";

export const MOVE_STEP_COUNT = 12;
const LONG_PRESS_DURATION = 700;
/** After a release with velocity, Chromium emits no click for the next tap. */
const RELEASE_DELAY = 150;

type TouchTarget = Point | Locator;

export type TouchScreen = Awaited<ReturnType<typeof createTouchScreen>>;

export function getFingerPair({ x, y }: Point, span: number): [Point, Point] {
  return [
    { x, y: y - span / 2 },
    { x, y: y + span / 2 },
  ];
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Waits until the element is still and is the topmost one at its center. Unlike Playwright's tap, it never scrolls. */
async function getTargetPoint(target: TouchTarget): Promise<Point> {
  if ("x" in target) return target;
  const element = await target.elementHandle();
  await target
    .page()
    .waitForFunction((node) => {
      const { x, y, width, height } = node.getBoundingClientRect();
      return node.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    }, element)
    .catch((cause) => {
      throw new Error(`${target} is off screen or covered.`, { cause });
    });
  await element.waitForElementState("stable");
  return getBoxCenter(await element.boundingBox());
}

/** Sends real touch input through the DevTools protocol, and counts the gestures. */
export async function createTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let fingers: Point[] = [];

  function dispatchTouch(type: "touchStart" | "touchMove" | "touchEnd") {
    return session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: fingers.map(({ x, y }, id) => ({ x, y, id })),
    });
  }

  const touch = {
    gestureCount: 0,
    /** Added to the position of every tap, to model an inaccurate finger. */
    tapOffset: { x: 0, y: 0 },

    async addFinger(target: TouchTarget) {
      if (fingers.length === 0) touch.gestureCount++;
      fingers = [...fingers, await getTargetPoint(target)];
      await dispatchTouch("touchStart");
    },

    /** Moves each finger in a straight line to the point with its index. */
    async moveFingers(...endPoints: Point[]) {
      const startPoints = fingers;
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        fingers = startPoints.map((start, index) => interpolatePoint(start, endPoints[index], step / MOVE_STEP_COUNT));
        await dispatchTouch("touchMove");
      }
    },

    async moveFingersBy(offset: Point) {
      await touch.moveFingers(...fingers.map((finger) => addPoints(finger, offset)));
    },

    async releaseFingers() {
      await page.waitForTimeout(RELEASE_DELAY);
      fingers = [];
      await dispatchTouch("touchEnd");
      await touch.waitForRender();
    },

    async tapTarget(target: TouchTarget) {
      const { x, y } = addPoints(await getTargetPoint(target), touch.tapOffset);
      touch.gestureCount++;
      await page.touchscreen.tap(x, y);
      await touch.waitForRender();
    },

    async longPressTarget(target: TouchTarget) {
      await touch.addFinger(addPoints(await getTargetPoint(target), touch.tapOffset));
      await page.waitForTimeout(LONG_PRESS_DURATION);
      await touch.releaseFingers();
    },

    async dragFinger(start: TouchTarget, end: Point) {
      await touch.addFinger(start);
      await touch.moveFingers(end);
      await touch.releaseFingers();
    },

    /** A pinch or a two-finger pan. */
    async dragTwoFingers(startPoints: [Point, Point], endPoints: [Point, Point]) {
      await touch.addFinger(startPoints[0]);
      await touch.addFinger(startPoints[1]);
      await touch.moveFingers(...endPoints);
      await touch.releaseFingers();
    },

    async waitForRender() {
      await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    },
  };
  return touch;
}
