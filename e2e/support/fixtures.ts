import { test as baseTest, expect } from "@playwright/test";

import type { DisplayOptions } from "./display-options";
import { emulateFontScale } from "./font-scale";

/** Playwright's test, with a page that fails the test on any console error. */
export const test = baseTest.extend<DisplayOptions>({
  fontScale: [1, { option: true }],
  checksAccessibility: [true, { option: true }],
  phoneSizes: [["standard"], { option: true }],
  colorSchemes: [["light"], { option: true }],

  page: async ({ page, fontScale }, runTest) => {
    const errorMessages: string[] = [];
    page.on("pageerror", (error) => errorMessages.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error") errorMessages.push(message.text());
    });
    // Disconnects Fast Refresh, which reacts to each saved screenshot.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    if (fontScale !== 1) await emulateFontScale(page, fontScale);

    await runTest(page);

    expect(errorMessages).toEqual([]);
  },
});
