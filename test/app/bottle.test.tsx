import { screen } from "@testing-library/react-native";

import { renderBottleScreen } from "@test/support/bottle-screen";
import { pickDate } from "@test/support/calendar";
import { createBottleFixtures, createValueEntryFixture } from "@test/support/fixtures";
import { enterText, pressButton, pressControl } from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";

const valueEntries = [createValueEntryFixture({ amount: 120 })];

it("shows strength and size in the user's units", async () => {
  const settings = { strengthUnit: "proof", volumeUnit: "oz" } as const;

  await renderBottleScreen({ strengthAbv: 50, sizeMl: 750 }, { settings });

  expect(screen.getByText("100 proof")).toBeVisible();
  expect(screen.getByText("25.4 oz")).toBeVisible();
});

it("leads from a link to an unknown bottle back to the Collection", async () => {
  const { getPathname } = await renderApp({ initialUrl: "/bottles/unknown" });

  await pressButton("Go to Collection");

  expect(getPathname()).toBe("/");
});

it("archives a bottle as sold, with its date and price", async () => {
  await renderBottleScreen();

  await pressButton("More actions");
  await pressButton("Archive");
  await pressControl("radio", "Sold");
  await pickDate("Date", "2027-01-03");
  await enterText("Sale price", "210,50");
  await pressButton("Archive");

  expect(screen.getByText("Sold on 3 Jan")).toBeVisible();
  expect(screen.getByText("£210.50")).toBeVisible();
});

it("unarchives a bottle", async () => {
  await renderBottleScreen({ archived: true, archivedAt: "2026-05-01" });

  await pressButton("Unarchive");

  expect(screen.getByText("Sealed")).toBeVisible();
});

it("asks before unarchiving removes a sale", async () => {
  const sale = { archiveReason: "sold", salePrice: 200, saleCurrency: "GBP" };
  const { loadCatalog } = await renderBottleScreen({ archived: true, ...sale });

  await pressButton("Unarchive");
  await pressButton("Cancel");

  expect((await loadCatalog()).bottles[0]).toMatchObject(sale);
});

it.each([
  ["Delete bottle", 0],
  ["Cancel", 1],
])("answering a deletion with %s leaves %i bottles", async (answer, expectedCount) => {
  const { loadCatalog } = await renderBottleScreen();

  await pressButton("More actions");
  await pressButton("Delete");
  await pressButton(answer);

  expect((await loadCatalog()).bottles).toHaveLength(expectedCount);
});

describe("values", () => {
  it("adds a value in another currency", async () => {
    const { loadCatalog } = await renderBottleScreen();

    await pressButton("Add value");
    await enterText("Amount", "1.750,00");
    await pressButton("Currency, GBP");
    await enterText("Search currencies", "swedish");
    await pressControl("radio", /^SEK/);
    await pressButton("Save value");

    expect((await loadCatalog()).bottles[0].valueEntries).toMatchObject([
      { amount: 1750, currency: "SEK" },
    ]);
  });

  it("uses the price paid on request", async () => {
    const purchase = { id: "purchase", price: 95, currency: "EUR" };
    const { loadCatalog } = await renderBottleScreen({ purchase });

    await pressButton("Add value");
    await pressButton("Use the €95 you paid");
    await pressButton("Save value");

    expect((await loadCatalog()).bottles[0].valueEntries).toMatchObject([
      { amount: 95, currency: "EUR" },
    ]);
  });

  it("refuses a negative amount beside its field", async () => {
    await renderBottleScreen();

    await pressButton("Add value");
    await enterText("Amount", "-5");
    await pressButton("Save value");

    expect(screen.getByText("An amount can't be negative.")).toBeOnTheScreen();
  });

  it("edits a value without changing its date", async () => {
    const { loadCatalog } = await renderBottleScreen({ valueEntries });

    await pressButton("£120");
    await enterText("Amount", "130");
    await pressButton("Save value");

    expect((await loadCatalog()).bottles[0].valueEntries).toEqual([
      { ...valueEntries[0], amount: 130 },
    ]);
  });

  it("deletes a value after a confirmation", async () => {
    await renderBottleScreen({ valueEntries });

    await pressButton("£120");
    await pressButton("Delete value");
    await pressButton("Delete");

    expect(screen.getByText(/^No value yet/)).toBeVisible();
  });
});

it("corrects a sale price while the free limit is reached", async () => {
  const sale = { archived: true, archiveReason: "sold", salePrice: 20, saleCurrency: "EUR" };
  await renderBottleScreen(sale, { bottles: createBottleFixtures(15) });

  await pressButton("More actions");
  await pressButton("Edit archive details");
  await enterText("Sale price", "200");
  await pressButton("Save");

  expect(screen.getByText("€200")).toBeVisible();
});
