import type { Bottle } from "@/lib/schemas/bottle";

import { createStandardSample, type Sample } from "./standard-sample";

const CURRENCY_CODES = ["GBP", "EUR", "USD", "JPY", "CHF"];
const NAME_SUFFIX = " Distillery Exclusive Hand-Filled Single Cask, Fèis Ìle Edition";
const AMOUNT_FACTOR = 7531.37;

function toExtremeBottle(bottle: Bottle, bottleIndex: number): Bottle {
  const currency = CURRENCY_CODES[bottleIndex % CURRENCY_CODES.length] ?? "GBP";
  return {
    ...bottle,
    name: bottle.name + NAME_SUFFIX,
    bottler: "Gordon & MacPhail <1954>",
    caskType: "First-fill Pedro Ximénez sherry hogshead",
    location: "Second cabinet from the left, under the stairs",
    notes:
      "Bought at the distillery after queueing since five in the morning. Box slightly dented.",
    purchase: bottle.purchase && { ...bottle.purchase, currency, price: 987_654 },
    valueEntries: bottle.valueEntries.map((entry) => ({
      ...entry,
      currency,
      amount: Number((entry.amount * AMOUNT_FACTOR).toFixed(currency === "JPY" ? 0 : 2)),
    })),
  };
}

/** Returns the standard sample with long text, large amounts and five currencies. */
export function createExtremeSample(now: Date): Sample {
  const { bottles, wishlist } = createStandardSample(now);
  return {
    bottles: bottles.map(toExtremeBottle),
    wishlist: wishlist.map((item) => ({
      ...item,
      name: item.name + NAME_SUFFIX,
      targetPrice: 1_250_000,
      lastSeenPrice: 1_187_499.99,
    })),
  };
}
