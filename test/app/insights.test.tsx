import { fireEvent, screen } from "@testing-library/react-native";

import * as valueTrend from "@/lib/domain/value-trend";
import { getListedNames, pourDefaultDram, runAccessibilityAction } from "@test/support/collection";
import {
  createBottleFixture,
  createJournalEntryFixture,
  createValueEntryFixture,
} from "@test/support/fixtures";
import { enterText, pressButton, pressControl } from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";

function createValue(amount, date, currency = "GBP") {
  return createValueEntryFixture({ amount, currency, recordedAt: `${date}T12:00:00Z` });
}

const BOTTLES = [
  {
    name: "Ardbeg 10",
    distillery: "Ardbeg",
    region: "Islay",
    status: "open",
    fillPercent: 20,
    purchase: { id: "purchase", price: 45, currency: "GBP" },
    valueEntries: [createValue(50, "2025-03-10"), createValue(60, "2026-11-10")],
    journalEntries: [createJournalEntryFixture({ rating: 89 })],
  },
  { name: "Bowmore 18", region: "islay", valueEntries: [createValue(120, "2027-01-02")] },
  { name: "Eagle Rare", category: "bourbon", valueEntries: [createValue(58, "2027-01-02", "EUR")] },
  { name: "Finished Islay", region: "Islay", status: "finished", fillPercent: 0 },
].map(createBottleFixture);

function renderInsights(overrides) {
  return renderApp({
    bottles: BOTTLES,
    settings: { proUnlocked: true },
    initialUrl: "/insights",
    ...overrides,
  });
}

function touchStartOfChart() {
  fireEvent(screen.getByRole("adjustable"), "layout", { nativeEvent: { layout: { width: 300 } } });
  fireEvent(screen.getByRole("adjustable"), "responderGrant", { nativeEvent: { locationX: 0 } });
}

describe("on the free tier", () => {
  it("shows an example, and none of the user's figures", async () => {
    await renderInsights({ settings: { proUnlocked: false } });

    expect(screen.getByText("Example")).toBeVisible();
    expect(screen.queryByText(/£/)).toBeNull();
  });

  it("shows the user's figures after an upgrade", async () => {
    await renderInsights({ settings: { proUnlocked: false } });

    await pressButton("Upgrade to Pro");
    await pressButton(/^Unlock Pro/);

    expect(screen.getByLabelText("Your values · 2 bottles: £180")).toBeVisible();
  });
});

it("opens the valuation report", async () => {
  const { getPathname } = await renderInsights();

  await pressButton("Valuation report");

  expect(getPathname()).toBe("/report");
});

describe("the trend", () => {
  it("shows the gain of the bottles that have a price", async () => {
    await renderInsights();

    expect(screen.getByText("+£15 on price paid")).toBeVisible();
  });

  it.each([
    ["6 months", "End of August 2026: £50"],
    ["All", "End of March 2025: £50"],
  ])("reads the first month of %s on touch", async (range, expectedLabel) => {
    await renderInsights();
    await pressControl("radio", range);

    touchStartOfChart();

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it("speaks each month to a screen reader", async () => {
    await renderInsights();

    await runAccessibilityAction(screen.getByRole("adjustable"), "decrement");

    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: "December 2026: £60" });
  });

  it("explains a currency that has a single month", async () => {
    await renderInsights();

    await pressControl("radio", "EUR");

    expect(screen.getByLabelText("Your values · 1 bottle: €58")).toBeVisible();
    expect(screen.getByText(/^Your trend starts here/)).toBeVisible();
  });

  it("is not recomputed after a dram until the tab is shown again", async () => {
    await renderInsights();
    await pressControl("tab", "Collection");
    const calculateValueTrend = jest.spyOn(valueTrend, "calculateValueTrend");

    await pourDefaultDram("Bowmore 18");
    expect(calculateValueTrend).not.toHaveBeenCalled();

    await pressControl("tab", "Insights");
    expect(screen.getByRole("button", { name: "2 open" })).toBeVisible();
  });

  it("gives way to a prompt, above the counts, while there are no values", async () => {
    await renderInsights({ bottles: [createBottleFixture()] });

    expect(screen.getByText("No values yet")).toBeVisible();
    expect(screen.getByRole("button", { name: "Single malt, 1 bottle" })).toBeVisible();
  });
});

describe("a row", () => {
  it.each([
    ["Bourbon, 1 bottle", ["Eagle Rare"]],
    ["Islay, 2 bottles, £180", ["Ardbeg 10", "Bowmore 18"]],
    ["No distillery, 2 bottles, £120", ["Bowmore 18", "Eagle Rare"]],
    ["Above price paid, 1 bottle, +£15", ["Ardbeg 10"]],
    ["2 sealed", ["Bowmore 18", "Eagle Rare"]],
    ["1 running low", ["Ardbeg 10"]],
  ])("%s opens exactly those bottles, despite an earlier search", async (label, expectedNames) => {
    await renderInsights({ initialUrl: "/" });
    await enterText("Search bottles", "brora");
    await pressControl("tab", "Insights");

    await pressButton(label);

    expect(getListedNames()).toEqual(expectedNames);
  });

  it("sets a filter that the Collection can remove", async () => {
    await renderInsights();
    await pressButton(/^Islay/);

    await pressButton("Remove filter: Islay");

    expect(getListedNames()).toEqual(["Ardbeg 10", "Bowmore 18", "Eagle Rare"]);
  });

  it("opens a top-rated bottle", async () => {
    const { getPathname } = await renderInsights();

    await pressButton(/^Rated 89: Ardbeg 10/);

    expect(getPathname()).toBe(`/bottles/${BOTTLES[0].id}`);
  });
});
