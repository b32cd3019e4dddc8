import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { type Fact, FactGrid } from "@/components/FactGrid";
import { useFormatters } from "@/hooks/use-formatters";
import { isBottleActive } from "@/lib/domain/bottle-limit";
import { getPricePaid, getSalePrice } from "@/lib/domain/valuation";
import { formatDate } from "@/lib/format/dates";
import type { Formatters } from "@/lib/format/formatters";
import { formatCount } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";

function createFact<TValue>(
  label: string,
  value: TValue | undefined,
  formatValue: (value: TValue) => string = String,
): Fact {
  return { label, value: value === undefined ? undefined : formatValue(value) };
}

function getBottleFacts(bottle: Bottle, formatters: Formatters): Fact[] {
  return [
    createFact("Age", bottle.age, (age) => formatCount(age, "year")),
    createFact("Strength", bottle.strengthAbv, formatters.formatStrength),
    createFact("Size", bottle.sizeMl, formatters.formatVolume),
    createFact("Cask type", bottle.caskType),
    createFact("Cask no.", bottle.caskNumber),
    createFact("Location", bottle.location),
    createFact("Country", bottle.country),
    createFact("Bottler", bottle.bottler),
    createFact("Vintage", bottle.vintageYear),
    createFact("Bottled", bottle.bottlingYear),
    createFact("Batch", bottle.batch),
    createFact("Bottle no.", bottle.bottleNumber),
    createFact("Paid", getPricePaid(bottle), formatters.formatMoney),
    createFact("Bought", bottle.purchase?.date, formatDate),
    createFact("Seller", bottle.purchase?.seller),
    // The status badge already shows the date of the current status.
    createFact("Opened", isBottleActive(bottle) ? undefined : bottle.openedAt, formatDate),
    createFact("Finished", bottle.archived ? bottle.finishedAt : undefined, formatDate),
    createFact("Sold for", getSalePrice(bottle), formatters.formatMoney),
  ];
}

export function BottleFactsCard({ bottle }: { bottle: Bottle }): ReactNode {
  const facts = getBottleFacts(bottle, useFormatters());
  const hasFacts = facts.some(({ value }) => value !== undefined);
  if (!hasFacts && !bottle.notes) return null;
  return (
    <Card>
      {hasFacts && <FactGrid facts={facts} />}
      {bottle.notes !== undefined && (
        <View>
          <AppText variant="overline">Notes</AppText>
          <AppText selectable>{bottle.notes}</AppText>
        </View>
      )}
    </Card>
  );
}
