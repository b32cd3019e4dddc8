import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { backgroundApp } from "@test/support/app-state";
import { createBottleFixture } from "@test/support/fixtures";
import { pressButton } from "@test/support/interactions";
import {
  enterPin,
  queryLockScreen,
  renderLockedApp,
  renderUnlockedApp,
  TEST_PIN,
} from "@test/support/lock";
import { advanceTime } from "@test/support/render-app";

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
