import path from "node:path";

import type { Locator, Page } from "@playwright/test";

const SWIPE_STEP_SECONDS = 0.016;

export const PHOTO_FIXTURE_PATH = path.join(__dirname, "../fixtures/bottle.jpg");

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getTextBox(page: Page, name: string | RegExp) {
  return page.getByRole("textbox", { name, exact: true });
}

/** Clicks `control`, and answers the file dialog that it opens. */
export async function chooseFiles(control: Locator, ...filePaths: string[]) {
  const fileChooser = control.page().waitForEvent("filechooser");
  await control.click();
  await (await fileChooser).setFiles(filePaths);
}

/** Drags a finger from the center of `target`. Mouse drags do not start gestures reliably. */
export async function swipeFrom(target: Locator, { deltaX = 0, deltaY = 0 }) {
  const stepCount = 10;
  await target.hover();
  const box = await target.boundingBox();
  const session = await target.page().context().newCDPSession(target.page());
  // Fixed event times give the same velocity however slowly the events are delivered.
  const startSeconds = Date.now() / 1000;
  const getTimestamp = (step) => startSeconds + step * SWIPE_STEP_SECONDS;
  for (let step = 0; step <= stepCount; step += 1) {
    const x = box.x + box.width / 2 + (deltaX * step) / stepCount;
    const y = box.y + box.height / 2 + (deltaY * step) / stepCount;
    const type = step === 0 ? "touchStart" : "touchMove";
    await session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [{ x, y }],
      timestamp: getTimestamp(step),
    });
  }
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
    timestamp: getTimestamp(stepCount),
  });
}
