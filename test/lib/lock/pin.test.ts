import fc from "fast-check";

import { getPinStatus, PIN_KEY, savePin, verifyPin } from "@/lib/lock/pin";
import { FakeSecureStore } from "@dev/fakes/fake-secure-store";
import { createFakeStorageServices } from "@dev/fakes/fake-storage-services";
import { TEST_NOW } from "@test/support/fixtures";

const PIN = "1823";
const WRONG_PIN = "0000";
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const pinArbitrary = fc.stringMatching(/^[0-9]{4,8}$/);

async function createPinFixture({ pin = PIN, failureCount = 0 } = {}) {
  const clock = { timeMs: TEST_NOW.getTime() };
  const services = {
    cryptoProvider: createFakeStorageServices().cryptoProvider,
    secureStore: new FakeSecureStore(),
    getCurrentTime: () => new Date(clock.timeMs),
  };
  await savePin(services, pin);
  for (let index = 0; index < failureCount; index += 1) await verifyPin(services, WRONG_PIN);
  return { services, clock };
}

describe("PIN hash", () => {
  it("accepts the saved PIN and no other", () =>
    fc.assert(
      fc.asyncProperty(pinArbitrary, pinArbitrary, async (pin, otherPin) => {
        const { services } = await createPinFixture({ pin });

        expect(await verifyPin(services, otherPin)).toBe(otherPin === pin);
        expect(await verifyPin(services, pin)).toBe(true);
      }),
    ));

  it("treats a leading zero as a digit", async () => {
    const { services } = await createPinFixture({ pin: "01823" });

    expect(await verifyPin(services, "1823")).toBe(false);
  });

  it.each(["", "123", "123456789", "12a4", "1234\n"])("refuses to save %j", async (pin) => {
    await expect(createPinFixture({ pin })).rejects.toThrow("4 to 8 digits");
  });

  it("does not store the PIN itself", async () => {
    const { services } = await createPinFixture({ pin: "18231823" });

    expect(services.secureStore.items.get(PIN_KEY)).not.toContain("18231823");
  });

  it("stores a different hash each time the same PIN is saved", async () => {
    const { services } = await createPinFixture();
    const readHash = () => JSON.parse(services.secureStore.items.get(PIN_KEY)).hash;
    const firstHash = readHash();

    await savePin(services, PIN);

    expect(readHash()).not.toBe(firstHash);
  });

  it("accepts a PIN stored by version 1.0.0", async () => {
    const { services } = await createPinFixture();
    services.secureStore.items.set(
      "lock.pin",
      '{"pinLength":4,"salt":"AAECAwQFBgcICQoLDA0ODw==","hash":"Cn11dlR9Tw905wCqN16e13kLb6tdVfmlpNU7gCAe1Ho="}',
    );

    expect(await verifyPin(services, "1494")).toBe(true);
  });

  it.each(["", "{", "null", '{"pinLength":4,"salt":"","hash":"AAAA"}'])(
    "reports the record %j as unreadable, and accepts no PIN",
    async (text) => {
      const { services } = await createPinFixture();
      services.secureStore.items.set(PIN_KEY, text);

      expect(await getPinStatus(services)).toBeNull();
      expect(await verifyPin(services, PIN)).toBe(false);
    },
  );

  it("does not mistake a failing store for an unreadable hash", async () => {
    const { services } = await createPinFixture();
    services.secureStore.isReadFailing = true;

    await expect(getPinStatus(services)).rejects.toThrow("injected failure");
  });
});

describe("lockout", () => {
  it("resets the count when the fifth attempt is correct", async () => {
    const { services } = await createPinFixture({ failureCount: 4 });

    expect(await verifyPin(services, PIN)).toBe(true);
    expect(await getPinStatus(services)).toMatchObject({ remainingAttemptCount: 5 });
  });

  it.each([
    [29_999, false],
    [30_000, true],
  ])("%d ms after five wrong PINs, accepts the PIN: %s", async (elapsedMs, expectedResult) => {
    const { services, clock } = await createPinFixture({ failureCount: 5 });

    clock.timeMs += elapsedMs;

    expect(await verifyPin(services, PIN)).toBe(expectedResult);
  });

  it("starts again after each further wrong PIN", async () => {
    const { services, clock } = await createPinFixture({ failureCount: 5 });
    clock.timeMs += 30_000;

    await verifyPin(services, WRONG_PIN);

    expect(await getPinStatus(services)).toMatchObject({ lockoutSeconds: 30 });
  });

  it("lasts 30 s after the clock is set back a year", async () => {
    const { services, clock } = await createPinFixture({ failureCount: 5 });

    clock.timeMs -= YEAR_MS;
    expect(await getPinStatus(services)).toMatchObject({ lockoutSeconds: 30 });
    clock.timeMs += 30_000;

    expect(await verifyPin(services, PIN)).toBe(true);
  });

  it("ends when a new PIN is saved", async () => {
    const { services } = await createPinFixture({ failureCount: 5 });

    await savePin(services, "2468");

    expect(await verifyPin(services, "2468")).toBe(true);
  });

  it("checks no PIN whose attempt cannot be counted", async () => {
    const { services } = await createPinFixture();
    services.secureStore.isWriteFailing = true;

    await expect(verifyPin(services, PIN)).rejects.toThrow("injected failure");
  });
});
