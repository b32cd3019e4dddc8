import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { spacing } from "@/styles/tokens";

const LOCK_FACTS: readonly { icon: IconName; text: string }[] = [
  { icon: "dialpad", text: "Asks for your PIN when Dunnage opens, and after a minute away." },
  {
    icon: "eye-off-outline",
    text:
      Platform.OS === "android"
        ? "Hides your collection in recent apps, and blocks screenshots."
        : "Hides your collection in the app switcher.",
  },
  { icon: "information-outline", text: "Doesn't encrypt your records, backups or exports." },
];

/** States whether the lock is on, and what it does. */
export function LockSummary({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View style={styles.header}>
        <IconCircle
          icon={isEnabled ? "lock-check-outline" : "lock-open-variant-outline"}
          tone={isEnabled ? "success" : "primary"}
          size={72}
        />
        <AppText variant="title" role="heading" isCentered>
          {isEnabled ? "The lock is on" : "Lock your collection"}
        </AppText>
      </View>
      {LOCK_FACTS.map(({ icon, text }) => (
        <View key={icon} style={styles.fact}>
          {!isLargeText && <Icon name={icon} color="primary" />}
          <AppText color="onSurfaceVariant" style={styles.factText}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  fact: { flexDirection: "row", gap: spacing.md },
  factText: { flex: 1 },
});
