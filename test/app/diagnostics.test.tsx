import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/support/fake-services";
import { pressButton, pressControl } from "@test/support/interactions";
import { queryLockScreen, renderUnlockedApp } from "@test/support/lock";
import { launchApp, renderApp } from "@test/support/render-app";
import { defaultErrorHandler, reportUncaughtError } from "@test/support/uncaught-errors";

const error = new TypeError("cannot pour Port Ellen 1979");

function getEventTypes({ monitor }) {
  return monitor.getEntries().map(({ event }) => event.type);
}

describe("capture", () => {
  afterEach(() => {
    delete globalThis.HermesInternal;
  });

  it("records an uncaught error, and passes it on to React Native", async () => {
    const { services } = await renderApp();

    reportUncaughtError(error, { isFatal: false });

    expect(getEventTypes(services)).toContain("uncaughtError");
    expect(defaultErrorHandler).toHaveBeenCalledWith(error, false);
  });

  it("records an unhandled rejection", async () => {
    const enablePromiseRejectionTracker = jest.fn();
    globalThis.HermesInternal = { enablePromiseRejectionTracker };
    const { services } = await renderApp();
    const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(1, error);

    expect(getEventTypes(services)).toContain("unhandledRejection");
  });

  it("records the duration of the catalog load", async () => {
    const { services } = await renderApp();

    expect(services.monitor.getEntries()).toMatchObject([{ event: { operation: "catalogLoad" } }]);
  });

  it("records nothing when the settings cannot be loaded", async () => {
    const services = createFakeServices();
    services.keyValueStore.isReadFailing = true;
    await launchApp({ services });

    reportUncaughtError(error, { isFatal: true });

    expect(getEventTypes(services)).toEqual([]);
  });
});

describe("log screen", () => {
  async function renderLogAfterCrash() {
    const app = await renderApp({ initialUrl: "/more" });
    reportUncaughtError(error, { isFatal: true });
    await pressButton("Diagnostics log");
    return app;
  }

  it("shows the stack frames of an entry", async () => {
    await renderLogAfterCrash();

    await pressButton("The app crashed, 9 Jan, 12:00 · TypeError");

    expect(screen.getByText(/^Dunnage 1\.0\.0.*@\d+:\d+/)).toBeVisible();
  });

  it("shares a text file without the error's message", async () => {
    const { services } = await renderLogAfterCrash();

    await pressButton("Share log");

    const [{ path }] = services.fileExporter.sharedFiles;
    const text = new TextDecoder().decode(await services.fileStore.readBytes(path));
    expect(text).toContain("The app crashed: TypeError");
    expect(text).not.toContain("Port Ellen");
  });

  it("reports a failure to share", async () => {
    const { services } = await renderLogAfterCrash();
    services.fileExporter.outcome = "failed";

    await pressButton("Share log");

    expect(screen.getByText("Couldn't share the log. Try again.")).toBeVisible();
  });

  it("is empty after Diagnostics was switched off and on", async () => {
    await renderLogAfterCrash();

    await pressControl("switch", /^Diagnostics/);
    expect(screen.getByText("Diagnostics are off")).toBeVisible();
    await pressControl("switch", /^Diagnostics/);

    expect(screen.getByText("Nothing recorded")).toBeVisible();
  });
});

describe("render error", () => {
  /** Returns services with which the log screen throws while it renders. */
  function createFailingServices() {
    const services = createFakeServices();
    jest.spyOn(services.monitor, "getEntries").mockImplementation(() => {
      throw error;
    });
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    return services;
  }

  it("records the error and shows the error screen", async () => {
    const services = createFailingServices();

    await renderApp({ services, initialUrl: "/diagnostics" });

    jest.mocked(services.monitor.getEntries).mockRestore();
    expect(screen.getByText("Something went wrong")).toBeVisible();
    expect(getEventTypes(services)).toContain("renderError");
  });

  it("returns to the Collection from a screen that a link opened", async () => {
    await renderApp({ services: createFailingServices(), initialUrl: "/diagnostics" });

    await pressButton("Back to Collection");

    expect(screen.getByRole("heading", { name: "Collection" })).toBeVisible();
  });

  it("returns to the Collection from a screen that the user opened", async () => {
    await renderApp({ services: createFailingServices(), initialUrl: "/more" });
    await pressButton("Diagnostics log");

    await pressButton("Back to Collection");

    expect(screen.getByRole("heading", { name: "Collection" })).toBeVisible();
  });

  it("returns through the lock", async () => {
    await renderUnlockedApp({ services: createFailingServices(), initialUrl: "/more" });
    await pressButton("Diagnostics log");

    await pressButton("Back to Collection");

    expect(queryLockScreen()).toBeVisible();
  });
});
