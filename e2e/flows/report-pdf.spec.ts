import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import { createFormatters } from "@/lib/format/formatters";
import { getMediaPath } from "@/lib/media/media-paths";
import { generateReport } from "@/lib/report/report-generation";
import { THUMBNAIL_MAX_SIDE_PX } from "@/lib/services/photo-picker";
import { FakePdfPrinter } from "@dev/fakes/fake-pdf-printer";
import { createFakeStorageServices } from "@dev/fakes/fake-storage-services";
import { generateBottles } from "@dev/sample-data/generated-bottles";
import { createValueEntryFixture } from "@test/support/fixtures";

import { addPhotos } from "../support/attachments";
import { test } from "../support/fixtures";
import { getButton, getTextBox, PHOTO_FIXTURE_PATH } from "../support/interactions";
import { printAndReadPdf } from "../support/pdf";

/** Resolves to base64 JPEGs. Each is numbered, because a PDF stores identical images once. */
async function createThumbnails(page, count) {
  const photoUri = `data:image/jpeg;base64,${await readFile(PHOTO_FIXTURE_PATH, "base64")}`;
  return page.evaluate(
    async ([src, length, height]) => {
      const image = Object.assign(new Image(), { src });
      await image.decode();
      const width = Math.round((height * image.width) / image.height);
      const canvas = Object.assign(document.createElement("canvas"), { width, height });
      const context = canvas.getContext("2d");
      return Array.from({ length }, (_, index) => {
        context.drawImage(image, 0, 0, width, height);
        context.fillText(String(index + 1), 8, 16);
        return canvas.toDataURL("image/jpeg", 0.8).split(",")[1];
      });
    },
    [photoUri, count, THUMBNAIL_MAX_SIDE_PX],
  );
}

/** Resolves to the report's HTML for bottles with photos, valued at £1, £2, £3 and so on. */
async function renderGeneratedReport(page, bottleCount) {
  const services = createFakeStorageServices();
  const pdfPrinter = new FakePdfPrinter(services.fileStore);
  const thumbnails = await createThumbnails(page, bottleCount);
  const bottles = generateBottles({ bottleCount, photosPerBottle: 1, now: new Date() });
  for (const [index, bottle] of bottles.entries()) {
    bottle.valueEntries = [createValueEntryFixture({ amount: index + 1 })];
    const path = getMediaPath("media", bottle.photos[0].thumbnailUri);
    await services.fileStore.writeBytes(path, Buffer.from(thumbnails[index], "base64"));
  }

  const formatOptions = { ...services.deviceInfo, volumeUnit: "ml", strengthUnit: "abv" };
  const options = { mediaDirectory: "media", formatters: createFormatters(formatOptions) };
  await generateReport({ ...services, pdfPrinter }, { bottles }, options);
  return pdfPrinter.jobs[0].html;
}

test("prints 3 chosen bottles on A4 with 3 images and their totals", async ({ page }, testInfo) => {
  for (const url of ["springbank?sample=12&pro=on", "ardbeg", "talisker"]) {
    await page.goto(`/bottles/${url}`);
    await addPhotos(page, 1);
  }
  await page.goto("/report?bottleIds=springbank,ardbeg,talisker");
  await getButton(page, "Continue with 3 bottles").click();
  await getTextBox(page, "Owner's name (optional)").fill("Gordon & MacPhail <1954>");
  const download = page.waitForEvent("download");
  await getButton(page, "Create PDF").click();
  const html = await readFile(await (await download).path(), "utf8");

  const pdf = await printAndReadPdf(page, html, testInfo.outputPath("report.pdf"));

  expect(pdf.imageCount).toBe(3);
  expect(pdf.info).toContain("(A4)");
  expect(pdf.text).toContain("Owner: Gordon & MacPhail <1954>");
  expect(pdf.text).toMatch(/Total value in GBP\s+3 bottles\s+£407\.00/);
  expect(pdf.text).toMatch(/Price paid in GBP\s+3 bottles\s+£283\.00/);
  expect(pdf.text).toContain("Values were entered by the owner");
});

test("prints 400 bottles with photos and splits no entry", async ({ page }, testInfo) => {
  const html = await renderGeneratedReport(page, 400);

  const pdf = await printAndReadPdf(page, html, testInfo.outputPath("report.pdf"));

  // An entry starts with its number and ends with its purchase.
  const countPerPage = (pattern) => pdf.pageTexts.map((text) => text.match(pattern)?.length ?? 0);
  expect(countPerPage(/^ *\d+\. /gm)).toEqual(countPerPage(/Bought /g));
  expect(pdf.text.match(/Bought /g)).toHaveLength(400);
  expect(pdf.imageCount).toBe(400);
  expect(pdf.text).toMatch(/Total value in GBP\s+400 bottles\s+£80,200\.00/);
});
