import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo, Keyboard } from "react-native";

import { backgroundApp, setAppState } from "@test/support/app-state";
import { createBottleFixture } from "@test/support/fixtures";
import { enterText, pressButton } from "@test/support/interactions";
import {
  enterPin,
  queryLockScreen,
  renderLockedApp,
  renderUnlockedApp,
  TEST_PIN,
} from "@test/support/lock";
import { advanceTime, renderApp } from "@test/support/render-app";

const bottle = createBottleFixture({ name: "Port Ellen 1979" });
const bottleScreen = { bottles: [bottle], initialUrl: `/bottles/${bottle.id}` };

function getButtonNames() {
  return screen
    .getAllByRole("button")
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
}

describe("timeout", () => {
  it("stays unlocked after 59 s in the background", async () => {
    await renderUnlockedApp();

    await backgroundApp(59_000);

    expect(screen.queryByTestId("lock-cover")).toBeNull();
  });

  it("locks if the clock was set back in the background", async () => {
    await renderUnlockedApp();

    await backgroundApp(-3_600_000);

    expect(queryLockScreen()).toBeVisible();
  });

  it("does not count the time behind a system prompt", async () => {
    await renderUnlockedApp();

    await setAppState("inactive");
    await advanceTime(61_000);
    await setAppState("active");

    expect(screen.queryByTestId("lock-cover")).toBeNull();
  });

  it("never locks while the lock is off", async () => {
    await renderApp();

    await backgroundApp(61_000);

    expect(screen.queryByTestId("lock-cover")).toBeNull();
  });
});

describe("app switcher", () => {
  it("covers the app as soon as it leaves the foreground", async () => {
    await renderUnlockedApp();

    await setAppState("inactive");

    expect(screen.getByTestId("lock-cover")).toBeVisible();
  });
});

describe("while locked", () => {
  it("exposes only the lock's own controls to a screen reader", async () => {
    await renderLockedApp(bottleScreen);

    expect(getButtonNames()).toEqual([..."1234567890", "Delete last digit", "Forgot your PIN?"]);
    expect(screen.queryByText(bottle.name)).toBeNull();
  });

  it("does not announce a message that appears beneath the lock", async () => {
    const { services } = await renderUnlockedApp(bottleScreen);
    let failWrite;
    jest
      .spyOn(services.keyValueStore, "multiSet")
      .mockReturnValue(new Promise((_resolve, reject) => (failWrite = reject)));
    await pressButton("Log dram");
    await pressButton("Pour 30 ml");
    await backgroundApp(61_000);
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();

    failWrite(new Error("injected write failure"));
    await advanceTime();

    expect(screen.getByTestId("toast", { includeHiddenElements: true })).not.toBeVisible();
    expect(announce).not.toHaveBeenCalled();
  });

  it("closes the keyboard", async () => {
    await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    await backgroundApp(61_000);

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe("deep links", () => {
  it("shows the link that launched the app only after the PIN", async () => {
    await renderLockedApp(bottleScreen);
    expect(screen.queryByText(bottle.name)).toBeNull();

    await enterPin(TEST_PIN);

    expect(screen.getByText(bottle.name)).toBeVisible();
  });

  it("stays locked when a link arrives", async () => {
    const { getPathname } = await renderLockedApp({ bottles: [bottle] });

    act(() => router.navigate(bottleScreen.initialUrl));
    await advanceTime();

    expect(getPathname()).toBe(bottleScreen.initialUrl);
    expect(screen.queryByText(bottle.name)).toBeNull();
  });
});

describe("work in progress", () => {
  it("hides a half-filled form, and keeps its text", async () => {
    await renderUnlockedApp({ initialUrl: "/bottles/new" });
    await enterText("Name", "Brora 30");

    await backgroundApp(61_000);
    expect(screen.queryByDisplayValue("Brora 30")).toBeNull();
    await enterPin(TEST_PIN);

    expect(screen.getByDisplayValue("Brora 30")).toBeVisible();
  });

  it("hides an open sheet, and keeps its text", async () => {
    await renderUnlockedApp(bottleScreen);
    await pressButton("Add value");
    await enterText("Amount", "2400");

    await backgroundApp(61_000);
    expect(screen.queryByDisplayValue("2400")).toBeNull();
    await enterPin(TEST_PIN);

    expect(screen.getByDisplayValue("2400")).toBeVisible();
  });

  it("hides an open date picker, and keeps it open", async () => {
    await renderUnlockedApp(bottleScreen);
    await pressButton("Add value");
    await pressButton(/^Date/);

    await backgroundApp(61_000);
    expect(getButtonNames()).not.toContain("Today");
    await enterPin(TEST_PIN);

    expect(getButtonNames()).toContain("Today");
  });
});

it("keeps an error message until the app is unlocked", async () => {
  const { services } = await renderUnlockedApp(bottleScreen);
  await pressButton("Log dram");
  services.writeFailures.failAfterWrites(0);
  await pressButton("Pour 30 ml");
  await backgroundApp(61_000);

  await advanceTime(10_000);
  await enterPin(TEST_PIN);

  expect(screen.getByText(/^Couldn't save/)).toBeVisible();
});
