import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { getButton } from "../support/interactions";
import { enterPin } from "../support/pin";

test("a new PIN locks the next launch and opens it", async ({ page }) => {
  const lockStatus = page.getByRole("heading", { name: "The lock is on" });
  await page.goto("/lock?sample=12");
  await getButton(page, "Set a PIN").click();
  await enterPin(page, "149400");
  await getButton(page, "Continue").click();
  await enterPin(page, "149400");
  await getButton(page, "Not now").click();

  await page.reload();
  await enterPin(page, "149401");
  await expect(page.getByText(/^Wrong PIN/)).toBeVisible();
  await expect(lockStatus).toBeHidden();
  await enterPin(page, "149400");

  await expect(lockStatus).toBeVisible();
});
