import { type PropsWithChildren, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScrollToViewContext } from "@/contexts/container-context";
import { useScrollToView } from "@/hooks/use-scroll-to-view";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

import { ScreenContainer } from "./ScreenContainer";
import { ScreenFooter } from "./ScreenFooter";
import { TitleBar, type TitleBarProps } from "./TitleBar";

/** The space kept below a focused field, for its error or its suggestions. */
const FOCUSED_FIELD_CLEARANCE = 64;

type StackScreenProps = PropsWithChildren<TitleBarProps & { footer?: ReactNode }>;

/**
 * A screen outside the tabs: a title bar, scrolling content and an optional footer. A screen with a
 * virtualized list composes ScreenContainer, TitleBar and ScreenFooter itself.
 */
export function StackScreen({ footer, children, ...titleBarProps }: StackScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewRef, contentRef, scrollToView } = useScrollToView<KeyboardAwareScrollViewRef>();
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);

  return (
    <ScreenContainer>
      <TitleBar {...titleBarProps} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.sm,
  },
});
