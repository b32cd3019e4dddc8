import { type ReactNode, useContext, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { IsLockedContext } from "@/contexts/lock-context";
import { usePrompts, useVisiblePrompts } from "@/contexts/prompt-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { createThemedStyles } from "@/styles/theme";
import { radii, SCREEN_PADDING, spacing } from "@/styles/tokens";
import { textStyles } from "@/styles/typography";

const SHORT_DURATION_MS = 4000;
/** For a toast with an action, such as Undo, or with an error. */
const LONG_DURATION_MS = 8000;

/** With one line of button text, this clears a screen's footer and the tab bar's seal. */
const BOTTOM_BAR_CLEARANCE = 64;

/** Shows the toast passed to showToast. */
export function ToastView({ position }: { position: "top" | "bottom" }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { toast } = useVisiblePrompts();
  const { hideToast } = usePrompts();
  const isLocked = useContext(IsLockedContext);
  useAnnouncement(toast?.message);

  useEffect(() => {
    // A failure or a finished backup must not expire unseen beneath the lock.
    if (!toast || isLocked) return;
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, isLocked, hideToast]);

  if (!toast) return null;

  const { message, action } = toast;
  const offset =
    position === "top" || isKeyboardVisible
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE + textStyles.body.lineHeight * fontScale };
  return (
    <View
      role="alert"
      testID="toast"
      style={[styles.toast, !isLargeText && styles.row, !action && styles.inert, offset]}
    >
      <AppText
        variant={isLargeText ? "secondary" : "body"}
        color="inverseOnSurface"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <ActionButton
          variant="inverseText"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: "absolute",
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.inverseSurface,
    boxShadow: "0 4px 14px rgba(0, 0, 0, 0.25)",
  },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  inert: { pointerEvents: "none" },
  message: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
}));
