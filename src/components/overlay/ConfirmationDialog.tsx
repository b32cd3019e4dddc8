import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { useVisiblePrompts } from "@/contexts/prompt-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { createThemedStyles } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

import { Backdrop } from "./Backdrop";
import { ModalOverlay } from "./ModalOverlay";

/** Shows the question passed to requestConfirmation. Long text scrolls above both buttons. */
export function ConfirmationDialog(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { confirmation } = useVisiblePrompts();
  useAnnouncement(confirmation?.title);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = "Cancel", resolve } = confirmation;
  return (
    <ModalOverlay label={title} onDismiss={() => resolve(false)}>
      <View style={[styles.container, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Backdrop onPress={() => resolve(false)} />
        <View style={styles.dialog}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText color="onSurfaceVariant">{message}</AppText>}
          </ScrollView>
          <View style={styles.actions}>
            <ActionButton
              variant={confirmation.isDestructive ? "destructive" : "filled"}
              label={confirmLabel}
              onPress={() => resolve(true)}
            />
            <ActionButton variant="text" label={cancelLabel} onPress={() => resolve(false)} />
          </View>
        </View>
      </View>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
  dialog: {
    flexShrink: 1,
    overflow: "hidden",
    width: "100%",
    maxWidth: 340,
    marginVertical: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  actions: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
