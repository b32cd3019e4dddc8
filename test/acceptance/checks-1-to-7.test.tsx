import { screen } from "@testing-library/react-native";

import { renderBottleScreen } from "@test/support/bottle-screen";
import {
  createBottleFixture,
  createBottleFixtures,
  createValueEntryFixture,
} from "@test/support/fixtures";
import { enterText, pressButton, pressControl, pressToastAction } from "@test/support/interactions";
import { launchApp, renderApp } from "@test/support/render-app";

it("check 1: a fresh install reaches the empty Collection with Add and Import", async () => {
  await launchApp();

  await pressButton("Yes, I am");
  await pressButton("Skip");

  expect(screen.getByText("No bottles yet")).toBeVisible();
  expect(screen.getByRole("button", { name: "Add a bottle" })).toBeVisible();
  expect(screen.getByRole("button", { name: "Import a spreadsheet" })).toBeVisible();
});

async function saveSixteenthBottle() {
  const app = await renderApp({ bottles: createBottleFixtures(15) });
  await pressButton("Add bottle");
  await enterText("Name", "Talisker 18");
  await pressButton("Save bottle");
  return app;
}

it("check 2: opens the Pro sheet and saves nothing for a 16th active bottle", async () => {
  const { loadCatalog } = await saveSixteenthBottle();

  expect(screen.getByRole("heading", { name: "Room for every bottle" })).toBeVisible();
  expect((await loadCatalog()).bottles).toHaveLength(15);
});

it("check 2: saves the blocked bottle after a purchase", async () => {
  const { loadCatalog } = await saveSixteenthBottle();

  await pressButton("Unlock Pro · £14.99");

  expect((await loadCatalog()).bottles.map(({ name }) => name)).toContain("Talisker 18");
});

async function pour35Ml() {
  await pressButton("Log dram");
  await pressControl("radio", "35 ml");
  await pressButton("Pour 35 ml");
}

it("check 3: shows 95% after a 35 ml dram from a full 700 ml bottle", async () => {
  await renderBottleScreen({ status: "open", sizeMl: 700, fillPercent: 100 });

  await pour35Ml();

  expect(screen.getByText("95%")).toBeVisible();
});

it.each([
  ["open", "Open"],
  ["sealed", "Sealed"],
])("check 4: Undo restores 100%% and the %s status", async (status, expectedBadge) => {
  await renderBottleScreen({ status });
  await pour35Ml();

  await pressToastAction("Undo");

  expect(screen.getByText("100%")).toBeVisible();
  expect(screen.getByText(expectedBadge)).toBeVisible();
});

it("check 5: opens a sealed bottle on its first dram", async () => {
  await renderBottleScreen({ status: "sealed" });

  await pour35Ml();

  expect(screen.getByText("Open since 9 Jan")).toBeVisible();
});

it("check 6: shows separate GBP and EUR totals", async () => {
  const poundValues = [
    createValueEntryFixture({ amount: 120, currency: "GBP", recordedAt: "2026-02-01T12:00:00Z" }),
    createValueEntryFixture({ amount: 165, currency: "GBP", recordedAt: "2026-09-01T12:00:00Z" }),
  ];
  const euroValues = [createValueEntryFixture({ amount: 95, currency: "EUR" })];

  await renderApp({
    bottles: [poundValues, euroValues].map((valueEntries) => createBottleFixture({ valueEntries })),
  });

  expect(screen.getByLabelText(/^GBP total/)).toHaveTextContent("£165GBP · 1 bottle");
  expect(screen.getByLabelText(/^EUR total/)).toHaveTextContent("€95EUR · 1 bottle");
});

it("check 7: dates a new value today", async () => {
  await renderBottleScreen({});

  await pressButton("Add value");
  await enterText("Amount", "165");
  await pressButton("Save value");

  expect(screen.getByRole("button", { name: /£165/ })).toHaveTextContent(/9 Jan 2027/);
});
