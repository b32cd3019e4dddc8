import { router } from "expo-router";
import type { AccessibilityProps } from "react-native";

import {
  getAccessibilityActionProps,
  isRowSwiped,
  type RowAction,
} from "@/components/SwipeableRow";
import type { Bottle } from "@/lib/schemas/bottle";

export type SelectableBottleProps = {
  bottle: Bottle;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onToggleSelection: (bottleId: string) => void;
};

type ControlProps = AccessibilityProps & { onPress: () => void; onLongPress: () => void };

function openBottle(bottleId: string): void {
  if (!isRowSwiped(bottleId)) router.navigate(`/bottles/${bottleId}`);
}

/** Makes a Touchable a button that opens the bottle or, in selection mode, its checkbox. */
export function getBottleControlProps(
  { bottle, isSelected, onToggleSelection }: SelectableBottleProps,
  swipeActions: readonly RowAction[] = [],
): ControlProps {
  const toggleSelection = (): void => onToggleSelection(bottle.id);
  const isSelecting = isSelected !== undefined;
  return {
    role: isSelecting ? "checkbox" : "button",
    "aria-checked": isSelected,
    onPress: isSelecting ? toggleSelection : () => openBottle(bottle.id),
    onLongPress: toggleSelection,
    ...getAccessibilityActionProps(
      isSelecting ? [] : [...swipeActions, { label: "Select", onPress: toggleSelection }],
    ),
  };
}
