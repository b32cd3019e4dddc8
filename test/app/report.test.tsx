import { screen } from "@testing-library/react-native";

import { backgroundApp } from "@test/support/app-state";
import { createBottleFixture, createValueEntryFixture } from "@test/support/fixtures";
import { enterText, pressButton, pressControl } from "@test/support/interactions";
import { enterPin, renderUnlockedApp, TEST_PIN } from "@test/support/lock";
import { advanceTime, renderApp } from "@test/support/render-app";

const bottles = [
  createBottleFixture({ id: "gbp", name: "Ardbeg 10", valueEntries: [createValueEntryFixture()] }),
  createBottleFixture({
    name: "Redbreast 12",
    valueEntries: [createValueEntryFixture({ currency: "EUR" })],
  }),
  createBottleFixture({ name: "Talisker 18" }),
  createBottleFixture({ id: "sold", name: "Brora 30", archived: true }),
];

async function openReport(initialUrl = "/report") {
  return (await renderApp({ bottles, settings: { proUnlocked: true }, initialUrl })).services;
}

it("offers the upgrade when a link opens it on the free tier", async () => {
  await renderApp({ bottles, initialUrl: "/report" });

  expect(screen.getByRole("button", { name: "Upgrade to Pro" })).toBeVisible();
  expect(screen.queryByRole("checkbox")).toBeNull();
});

it("selects only the search results with Select all", async () => {
  await openReport();
  await pressButton("Deselect all");

  await enterText("Search bottles", "talisker");
  await pressButton("Select all");

  expect(screen.getByText("1 of 3 selected")).toBeVisible();
});

it("says that a requested archived bottle is left out", async () => {
  await openReport("/report?bottleIds=gbp,sold");

  expect(screen.getByText("1 bottle left out")).toBeVisible();
  expect(screen.getByRole("button", { name: "Continue with 1 bottle" })).toBeVisible();
});

it("names the bottles without a value in the chosen currency before generating", async () => {
  await openReport();
  await pressButton(/^Continue/);

  await pressControl("radio", "GBP");

  expect(screen.getByText("2 bottles have no value in GBP")).toBeVisible();
  expect(screen.getByText("Listed as not valued: Redbreast 12, Talisker 18.")).toBeVisible();
});

it("shares nothing and reports no failure after Cancel", async () => {
  const { pdfPrinter, fileExporter } = await openReport();
  pdfPrinter.outcome = "unresponsive";
  await pressButton(/^Continue/);
  await pressButton("Create PDF");

  await pressButton("Cancel");
  await advanceTime(180_000);

  expect(screen.getByRole("button", { name: "Create PDF" })).toBeVisible();
  expect(screen.queryByText(/^Couldn't create the PDF/)).toBeNull();
  expect(fileExporter.sharedFiles).toEqual([]);
});

it("keeps the owner's name for a retry after a failure", async () => {
  const { pdfPrinter } = await openReport();
  pdfPrinter.outcome = "failed";
  await pressButton(/^Continue/);
  await enterText("Owner's name (optional)", "Isla Grant");
  await pressButton("Create PDF");
  expect(screen.getByText(/^Couldn't create the PDF/)).toBeVisible();
  pdfPrinter.outcome = "completed";

  await pressButton("Create PDF");

  expect(pdfPrinter.jobs[1].html).toContain("Owner: Isla Grant");
});

it("keeps the share sheet closed when the report finishes beneath the lock screen", async () => {
  const settings = { proUnlocked: true };
  const { services } = await renderUnlockedApp({ bottles, settings, initialUrl: "/report" });
  services.pdfPrinter.printToFile = () =>
    new Promise((resolve) => setTimeout(() => resolve("cache/report.pdf"), 5000));
  await pressButton(/^Continue/);
  await pressButton("Create PDF");

  await backgroundApp(61_000);
  await advanceTime(10_000);
  await enterPin(TEST_PIN);

  expect(screen.getByRole("heading", { name: "Your report is ready" })).toBeVisible();
  expect(services.fileExporter.sharedFiles).toEqual([]);
});
