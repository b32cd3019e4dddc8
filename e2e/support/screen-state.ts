import path from "node:path";

import { expect, type Locator, type Page } from "@playwright/test";

import { PHONE_SIZES } from "./display-options";
import { test } from "./fixtures";
import { getButton } from "./interactions";
import { findOverflowingText, findSeriousAccessibilityViolations } from "./layout-checks";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
/** Longer than a sheet's animation and a control's color transition. */
const ANIMATION_TIMEOUT_MS = 400;

type ScreenState = {
  url: string;
  /** Brings the screen at `url` into the state. */
  prepare?: (page: Page) => Promise<unknown>;
  /** The name of the button, or the control, that the user must be able to reach. */
  mainAction: string | RegExp | ((page: Page) => Locator);
};

/** Declares a test that checks the layout and accessibility of one state, and saves its pictures. */
export function testScreenState(name: string, { url, prepare, mainAction }: ScreenState) {
  test(name, async ({ page, fontScale, phoneSizes, colorSchemes, checksAccessibility }) => {
    const mainControl =
      typeof mainAction === "function" ? mainAction(page) : getButton(page, mainAction);
    await page.goto(url);
    await prepare?.(page);
    await mainControl.waitFor();

    for (const phoneSize of phoneSizes) {
      await page.setViewportSize(PHONE_SIZES[phoneSize]);
      await page.mouse.move(0, 0);
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        const variant = `${phoneSize}-${fontScale}x-${colorScheme}`;
        await page.screenshot({
          animations: "disabled",
          path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
        });

        expect.soft(await findOverflowingText(page), variant).toEqual([]);
        if (checksAccessibility) {
          expect.soft(await findSeriousAccessibilityViolations(page), variant).toEqual([]);
        }
      }
      await mainControl.click({ trial: true });
    }
  });
}
