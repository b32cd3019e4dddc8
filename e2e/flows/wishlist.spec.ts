import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { getButton, swipeFrom } from "../support/interactions";
import { SWIPE_SETTLE_MS } from "../support/swipe-timing";

test("deletes a wish by swiping its card", async ({ page }) => {
  await page.goto("/wishlist?query=stagg&sample=12");

  await swipeFrom(getButton(page, /^George T. Stagg/), { deltaX: -170 });
  await page.waitForTimeout(SWIPE_SETTLE_MS);
  await page.getByText("Delete", { exact: true }).tap();
  await getButton(page, "Delete").click();

  await expect(page.getByText("Not on your wishlist")).toBeVisible();
});
