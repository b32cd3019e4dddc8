import { fireEvent, screen } from "@testing-library/react-native";

import { createBottleFixture, createBottleFixtures } from "@test/support/fixtures";
import { pressButton, pressControl } from "@test/support/interactions";
import { advanceTime, renderApp } from "@test/support/render-app";
import { createWorkbookBytes, readSpreadsheetFixture } from "@test/support/spreadsheet-files";

/** Longer than the delay for which a busy state is drawn before the work starts. */
const BUSY_TIMEOUT_MS = 200;

async function pressAndWait(name: string | RegExp) {
  await pressButton(name);
  await advanceTime(BUSY_TIMEOUT_MS);
}

async function openFile(content: string | Uint8Array, overrides = {}) {
  const app = await renderApp({ initialUrl: "/import", ...overrides });
  app.services.filePicker.selectedFile = {
    name: "list",
    bytes: Uint8Array.from(Buffer.from(content)),
  };
  await pressAndWait("Choose a file");
  return app;
}

async function finishImport(app) {
  await pressAndWait(/^Import \d+ bottles?$/);
  return (await app.loadCatalog()).bottles;
}

describe("import", () => {
  it("names the limit for a file above 25 MB", async () => {
    await openFile(new Uint8Array(25 * 1024 * 1024 + 1));

    expect(screen.getByText(/can be 25\sMB at most/)).toBeVisible();
  });

  it("shows each sample as it will be read, in the user's units", async () => {
    await openFile("Name,ABV\nOban 14,0.43", { settings: { strengthUnit: "proof" } });

    expect(screen.getByText("0.43 → 86 proof")).toBeVisible();
  });

  it("imports a column as the field that the user picks", async () => {
    const app = await openFile("Name,Age,Shelf code\nOban,14,B4");

    await pressButton("Shelf code: Skip");
    await pressControl("radio", "Location");

    expect(await finishImport(app)).toMatchObject([{ location: "B4" }]);
  });

  it("imports the sheet that the user picks", async () => {
    const app = await openFile(createWorkbookBytes({ Home: [["Oban"]], Office: [["Arran"]] }));

    await pressButton(/^Change/);
    await pressButton(/^Sheet/);
    await pressControl("radio", "Office");

    expect(await finishImport(app)).toMatchObject([{ name: "Arran" }]);
  });

  it("uses the header row that the user picks", async () => {
    const app = await openFile("Flaske\nOban");

    await pressButton(/^Change/);
    await pressButton(/^Headings/);
    await pressControl("radio", /^Row 1/);

    expect(await finishImport(app)).toMatchObject([{ name: "Oban" }]);
  });

  it("reads ambiguous dates in the order that the user picks", async () => {
    const app = await openFile("Name,Bought\nOban,03/04/2024");

    await pressControl("radio", "4 March 2024");

    expect(await finishImport(app)).toMatchObject([{ purchase: { date: "2024-03-04" } }]);
  });

  it("lets the user change the assumed currency", async () => {
    const app = await openFile("Name,Price\nOban,62");

    await pressButton(/^Prices are in GBP/);
    await pressControl("radio", /^EUR/);

    expect(await finishImport(app)).toMatchObject([{ purchase: { currency: "EUR" } }]);
  });

  it("uses the price as the first value when the switch is on", async () => {
    const app = await openFile("Name,Price\nOban,62");

    await pressControl("switch", /^Use price paid/);

    expect(await finishImport(app)).toMatchObject([{ valueEntries: [{ amount: 62 }] }]);
  });

  it("gives the reason for a bad row", async () => {
    await openFile(readSpreadsheetFixture("bad-rows.csv"));

    await pressButton("Review");

    expect(screen.getByText("Age is “160”. Age must be between 0 and 100 years.")).toBeVisible();
  });

  it.each([
    ["checkbox", "Import row 4 anyway", 2],
    ["switch", "Import all 4 anyway", 5],
  ])("adds bad rows through the %s %j", async (role, name, expectedCount) => {
    const app = await openFile(readSpreadsheetFixture("bad-rows.csv"));

    await pressButton("Review");
    await pressControl(role, name);
    await pressButton("Done");

    expect(await finishImport(app)).toHaveLength(expectedCount);
  });

  it("counts the bottles that are already here", async () => {
    const bottles = createBottleFixtures(3, { sizeMl: undefined });

    await finishImport(await openFile("Name\nBottle 1\nBottle 2\nBottle 3\nOban", { bottles }));

    expect(screen.getByText("1 added, 3 already here")).toBeVisible();
  });

  it("saves once on a double tap", async () => {
    const { loadCatalog } = await openFile("Name\nOban");
    const button = screen.getByRole("button", { name: "Import 1 bottle" });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(BUSY_TIMEOUT_MS);

    expect((await loadCatalog()).bottles).toHaveLength(1);
  });

  it("removes only the imported bottles on Undo", async () => {
    const app = await openFile("Name\nOban\nArran", { bottles: [createBottleFixture()] });
    await finishImport(app);

    await pressAndWait("Undo import");

    expect((await app.loadCatalog()).bottles).toMatchObject([{ name: "Springbank 15" }]);
  });

  it("keeps the mapping when the import cannot be stored", async () => {
    const app = await openFile("Name\nOban");
    jest
      .spyOn(app.services.keyValueStore, "multiSet")
      .mockRejectedValueOnce(new Error("disk full"));

    await finishImport(app);

    expect(screen.getByText(/^Couldn't save/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Import 1 bottle" })).toBeEnabled();
  });
});

describe("import past the free limit", () => {
  const openThreeRows = () =>
    openFile("Name\nOban\nArran\nLedaig", { bottles: createBottleFixtures(14) });

  it("says beforehand how many bottles will be skipped", async () => {
    await openThreeRows();

    expect(screen.getByText("2 bottles will be skipped")).toBeVisible();
  });

  it("reports the skipped count afterwards", async () => {
    await finishImport(await openThreeRows());

    expect(screen.getByText("2 bottles skipped")).toBeVisible();
  });

  it("adds the skipped bottles after a purchase", async () => {
    await finishImport(await openThreeRows());

    await pressAndWait("Add the rest with Pro");
    await pressAndWait(/^Unlock Pro/);

    expect(screen.getByText("3 bottles added")).toBeVisible();
  });
});

describe("export", () => {
  const renderExport = () => renderApp({ initialUrl: "/export", bottles: [createBottleFixture()] });

  it("shares a CSV file of the bottles", async () => {
    const { fileExporter, fileStore } = (await renderExport()).services;
    await advanceTime(BUSY_TIMEOUT_MS);

    await pressButton("Share");

    const bytes = await fileStore.readBytes(fileExporter.sharedFiles[0].path);
    expect(Buffer.from(bytes).toString()).toContain("\r\nSpringbank 15,");
  });

  it("says that the file is not a backup", async () => {
    await renderExport();

    expect(screen.getByText("This is not a backup")).toBeVisible();
  });

  it("can be retried after a failed write", async () => {
    const { fileStore } = (await renderExport()).services;
    jest.spyOn(fileStore, "writeBytes").mockRejectedValueOnce(new Error("disk full"));
    await advanceTime(BUSY_TIMEOUT_MS);

    await pressAndWait("Try again");

    expect(screen.getByRole("button", { name: "Share" })).toBeEnabled();
  });
});
