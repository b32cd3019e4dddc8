import { router } from "expo-router";
import { type PropsWithChildren, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { IconActionButton } from "@/components/IconActionButton";
import { TabHeader } from "@/components/navigation/TabHeader";
import { useBottles, useSetting } from "@/hooks/use-catalog";
import { useCommitChange } from "@/hooks/use-commit-change";
import { updateSettings } from "@/lib/domain/settings";
import { calculateCollectionTotals } from "@/lib/domain/valuation";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

import { ActiveCountPill } from "./ActiveCountPill";
import { BackupReminder } from "./BackupReminder";
import { TotalsCard } from "./TotalsCard";

/** The title and totals, which describe the whole collection. `children` follow them. */
export function CollectionHeader({ children }: PropsWithChildren): ReactNode {
  const commitChange = useCommitChange();
  const bottles = useBottles();
  const totals = useMemo(() => calculateCollectionTotals(bottles), [bottles]);
  const otherView = useSetting("collectionView") === "list" ? "shelf" : "list";

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <TabHeader title="Collection">
          <ActiveCountPill activeBottleCount={totals.activeBottleCount} />
          <IconActionButton
            icon="notebook-outline"
            label="Open journal"
            onPress={() => router.navigate("/journal")}
          />
          <IconActionButton
            icon={otherView === "shelf" ? "view-grid-outline" : "format-list-bulleted"}
            label={otherView === "shelf" ? "Show as shelves" : "Show as a list"}
            onPress={() => commitChange(updateSettings({ collectionView: otherView }))}
          />
        </TabHeader>
      </View>
      <BackupReminder />
      <TotalsCard {...totals} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.sm },
  // Aligns the last icon, rather than its touch target, with the edge of the content.
  titleRow: { marginRight: -spacing.sm },
});
