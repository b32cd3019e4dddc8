import { expect } from "@playwright/test";

import { addPhotos } from "../support/attachments";
import { test } from "../support/fixtures";
import { getButton, swipeFrom } from "../support/interactions";

test.beforeEach(async ({ page }) => {
  await page.goto("/bottles/springbank?sample=12&pro=on");
  await addPhotos(page, 2);
  await getButton(page, "View photo").click();
});

test("a swipe across most of the screen shows the next photo", async ({ page }) => {
  await swipeFrom(page.getByRole("img", { name: "Photo 1 of 2" }), { deltaX: -280 });

  await expect(page.getByRole("heading", { name: "Photo 2 of 2" })).toBeVisible();
});

test("a double tap zooms in", async ({ page }) => {
  const viewer = page.getByRole("img", { name: "Photo 1 of 2" });

  await viewer.dblclick();

  const getImageWidth = async () => (await viewer.locator("img").first().boundingBox()).width;
  await expect.poll(getImageWidth).toBeGreaterThan(2 * page.viewportSize().width);
});
