import { sendStoreRequest } from "@/lib/billing/store-requests";
import { FakeBilling } from "@dev/fakes/fake-billing";

jest.useFakeTimers();

function createDelayedBilling(method, delayMs) {
  const billing = new FakeBilling();
  const callOriginal = billing[method].bind(billing);
  billing[method] = () => new Promise((resolve) => setTimeout(resolve, delayMs)).then(callOriginal);
  return billing;
}

async function buyPro(billing, signal = new AbortController().signal) {
  const outcome = sendStoreRequest(billing, "buy", signal);
  await jest.runAllTimersAsync();
  return outcome;
}

it("buys from a store that responds just within 15 s", async () => {
  expect(await buyPro(createDelayedBilling("getProduct", 14_999))).toBe("unlocked");
});

it("never opens the payment sheet after the 15 s timeout", async () => {
  const billing = createDelayedBilling("getProduct", 15_001);

  expect(await buyPro(billing)).toBe("unavailable");
  expect(billing.isOwned).toBe(false);
});

it("does not count time on the payment sheet towards the timeout", async () => {
  expect(await buyPro(createDelayedBilling("buy", 300_000))).toBe("unlocked");
});

it("never opens the payment sheet after an abort", async () => {
  const billing = createDelayedBilling("getProduct", 5000);
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 1000);

  expect(await buyPro(billing, controller.signal)).toBe("cancelled");
  expect(billing.isOwned).toBe(false);
});

it("reports a payment that completes after an abort", async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 1000);

  expect(await buyPro(createDelayedBilling("buy", 5000), controller.signal)).toBe("unlocked");
});
