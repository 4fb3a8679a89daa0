import { setTimeout as sleep } from "node:timers/promises";

import type { Locator } from "@playwright/test";

const FRAME_MILLISECONDS = 16;

/** Swipes `distance` pixels horizontally across `target` with touch events, which can also scroll. */
export async function swipeByTouch(
  target: Locator,
  distance: number,
  stepCount = 16
): Promise<void> {
  await target.click({ trial: true });
  const { x = 0, y = 0, width = 0, height = 0 } = (await target.boundingBox()) ?? {};
  const session = await target.page().context().newCDPSession(target.page());
  const touches: Promise<unknown>[] = [];
  for (let step = 0; step <= stepCount; step++) {
    const point = { x: x + width / 2 + distance * (step / stepCount - 0.5), y: y + height / 2 };
    const type = step === 0 ? "touchStart" : "touchMove";
    // Not awaited: real touch input is not throttled by the page's event handlers.
    touches.push(session.send("Input.dispatchTouchEvent", { type, touchPoints: [point] }));
    await sleep(FRAME_MILLISECONDS);
  }
  await Promise.all(touches);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}
