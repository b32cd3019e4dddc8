import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { getMediaDirectoryPath, getMediaFileNames } from "@/lib/media/media-paths";
import { getFieldText, renderAddBottle, saveBottles } from "@test/support/bottle-form";
import {
  createBottleFixture,
  createJournalEntryFixture,
  createPhotoFixture,
  createValueEntryFixture,
} from "@test/support/fixtures";
import { enterText, pressButton, pressToastAction } from "@test/support/interactions";
import { advanceTime, renderApp } from "@test/support/render-app";

async function renderNamedBottle(options = {}) {
  const app = await renderAddBottle(options);
  await enterText("Name", "Ardbeg 10");
  return app;
}

async function addPhoto() {
  await pressButton("Add photo");
  await pressButton("Take a photo");
}

describe("Add bottle", () => {
  it("saves a bottle with only a name in 2 taps from the Collection", async () => {
    const app = await renderApp();

    await pressButton("Add bottle");
    await enterText("Name", "Ardbeg 10");

    expect(await saveBottles(app)).toMatchObject([{ name: "Ardbeg 10", status: "sealed" }]);
    expect(app.getPathname()).toBe("/");
  });

  it("opens the new bottle from its toast", async () => {
    const app = await renderNamedBottle({ bottles: [createBottleFixture()] });
    const newBottle = (await saveBottles(app)).find(({ name }) => name === "Ardbeg 10");

    await pressToastAction("View");

    expect(app.getPathname()).toBe(`/bottles/${newBottle.id}`);
  });

  it("shows the error of each invalid field and saves nothing", async () => {
    const app = await renderAddBottle();
    await enterText("Strength", "5.74");

    expect(await saveBottles(app)).toEqual([]);
    expect(screen.getByText("Enter a name.")).toBeVisible();
    expect(screen.getByText("Strength must be between 20% and 80%.")).toBeVisible();
  });

  it("links to Settings when the camera is denied, and keeps the form", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    const { services } = await renderNamedBottle();
    services.photoPicker.outcome = "denied";

    await addPhoto();
    await pressButton("Open Settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(getFieldText("Name")).toBe("Ardbeg 10");
  });

  it("says so when the system has deleted the unsaved photo", async () => {
    const app = await renderNamedBottle();
    await addPhoto();
    await app.services.fileStore.deleteDirectory("cache/picked");

    expect(await saveBottles(app)).toEqual([]);
    expect(screen.getByText(/^That photo is no longer available/)).toBeVisible();
  });

  it("keeps the form after a failed write, so that it can be saved again", async () => {
    const app = await renderNamedBottle();
    app.services.writeFailures.failAfterWrites(0);

    await pressButton("Save bottle");
    expect(screen.getByText(/^Couldn't save/)).toBeVisible();
    app.services.writeFailures.stopFailing();

    expect(await saveBottles(app)).toMatchObject([{ name: "Ardbeg 10" }]);
  });

  it("saves once on a double tap", async () => {
    const { loadCatalog } = await renderNamedBottle();
    const saveButton = screen.getByRole("button", { name: "Save bottle" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect((await loadCatalog()).bottles).toHaveLength(1);
  });

  it.each([
    ["Keep editing", "/bottles/new"],
    ["Discard", "/"],
  ])("asks before an edited form closes, and %s leads to %s", async (answer, expectedPathname) => {
    const { getPathname } = await renderNamedBottle();

    await pressButton("Close");
    await pressButton(answer);

    expect(getPathname()).toBe(expectedPathname);
  });

  it("saves a quantity of 3 as three bottles, each with the price and its own photo", async () => {
    const app = await renderNamedBottle();
    await addPhoto();
    await enterText("Quantity", "3");
    await enterText("Price paid each", "60");

    const bottles = await saveBottles(app);

    expect(bottles).toMatchObject(Array(3).fill({ purchase: { price: 60, currency: "GBP" } }));
    expect(new Set(bottles.flatMap(getMediaFileNames)).size).toBe(6);
  });

  it("stores ounces and proof as ml and ABV", async () => {
    const app = await renderNamedBottle({ settings: { volumeUnit: "oz", strengthUnit: "proof" } });

    await enterText("Size", "25.36");
    await enterText("Strength", "101");

    expect(screen.getByText("proof", { includeHiddenElements: true })).toBeOnTheScreen();
    expect(await saveBottles(app)).toMatchObject([{ sizeMl: 750, strengthAbv: 50.5 }]);
  });
});

describe("Add another like this", () => {
  async function saveCopy() {
    const source = createBottleFixture({
      distillery: "Springbank",
      status: "open",
      fillPercent: 40,
      photos: [createPhotoFixture({ isPrimary: true })],
      journalEntries: [createJournalEntryFixture()],
      valueEntries: [createValueEntryFixture()],
    });
    const app = await renderApp({
      bottles: [source],
      initialUrl: `/bottles/new?sourceBottleId=${source.id}`,
    });
    const copy = (await saveBottles(app)).find(({ id }) => id !== source.id);
    return { app, source, copy };
  }

  it("copies the details without the history", async () => {
    const { copy } = await saveCopy();

    expect(copy).toMatchObject({
      distillery: "Springbank",
      status: "sealed",
      fillPercent: 100,
      journalEntries: [],
      valueEntries: [],
    });
  });

  it("gives the copy its own photo files", async () => {
    const { app, source, copy } = await saveCopy();

    const { mediaDirectory } = await app.loadCatalog();
    const fileNames = await app.services.fileStore.listDirectory(
      getMediaDirectoryPath(mediaDirectory),
    );
    expect(copy.photos).toHaveLength(1);
    expect(fileNames.sort()).toEqual([source, copy].flatMap(getMediaFileNames).sort());
  });
});

describe("suggestions", () => {
  it("offers an earlier entry when its field gains focus", async () => {
    await renderAddBottle({ bottles: [createBottleFixture({ location: "Cellar" })] });

    fireEvent(screen.getByLabelText("Location"), "focus");
    await pressButton("Use Cellar");

    expect(getFieldText("Location")).toBe("Cellar");
  });

  it("fills the region and country of a bundled distillery", async () => {
    const app = await renderNamedBottle();

    fireEvent(screen.getByLabelText("Distillery"), "focus");
    await enterText("Distillery", "ardb");
    await pressButton("Use Ardbeg");

    expect(await saveBottles(app)).toMatchObject([
      { distillery: "Ardbeg", region: "Islay", country: "Scotland" },
    ]);
  });

  it("replaces the origin that it filled when another distillery is chosen", async () => {
    const app = await renderNamedBottle();
    fireEvent(screen.getByLabelText("Distillery"), "focus");
    await enterText("Distillery", "ardb");
    await pressButton("Use Ardbeg");

    await enterText("Distillery", "buff");
    await pressButton("Use Buffalo Trace");

    expect(await saveBottles(app)).toMatchObject([
      { region: "Kentucky", country: "United States" },
    ]);
  });
});
