import { screen } from "@testing-library/react-native";

import { savePin, verifyPin } from "@/lib/lock/pin";
import { createFakeServices } from "@test/support/fake-services";
import { pressButton, pressControl } from "@test/support/interactions";
import { enterNewPin, enterPin, renderUnlockedApp, TEST_PIN, WRONG_PIN } from "@test/support/lock";
import { launchApp, renderApp } from "@test/support/render-app";

const initialUrl = "/lock";

describe("setting a PIN", () => {
  async function renderPinChoice(services = createFakeServices()) {
    const app = await renderApp({ services, initialUrl });
    await pressButton("Set a PIN");
    return app;
  }

  it("turns the lock and the app-switcher protection on", async () => {
    const { services, loadCatalog } = await renderPinChoice();

    await enterNewPin("12345678");

    expect((await loadCatalog()).settings.lockEnabled).toBe(true);
    expect(await verifyPin(services, "12345678")).toBe(true);
    expect(services.screenPrivacy.isEnabled).toBe(true);
  });

  it("offers biometrics afterwards", async () => {
    await renderPinChoice();
    await enterNewPin(TEST_PIN);

    await pressButton("Use fingerprint");

    expect(screen.getByRole("switch", { name: /^Unlock with fingerprint/ })).toBeChecked();
  });

  it("takes 4 to 8 digits", async () => {
    await renderPinChoice();

    await enterPin("123");
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
    await enterPin("456789");

    expect(screen.getByLabelText("8 digits entered")).toBeVisible();
  });

  it("starts again if the confirmation differs", async () => {
    const { services } = await renderPinChoice();
    await enterPin(TEST_PIN);
    await pressButton("Continue");

    await enterPin(WRONG_PIN);

    expect(screen.getByText("Those PINs didn't match. Start again.")).toBeVisible();
    expect(services.secureStore.items.size).toBe(0);
  });

  it("leaves the lock off if the hash cannot be stored", async () => {
    const { services, loadCatalog } = await renderPinChoice();
    services.secureStore.isWriteFailing = true;

    await enterNewPin(TEST_PIN);

    expect(screen.getByText("Couldn't save your PIN. Try again.")).toBeVisible();
    expect((await loadCatalog()).settings.lockEnabled).toBe(false);
  });

  it("deletes a PIN left in the Keychain by an earlier installation", async () => {
    const services = createFakeServices();
    await savePin(services, TEST_PIN);
    await verifyPin(services, WRONG_PIN);

    await launchApp({ services });

    expect(screen.queryByTestId("lock-cover")).toBeNull();
    expect(services.secureStore.items.size).toBe(0);
  });
});

describe("while the lock is on", () => {
  it("changes the PIN", async () => {
    const { services } = await renderUnlockedApp({ initialUrl });

    await pressButton("Change PIN");
    await enterPin(TEST_PIN);
    await enterNewPin("97531");

    expect(await verifyPin(services, "97531")).toBe(true);
  });

  it("removes the PIN, its hash and the app-switcher protection", async () => {
    const { services, loadCatalog } = await renderUnlockedApp({ initialUrl });

    await pressButton("Remove PIN");
    await enterPin(TEST_PIN);

    expect((await loadCatalog()).settings.lockEnabled).toBe(false);
    expect(services.secureStore.items.size).toBe(0);
    expect(services.screenPrivacy.isEnabled).toBe(false);
  });

  it("keeps the hash if the removal cannot be stored", async () => {
    const { services } = await renderUnlockedApp({ initialUrl });
    services.writeFailures.failAfterWrites(0);

    await pressButton("Remove PIN");
    await enterPin(TEST_PIN);

    expect(await verifyPin(services, TEST_PIN)).toBe(true);
  });

  it("switches biometrics on after the PIN", async () => {
    const { loadCatalog } = await renderUnlockedApp({ initialUrl });

    await pressControl("switch", /^Unlock with fingerprint/);
    await enterPin(TEST_PIN);

    expect((await loadCatalog()).settings.biometricsEnabled).toBe(true);
  });

  it.each([
    ["button", "Change PIN"],
    ["button", "Remove PIN"],
    ["switch", /^Unlock with fingerprint/],
  ])("refuses the %s %s without the current PIN", async (role, name) => {
    const { loadCatalog } = await renderUnlockedApp({ initialUrl });
    const expectedSettings = (await loadCatalog()).settings;

    await pressControl(role, name);
    await enterPin(WRONG_PIN);

    expect(screen.getByText("Enter your current PIN")).toBeVisible();
    expect((await loadCatalog()).settings).toEqual(expectedSettings);
  });

  it.each([
    ["noHardware", /This phone has no fingerprint or face sensor/],
    ["notEnrolled", /Set it up in your phone's settings first/],
    ["denied", /Allow it for Dunnage in your phone's settings/],
  ])("explains the biometrics state %s", async (availability, expectedText) => {
    const services = createFakeServices();
    services.biometrics.status.availability = availability;

    await renderUnlockedApp({ services, initialUrl });

    expect(screen.getByRole("switch")).toBeDisabled();
    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
