import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { MIN_TOUCH_SIZE, spacing } from "@/styles/tokens";

/** The large title of a tab, with its children as actions. It scrolls with the content. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.header}>
      <AppText variant="headline" role="heading">
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  actions: { flexDirection: "row", alignItems: "center" },
});
