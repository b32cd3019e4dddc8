import { act, screen } from "@testing-library/react-native";

import { setAppState } from "@test/support/app-state";
import { createFakeServices } from "@test/support/fake-services";
import { pressButton } from "@test/support/interactions";
import { advanceTime, renderApp } from "@test/support/render-app";

const UNAVAILABLE_MESSAGE = "Store unavailable, try later";

async function launchWithStore(storeBehavior, settings = {}) {
  const services = createFakeServices();
  Object.assign(services.billing, storeBehavior);
  const { loadCatalog } = await renderApp({ services, settings, initialUrl: "/more" });
  return { ...services, isProStored: async () => (await loadCatalog()).settings.proUnlocked };
}

async function openProSheet(storeBehavior = {}) {
  const app = await launchWithStore(storeBehavior);
  await pressButton(/Dunnage Pro/);
  return app;
}

describe("the Pro sheet", () => {
  it("unlocks Pro at the store's price", async () => {
    const { isProStored } = await openProSheet();

    await pressButton("Unlock Pro · £14.99");

    expect(screen.getByRole("heading", { name: "Pro is unlocked" })).toBeVisible();
    expect(await isProStored()).toBe(true);
  });

  it("changes nothing after a cancel", async () => {
    const { isProStored } = await openProSheet({ purchaseOutcome: "cancelled" });

    await pressButton(/^Unlock Pro/);

    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
    expect(await isProStored()).toBe(false);
  });

  it("reports a refused purchase as unavailable", async () => {
    const { isProStored } = await openProSheet({ purchaseOutcome: "refused" });

    await pressButton(/^Unlock Pro/);

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
    expect(await isProStored()).toBe(false);
  });

  it("shows progress for 15 s before it reports an unresponsive store", async () => {
    await openProSheet({ connection: "unresponsive" });

    await advanceTime(14_000);
    expect(screen.getByRole("button", { name: "Unlock Pro" })).toBeBusy();

    await advanceTime(1000);
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  });

  it("loads the price on a retry once the phone is online", async () => {
    const { billing } = await openProSheet({ connection: "offline" });
    billing.connection = "online";

    await pressButton("Try again");

    expect(screen.getByRole("button", { name: "Unlock Pro · £14.99" })).toBeEnabled();
  });

  it("unlocks a pending purchase only when it completes", async () => {
    const { billing, isProStored } = await openProSheet({ purchaseOutcome: "pending" });

    await pressButton(/^Unlock Pro/);
    expect(screen.getByText("Your purchase is pending")).toBeVisible();
    expect(await isProStored()).toBe(false);

    await act(async () => billing.emitEntitlementEvent("granted"));
    expect(await isProStored()).toBe(true);
  });

  it("says when there is no purchase to restore", async () => {
    await openProSheet();

    await pressButton("Restore purchase");

    expect(screen.getByText("No purchase to restore")).toBeVisible();
  });

  it("restores a purchase that could not be saved", async () => {
    const { writeFailures, isProStored } = await openProSheet();
    writeFailures.failAfterWrites(0);
    await pressButton(/^Unlock Pro/);
    expect(screen.getByText("You own Pro, but it couldn't be saved")).toBeVisible();
    writeFailures.stopFailing();

    await pressButton("Restore purchase");

    expect(await isProStored()).toBe(true);
  });
});

describe("the entitlement", () => {
  it("is read from the store at launch", async () => {
    const { isProStored } = await launchWithStore({ isOwned: true });

    expect(await isProStored()).toBe(true);
  });

  it("is read from the store on foreground", async () => {
    const { billing, isProStored } = await launchWithStore({});
    billing.isOwned = true;

    await setAppState("active");

    expect(await isProStored()).toBe(true);
  });

  it.each([{ connection: "offline" }, { isOwned: false }])(
    "survives a store with %j",
    async (storeBehavior) => {
      const { isProStored } = await launchWithStore(storeBehavior, { proUnlocked: true });

      expect(await isProStored()).toBe(true);
    },
  );

  it("is cleared by a revocation", async () => {
    const { billing, isProStored } = await launchWithStore({}, { proUnlocked: true });

    await act(async () => billing.emitEntitlementEvent("revoked"));

    expect(await isProStored()).toBe(false);
  });
});
