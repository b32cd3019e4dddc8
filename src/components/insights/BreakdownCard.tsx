import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { useFormatters } from "@/hooks/use-formatters";
import type { GroupField } from "@/lib/domain/bottle-groups";
import { calculateBreakdown, getMeasuredAmount, rankBreakdown } from "@/lib/domain/breakdown";
import type { Bottle } from "@/lib/schemas/bottle";
import { spacing } from "@/styles/tokens";

import { InsightRow } from "./InsightRow";

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

type BreakdownCardProps = {
  field: GroupField;
  /** The plural noun for the button, as in "Show more regions". */
  pluralName: string;
  activeBottles: readonly Bottle[];
  currency?: string;
};

/** Bars for the texts of `field`. It draws nothing if no bottle has the field. */
export function BreakdownCard({
  field,
  pluralName,
  activeBottles,
  currency,
}: BreakdownCardProps): ReactNode {
  const { formatMoney } = useFormatters();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [isByValue, setIsByValue] = useState(false);
  const entries = useMemo(
    () => calculateBreakdown(activeBottles, field, currency),
    [activeBottles, field, currency],
  );
  const namedEntries = entries.filter(({ isBlank }) => !isBlank);
  if (namedEntries.length === 0) return null;

  const hasValues = namedEntries.some((entry) => getMeasuredAmount(entry, "value") > 0);
  const measure = hasValues && isByValue ? "value" : "count";
  const maxAmount = Math.max(...namedEntries.map((entry) => getMeasuredAmount(entry, measure)));
  const measureAction = {
    label: isByValue ? "Rank by bottles" : "Rank by value",
    onPress: () => setIsByValue(!isByValue),
  };

  return (
    <Card title={`By ${field}`} action={hasValues ? measureAction : undefined}>
      <View style={styles.rows}>
        {rankBreakdown(entries, measure)
          .slice(0, rowCount)
          .map((entry) => (
            <InsightRow
              key={entry.isBlank ? "" : entry.criterion.label}
              criterion={entry.criterion}
              bottleCount={entry.bottleCount}
              amountText={entry.value && formatMoney(entry.value)}
            >
              {!entry.isBlank && (
                <ProgressBar percent={(100 * getMeasuredAmount(entry, measure)) / maxAmount} />
              )}
            </InsightRow>
          ))}
        {entries.length > rowCount && (
          <ActionButton
            variant="text"
            label={`Show more ${pluralName}`}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.sm },
});
