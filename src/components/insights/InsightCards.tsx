import { type ReactNode, useMemo, useState } from "react";

import { AppText } from "@/components/AppText";
import { ChipRow } from "@/components/ChipRow";
import { RadioChips } from "@/components/RadioChips";
import { useServices } from "@/contexts/services-context";
import { isBottleActive } from "@/lib/domain/bottle-limit";
import { calculateGainSummary } from "@/lib/domain/gain-summary";
import { calculateCollectionTotals } from "@/lib/domain/valuation";
import { calculateValueTrend } from "@/lib/domain/value-trend";
import type { Bottle } from "@/lib/schemas/bottle";

import { BreakdownCard } from "./BreakdownCard";
import { CategoryCard } from "./CategoryCard";
import { GainCard } from "./GainCard";
import { NoValuesCard } from "./NoValuesCard";
import { StatusTiles } from "./StatusTiles";
import { TopRatedCard } from "./TopRatedCard";
import { TrendCard } from "./TrendCard";

/** Every amount on the cards is in the chosen currency. */
export function InsightCards({ bottles }: { bottles: readonly Bottle[] }): ReactNode {
  const { getCurrentTime } = useServices();
  const activeBottles = useMemo(() => bottles.filter(isBottleActive), [bottles]);
  const { totals } = useMemo(() => calculateCollectionTotals(bottles), [bottles]);
  const trends = useMemo(
    () => calculateValueTrend(bottles, getCurrentTime()),
    [bottles, getCurrentTime],
  );

  // A currency that has a history, but no total today, comes last.
  const currencies = [
    ...new Set([...totals.map((total) => total.currency), ...[...trends.keys()].sort()]),
  ];
  const [chosenCurrency, setChosenCurrency] = useState<string>();
  const currency = currencies.find((code) => code === chosenCurrency) ?? currencies[0];
  const points = currency === undefined ? undefined : trends.get(currency);
  const gainSummary = useMemo(
    () => (currency === undefined ? undefined : calculateGainSummary(activeBottles, currency)),
    [activeBottles, currency],
  );

  return (
    <>
      {currencies.length > 1 && (
        <ChipRow isScrollable>
          <RadioChips values={currencies} selectedValue={currency} onSelect={setChosenCurrency} />
        </ChipRow>
      )}
      {points ? (
        <TrendCard
          points={points}
          bottleCount={totals.find((total) => total.currency === currency)?.bottleCount ?? 0}
          gain={gainSummary?.gain}
        />
      ) : (
        <NoValuesCard />
      )}
      <CategoryCard activeBottles={activeBottles} currency={currency} />
      <StatusTiles activeBottles={activeBottles} />
      {gainSummary && <GainCard summary={gainSummary} />}
      <BreakdownCard
        field="region"
        pluralName="regions"
        activeBottles={activeBottles}
        currency={currency}
      />
      <BreakdownCard
        field="distillery"
        pluralName="distilleries"
        activeBottles={activeBottles}
        currency={currency}
      />
      <TopRatedCard activeBottles={activeBottles} />
      {currency !== undefined && (
        <AppText variant="secondary" isCentered>
          Amounts are the values you entered in {currency}. They are not market prices, and nothing
          is converted.
        </AppText>
      )}
    </>
  );
}
