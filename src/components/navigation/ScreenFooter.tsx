import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "@/styles/theme";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

type ScreenFooterProps = PropsWithChildren<{ onHeightChange?: (height: number) => void }>;

/** Holds a screen's main action above the home indicator, and above the keyboard when it is open. */
export function ScreenFooter({ onHeightChange, children }: ScreenFooterProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
