import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "@/components/ActionButton";
import { EmptyStateView } from "@/components/EmptyStateView";
import { IconCircle } from "@/components/IconCircle";
import { ScreenContainer } from "@/components/navigation/ScreenContainer";
import { useCatalogRepository } from "@/contexts/catalog-context";
import { ScrollToViewContext } from "@/contexts/container-context";
import { useServices } from "@/contexts/services-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useCatalogSwitch } from "@/hooks/use-catalog-switch";
import { useRestore } from "@/hooks/use-restore";
import { useScrollToView } from "@/hooks/use-scroll-to-view";
import { QUARANTINE_NOTICE } from "@/lib/backup/restore-question";
import { NewerFormatError } from "@/lib/database/storage-format";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

import { RestoreStatus } from "./RestoreStatus";

const UNREADABLE_CONTENT = {
  icon: "archive-alert-outline",
  title: "Couldn't open your collection",
  titleAfterRetry: "Still couldn't open your collection",
  message:
    "Nothing has been deleted. Try again, or restart your phone. If that doesn't help, restore a backup.",
} as const;

const NEWER_FORMAT_CONTENT = {
  icon: "update",
  title: "Update Dunnage to continue",
  titleAfterRetry: "Dunnage still needs an update",
  message:
    "Your collection was saved by a newer version of the app. It is safe, and opens again once you update.",
} as const;

type RecoveryScreenProps = { loadError: Error | null; isRetrying: boolean; onRetry: () => void };

/** Replaces the app when the catalog fails to load, so it must not read the catalog. */
export function RecoveryScreen({ loadError, isRetrying, onRetry }: RecoveryScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const repository = useCatalogRepository();
  const { cryptoProvider } = useServices();
  const restore = useRestore();
  const { requestSwitch, isSwitching } = useCatalogSwitch();
  const { scrollViewRef, contentRef, scrollToView } = useScrollToView<ScrollView>();
  // loadError is null during a retry, so the retried error keeps the wording in place.
  const [retriedError, setRetriedError] = useState<Error | null>(null);

  const isNewerFormat = (loadError ?? retriedError) instanceof NewerFormatError;
  const content = isNewerFormat ? NEWER_FORMAT_CONTENT : UNREADABLE_CONTENT;
  const title = retriedError && !isRetrying ? content.titleAfterRetry : content.title;
  useAnnouncement(title);

  function retryLoad(): void {
    setRetriedError(loadError);
    onRetry();
  }

  function requestNewCollection(): void {
    requestSwitch({
      confirmation: {
        title: "Start a new collection?",
        message: `You begin with no bottles. ${QUARANTINE_NOTICE}`,
        confirmLabel: "Start with no bottles",
      },
      runOperation: () =>
        repository.replaceCatalog({
          bottles: [],
          wishlist: [],
          mediaDirectory: cryptoProvider.createId(),
          settings: { lastBackupAt: undefined, firstChangeSinceBackupAt: undefined },
        }),
      successMessage: "Started a new collection",
      failureMessage: "Couldn't start a new collection. Nothing was changed.",
    });
  }

  return (
    <ScreenContainer>
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.scrollContent}>
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <EmptyStateView
            illustration={<IconCircle icon={content.icon} size={88} />}
            title={title}
            message={content.message}
          >
            <ActionButton
              label="Retry"
              isBusy={isRetrying}
              isDisabled={restore.isRunning || isSwitching}
              onPress={retryLoad}
            />
            <ActionButton
              variant="tonal"
              label="Restore from a backup"
              isBusy={restore.isRunning}
              isDisabled={isRetrying || isSwitching}
              onPress={restore.startTransfer}
            />
          </EmptyStateView>
          <ScrollToViewContext value={scrollToView}>
            <RestoreStatus restore={restore} />
          </ScrollToViewContext>
          <ActionButton
            variant="text"
            label="Start a new collection"
            isDisabled={isRetrying || restore.isRunning || isSwitching}
            onPress={requestNewCollection}
          />
        </View>
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: SCREEN_PADDING },
});
