import { screen } from "@testing-library/react-native";

import * as bottleControl from "@/components/collection/bottle-control";
import * as nameOrder from "@/lib/domain/name-order";
import * as tokenizer from "@/lib/domain/search/tokenizer";
import { createBackupBytes } from "@test/support/backups";
import { getBottleControl, getListedNames, pourDefaultDram } from "@test/support/collection";
import {
  createBottleFixture,
  createBottleFixtures,
  createValueEntryFixture,
  createWishItemFixture,
} from "@test/support/fixtures";
import { enterText, pressButton, pressControl } from "@test/support/interactions";
import { launchApp, renderApp } from "@test/support/render-app";

const createValue = (amount) => [createValueEntryFixture({ amount })];

const BOTTLES = [
  {
    name: "Lagavulin 16",
    age: 16,
    status: "open",
    fillPercent: 62,
    location: "Study",
    valueEntries: createValue(50),
  },
  { name: "Lagavulin 8", age: 8, location: "Cellar", valueEntries: createValue(100) },
  { name: "Eagle Rare", age: 10, category: "bourbon", location: "Study" },
  { name: "Lagavulin 12", status: "finished", fillPercent: 0, valueEntries: createValue(80) },
  { name: "Lagavulin 25", archived: true, archiveReason: "sold", valueEntries: createValue(200) },
].map(createBottleFixture);
const ACTIVE_NAMES = ["Eagle Rare", "Lagavulin 8", "Lagavulin 16"];

function renderCollection(overrides) {
  return renderApp({
    bottles: BOTTLES,
    wishlist: [createWishItemFixture({ name: "Lagavulin 21" })],
    ...overrides,
  });
}

describe("header", () => {
  it("counts and totals only the active bottles", async () => {
    await renderCollection();

    expect(screen.getByText("3/15")).toBeVisible();
    expect(screen.getByLabelText("GBP total: £150 for 2 bottles")).toBeVisible();
  });

  it("lists the bottles that have no value", async () => {
    await renderCollection();

    await pressButton("1 bottle has no value");

    expect(getListedNames()).toEqual(["Eagle Rare"]);
  });

  it("leads to the journal", async () => {
    const { getPathname } = await renderCollection();

    await pressButton("Open journal");

    expect(getPathname()).toBe("/journal");
  });

  it("keeps a dismissed backup reminder away after a restart", async () => {
    const { services, closeApp } = await renderCollection({
      settings: { firstChangeSinceBackupAt: "2026-12-01T12:00:00Z" },
    });

    await pressButton("Dismiss backup reminder");
    closeApp();
    await launchApp({ services });

    expect(getListedNames()).toEqual(ACTIVE_NAMES);
    expect(screen.queryByText(/without a backup/)).toBeNull();
  });
});

describe("rows", () => {
  it("shows the name, value, category, age, status and fill", async () => {
    await renderCollection();

    expect(getBottleControl("Lagavulin 16")).toHaveTextContent(
      "Lagavulin 16£50Single malt · 16 yearsOpen62%",
    );
  });

  it("shows the purchase date while the list is sorted by it", async () => {
    await renderApp({
      bottles: [
        createBottleFixture({ purchase: { id: "purchase", currency: "GBP", date: "2025-03-14" } }),
      ],
      settings: { collectionSort: { key: "purchaseDate", direction: "descending" } },
    });

    expect(screen.getByText("Bought 14 Mar 2025")).toBeVisible();
  });

  it("offers Edit, but no dram, for a finished bottle", async () => {
    await renderCollection();

    await pressControl("radio", "Finished");

    const { accessibilityActions } = getBottleControl("Lagavulin 12").props;
    expect(accessibilityActions.map(({ label }) => label)).toEqual(["Edit", "Select"]);
  });

  it("logs a default dram in two taps", async () => {
    await renderCollection();

    await pourDefaultDram("Lagavulin 8");

    expect(getBottleControl("Lagavulin 8")).toHaveTextContent(/Open96%$/);
  });

  it("re-renders only the row of a dram", async () => {
    await renderCollection();
    const getControlProps = jest.spyOn(bottleControl, "getBottleControlProps");

    await pourDefaultDram("Lagavulin 8");

    expect(getControlProps.mock.calls.map(([{ bottle }]) => bottle.name)).toEqual(["Lagavulin 8"]);
  });

  it("neither indexes nor sorts again after a dram", async () => {
    await renderCollection();
    await enterText("Search bottles", "lagavulin");
    const splitWords = jest.spyOn(tokenizer, "splitWords");
    const getNameOrder = jest.spyOn(nameOrder, "getNameOrder");

    await pourDefaultDram("Lagavulin 8");

    expect(splitWords).not.toHaveBeenCalled();
    expect(getNameOrder).not.toHaveBeenCalled();
  });

  it.each(["list", "shelf"])(
    "mounts only the first of 500 bottles in the %s view",
    async (collectionView) => {
      await renderApp({ bottles: createBottleFixtures(500), settings: { collectionView } });

      expect(getListedNames()).toContain("Bottle 1");
      expect(getListedNames().length).toBeLessThan(60);
    },
  );

  it("remembers the shelf view", async () => {
    const { services, closeApp } = await renderCollection();

    await pressButton("Show as shelves");
    closeApp();
    await launchApp({ services });

    expect(getBottleControl("Lagavulin 16")).toHaveTextContent("Lagavulin 1662%");
  });
});

describe.each(["list", "shelf"])("the %s view", (collectionView) => {
  it("finds a bottle despite a typo", async () => {
    await renderCollection({ settings: { collectionView } });

    await enterText("Search bottles", "lagavulan 16");

    expect(getListedNames()).toEqual(["Lagavulin 16"]);
  });

  it("filters by category and location together", async () => {
    await renderCollection({ settings: { collectionView } });

    await pressButton("Filter");
    await pressControl("checkbox", "Single malt");
    await pressControl("checkbox", "Study");
    await pressButton("Show 1 bottle");

    expect(getListedNames()).toEqual(["Lagavulin 16"]);
  });

  it("sorts by age", async () => {
    await renderCollection({ settings: { collectionView } });

    await pressButton("Sort");
    await pressControl("radio", "Age");
    await pressControl("radio", "Youngest first");
    await pressButton("Done");

    expect(getListedNames()).toEqual(["Lagavulin 8", "Eagle Rare", "Lagavulin 16"]);
  });
});

describe("a search", () => {
  it("says when nothing matches, and offers a way back", async () => {
    await renderCollection();
    await enterText("Search bottles", "Brora");
    expect(screen.getByText("No active bottle matches “Brora”.")).toBeVisible();

    await pressButton("Show all active bottles");

    expect(getListedNames()).toEqual(ACTIVE_NAMES);
  });

  it.each([
    ["1 finished", "Lagavulin 12"],
    ["1 archived", "Lagavulin 25"],
  ])("puts %s match one tap away", async (label, expectedName) => {
    await renderCollection();
    await enterText("Search bottles", "lagavulin");

    await pressButton(label);

    expect(getListedNames()).toEqual([expectedName]);
  });

  it("does not hide the bottles of a restored backup", async () => {
    const bytes = await createBackupBytes({ bottles: createBottleFixtures(1) });
    const { services } = await renderCollection();
    services.filePicker.selectedFile = { name: "backup.zip", bytes };
    await enterText("Search bottles", "lagavulin");

    await pressControl("tab", "More");
    await pressButton(/^Backup and restore/);
    await pressButton(/^Restore from a backup/);
    await pressButton("Replace");
    await pressButton("Back");
    await pressControl("tab", "Collection");

    expect(getListedNames()).toEqual(["Bottle 1"]);
  });

  it("opens the wishlist with the same query", async () => {
    await renderCollection();
    await enterText("Search bottles", "lagavulin");

    await pressButton("1 on wishlist");

    expect(screen.getByLabelText("Search your hunt list")).toHaveDisplayValue("lagavulin");
  });
});
