import { execFileSync } from "node:child_process";

import type { Page } from "@playwright/test";

const IMAGE_LIST_HEADER_LINE_COUNT = 2;

/** Prints `html` to `pdfPath` with Chromium, and reads the PDF back with Poppler's tools. */
export async function printAndReadPdf(page: Page, html: string, pdfPath: string) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({ path: pdfPath, preferCSSPageSize: true });

  const text = execFileSync("pdftotext", ["-layout", pdfPath, "-"], { encoding: "utf8" });
  const imageList = execFileSync("pdfimages", ["-list", pdfPath], { encoding: "utf8" });
  return {
    text,
    pageTexts: text.split("\f").slice(0, -1),
    imageCount: imageList.trim().split("\n").length - IMAGE_LIST_HEADER_LINE_COUNT,
    info: execFileSync("pdfinfo", [pdfPath], { encoding: "utf8" }),
  };
}
