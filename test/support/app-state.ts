import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { advanceTime } from "./render-app";

const listeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  jest.spyOn(AppState, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

export async function setAppState(appState: AppStateStatus) {
  act(() => listeners.forEach((listener) => listener(appState)));
  await advanceTime();
}

/** Moves the clock by `durationMs` while the app is in the background, where no timer runs. */
export async function backgroundApp(durationMs: number) {
  await setAppState("background");
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState("active");
}
