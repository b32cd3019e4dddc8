import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { spacing } from "@/styles/tokens";

const RESET_STEPS = [
  "Check that you have a backup file.",
  Platform.OS === "android"
    ? "In your phone's settings, open Apps, Dunnage, Storage, and clear its storage."
    : "Delete Dunnage and install it again.",
  "Open More, Backup and restore, and choose that file.",
];

/** The only reset that remains when the owner cannot authenticate. */
export function ResetInstructions(): ReactNode {
  return (
    <Card>
      {RESET_STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="heading" color="primary" style={styles.stepNumber}>
            {index + 1}
          </AppText>
          <AppText style={styles.stepText}>{step}</AppText>
        </View>
      ))}
      <AppText variant="secondaryMedium" color="error">
        Anything that is not in the backup will be lost.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: spacing.md },
  stepNumber: { minWidth: spacing.md },
  stepText: { flexShrink: 1 },
});
