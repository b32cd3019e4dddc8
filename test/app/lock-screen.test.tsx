import { screen } from "@testing-library/react-native";

import { verifyPin } from "@/lib/lock/pin";
import { backgroundApp, setAppState } from "@test/support/app-state";
import { createFakeServices } from "@test/support/fake-services";
import { pressButton } from "@test/support/interactions";
import {
  enterNewPin,
  enterPin,
  queryLockScreen,
  renderLockedApp,
  TEST_PIN,
  WRONG_PIN,
} from "@test/support/lock";
import { advanceTime, launchApp, renderApp } from "@test/support/render-app";

const RESET_MESSAGE = /clear the app's data and restore a backup/;

function isAppLocked() {
  return screen.queryByTestId("lock-cover") !== null;
}

async function enterFiveWrongPins() {
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) await enterPin(WRONG_PIN);
}

/** Starts with biometrics switched on, after the user cancelled the automatic prompt. */
async function renderAfterCancelledPrompt() {
  const services = createFakeServices();
  services.biometrics.isOwnerRecognized = false;
  const app = await renderLockedApp({ services, settings: { biometricsEnabled: true } });
  services.biometrics.isOwnerRecognized = true;
  return app;
}

describe("wrong PINs", () => {
  it("says how many tries remain", async () => {
    await renderLockedApp();

    await enterPin(WRONG_PIN);

    expect(screen.getByText("Wrong PIN. 4 tries before a short wait.")).toBeVisible();
  });

  it("disables the keypad with a 30 s countdown after five", async () => {
    await renderLockedApp();

    await enterFiveWrongPins();

    expect(screen.getByText("Try again in 30 seconds")).toBeVisible();
    expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
  });

  it("accepts the PIN when the countdown ends", async () => {
    await renderLockedApp();
    await enterFiveWrongPins();

    await advanceTime(30_000);
    await enterPin(TEST_PIN);

    expect(isAppLocked()).toBe(false);
  });

  it("continues the countdown after a restart", async () => {
    const { services, closeApp } = await renderLockedApp();
    await enterFiveWrongPins();

    closeApp();
    await advanceTime(10_000);
    await launchApp({ services });

    expect(screen.getByText("Try again in 20 seconds")).toBeVisible();
  });
});

describe("biometrics", () => {
  it("unlocks at launch, without accepting the phone's passcode", async () => {
    const { services } = await renderLockedApp({ settings: { biometricsEnabled: true } });

    expect(isAppLocked()).toBe(false);
    expect(services.biometrics.requests).toMatchObject([{ allowsPasscode: false }]);
  });

  it("does not prompt again when the cancelled prompt returns to the app", async () => {
    const { services } = await renderAfterCancelledPrompt();

    await setAppState("inactive");
    await setAppState("active");

    expect(services.biometrics.requests).toHaveLength(1);
  });

  it("unlocks from the keypad during a countdown", async () => {
    await renderAfterCancelledPrompt();
    await enterFiveWrongPins();

    await pressButton("Unlock with fingerprint");

    expect(isAppLocked()).toBe(false);
  });
});

describe("Forgot your PIN?", () => {
  it("sets a new PIN after biometrics", async () => {
    const { services } = await renderAfterCancelledPrompt();

    await pressButton("Forgot your PIN?");
    await pressButton("Use fingerprint");
    await enterNewPin("246810");

    expect(isAppLocked()).toBe(false);
    expect(await verifyPin(services, "246810")).toBe(true);
  });

  it("discards a reset that was left for more than 60 s", async () => {
    const { services } = await renderAfterCancelledPrompt();
    await pressButton("Forgot your PIN?");
    await pressButton("Use fingerprint");
    services.biometrics.isOwnerRecognized = false;

    await backgroundApp(61_000);

    expect(queryLockScreen()).toBeVisible();
  });

  it("offers only the reset while biometrics are switched off", async () => {
    await renderLockedApp();

    await pressButton("Forgot your PIN?");

    expect(screen.getByText(RESET_MESSAGE)).toBeVisible();
    expect(screen.queryByText("Use fingerprint")).toBeNull();
  });
});

describe("unreadable PIN hash", () => {
  function renderWithoutHash({ isOwnerRecognized = true, ...status }) {
    const services = createFakeServices();
    Object.assign(services.biometrics.status, status);
    services.biometrics.isOwnerRecognized = isOwnerRecognized;
    return renderApp({ services, settings: { lockEnabled: true } });
  }

  it("sets a new PIN after the phone's passcode", async () => {
    const { services } = await renderWithoutHash({ availability: "noHardware" });

    await pressButton("Confirm it's me");
    await enterNewPin("2468");

    expect(isAppLocked()).toBe(false);
    expect(await verifyPin(services, "2468")).toBe(true);
  });

  it("allows no new PIN if the phone does not confirm its owner", async () => {
    await renderWithoutHash({ isOwnerRecognized: false });

    await pressButton("Confirm it's me");

    expect(screen.getByText("Your PIN can't be read")).toBeVisible();
  });

  it("offers only the reset on a phone without a passcode", async () => {
    await renderWithoutHash({ availability: "noHardware", hasPasscode: false });

    expect(screen.getByText(RESET_MESSAGE)).toBeVisible();
    expect(screen.queryAllByRole("button")).toEqual([]);
  });

  it("stays locked when secure storage fails, and asks for the PIN after a retry", async () => {
    const services = createFakeServices();
    services.secureStore.isReadFailing = true;
    await renderLockedApp({ services });
    services.secureStore.isReadFailing = false;

    await pressButton("Try again");

    expect(queryLockScreen()).toBeVisible();
  });
});
