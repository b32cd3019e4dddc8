import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ExpandableList } from "@/components/ExpandableList";
import { Touchable } from "@/components/Touchable";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { sortNewestFirst } from "@/lib/domain/chronology";
import { findLinkedDram } from "@/lib/domain/journal-timeline";
import type { Bottle } from "@/lib/schemas/bottle";
import type { JournalEntry } from "@/lib/schemas/bottle-records";
import { spacing } from "@/styles/tokens";

import { EntryText } from "./EntryText";
import { RatingBadge } from "./RatingBadge";
import { TastingCaption } from "./TastingCaption";

export function BottleJournalCard({ bottle }: { bottle: Bottle }): ReactNode {
  const isStacked = useIsLargeText();

  function renderEntry(entry: JournalEntry): ReactNode {
    return (
      <Touchable
        accessibilityHint="Edits this note"
        onPress={() => router.navigate(`/bottles/${bottle.id}/notes/${entry.id}`)}
        style={[styles.entry, !isStacked && styles.row]}
      >
        {entry.rating !== undefined && <RatingBadge rating={entry.rating} />}
        <View style={[styles.text, !isStacked && styles.rowText]}>
          <TastingCaption date={entry.date} dram={findLinkedDram(bottle, entry)} />
          <EntryText entry={entry} />
        </View>
      </Touchable>
    );
  }

  return (
    <Card
      title="Journal"
      action={{
        label: "Add note",
        onPress: () => router.navigate(`/bottles/${bottle.id}/notes/new`),
      }}
    >
      {bottle.journalEntries.length > 0 ? (
        <ExpandableList
          records={sortNewestFirst(bottle.journalEntries, (entry) => entry.date)}
          pluralName="notes"
          renderRow={renderEntry}
        />
      ) : (
        <AppText variant="secondary">
          No notes yet. Write down what you smell and taste, for your eyes only.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: "row" },
  text: { gap: 2 },
  rowText: { flex: 1 },
});
