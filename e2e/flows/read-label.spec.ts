import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { chooseFiles, getButton, getTextBox, PHOTO_FIXTURE_PATH } from "../support/interactions";

test("a bottle read from its label is still there after a reload", async ({ page }) => {
  await page.goto("/bottles/new?sample=0");

  await getButton(page, /^Read label/).click();
  await chooseFiles(getButton(page, "Take a photo"), PHOTO_FIXTURE_PATH);
  await page.getByText("Check what we read").waitFor();
  await getTextBox(page, "Name").fill("Caol Ila 14 Single Cask");
  await getButton(page, "Add the back label").click();
  await chooseFiles(getButton(page, "Take a photo"), PHOTO_FIXTURE_PATH);
  await page.getByText("Nothing new on that label").waitFor();
  await getButton(page, "Use 8 details").click();
  await getButton(page, "Save bottle").click();
  await page.getByText("Caol Ila 14 Single Cask added").waitFor();
  await page.reload();

  await expect(getButton(page, /^Caol Ila 14 Single Cask/)).toBeVisible();
});

test("a suggested distillery fills the region", async ({ page }) => {
  await page.goto("/bottles/new?sample=0");

  await getTextBox(page, "Distillery").pressSequentially("laph");
  await getButton(page, "Use Laphroaig").click();

  await expect(getTextBox(page, "Region")).toHaveValue("Islay");
});
