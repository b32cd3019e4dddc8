import { screen } from "@testing-library/react-native";

import { saveBottles } from "@test/support/bottle-form";
import { createBottleFixture, createPhotoFixture } from "@test/support/fixtures";
import { enterText, pressButton, pressControl, setSliderValue } from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";

function renderEditBottle(bottle, options = {}) {
  return renderApp({ bottles: [bottle], initialUrl: `/bottles/${bottle.id}/edit`, ...options });
}

it("keeps untouched values exactly, whatever the display units", async () => {
  const bottle = createBottleFixture({
    strengthAbv: 400 / 7,
    sizeMl: 757,
    status: "open",
    fillPercent: 100 / 3,
    notes: "  Indented\n",
    purchase: { id: "purchase-1", currency: "JPY" },
    photos: [createPhotoFixture(), createPhotoFixture({ isPrimary: true })],
  });
  const app = await renderEditBottle(bottle, {
    settings: { volumeUnit: "oz", strengthUnit: "proof" },
  });

  await enterText("Name", "Renamed");

  expect(await saveBottles(app)).toEqual([
    { ...bottle, name: "Renamed", updatedAt: expect.any(String) },
  ]);
});

it("removes a cleared value and a removed photo", async () => {
  const app = await renderEditBottle(
    createBottleFixture({ age: 15, photos: [createPhotoFixture()] }),
  );

  await enterText("Age", "");
  await pressButton("Change photo");
  await pressButton("Remove photo");

  const [{ age, photos }] = await saveBottles(app);
  expect({ age, photos }).toEqual({ age: undefined, photos: [] });
});

it("keeps the fill level when Sealed is chosen by mistake", async () => {
  const app = await renderEditBottle(createBottleFixture({ status: "open", fillPercent: 40 }));

  await pressControl("radio", "Sealed");
  await pressControl("radio", "Open");

  expect(await saveBottles(app)).toMatchObject([{ fillPercent: 40 }]);
});

it("reveals an error under More details", async () => {
  await renderEditBottle(createBottleFixture({ status: "open", openedAt: "2031-01-01" }));

  await pressButton("Save bottle");

  expect(screen.getByText("The date can't be in the future.")).toBeVisible();
});

it("reopens a finished bottle at the chosen fill level", async () => {
  const bottle = createBottleFixture({
    status: "finished",
    fillPercent: 0,
    finishedAt: "2026-12-01",
  });
  const app = await renderEditBottle(bottle, { initialUrl: `/bottles/${bottle.id}` });

  await pressButton("Reopen");
  await setSliderValue("Fill level", 20);

  const [{ status, fillPercent, finishedAt }] = await saveBottles(app);
  expect({ status, fillPercent, finishedAt }).toEqual({ status: "open", fillPercent: 20 });
});
