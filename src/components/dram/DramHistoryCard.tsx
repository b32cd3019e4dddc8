import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { GlassArtwork } from "@/components/artwork/GlassArtwork";
import { Card } from "@/components/Card";
import { ExpandableList } from "@/components/ExpandableList";
import { useServices } from "@/contexts/services-context";
import { useDramActions } from "@/hooks/use-dram-actions";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { sortNewestFirst } from "@/lib/domain/chronology";
import { findUndoableDram } from "@/lib/domain/drams";
import { formatDate } from "@/lib/format/dates";
import { formatFillPercent } from "@/lib/format/units";
import type { Bottle } from "@/lib/schemas/bottle";
import type { Dram } from "@/lib/schemas/bottle-records";
import { spacing } from "@/styles/tokens";

const DOUBLE_TAP_INTERVAL_MS = 500;

export function DramHistoryCard({ bottle }: { bottle: Bottle }): ReactNode {
  const { formatVolume } = useFormatters();
  const { requestUndo } = useDramActions(bottle.id);
  const { getCurrentTime } = useServices();
  const lastPressTimeMsRef = useRef(0);
  const isStacked = useIsLargeText();
  const undoableDram = findUndoableDram(bottle);
  const drams = bottle.drams.filter((dram) => !dram.undone);

  /** After an undo, the previous dram's button can be under the second tap of a double tap. */
  function handleUndoPress(dramId: string): void {
    const pressTimeMs = getCurrentTime().getTime();
    if (Math.abs(pressTimeMs - lastPressTimeMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTimeMsRef.current = pressTimeMs;
    void requestUndo(dramId);
  }

  function renderDram(dram: Dram): ReactNode {
    return (
      <View style={[styles.dram, !isStacked && styles.row]}>
        {!isStacked && <GlassArtwork height={34} volumeMl={dram.pouredMl} />}
        <View accessible style={!isStacked && styles.rowText}>
          <AppText variant="bodyMedium">{formatVolume(dram.pouredMl)}</AppText>
          <AppText variant="secondary">
            {formatDate(dram.at)} · down to {formatFillPercent(dram.fillAfter)}
          </AppText>
        </View>
        {dram === undoableDram && (
          <ActionButton
            variant="text"
            label="Undo"
            accessibleName="Undo latest dram"
            onPress={() => handleUndoPress(dram.id)}
            style={styles.undoButton}
          />
        )}
      </View>
    );
  }

  if (drams.length === 0) return null;
  return (
    <Card title="Drams">
      <ExpandableList
        records={sortNewestFirst(drams, (dram) => dram.at)}
        pluralName="drams"
        renderRow={renderDram}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  dram: { paddingVertical: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  rowText: { flex: 1 },
  undoButton: { alignSelf: "flex-start", marginHorizontal: -spacing.sm },
});
