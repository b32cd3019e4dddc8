import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { GlowBackground } from "@/components/artwork/GlowBackground";
import { ShelfArtwork } from "@/components/artwork/ShelfArtwork";
import { DarkThemeScope } from "@/components/DarkThemeScope";
import { EmptyStateView } from "@/components/EmptyStateView";
import { ScreenContainer } from "@/components/navigation/ScreenContainer";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { spacing } from "@/styles/tokens";

const EXIT_TITLE = "Come back when you're of age";

type AgeGateScreenProps = { onConfirm: () => void };

function AgeQuestion({
  onConfirm,
  onDecline,
}: AgeGateScreenProps & { onDecline: () => void }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <>
      <View style={styles.brand}>
        <View style={styles.artwork}>
          <GlowBackground />
          <View style={styles.shelf}>
            <ShelfArtwork width={isLargeText ? 140 : 300} />
          </View>
        </View>
        <AppText variant="display" role="heading" isCentered>
          Dunnage
        </AppText>
        {!isLargeText && (
          <AppText color="onSurfaceVariant" isCentered>
            {"Your whiskey, on your phone.\nNo account needed."}
          </AppText>
        )}
      </View>
      <View style={styles.question}>
        <AppText
          variant="heading"
          isCentered
          maxFontSizeMultiplier={2}
          style={!isLargeText && styles.narrowText}
        >
          Are you of legal drinking age where you live?
        </AppText>
        <ActionButton label="Yes, I am" onPress={onConfirm} style={styles.confirmButton} />
        <ActionButton variant="text" label="No, not yet" onPress={onDecline} />
      </View>
    </>
  );
}

function ExitMessage({ onReturn }: { onReturn: () => void }): ReactNode {
  useAnnouncement(EXIT_TITLE);
  return (
    <EmptyStateView
      illustration={<ShelfArtwork isEmpty />}
      title={EXIT_TITLE}
      message="Dunnage is only for adults of legal drinking age. You can close the app now."
    >
      <ActionButton variant="text" label="Go back" onPress={onReturn} />
    </EmptyStateView>
  );
}

export function AgeGateScreen({ onConfirm }: AgeGateScreenProps): ReactNode {
  const [hasDeclined, setHasDeclined] = useState(false);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <DarkThemeScope>
      <ScreenContainer>
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
          {hasDeclined ? (
            <ExitMessage onReturn={() => setHasDeclined(false)} />
          ) : (
            <AgeQuestion onConfirm={onConfirm} onDecline={() => setHasDeclined(true)} />
          )}
        </ScrollView>
      </ScreenContainer>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xl },
  brand: { flexGrow: 1, justifyContent: "center", gap: spacing.xs, paddingBottom: spacing.xl },
  artwork: { marginHorizontal: -spacing.xl, marginBottom: -spacing.xl },
  shelf: { alignItems: "center", paddingVertical: 2 * spacing.xl },
  question: { gap: spacing.xs },
  narrowText: { alignSelf: "center", maxWidth: 260 },
  confirmButton: { marginTop: spacing.md },
});
