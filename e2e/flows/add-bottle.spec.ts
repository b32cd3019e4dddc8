import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { getButton, getTextBox } from "../support/interactions";

async function typeIntoNewBottle(page, text) {
  await page.goto("/?sample=12");
  await getButton(page, "Add bottle").tap();
  await expect(getTextBox(page, "Name")).toBeFocused();
  await page.keyboard.type(text);
}

test("two taps add a bottle by its name", async ({ page }) => {
  await typeIntoNewBottle(page, "Arran 10");

  await getButton(page, "Save bottle").tap();

  await expect(getButton(page, /^Arran 10/)).toBeVisible();
});

test("three taps add another of a bottle in the collection", async ({ page }) => {
  await typeIntoNewBottle(page, "uig");

  await getButton(page, "Copy Ardbeg Uigeadail").tap();
  await getButton(page, "Save bottle").tap();

  await expect(getButton(page, /^Ardbeg Uigeadail, Single malt · 54.2%, Sealed/)).toBeVisible();
});
