import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { useAnnouncement } from "@/hooks/use-announcement";
import { spacing } from "@/styles/tokens";

const QUESTION = "Did your backup arrive?";

type ShareConfirmationProps = { onConfirm: () => void; onDeny: () => void };

/** Asks for the outcome that the share sheet does not report. */
export function ShareConfirmation({ onConfirm, onDeny }: ShareConfirmationProps): ReactNode {
  useAnnouncement(QUESTION);

  // "No" takes the position of Share, so that a repeated tap on Share confirms nothing.
  return (
    <View style={styles.container}>
      <AppText variant="heading" role="heading" isCentered>
        {QUESTION}
      </AppText>
      <View style={styles.actions}>
        <ActionButton
          variant="tonal"
          label="No, try again"
          onPress={onDeny}
          style={styles.action}
        />
        <ActionButton label="Yes, it arrived" onPress={onConfirm} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
