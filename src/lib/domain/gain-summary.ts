import { fromMinorUnits, type Money, toMinorUnits } from "@/lib/format/money";
import type { Bottle } from "@/lib/schemas/bottle";

import type { FilterCriterion } from "./collection-filter";
import { calculateGain, getPricePaid } from "./valuation";

const GAIN_DIRECTIONS = [
  { sign: 1, name: "Above price paid" },
  { sign: 0, name: "At price paid" },
  { sign: -1, name: "Below price paid" },
];

type GainGroup = { name: string; criterion: FilterCriterion; bottleCount: number; gain: Money };

export type GainSummary = {
  bottleCount: number;
  pricePaid: Money;
  value: Money;
  gain: Money;
  /** The bottles above, at and below their price. An empty group is left out. */
  groups: GainGroup[];
};

function sumAmounts(amounts: readonly (Money | undefined)[], currency: string): Money {
  const minorUnits = amounts.reduce((sum, money) => sum + (money ? toMinorUnits(money) : 0), 0);
  return fromMinorUnits(minorUnits, currency);
}

function groupGains(gains: readonly (Money | undefined)[], currency: string): GainGroup[] {
  return GAIN_DIRECTIONS.map(({ sign, name }): GainGroup => {
    const matchesGain = (gain?: Money): boolean =>
      gain?.currency === currency && Math.sign(gain.amount) === sign;
    const matchingGains = gains.filter(matchesGain);
    return {
      name,
      criterion: {
        field: "purchase",
        label: `${name} in ${currency}`,
        matchesBottle: (bottle) => matchesGain(calculateGain(bottle)),
      },
      bottleCount: matchingGains.length,
      gain: sumAmounts(matchingGains, currency),
    };
  }).filter(({ bottleCount }) => bottleCount > 0);
}

/**
 * Compares value with price paid, for those of `activeBottles` that have both in `currency`.
 * Returns undefined if none has.
 */
export function calculateGainSummary(
  activeBottles: readonly Bottle[],
  currency: string,
): GainSummary | undefined {
  const gains = activeBottles.map(calculateGain);
  const bottles = activeBottles.filter((_, index) => gains[index]?.currency === currency);
  if (bottles.length === 0) return undefined;

  const groups = groupGains(gains, currency);
  const pricePaid = sumAmounts(bottles.map(getPricePaid), currency);
  const gain = sumAmounts(
    groups.map((group) => group.gain),
    currency,
  );
  const value = sumAmounts([pricePaid, gain], currency);
  return { bottleCount: bottles.length, pricePaid, value, gain, groups };
}
