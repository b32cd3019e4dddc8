import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { getButton, getTextBox } from "../support/interactions";

test("edits a note found in the journal of 5,000 bottles", async ({ page }) => {
  await page.goto("/journal?sample=5000");
  await page.getByRole("searchbox").fill("lagavulan smoke");
  await expect(page.getByText("Searching…")).toBeHidden();

  await getButton(page, /Lagavulin.*smoke/)
    .first()
    .click();
  await getButton(page, "Clear rating").click();
  await getTextBox(page, "Nose").fill("Kippers, van");
  await getButton(page, "Add vanilla to nose").click();
  await getButton(page, "Save note").click();
  await page.getByRole("searchbox").fill("kippers");

  await expect(page.getByText("1 entry", { exact: true })).toBeVisible();
  await expect(getButton(page, /Nose Kippers, vanilla/)).not.toHaveAccessibleName(/Rated/);
});
