import { screen } from "@testing-library/react-native";

import { readDraft } from "@/lib/fields/bottle-form-draft";
import { getFieldText, photographLabel, renderAddBottle } from "@test/support/bottle-form";
import {
  createBottleFixture,
  createPhotoFixture,
  createWishItemFixture,
} from "@test/support/fixtures";
import { enterText, pressButton, pressControl } from "@test/support/interactions";
import { advanceTime, launchApp, renderApp } from "@test/support/render-app";
import { suspendNextCall } from "@test/support/suspended-calls";

describe("proposals", () => {
  it("outlines the lines that were used", async () => {
    await renderAddBottle();

    await photographLabel();

    expect(screen.getAllByTestId("line-outline")).toHaveLength(5);
  });

  it("fills the form with edited values and without unticked ones", async () => {
    await renderAddBottle();
    await photographLabel();

    await enterText("Age", "15");
    await pressControl("checkbox", "Use cask number");
    await pressButton("Use 7 details");

    expect(["Age", "Cask number"].map(getFieldText)).toEqual(["15", ""]);
  });

  it("starts unticked where the user has typed something else", async () => {
    await renderAddBottle();
    await enterText("Size", "500");

    await photographLabel();

    expect(screen.getByRole("checkbox", { name: "Use size" })).not.toBeChecked();
    expect(screen.getByText("Tick to replace “500”")).toBeVisible();
  });

  it("replaces the default size, which the user has not typed", async () => {
    await renderAddBottle({ settings: { defaultBottleSizeMl: 750 } });

    await photographLabel();

    expect(screen.getByRole("checkbox", { name: "Use size" })).toBeChecked();
  });

  it("refuses an invalid edit beside its field", async () => {
    await renderAddBottle();
    await photographLabel();

    await enterText("Strength", "5.74");
    await pressButton("Use 8 details");

    expect(screen.getByRole("alert")).toHaveTextContent("Strength must be between 20% and 80%.");
  });

  it("changes the category from a list", async () => {
    await renderAddBottle();
    await photographLabel();

    await pressButton("Category, Single malt");
    await pressControl("radio", "Blend");
    await pressButton("Use 8 details");

    expect(screen.getByRole("radio", { name: "Blend" })).toBeChecked();
  });

  it("asks before edited proposals are discarded", async () => {
    await renderAddBottle();
    await photographLabel();
    await enterText("Age", "15");

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(getFieldText("Age")).toBe("15");
  });

  it("keeps the photo and the details that a bottle already has", async () => {
    const photos = [createPhotoFixture({ isPrimary: true })];
    const bottle = createBottleFixture({ name: "My cask", sizeMl: 750, photos });
    const { loadCatalog } = await renderApp({
      bottles: [bottle],
      initialUrl: `/bottles/${bottle.id}/edit`,
    });

    await photographLabel();
    await pressButton("Use 6 details");
    await pressButton("Save bottle");

    expect((await loadCatalog()).bottles).toMatchObject([
      { name: "My cask", sizeMl: 750, age: 14, photos },
    ]);
  });

  it("adds from the back label only what the front lacked", async () => {
    const { services } = await renderAddBottle();
    services.labelReader.lines = [{ text: "TALISKER" }, { text: "AGED 10 YEARS" }];
    await photographLabel();

    services.labelReader.lines = [{ text: "Try our 18 year old" }, { text: "45.8% vol" }];
    await pressButton("Add the back label");
    await pressButton("Take a photo");

    expect(["Name", "Age", "Strength"].map(getFieldText)).toEqual(["Talisker 10", "10", "45.8"]);
  });
});

describe("an unreadable label", () => {
  it.each(["empty", "failed", "pending"] as const)(
    "keeps the form when the read is %s",
    async (outcome) => {
      const { services } = await renderAddBottle();
      services.labelReader.outcome = outcome;
      await enterText("Name", "My cask");

      await photographLabel();
      await advanceTime(30_000);
      expect(screen.getByText("Couldn't read this label")).toBeVisible();
      await pressButton("Enter by hand");

      expect(getFieldText("Name")).toBe("My cask");
    },
  );

  it("reads a retaken photo", async () => {
    const { services } = await renderAddBottle();
    services.labelReader.outcome = "empty";
    await photographLabel();

    services.labelReader.outcome = "recognized";
    await pressButton("Retake");
    await pressButton("Choose from library");

    expect(getFieldText("Name")).toBe("Caol Ila 14");
  });

  it("keeps the form when the camera is cancelled", async () => {
    const { services } = await renderAddBottle();
    services.photoPicker.outcome = "cancelled";
    await enterText("Name", "My cask");

    await photographLabel();

    expect(getFieldText("Name")).toBe("My cask");
  });
});

describe("when the system closes the app behind the camera", () => {
  /** Opens the camera from `buttonName`, and starts the app again with the photo pending. */
  async function restartBehindCamera({ services, closeApp }, buttonName) {
    jest
      .spyOn(services.photoPicker, "pickPhotos")
      .mockReturnValueOnce(new Promise(() => undefined));
    await pressButton(buttonName);
    await pressButton("Take a photo");
    closeApp();
    services.photoPicker.hasPendingPhoto = true;
    const app = await launchApp({ services });
    await advanceTime();
    return app;
  }

  it("reads the photo over the restored form", async () => {
    const app = await renderAddBottle();
    await enterText("Price paid", "85");

    await restartBehindCamera(app, "Read label");
    await pressButton("Use 8 details");

    expect(["Name", "Price paid"].map(getFieldText)).toEqual(["Caol Ila 14", "85"]);
  });

  it("restores an edit with its new photo", async () => {
    const bottle = createBottleFixture();
    const app = await renderApp({ bottles: [bottle], initialUrl: `/bottles/${bottle.id}/edit` });
    await enterText("Location", "Cellar");

    await restartBehindCamera(app, "Add photo");
    await pressButton("Save bottle");

    expect((await app.loadCatalog()).bottles).toMatchObject([
      { id: bottle.id, location: "Cellar", photos: [{ isPrimary: true }] },
    ]);
  });

  it("still replaces the wishlist item that the bottle came from", async () => {
    const wishItem = createWishItemFixture();
    const app = await renderApp({
      wishlist: [wishItem],
      initialUrl: `/bottles/new?wishItemId=${wishItem.id}`,
    });

    await restartBehindCamera(app, "Add photo");
    await pressButton("Save bottle");

    expect(await app.loadCatalog()).toMatchObject({
      bottles: [{ name: wishItem.name }],
      wishlist: [],
    });
  });

  it("does not reopen a form that was saved", async () => {
    const { services, closeApp } = await renderAddBottle();
    await photographLabel();
    await pressButton("Use 8 details");
    await pressButton("Save bottle");

    closeApp();
    const { getPathname } = await launchApp({ services });

    expect(getPathname()).toBe("/");
  });
});

describe("while a photo is being encoded", () => {
  async function takeSuspendedPhoto({ photoPicker }) {
    const resumePicker = suspendNextCall(photoPicker, "pickPhotos");
    await pressButton("Add photo");
    await pressButton("Take a photo");
    return resumePicker;
  }

  it("does not save the bottle without it", async () => {
    const { services, loadCatalog } = await renderAddBottle();
    await enterText("Name", "My cask");
    await takeSuspendedPhoto(services);

    await pressButton("Save bottle");

    expect((await loadCatalog()).bottles).toEqual([]);
  });

  it("leaves no draft of a form that is closed", async () => {
    const { services } = await renderAddBottle();
    const resumePicker = await takeSuspendedPhoto(services);

    await pressButton("Close");
    await resumePicker();

    expect(await readDraft(services.keyValueStore)).toBeUndefined();
  });
});
