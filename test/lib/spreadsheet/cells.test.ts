import { format } from "date-fns/format";
import fc from "fast-check";

import { parseDate } from "@/lib/spreadsheet/cells/date-parsing";
import { importColumn, importContent } from "@test/support/spreadsheet-import";

it.each([
  ["ABV", "46,3 % vol", { strengthAbv: 46.3 }],
  ["ABV", "0.46", { strengthAbv: 46 }],
  ["ABV", "46% (92 proof)", { strengthAbv: 46 }],
  ["Proof", "109.2", { strengthAbv: 54.6 }],
  ["Proof", "46%", { strengthAbv: 46 }],
  ["Strength", "101", { strengthAbv: 50.5 }],
  ["Size", "70cl", { sizeMl: 700 }],
  ["Size", "700 mls", { sizeMl: 700 }],
  ["Size", "1 litre", { sizeMl: 1000 }],
  ["Size", "1.000 ml", { sizeMl: 1000 }],
  ["Size", "1,750 l", { sizeMl: 1750 }],
  ["Size", "Magnum", { sizeMl: 1500 }],
  ["Size (cl)", "50", { sizeMl: 500 }],
  ["Size (mL)", "750", { sizeMl: 750 }],
  ["Age", "6 years 4 months", { age: 6 }],
  ["Age", "12.6", { age: 12 }],
  ["Age", "12+", { age: 12 }],
  ["Age", "12-year-old", { age: 12 }],
  ["Age", "N.A.S.", { age: undefined }],
  ["Age", "0", { age: 0 }],
  ["Vintage", "03.2008", { vintageYear: 2008 }],
  ["Vintage", "NV", { vintageYear: undefined }],
  ["Barrel #", "014", { caskNumber: "014" }],
  ["Barrel #", '="014"', { caskNumber: "014" }],
  ["Barrel #", "N/A", { caskNumber: undefined }],
  ["Type", "Kentucky Straight Bourbon", { category: "bourbon" }],
  ["Type", "Single malt, bourbon cask", { category: "single malt" }],
  ["Type", "Blended Scotch", { category: "blend" }],
  ["Type", "Vatted malt", { category: "blended malt" }],
  ["Type", "Single pot still", { category: "other", notes: "Type: Single pot still" }],
  ["Status", "UNOPENED", { status: "sealed", fillPercent: 100 }],
  ["Status", "geöffnet", { status: "open" }],
  ["Status", "killed", { status: "finished", fillPercent: 0 }],
  ["Status", "Sold", { archived: true, archiveReason: "sold" }],
  ["Condition", "Open - 3/4 left", { status: "open", fillPercent: 75 }],
  ["Status", "Open (half full)", { status: "open", fillPercent: 50 }],
  ["Status", "Open (2)", { status: "open", fillPercent: 100 }],
  ["Status", "Sealed, box damaged", { status: "sealed", notes: "Status: Sealed, box damaged" }],
  ["Where kept", "Bar cart", { location: "Bar cart" }],
  ["Opened?", "Yes", { status: "open" }],
  ["Sealed", "no", { status: "open" }],
  ["In stock", "false", { status: "finished" }],
  ["Opened", "2025-02-01", { status: "open", openedAt: "2025-02-01" }],
  ["Fill", "3/4", { status: "open", fillPercent: 75 }],
  ["Fill", "½", { fillPercent: 50 }],
  ["Fill", "half full", { fillPercent: 50 }],
  ["Fill", "ca. 40%", { fillPercent: 40 }],
  ["Fill", "0.6", { fillPercent: 60 }],
  ["Fill", "empty", { status: "finished" }],
  ["Qty", "0", { status: "finished" }],
  ["Price", "54,90 €", { purchase: { price: 54.9, currency: "EUR" } }],
  ["Price", "US$1,150.00", { purchase: { price: 1150, currency: "USD" } }],
  ["Price", "Fr. 89.–", { purchase: { price: 89, currency: "CHF" } }],
  ["Price", "$45 CAD", { purchase: { price: 45, currency: "CAD" } }],
  ["Price", "$ -", { purchase: undefined }],
  ["Value", "~$150", { valueEntries: [{ amount: 150, currency: "USD" }] }],
  ["Value", "CA$150", { valueEntries: [{ amount: 150, currency: "CAD" }] }],
  ["Value", "CA $150", { valueEntries: [{ amount: 150, currency: "CAD" }] }],
  ["Price (all in)", "45", { purchase: { price: 45, currency: "GBP" } }],
  ["Price (€)", "45", { purchase: { price: 45, currency: "EUR" } }],
  ["Bought", "5. März 2024", { purchase: { date: "2024-03-05" } }],
  ["Bought", "17-Nov-23", { purchase: { date: "2023-11-17" } }],
  ["Bought", "24/12/98", { purchase: { date: "1998-12-24" } }],
  ["Bought", "45352", { purchase: { date: "2024-03-01" } }],
  ["Bought", "2024-01-31T23:30:00-08:00", { purchase: { date: "2024-01-31" } }],
  ["My rating", "88", { journalEntries: [{ rating: 88 }] }],
  ["Rating", "4.5/5", { journalEntries: [{ rating: 90 }] }],
  ["Rating (out of 20)", "17", { journalEntries: [{ rating: 85 }] }],
  ["Nose", "Wax, brine", { journalEntries: [{ nose: "Wax, brine", date: "2027-01-09" }] }],
])("reads %s %j", async (header, cell, expectedFields) => {
  const { bottles } = await importColumn(header, [cell]);

  expect(bottles).toMatchObject([expectedFields]);
});

it.each([
  ["Age", "160", "Age must be between 0 and 100 years."],
  ["ABV", "4.3", "Strength must be between 20% and 80%."],
  ["ABV", "92", "Strength must be between 20% and 80%."],
  ["ABV", "#DIV/0!", "Use a strength such as 46% or 92 proof."],
  ["Size", "3cl", "Size must be between 50 and 4,500 ml."],
  ["Price", "-5", "An amount can't be negative."],
  ["Price", "gift", "Use an amount such as 59.90 or £59.90."],
  ["Purchase date", "31/02/2024", "That date doesn't exist."],
  ["Purchase date", "March 2024", "A date needs a day, a month and a year."],
  ["Purchase date", "2027-01-10", "The date can't be in the future."],
  ["Status", "New, opened in May", "Use a status such as sealed, open or finished."],
  ["Status", "on order", "Use a status such as sealed, open or finished."],
  ["Quantity", "1.5", "Quantity must be a whole number up to 999."],
  ["Region", "x".repeat(201), "Keep this to 200 characters or fewer."],
])("rejects a bad %s (case %#)", async (header, cell, expectedReason) => {
  const { plan } = await importColumn(header, [cell]);

  expect(plan.rejectedRows).toMatchObject([{ errors: [{ text: cell, reason: expectedReason }] }]);
});

it("converts the volume left to a fill level", async () => {
  const { bottles } = await importContent("Name,Size,Remaining (ml)\nOban,700,70");

  expect(bottles).toMatchObject([{ status: "open", fillPercent: 10 }]);
});

it("rejects a volume left without a bottle size", async () => {
  const { plan } = await importColumn("Remaining (ml)", ["70"]);

  expect(plan.rejectedRows[0].errors[0].reason).toMatch(/bottle size/);
});

it.each([
  ["a total header", "Name,Qty,Total value\nOban,3,180", [60, 60, 60]],
  ["quantity times price", "Name,Qty,Price,Value\nOban,2,40,80\nJura,2,30,60", [40, 40, 30, 30]],
  ["one value that doubled", "Name,Qty,Price,Value\nOban,2,40,80\nJura,1,30,35", [80, 80, 35]],
])("reads the value of each bottle with %s", async (_, text, expectedAmounts) => {
  const { bottles } = await importContent(text);

  expect(bottles.map(({ valueEntries }) => valueEntries[0].amount)).toEqual(expectedAmounts);
});

it("keeps a sealed bottle sealed below 100%", async () => {
  const { bottles } = await importContent("Name,Status,Fill\nOld Parr,sealed,92%");

  expect(bottles).toMatchObject([{ status: "sealed", fillPercent: 92 }]);
});

it.each([
  ["Open,Sealed", "1,2", ["open", "sealed", "sealed"]],
  ["Open,Sealed", "0,0", ["finished"]],
  ["Qty,Open", "2,1", ["open", "sealed"]],
  ["Open", "0", ["sealed"]],
  ["Sealed", "0", ["open"]],
])("reads the counts %s = %s", async (headers, counts, expectedStatuses) => {
  const { bottles } = await importContent(`Name,${headers}\nWeller,${counts}`);

  expect(bottles.map(({ status }) => status)).toEqual(expectedStatuses);
});

it("reads any day in any common spelling", () => {
  const spellings = [
    ...["yyyy-MM-dd", "yyyy/M/d", "yyyyMMdd", "dd.MM.yyyy", "d/M/yy", "d MMM yyyy HH:mm"],
    ...["do 'of' MMMM yyyy", "M/d/yyyy h:mm a", "MMM. do, yyyy", "EEEE, MMMM d, yyyy"],
  ];
  const dateArbitrary = fc.nat({ max: 25_000 }).map((day) => new Date(1960, 0, day, 12));
  fc.assert(
    fc.property(dateArbitrary, fc.constantFrom(...spellings), (date, spelling) => {
      const order = spelling.startsWith("M") ? "monthFirst" : "dayFirst";
      expect(parseDate(format(date, spelling), order)).toBe(format(date, "yyyy-MM-dd"));
    }),
    { numRuns: 500 },
  );
});
