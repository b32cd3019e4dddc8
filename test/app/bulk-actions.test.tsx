import { screen } from "@testing-library/react-native";

import { ROOT_KEY } from "@/lib/database/storage-format";
import { findBottle } from "@/lib/domain/bottles";
import { getBottleControl, getListedNames, longPressBottle } from "@test/support/collection";
import { createBottleFixture, createBottleFixtures } from "@test/support/fixtures";
import { enterText, pressButton, pressControl, pressToastAction } from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";

async function renderWithTwoSelected(overrides) {
  const app = await renderApp({ bottles: createBottleFixtures(3), ...overrides });
  await longPressBottle("Bottle 1");
  await pressControl("checkbox", /^Bottle 3,/);
  return app;
}

/** Returns a function that gives the number of commits made since this call. */
function trackCommitCount({ keyValueStore }) {
  const setItem = jest.spyOn(keyValueStore, "setItem");
  return () => setItem.mock.calls.filter(([key]) => key === ROOT_KEY).length;
}

it("moves 50 filtered bottles in three taps and one commit", async () => {
  const { services, loadCatalog } = await renderApp({
    bottles: [
      ...createBottleFixtures(50, { location: "Garage" }),
      createBottleFixture({ location: "Cellar" }),
      createBottleFixture({ location: "Study" }),
    ],
  });
  await enterText("Search bottles", "garage");
  const getCommitCount = trackCommitCount(services);

  await pressButton("Select all");
  await pressButton("Move");
  await pressButton("Move to Cellar");

  const { bottles } = await loadCatalog();
  expect(bottles.filter(({ location }) => location === "Cellar")).toHaveLength(51);
  expect(screen.getByText("50 bottles moved to Cellar")).toBeVisible();
  expect(getCommitCount()).toBe(1);
});

it("returns each moved bottle to its own location on Undo", async () => {
  const bottles = [
    createBottleFixture({ name: "Bottle 1", location: "Garage" }),
    createBottleFixture({ name: "Bottle 3" }),
  ];
  const { loadCatalog } = await renderWithTwoSelected({ bottles });
  await pressButton("Move");
  await enterText("Location", "Cellar");
  await pressButton("Move 2 bottles");

  await pressToastAction("Undo");

  const catalog = await loadCatalog();
  expect(bottles.map(({ id }) => findBottle(catalog, id).location)).toEqual(["Garage", undefined]);
});

it("refuses a move without a location", async () => {
  await renderWithTwoSelected();

  await pressButton("Move");
  await pressButton("Move 2 bottles");

  expect(screen.getByText("Enter or choose a location.")).toBeVisible();
});

it("archives the selection in one commit", async () => {
  const { services } = await renderWithTwoSelected();
  const getCommitCount = trackCommitCount(services);

  await pressButton("Archive");
  await pressControl("radio", "Gifted");
  await pressButton("Archive");

  expect(getListedNames()).toEqual(["Bottle 2"]);
  expect(getCommitCount()).toBe(1);
});

it("brings archived bottles back", async () => {
  await renderApp({ bottles: createBottleFixtures(2, { archived: true }) });
  await pressControl("radio", "Archived");

  await pressButton("Select all");
  await pressButton("Unarchive");

  expect(screen.getByText("2/15")).toBeVisible();
});

it("deletes the selection in one commit, after a confirmation", async () => {
  const { services } = await renderWithTwoSelected();
  const getCommitCount = trackCommitCount(services);

  await pressButton("Delete");
  await pressButton("Delete 2 bottles");

  expect(getListedNames()).toEqual(["Bottle 2"]);
  expect(getCommitCount()).toBe(1);
});

it("keeps the selection when the deletion cannot be stored", async () => {
  const { services } = await renderWithTwoSelected();
  jest.spyOn(services.keyValueStore, "setItem").mockRejectedValue(new Error("disk is full"));

  await pressButton("Delete");
  await pressButton("Delete 2 bottles");

  expect(screen.getByText(/^Couldn't save/)).toBeVisible();
  expect(getBottleControl("Bottle 1")).toBeChecked();
});

it("never deletes a selected bottle that a search has hidden", async () => {
  await renderWithTwoSelected();
  await enterText("Search bottles", "3");

  await pressButton("Delete");
  await pressButton("Delete 1 bottle");
  await pressButton("Clear search");

  expect(getListedNames()).toEqual(["Bottle 1", "Bottle 2"]);
});

it("opens the valuation report on the selection", async () => {
  const bottles = createBottleFixtures(3);
  await renderWithTwoSelected({ bottles, settings: { proUnlocked: true } });

  await pressButton("Report");

  expect(screen).toHavePathname("/report");
  expect(screen).toHaveSearchParams({ bottleIds: `${bottles[0].id},${bottles[2].id}` });
});

it("forgets the search when the last bottle is deleted", async () => {
  await renderApp({ bottles: createBottleFixtures(1) });
  await enterText("Search bottles", "bottle");
  await pressButton("Select all");
  await pressButton("Delete");
  await pressButton("Delete 1 bottle");

  await pressButton("Add a bottle");
  await enterText("Name", "Oban 14");
  await pressButton("Save bottle");

  expect(getListedNames()).toEqual(["Oban 14"]);
});
