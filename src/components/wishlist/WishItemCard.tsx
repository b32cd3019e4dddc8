import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { Card } from "@/components/Card";
import {
  getAccessibilityActionProps,
  isRowSwiped,
  type RowAction,
  SwipeableRow,
} from "@/components/SwipeableRow";
import { Touchable } from "@/components/Touchable";
import { usePrompts } from "@/contexts/prompt-context";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { deleteWishItem } from "@/lib/domain/wishlist";
import type { WishItem } from "@/lib/schemas/wish-item";
import { createThemedStyles } from "@/styles/theme";
import { MIN_TOUCH_SIZE, spacing } from "@/styles/tokens";

import { getDeletionConfirmation } from "./deletion-confirmation";
import { WishItemPrices } from "./WishItemPrices";
import { WishItemSummary } from "./WishItemSummary";

const MAX_PRICE_BESIDE_BUTTON = 99_999;
/** The width that the prices leave free for the "Got it" button, which lies over the card. */
const BUTTON_CLEARANCE = 100;

export function WishItemCard({ item }: { item: WishItem }): ReactNode {
  const styles = useStyles();
  const highestPrice = Math.max(item.targetPrice ?? 0, item.lastSeenPrice ?? 0);
  const isStacked = useIsLargeText() || highestPrice > MAX_PRICE_BESIDE_BUTTON;
  const commitChange = useCommitChange();
  const { requestConfirmation } = usePrompts();

  function openEditor(): void {
    router.navigate(`/wishlist/${item.id}`);
  }

  function handleCardPress(): void {
    if (!isRowSwiped(item.id)) openEditor();
  }

  function openBottleForm(): void {
    if (!isRowSwiped(item.id)) router.navigate(`/bottles/new?wishItemId=${item.id}`);
  }

  async function requestDeletion(): Promise<void> {
    if (!(await requestConfirmation(getDeletionConfirmation(item)))) return;
    await commitChange(deleteWishItem(item.id));
  }

  const actions: RowAction[] = [
    { label: "Edit", icon: "pencil-outline", tone: "neutral", onPress: openEditor },
    { label: "Delete", icon: "trash-can-outline", tone: "tertiary", onPress: requestDeletion },
  ];

  return (
    <View style={styles.item}>
      <Card style={styles.card}>
        <SwipeableRow recordId={item.id} actions={actions}>
          <View style={styles.surface}>
            <Touchable
              {...getAccessibilityActionProps(actions)}
              accessibilityHint="Edits this wish"
              onPress={handleCardPress}
              style={styles.content}
            >
              <WishItemSummary item={item} />
              <View style={!isStacked && styles.pricesBesideButton}>
                <WishItemPrices item={item} />
              </View>
            </Touchable>
            <ActionButton
              variant="tonal"
              label="Got it"
              accessibleName={`Got it, ${item.name}`}
              onPress={openBottleForm}
              style={isStacked ? styles.stackedButton : styles.cornerButton}
            />
          </View>
        </SwipeableRow>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { paddingTop: spacing.md },
  card: { padding: 0, overflow: "hidden" },
  surface: { backgroundColor: colors.surface },
  content: { gap: spacing.md, padding: spacing.lg },
  pricesBesideButton: {
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: BUTTON_CLEARANCE,
  },
  cornerButton: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: MIN_TOUCH_SIZE,
  },
  stackedButton: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
}));
