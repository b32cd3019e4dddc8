import type { Page } from "@playwright/test";

import { chooseFiles, getButton, PHOTO_FIXTURE_PATH } from "./interactions";

/** Adds photos on the open bottle screen. */
export async function addPhotos(page: Page, photoCount: number) {
  await getButton(page, "Add photos").click();
  const paths = Array(photoCount).fill(PHOTO_FIXTURE_PATH);
  await chooseFiles(getButton(page, "Choose from library"), ...paths);
  await getButton(page, new RegExp(`^Open photo ${photoCount}`)).waitFor();
}
