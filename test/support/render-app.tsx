import { act, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { ServicesContext } from "@/contexts/services-context";

import { createFakeServices, type FakeServices } from "./fake-services";
import { type CatalogOverrides, TEST_NOW } from "./fixtures";
import { loadStoredCatalog, storeCatalogFixture } from "./storage";

type LaunchOptions = { services?: FakeServices; initialUrl?: string; fontScale?: number };

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
});

/** Advances the fake clock, and lets the promises and renders that it starts finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app on whatever `services` has stored: by default nothing, as on a fresh install. */
export async function launchApp({
  services = createFakeServices(),
  initialUrl = "/",
  fontScale = 1,
}: LaunchOptions = {}) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });

  const { getPathname, unmount } = renderRouter("src/app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime();

  return {
    services,
    user: userEvent.setup({ advanceTimers: advanceTime }),
    getPathname,
    closeApp: unmount,
    loadCatalog: () => loadStoredCatalog(services),
  };
}

/** Stores a catalog fixture, then starts the app through the real router. */
export async function renderApp({
  services = createFakeServices(),
  initialUrl,
  fontScale,
  ...catalogOverrides
}: LaunchOptions & CatalogOverrides = {}) {
  await storeCatalogFixture(services, catalogOverrides);
  return launchApp({ services, initialUrl, fontScale });
}
