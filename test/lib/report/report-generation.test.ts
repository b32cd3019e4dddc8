import fc from "fast-check";

import { CancellationError } from "@/lib/domain/time-slicing";
import { createFormatters } from "@/lib/format/formatters";
import { getMediaPath } from "@/lib/media/media-paths";
import { generateReport } from "@/lib/report/report-generation";
import { FakePdfPrinter } from "@dev/fakes/fake-pdf-printer";
import { createFakeStorageServices } from "@dev/fakes/fake-storage-services";
import {
  createBottleFixture,
  createBottleFixtures,
  createPhotoFixture,
  createValueEntryFixture,
  TEST_NOW,
} from "@test/support/fixtures";

let services;

beforeEach(() => {
  const storageServices = createFakeStorageServices();
  const pdfPrinter = new FakePdfPrinter(storageServices.fileStore);
  services = { ...storageServices, pdfPrinter, getCurrentTime: () => TEST_NOW };
});

afterEach(() => jest.useRealTimers());

/** Resolves to the HTML of each part. */
async function printReport(request = {}, { units, ...options } = {}) {
  const formatOptions = { ...services.deviceInfo, volumeUnit: "ml", strengthUnit: "abv", ...units };
  await generateReport(
    services,
    { bottles: [createBottleFixture()], ...request },
    { mediaDirectory: "media", formatters: createFormatters(formatOptions), ...options },
  );
  return services.pdfPrinter.jobs.map(({ html }) => html);
}

describe("an entry", () => {
  const bottle = createBottleFixture({
    age: 15,
    strengthAbv: 46,
    status: "open",
    fillPercent: 75,
    location: "Study shelf",
    caskNumber: "412",
    purchase: { id: "p", date: "2025-03-14", price: 95, currency: "GBP", seller: "Royal Mile" },
    valueEntries: [
      createValueEntryFixture({ amount: 165, recordedAt: "2027-01-02T23:30:00-08:00" }),
      createValueEntryFixture({ amount: 120, recordedAt: "2026-01-02T12:00:00Z" }),
    ],
  });

  it.each([
    "1. Springbank 15",
    "Single malt · 15 years · 46% · 700 ml",
    "Cask no. 412",
    "Open, 75% full · Study shelf",
    "Bought 14 March 2025 from Royal Mile for £95.00",
    "£165.00",
    "entered 2 January 2027",
  ])("states %j", async (expectedText) => {
    const [html] = await printReport({ bottles: [bottle] });

    expect(html).toContain(expectedText);
  });

  it("follows the user's units", async () => {
    const units = { volumeUnit: "oz", strengthUnit: "proof" };

    const [html] = await printReport({ bottles: [bottle] }, { units });

    expect(html).toContain("92 proof · 23.7 oz");
  });

  it("is listed as not valued in another currency", async () => {
    const [html] = await printReport({ bottles: [bottle], currency: "EUR" });

    expect(html).toMatch(/Springbank 15.*Not valued in EUR.*£165\.00, not in the total/s);
  });

  it("embeds the thumbnail of the primary photo", async () => {
    const photos = [createPhotoFixture(), createPhotoFixture({ isPrimary: true })];
    const path = getMediaPath("media", photos[1].thumbnailUri);
    await services.fileStore.writeBytes(path, new TextEncoder().encode("thumbnail"));

    const [html] = await printReport({ bottles: [{ ...bottle, photos }] });

    expect(html).toContain(`data:image/jpeg;base64,${btoa("thumbnail")}`);
  });

  it("is kept when its photo file is missing", async () => {
    const [html] = await printReport({ bottles: [{ ...bottle, photos: [createPhotoFixture()] }] });

    expect(html).toMatch(/No photo.*Springbank 15/s);
  });
});

describe("the user's text", () => {
  async function printWithText(text) {
    const purchase = { id: "purchase", currency: "GBP", seller: text };
    const bottle = createBottleFixture({ name: text, bottler: text, location: text, purchase });
    return (await printReport({ bottles: [bottle], ownerName: text })).at(-1);
  }

  it("is escaped", async () => {
    const html = await printWithText("Gordon & MacPhail <1954>");

    expect(html.match(/Gordon &amp; MacPhail &lt;1954&gt;/g)).toHaveLength(5);
  });

  it("never changes the document's tags", async () => {
    const expectedTags = (await printWithText("plain")).match(/<[^>]*>/g);
    await fc.assert(
      fc.asyncProperty(fc.string({ minLength: 1 }), async (text) => {
        expect((await printWithText(text)).match(/<[^>]*>/g)).toEqual(expectedTags);
      }),
    );
  });
});

describe("the page", () => {
  it.each([
    ["GB", 595, 842],
    ["US", 612, 792],
    ["CA", 612, 792],
    [null, 595, 842],
  ])("in region %s is %d × %d points", async (regionCode, width, height) => {
    services.deviceInfo.regionCode = regionCode;

    await printReport();

    expect(services.pdfPrinter.jobs[0].page).toMatchObject({ width, height });
  });

  it("has no CSS margins when the printer applies its own", async () => {
    services.pdfPrinter.usesCssPageRule = false;

    expect((await printReport())[0]).not.toContain("@page");
  });
});

describe("a report of 501 bottles", () => {
  const bottles = createBottleFixtures(501, { valueEntries: [createValueEntryFixture()] });

  it("continues its numbering in a second file", async () => {
    const parts = await printReport({ bottles });

    expect(parts.map((html) => html.match(/<article>/g).length)).toEqual([500, 1]);
    expect(parts[1]).toContain("501. Bottle 501");
  });

  it("states the whole total in each file", async () => {
    const expectedPart = expect.stringContaining("£50,100.00");

    expect(await printReport({ bottles })).toEqual([expectedPart, expectedPart]);
  });

  it("prints nothing after an abort", async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(printReport({ bottles }, options)).rejects.toThrow(CancellationError);
    expect(services.pdfPrinter.jobs).toEqual([]);
  });
});

it("rejects when the print engine never responds", async () => {
  jest.useFakeTimers();
  services.pdfPrinter.outcome = "unresponsive";

  const assertion = expect(printReport()).rejects.toThrow("timeoutMs");
  await jest.runAllTimersAsync();

  await assertion;
});
