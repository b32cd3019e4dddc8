import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useRef } from "react";
import { type AccessibilityProps, View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { createThemedStyles, useColors } from "@/styles/theme";
import { spacing } from "@/styles/tokens";

import { AppText } from "./AppText";
import { type Tone, TONE_COLORS } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

/** Twice the library's default threshold, so that a diagonal scroll does not run the action. */
const QUICK_ACTION_DISTANCE = 80;

export type RowAction = { label: string; icon: IconName; tone: Tone; onPress: () => void };

type SwipeableRowProps = PropsWithChildren<{
  /** Identifies the record. A recycled row closes when it changes. */
  recordId: string;
  actions: readonly RowAction[];
  /** One of `actions`, which a swipe to the right runs without a press. */
  quickAction?: RowAction;
}>;

/** The one row in the app that is being dragged or is open. */
let swipedRow: { recordId: string; methods: SwipeableMethods | null } | undefined;

function startSwipe(recordId: string, methods: SwipeableMethods | null): void {
  if (!isRowSwiped(recordId)) swipedRow?.methods?.close();
  swipedRow = { recordId, methods };
}

function endSwipe(recordId: string): void {
  if (isRowSwiped(recordId)) swipedRow = undefined;
}

/** A row ignores a press while this is true, because the release of a drag can arrive as one. */
export function isRowSwiped(recordId: string): boolean {
  return swipedRow?.recordId === recordId;
}

/** Returns the props that offer `actions` to screen readers. Put them on the row's main control. */
export function getAccessibilityActionProps(
  actions: readonly Pick<RowAction, "label" | "onPress">[],
): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

/** Reveals `actions` when swiped to the left. The child needs an opaque background. */
export function SwipeableRow({
  recordId,
  actions,
  quickAction,
  children,
}: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isEnabled = actions.length > 0;
  // The gesture is rebuilt whenever one of its callbacks changes identity.
  const handleDragStart = useCallback(() => startSwipe(recordId, swipeableRef.current), [recordId]);
  const handleClose = useCallback(() => endSwipe(recordId), [recordId]);
  const handleWillOpen = useCallback(
    (direction: SwipeDirection) => {
      if (direction !== SwipeDirection.RIGHT) return;
      swipeableRef.current?.close();
      quickAction?.onPress();
    },
    [quickAction],
  );

  useEffect(() => {
    swipeableRef.current?.reset();
    return () => endSwipe(recordId);
  }, [recordId, isEnabled]);

  function renderActions(visibleActions: readonly RowAction[]): ReactNode {
    return (
      <View aria-hidden style={styles.actions}>
        {visibleActions.map(({ label, icon, tone, onPress }) => (
          <Touchable
            key={label}
            tabIndex={-1}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
            style={[styles.action, { backgroundColor: colors[TONE_COLORS[tone].background] }]}
          >
            <Icon name={icon} color={TONE_COLORS[tone].content} />
            <AppText variant="caption" color={TONE_COLORS[tone].content} maxFontSizeMultiplier={2}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableWillOpen={handleWillOpen}
      onSwipeableClose={handleClose}
      leftThreshold={QUICK_ACTION_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={quickAction && (() => renderActions([quickAction]))}
      renderRightActions={() => renderActions(actions)}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(() => ({
  actions: { flexDirection: "row" },
  action: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: 80,
    paddingHorizontal: spacing.md,
  },
}));
