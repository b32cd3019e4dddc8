import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ExpandableList } from "@/components/ExpandableList";
import { Touchable } from "@/components/Touchable";
import { useFormatters } from "@/hooks/use-formatters";
import { isBottleActive } from "@/lib/domain/bottle-limit";
import { sortNewestFirst } from "@/lib/domain/chronology";
import { getLatestValue } from "@/lib/domain/valuation";
import { formatDate } from "@/lib/format/dates";
import type { Bottle } from "@/lib/schemas/bottle";
import type { ValueEntry } from "@/lib/schemas/bottle-records";
import { spacing } from "@/styles/tokens";

import { ValueSheet } from "./ValueSheet";
import { ValueSummary } from "./ValueSummary";

export function ValueCard({ bottle }: { bottle: Bottle }): ReactNode {
  const { formatMoney } = useFormatters();
  const [editor, setEditor] = useState<{ entry?: ValueEntry }>();
  const latestValue = getLatestValue(bottle);

  function renderEntry(entry: ValueEntry): ReactNode {
    return (
      <Touchable
        accessibilityHint="Edits this value"
        onPress={() => setEditor({ entry })}
        style={styles.entry}
      >
        <View style={styles.row}>
          <AppText color="onSurfaceVariant">{formatDate(entry.recordedAt)}</AppText>
          <AppText variant="bodyMedium" style={styles.amount}>
            {formatMoney(entry)}
          </AppText>
        </View>
        {entry.note !== undefined && <AppText variant="secondary">{entry.note}</AppText>}
      </Touchable>
    );
  }

  return (
    <Card title="Your value" action={{ label: "Add value", onPress: () => setEditor({}) }}>
      {latestValue ? (
        <>
          <ValueSummary bottle={bottle} latestValue={latestValue} />
          <ExpandableList
            records={sortNewestFirst(bottle.valueEntries, (entry) => entry.recordedAt)}
            pluralName="values"
            renderRow={renderEntry}
          />
        </>
      ) : (
        <AppText variant="secondary">
          No value yet.{isBottleActive(bottle) && " Add one to count this bottle in your totals."}
        </AppText>
      )}
      {editor && (
        <ValueSheet bottle={bottle} entry={editor.entry} onClose={() => setEditor(undefined)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: spacing.md },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  amount: { maxWidth: "100%" },
});
