import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { SealArtwork } from "@/components/artwork/SealArtwork";
import { CenteredScrollView } from "@/components/CenteredScrollView";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "@/lib/lock/pin";
import { BUTTON_HEIGHT, spacing } from "@/styles/tokens";

import { PinDots } from "./PinDots";
import { type ExtraKey, PinKeypad } from "./PinKeypad";

/** A shorter window has room for neither the seal nor full-size keys. */
const MIN_FULL_LAYOUT_HEIGHT = 800;

type PinPromptProps = PropsWithChildren<{
  title: string;
  hint?: string;
  /** Replaces `hint`. It stays during the next entry, so that the keys do not move. */
  errorMessage?: string;
  /** Submits at this length. Without it, a Continue button submits any valid length. */
  pinLength?: number;
  isDisabled?: boolean;
  extraKey?: ExtraKey;
  /** Resolves to whether the PIN was accepted. */
  onSubmit: (pin: string) => Promise<boolean>;
}>;

/** A title, the entered digits as dots, and the keypad. Its children go below the keypad. */
export function PinPrompt({
  title,
  hint,
  errorMessage,
  pinLength,
  isDisabled = false,
  extraKey,
  onSubmit,
  children,
}: PinPromptProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const [pin, setPin] = useState("");
  const [rejectionCount, setRejectionCount] = useState(0);
  useAnnouncement(title);
  useAnnouncement(pin === "" ? errorMessage : undefined);

  async function submitPin(enteredPin: string): Promise<void> {
    const isAccepted = await onSubmit(enteredPin);
    setPin("");
    if (isAccepted) return;
    setRejectionCount((count) => count + 1);
    void notificationAsync(NotificationFeedbackType.Error);
  }

  function changePin(nextPin: string): void {
    const isSubmitting = pin.length === pinLength;
    if (isSubmitting || nextPin.length > MAX_PIN_LENGTH) return;
    setPin(nextPin);
    if (nextPin.length === pinLength) void submitPin(nextPin);
  }

  return (
    <CenteredScrollView>
      <View style={[styles.header, isCompact && styles.compactHeader]}>
        {!isCompact && !isLargeText && <SealArtwork size={84} />}
        <AppText variant="title" role="heading" isCentered maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <PinDots
          enteredCount={pin.length}
          dotCount={pinLength ?? Math.max(MIN_PIN_LENGTH, pin.length)}
          rejectionCount={rejectionCount}
        />
      </View>
      <View style={styles.message}>
        <AppText variant="secondary" color={errorMessage ? "error" : undefined} isCentered>
          {errorMessage ?? hint}
        </AppText>
      </View>
      <PinKeypad
        isCompact={isCompact}
        isDisabled={isDisabled}
        extraKey={extraKey}
        onDigit={(digit) => changePin(pin + digit)}
        onDelete={() => changePin(pin.slice(0, -1))}
      />
      <View style={[styles.footer, isCompact && styles.compactFooter]}>
        {pinLength === undefined && (
          <ActionButton
            label="Continue"
            isDisabled={pin.length < MIN_PIN_LENGTH}
            onPress={() => submitPin(pin)}
          />
        )}
        {children}
      </View>
    </CenteredScrollView>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.lg },
  compactHeader: { gap: spacing.md },
  message: { justifyContent: "center", minHeight: 48, paddingVertical: spacing.xs },
  footer: {
    alignSelf: "center",
    justifyContent: "center",
    minWidth: 240,
    maxWidth: "100%",
    minHeight: BUTTON_HEIGHT,
    marginTop: spacing.xl,
  },
  compactFooter: { marginTop: spacing.md },
});
