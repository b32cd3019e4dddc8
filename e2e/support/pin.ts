import type { Page } from "@playwright/test";

import { getButton } from "./interactions";

export async function enterPin(page: Page, pin: string) {
  await page.getByRole("img", { name: "0 digits entered" }).waitFor();
  for (const digit of pin) await getButton(page, digit).click();
}
