import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { getButton, swipeFrom } from "../support/interactions";
import { SWIPE_SETTLE_MS } from "../support/swipe-timing";

test("swipes through the guide to the Collection", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Yes, I am").click();

  for (const title of ["Add a bottle", "Read a label", "Log a dram", "Record a value"]) {
    await swipeFrom(page.getByRole("heading", { name: title }), { deltaX: -280 });
    await page.waitForTimeout(SWIPE_SETTLE_MS);
  }
  await expect(page.getByRole("heading", { name: "Back up" })).toBeInViewport();
  await getButton(page, "Done").click();

  await expect(page.getByRole("heading", { name: "Collection" })).toBeVisible();
});
