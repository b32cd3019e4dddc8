import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import {
  chooseFiles,
  getButton,
  getTextBox,
  PHOTO_FIXTURE_PATH,
  swipeFrom,
} from "../support/interactions";

async function pour35Ml(page) {
  await getButton(page, "Log dram").click();
  await page.getByRole("radio", { name: "35 ml" }).click();
  await getButton(page, "Pour 35 ml").click();
}

test("keeps a new user's first bottle, dram, note and value across a reload", async ({ page }) => {
  const fillGauge = page.getByRole("group", { name: /^Fill level/ });

  await test.step("first run", async () => {
    await page.goto("/");
    await getButton(page, "Yes, I am").click();
    await getButton(page, "Skip").click();
  });

  await test.step("add a 700 ml bottle with a photo", async () => {
    await getButton(page, "Add a bottle").click();
    await getTextBox(page, "Name").fill("Caol Ila 14");
    await getTextBox(page, "Size").fill("700");
    await getButton(page, "Add photo").click();
    await chooseFiles(getButton(page, "Choose from library"), PHOTO_FIXTURE_PATH);
    await getButton(page, "Change photo").waitFor();
    await getButton(page, "Save bottle").click();
    await getButton(page, /^Caol Ila 14/).click();
  });

  await test.step("pour, undo and pour again", async () => {
    await pour35Ml(page);
    await expect(fillGauge).toContainText("95%");
    await getButton(page, "Undo").click();
    await expect(fillGauge).toContainText("100%");
    await pour35Ml(page);
  });

  await test.step("write a note and add a value", async () => {
    await getButton(page, "Add note").click();
    await getTextBox(page, "Nose").fill("Bonfire, lemon peel");
    await getButton(page, "Save note").click();
    await getButton(page, "Add value").click();
    await getTextBox(page, "Amount").fill("89,50");
    await getButton(page, "Save value").click();
    await getButton(page, /£89\.50/).waitFor();
  });

  await page.reload();

  await expect(fillGauge).toContainText("95%");
  await expect(getButton(page, /Bonfire, lemon peel/)).toBeVisible();
  await expect(getButton(page, /£89\.50/)).toBeVisible();
  await expect(getButton(page, "View photo").locator("img")).toHaveJSProperty(
    "naturalHeight",
    2000,
  );
});

test("closes a sheet with a downward swipe", async ({ page }) => {
  await page.goto("/bottles/springbank?sample=12");
  await getButton(page, "Log dram").click();

  await swipeFrom(page.getByRole("heading", { name: "Log a dram" }), { deltaY: 200 });

  await expect(page.getByRole("dialog")).toBeHidden();
});
