import path from "node:path";

import type { Page } from "@playwright/test";

import { chooseFiles, getButton } from "./interactions";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../test/fixtures/spreadsheets");

/** Picks a fixture, or a file by its absolute path, on the import screen. */
export function openSpreadsheet(page: Page, fileName: string) {
  return chooseFiles(getButton(page, "Choose a file"), path.resolve(FIXTURE_DIRECTORY, fileName));
}
