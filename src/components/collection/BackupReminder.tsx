import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { IconActionButton } from "@/components/IconActionButton";
import { useServices } from "@/contexts/services-context";
import { useCatalog } from "@/hooks/use-catalog";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { BACKUP_REMINDER_DAY_COUNT, isBackupReminderDue } from "@/lib/domain/backup-reminder";
import { updateSettings } from "@/lib/domain/settings";
import { toTimestamp } from "@/lib/format/dates";
import { createThemedStyles } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

export function BackupReminder(): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const commitChange = useCommitChange();
  const { getCurrentTime } = useServices();
  const isDue = useCatalog(({ settings }) => isBackupReminderDue(settings, getCurrentTime()));
  if (!isDue) return null;

  function dismissReminder(): void {
    void commitChange(updateSettings({ backupReminderDismissedAt: toTimestamp(getCurrentTime()) }));
  }

  return (
    <View style={styles.reminder}>
      <AppText
        variant="secondaryMedium"
        color="onPrimaryContainer"
        style={[styles.message, isLargeText ? styles.stackedMessage : styles.inlineMessage]}
      >
        Changes have gone over {BACKUP_REMINDER_DAY_COUNT} days without a backup.
      </AppText>
      <ActionButton variant="text" label="Back up" onPress={() => router.navigate("/backup")} />
      <IconActionButton
        icon="close"
        label="Dismiss backup reminder"
        color="onPrimaryContainer"
        onPress={dismissReminder}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  reminder: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  message: { paddingHorizontal: spacing.sm },
  inlineMessage: { flex: 1 },
  stackedMessage: { width: "100%" },
}));
