import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/AppText";
import { ContainerColorContext, ScrollToViewContext } from "@/contexts/container-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useScrollToFocusedInput } from "@/hooks/use-scroll-to-focused-input";
import { useScrollToView } from "@/hooks/use-scroll-to-view";
import type { SheetController } from "@/hooks/use-sheet-controller";
import { createThemedStyles } from "@/styles/theme";
import { radii, SCREEN_PADDING, spacing } from "@/styles/tokens";

import { Backdrop } from "./Backdrop";
import { ModalOverlay } from "./ModalOverlay";

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

type BottomSheetProps = PropsWithChildren<{
  controller: SheetController;
  title: string;
  subtitle?: string;
  /** Keeps `title` as the accessible name only, for content that draws its own heading. */
  isTitleHidden?: boolean;
  /** Stays below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Leaves scrolling to the child, such as a FlashList. */
  hasOwnScrollView?: boolean;
  /** By default, a sheet fills the screen's height if its child scrolls. */
  isFullHeight?: boolean;
  /** Called before a swipe, the backdrop or Back closes the sheet. False keeps it open. */
  confirmDismissal?: () => Promise<boolean>;
}>;

export function BottomSheet({
  controller: { openProgress, isClosing, closeSheet },
  title,
  subtitle,
  isTitleHidden = false,
  footer,
  hasOwnScrollView = false,
  isFullHeight = hasOwnScrollView,
  confirmDismissal,
  children,
}: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const doesHeadingScroll = useIsLargeText() && !hasOwnScrollView;
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const { scrollViewRef, contentRef, scrollToView } = useScrollToView<ScrollView>();
  useScrollToFocusedInput(scrollToView);
  useAnnouncement(title);

  async function dismissSheet(): Promise<void> {
    if (isClosing) return;
    if (!confirmDismissal || (await confirmDismissal())) await closeSheet();
    else openProgress.set(withTiming(1));
  }

  const dragGesture = Gesture.Pan()
    .onChange(({ translationY }) => {
      openProgress.set(1 - Math.max(0, translationY) / sheetHeight.get());
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(dismissSheet);
      } else {
        openProgress.set(withTiming(1));
      }
    });

  const fadeStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * sheetHeight.get() }],
  }));

  const heading = !isTitleHidden && (
    <View style={styles.heading}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="onSurfaceVariant">{subtitle}</AppText>}
    </View>
  );

  return (
    <ModalOverlay label={title} onDismiss={dismissSheet}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
          <Backdrop onPress={dismissSheet} />
        </Animated.View>
        <Animated.View
          onLayout={({ nativeEvent }) => sheetHeight.set(nativeEvent.layout.height)}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            isClosing && styles.inert,
            { paddingBottom: isKeyboardVisible ? 0 : insets.bottom },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              {!doesHeadingScroll && heading}
            </View>
          </GestureDetector>
          <ContainerColorContext value="surface">
            {hasOwnScrollView ? (
              children
            ) : (
              <ScrollView ref={scrollViewRef} bounces={false} keyboardShouldPersistTaps="handled">
                <View ref={contentRef} collapsable={false}>
                  {doesHeadingScroll && heading}
                  <View style={[styles.content, Boolean(footer) && styles.contentAboveFooter]}>
                    <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
                  </View>
                </View>
              </ScrollView>
            )}
          </ContainerColorContext>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  inert: { pointerEvents: "none" },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.lg,
    borderRadius: 2,
    opacity: 0.5,
    backgroundColor: colors.outline,
  },
  heading: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.xs },
  content: { gap: spacing.lg, padding: SCREEN_PADDING, paddingTop: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.sm },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
