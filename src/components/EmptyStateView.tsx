import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/hooks/use-is-large-text";
import { spacing } from "@/styles/tokens";

import { AppText } from "./AppText";

type EmptyStateViewProps = PropsWithChildren<{
  /** A drawing, or an IconCircle. */
  illustration: ReactNode;
  title: string;
  message: string;
}>;

/** An empty, no-results or error state. Its children are the buttons for the next step. */
export function EmptyStateView({
  illustration,
  title,
  message,
  children,
}: EmptyStateViewProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered style={!isLargeText && styles.message}>
        {message}
      </AppText>
      <View style={[styles.actions, !isLargeText && styles.narrowActions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  illustration: { alignItems: "center", marginBottom: spacing.lg },
  message: { paddingHorizontal: spacing.lg },
  actions: { gap: 10, marginTop: spacing.lg },
  narrowActions: { alignSelf: "center", minWidth: 250, maxWidth: "100%" },
});
