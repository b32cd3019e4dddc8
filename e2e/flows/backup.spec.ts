import { execFileSync } from "node:child_process";

import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { chooseFiles, getButton, PHOTO_FIXTURE_PATH } from "../support/interactions";

const BOTTLE_URL = "/bottles/springbank";

async function readShownPhoto(page) {
  const image = getButton(page, "View photo").locator("img");
  const bytes = await image.evaluate(async (element) => {
    await element.decode();
    const response = await fetch(element.src);
    return new Uint8Array(await response.arrayBuffer());
  });
  return Buffer.from(bytes);
}

async function clearAppData(page, origin) {
  await page.goto("about:blank");
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", { origin, storageTypes: "all" });
}

test("moves a collection with a photo to a cleared app", async ({ page, baseURL }, testInfo) => {
  const backupPath = testInfo.outputPath("backup.zip");

  const expectedPhoto = await test.step("add a photo", async () => {
    await page.goto(`${BOTTLE_URL}?sample=12`);
    await getButton(page, /^Edit( bottle)?$/).click();
    await getButton(page, "Add photo").click();
    await chooseFiles(getButton(page, "Choose from library"), PHOTO_FIXTURE_PATH);
    await getButton(page, "Change photo").waitFor();
    await getButton(page, "Save bottle").click();
    return readShownPhoto(page);
  });

  await test.step("save a backup that unzip accepts", async () => {
    await page.goto("/backup");
    await getButton(page, "Back up now").click();
    const download = page.waitForEvent("download");
    await getButton(page, "Save to folder").click();
    await (await download).saveAs(backupPath);
    expect(execFileSync("unzip", ["-t", backupPath]).toString()).toContain("No errors detected");
  });

  await test.step("clear the app", async () => {
    await clearAppData(page, baseURL);
    await page.goto("/");
    await getButton(page, "Yes, I am").click();
    await getButton(page, "Skip").click();
    await page.getByText("No bottles yet").waitFor();
  });

  await test.step("restore from More", async () => {
    await page.getByRole("tab", { name: "More" }).click();
    await getButton(page, /^Backup and restore/).click();
    await chooseFiles(getButton(page, /^Restore from a backup/), backupPath);
    await getButton(page, "Restore").click();
    await page.getByText("Restored 12 bottles").waitFor();
  });

  await page.goto(BOTTLE_URL);

  expect((await readShownPhoto(page)).equals(expectedPhoto)).toBe(true);
});

test("counts a shared backup only once the user confirms that it arrived", async ({ page }) => {
  const backupRow = getButton(page, /^Backup and restore/);
  await page.goto("/more?sample=12");
  await backupRow.click();
  await getButton(page, "Back up now").click();
  await getButton(page, "Share").click();
  await getButton(page, "Back").click();
  await expect(backupRow).not.toContainText("Last backup today");

  await backupRow.click();
  await getButton(page, "Yes, it arrived").click();
  await getButton(page, "Back").click();

  await expect(backupRow).toContainText("Last backup today");
});
