import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { backgroundApp } from "@test/support/app-state";
import { getFieldText, photographLabel, renderAddBottle } from "@test/support/bottle-form";
import { longPressBottle } from "@test/support/collection";
import { createBottleFixture, createPhotoFixture } from "@test/support/fixtures";
import { enterText, pressButton, pressControl } from "@test/support/interactions";
import {
  enterPin,
  queryLockScreen,
  renderLockedApp,
  renderUnlockedApp,
  TEST_PIN,
} from "@test/support/lock";
import { advanceTime, renderApp } from "@test/support/render-app";

const bottle = createBottleFixture();
const bottleScreen = { bottles: [bottle], initialUrl: `/bottles/${bottle.id}` };

async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await advanceTime();
}

it("keeps Back from the screen beneath the lock", async () => {
  const { getPathname } = await renderLockedApp(bottleScreen);

  await pressAndroidBack();

  expect(queryLockScreen()).toBeVisible();
  expect(getPathname()).toBe(bottleScreen.initialUrl);
});

it("keeps Back from a sheet beneath the lock", async () => {
  await renderUnlockedApp(bottleScreen);
  await pressButton("Add value");
  await backgroundApp(61_000);

  await pressAndroidBack();
  await enterPin(TEST_PIN);

  expect(screen.getByRole("button", { name: "Save value" })).toBeVisible();
});

it("returns Back to the screen after the unlock", async () => {
  const { getPathname } = await renderUnlockedApp(bottleScreen);

  await pressAndroidBack();

  expect(getPathname()).toBe("/");
});

it("goes back from Forgot your PIN? to the keypad", async () => {
  await renderLockedApp();
  await pressButton("Forgot your PIN?");

  await pressAndroidBack();

  expect(queryLockScreen()).toBeVisible();
});

it("ends selection mode", async () => {
  await renderApp({ bottles: [bottle] });
  await longPressBottle(bottle.name);
  const selectionTitle = screen.getByText("1 selected");

  await pressAndroidBack();

  expect(selectionTitle).not.toBeOnTheScreen();
});

it("closes Read label and keeps the form beneath it", async () => {
  await renderAddBottle();
  await enterText("Seller", "Royal Mile");
  await photographLabel();

  await pressAndroidBack();

  expect(getFieldText("Seller")).toBe("Royal Mile");
});

it("goes to the previous step of the guide", async () => {
  await renderApp({ settings: { onboardingDone: false } });
  await pressButton("Next");

  await pressAndroidBack();

  expect(screen.getByRole("img", { name: "Step 1 of 5" })).toBeVisible();
});

it("leaves the guide from its first step", async () => {
  const { getPathname } = await renderApp({ initialUrl: "/getting-started" });

  await pressAndroidBack();

  expect(getPathname()).toBe("/");
});

it("asks before leaving an edited import", async () => {
  const { services } = await renderApp({ initialUrl: "/import" });
  const bytes = Uint8Array.from(Buffer.from("Name,Age,Shelf code\nOban,14,B4"));
  services.filePicker.selectedFile = { name: "list.csv", bytes };
  await pressButton("Choose a file");
  await advanceTime(1000);
  await pressButton("Shelf code: Skip");
  await pressControl("radio", "Location");

  await pressAndroidBack();

  expect(screen.getByText("Leave without importing?")).toBeVisible();
});

it("returns from the photo viewer to its bottle", async () => {
  const bottles = [{ ...bottle, photos: [createPhotoFixture()] }];
  const { getPathname } = await renderApp({ ...bottleScreen, bottles });
  await pressButton("View photo");

  await pressAndroidBack();

  expect(getPathname()).toBe(bottleScreen.initialUrl);
});
