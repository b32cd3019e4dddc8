import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_PADDING, spacing } from "@/styles/tokens";

/** Centers the content of a screen above the home indicator, and scrolls only if it overflows. */
export function CenteredScrollView({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.sm,
  },
});
