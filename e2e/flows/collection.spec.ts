import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { getButton, swipeFrom } from "../support/interactions";
import { SWIPE_SETTLE_MS } from "../support/swipe-timing";

test("a swipe to the right and one tap log a default dram", async ({ page }) => {
  await page.goto("/?sample=12");

  await swipeFrom(getButton(page, /^Ardbeg/), { deltaX: 150 });
  await getButton(page, "Pour 30 ml").tap();

  await expect(getButton(page, /^Ardbeg/)).toContainText("58%");
});

test("a swipe to the left and two taps log a default dram", async ({ page }) => {
  await page.goto("/?sample=12");

  await swipeFrom(getButton(page, /^Ardbeg/), { deltaX: -150 });
  await page.waitForTimeout(SWIPE_SETTLE_MS);
  // The first match is the label that a swipe to the right reveals.
  await page.getByText("Log dram", { exact: true }).nth(1).tap();
  await getButton(page, "Pour 30 ml").tap();

  await expect(getButton(page, /^Ardbeg/)).toContainText("58%");
});

test("no swipe, and no tap that closes a swiped row, opens the bottle", async ({ page }) => {
  await page.goto("/?sample=12");
  const row = getButton(page, /^Ardbeg/);
  const getRowOffset = async () => Math.round((await row.boundingBox()).x);

  await swipeFrom(row, { deltaX: 40 });
  await swipeFrom(row, { deltaX: -150 });
  await expect.poll(getRowOffset).toBeLessThan(-150);
  await page.touchscreen.tap(100, (await row.boundingBox()).y + 40);
  await expect.poll(getRowOffset).toBeCloseTo(0);
  await page.waitForTimeout(SWIPE_SETTLE_MS);

  await expect(page).not.toHaveURL(/bottles/);
  await row.tap();
  await expect(page).toHaveURL(/bottles/);
});

test("swiping a second row closes the first", async ({ page }) => {
  await page.goto("/?sample=12");
  const firstRow = getButton(page, /^Ardbeg/);

  await swipeFrom(firstRow, { deltaX: -150 });
  await swipeFrom(getButton(page, /^Eagle Rare/), { deltaX: -150 });

  await expect.poll(async () => (await firstRow.boundingBox()).x).toBeCloseTo(0);
});

test("a drag with a mouse does not open the bottle", async ({ page }) => {
  await page.goto("/?sample=12");
  const { y } = await getButton(page, /^Ardbeg/).boundingBox();

  await page.mouse.move(300, y + 40);
  await page.mouse.down();
  await page.mouse.move(120, y + 40, { steps: 10 });
  await page.mouse.up();
  await getButton(page, "Sort").click();

  await expect(page).not.toHaveURL(/bottles/);
});

test("typing in 5,000 bottles keeps the focus and mounts few rows", async ({ page }) => {
  await page.goto("/?sample=5000&pro=on");
  const searchBox = page.getByRole("searchbox", { name: "Search bottles" });
  const rows = getButton(page, /% full/);

  await searchBox.click();
  await page.keyboard.type("lagavulan");

  await expect(searchBox).toHaveValue("lagavulan");
  await expect(rows.first()).toContainText("Lagavulin");
  expect(await rows.count()).toBeLessThan(40);
});
