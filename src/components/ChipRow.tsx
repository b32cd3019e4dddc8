import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SCREEN_PADDING, spacing } from "@/styles/tokens";

type ChipRowProps = PropsWithChildren<{
  /** Keeps one line that scrolls to the edges of a parent with SCREEN_PADDING. Otherwise it wraps. */
  isScrollable?: boolean;
}>;

export function ChipRow({ isScrollable = false, children }: ChipRowProps): ReactNode {
  if (!isScrollable) return <View style={[styles.row, styles.wrappingRow]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.row, styles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The vertical padding contains the chips' hit slop.
  row: { flexDirection: "row", gap: spacing.sm, paddingVertical: spacing.xs },
  wrappingRow: { flexWrap: "wrap" },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  scrollContent: { paddingHorizontal: SCREEN_PADDING },
});
