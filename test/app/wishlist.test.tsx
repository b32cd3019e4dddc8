import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { pickDate } from "@test/support/calendar";
import { createBottleFixtures, createWishItemFixture } from "@test/support/fixtures";
import { enterText, pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";

const springbank = createWishItemFixture({
  name: "Springbank 21",
  distillery: "Springbank",
  targetPrice: 320,
  lastSeenPrice: 295,
  lastSeenAt: "2027-01-02",
});
const stagg = createWishItemFixture({ name: "George T. Stagg" });

function renderWishlist(overrides = {}) {
  return renderApp({ wishlist: [springbank, stagg], initialUrl: "/wishlist", ...overrides });
}

it("says so when the list is empty", async () => {
  await renderWishlist({ wishlist: [] });

  expect(screen.getByText("Nothing on your hunt list")).toBeVisible();
});

describe("editor", () => {
  it("shows how far a new wish is under its target", async () => {
    await renderWishlist({ wishlist: [] });

    await pressButton("Add to wishlist");
    await enterText("Name", "Brora 30");
    await enterText("Target price", "1,750");
    await enterText("Last seen price", "1699,50");
    await pressButton("Save wish");

    expect(screen.getByText("£50.50 under target")).toBeVisible();
  });

  it("dates a changed price today", async () => {
    await renderWishlist();

    await pressButton("Springbank 21");
    await enterText("Last seen price", "350");
    await pressButton("Save wish");

    expect(screen.getByText("Seen 9 Jan")).toBeVisible();
  });

  it("keeps the date of an unchanged price", async () => {
    await renderWishlist();

    await pressButton("Springbank 21");
    await enterText("Target price", "280");
    await pressButton("Save wish");

    expect(screen.getByRole("button", { name: "£15 over" })).toHaveTextContent(/Seen 2 Jan/);
  });

  it("keeps a picked date when the price is typed afterwards", async () => {
    await renderWishlist();

    await pressButton("Springbank 21");
    await pickDate("Seen on", "2027-01-05");
    await enterText("Last seen price", "350");
    await pressButton("Save wish");

    expect(screen.getByText("Seen 5 Jan")).toBeVisible();
  });

  it("completes a distillery", async () => {
    await renderWishlist({ initialUrl: "/wishlist/new" });

    await enterText("Distillery", "bunna");
    await pressButton("Use Bunnahabhain");

    expect(screen.getByLabelText("Distillery")).toHaveDisplayValue("Bunnahabhain");
  });

  it("deletes its wish after confirmation", async () => {
    const { loadCatalog } = await renderWishlist();

    await pressButton("Springbank 21");
    await pressButton("Delete wish");
    await pressButton("Delete");

    expect((await loadCatalog()).wishlist).toEqual([stagg]);
  });
});

it("offers the Delete swipe action to screen readers", async () => {
  const { loadCatalog } = await renderWishlist();

  fireEvent(screen.getByRole("button", { name: "George T. Stagg" }), "accessibilityAction", {
    nativeEvent: { actionName: "Delete" },
  });
  await pressButton("Delete");

  expect((await loadCatalog()).wishlist).toEqual([springbank]);
});

describe("search", () => {
  it("forgives a typo", async () => {
    await renderWishlist();

    await enterText("Search your hunt list", "springbnak");

    expect(screen.getByText("Springbank 21")).toBeVisible();
    expect(screen.queryByText("George T. Stagg")).toBeNull();
  });

  it("applies a link's query again after the user has cleared it", async () => {
    await renderWishlist({ initialUrl: "/wishlist?query=stagg" });
    await pressButton("Clear search");
    expect(screen.getByText("Springbank 21")).toBeVisible();

    await act(async () => router.navigate("/wishlist?query=stagg"));

    expect(screen.queryByText("Springbank 21")).toBeNull();
  });

  it("offers to add what was not found", async () => {
    await renderWishlist({ initialUrl: "/wishlist?query=Brora" });

    await pressButton("Add it");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Brora");
  });
});

describe("Got it", () => {
  it("replaces the wish with a bottle that has its details", async () => {
    const { loadCatalog } = await renderWishlist();

    await pressButton("Got it, Springbank 21");
    await pressButton("Save bottle");

    expect(await loadCatalog()).toMatchObject({
      bottles: [
        {
          name: "Springbank 21",
          distillery: "Springbank",
          region: "Campbeltown",
          purchase: { price: 295 },
        },
      ],
      wishlist: [stagg],
    });
  });

  it("keeps the wish when the form is closed", async () => {
    await renderWishlist();

    await pressButton("Got it, Springbank 21");
    await pressButton("Close");

    expect(screen.getByRole("button", { name: "Got it, Springbank 21" })).toBeVisible();
  });

  it("keeps the wish when the free limit refuses the bottle", async () => {
    const { loadCatalog } = await renderWishlist({ bottles: createBottleFixtures(15) });

    await pressButton("Got it, Springbank 21");
    await pressButton("Save bottle");

    expect(screen.getByRole("button", { name: /^Unlock Pro/ })).toBeVisible();
    expect((await loadCatalog()).wishlist).toEqual([springbank, stagg]);
  });

  it("completes at the free limit after a purchase", async () => {
    const { loadCatalog } = await renderWishlist({ bottles: createBottleFixtures(15) });
    await pressButton("Got it, Springbank 21");
    await pressButton("Save bottle");

    await pressButton(/^Unlock Pro/);

    const { bottles, wishlist } = await loadCatalog();
    expect(bottles).toHaveLength(16);
    expect(wishlist).toEqual([stagg]);
  });
});
