import type { Page } from "@playwright/test";

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 10;

/** Puts a finger down at `start`. Playwright's own touch API can only tap. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
  let position = start;
  return {
    async moveTo(end: Point) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const x = position.x + ((end.x - position.x) * step) / MOVE_STEP_COUNT;
        const y = position.y + ((end.y - position.y) * step) / MOVE_STEP_COUNT;
        await session.send("Input.dispatchTouchEvent", {
          type: "touchMove",
          touchPoints: [{ x, y }],
        });
      }
      position = end;
    },
    async release() {
      await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
      await session.detach();
    },
  };
}
