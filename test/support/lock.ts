import { fireEvent, screen } from "@testing-library/react-native";

import { savePin } from "@/lib/lock/pin";

import { createFakeServices } from "./fake-services";
import { pressButton } from "./interactions";
import { advanceTime, renderApp } from "./render-app";

export const TEST_PIN = "1823";
export const WRONG_PIN = "0000";

type RenderOptions = Parameters<typeof renderApp>[0];

/** Starts the app with the lock on and TEST_PIN stored. */
export async function renderLockedApp({
  services = createFakeServices(),
  settings,
  ...options
}: RenderOptions = {}) {
  await savePin(services, TEST_PIN);
  return renderApp({ ...options, services, settings: { lockEnabled: true, ...settings } });
}

/** Starts the app with the lock on, and unlocks it. */
export async function renderUnlockedApp(options: RenderOptions = {}) {
  const app = await renderLockedApp(options);
  await enterPin(TEST_PIN);
  return app;
}

export async function enterPin(pin: string) {
  for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));
  await advanceTime();
}

/** Chooses and confirms `pin`. */
export async function enterNewPin(pin: string) {
  await enterPin(pin);
  await pressButton("Continue");
  await enterPin(pin);
}

export function queryLockScreen() {
  return screen.queryByText("Enter your PIN");
}
