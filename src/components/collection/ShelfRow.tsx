import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ShelfBoard } from "@/components/artwork/ShelfBoard";
import type { Bottle } from "@/lib/schemas/bottle";
import { SCREEN_PADDING } from "@/styles/tokens";

import { SHELF_BOARD_TOP, ShelfBottle } from "./ShelfBottle";

/** The width that a bottle's name needs at the default text size. */
const MIN_SLOT_WIDTH = 96;

type ShelfRowProps = {
  bottles: readonly Bottle[];
  selectedIds?: ReadonlySet<string>;
  onToggleSelection: (bottleId: string) => void;
};

/** Returns how many bottles stand on one shelf at this screen width and text size. */
export function useShelfCapacity(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(1, Math.floor((width - 2 * SCREEN_PADDING) / (MIN_SLOT_WIDTH * fontScale)));
}

export function splitIntoShelves(bottles: readonly Bottle[], capacity: number): Bottle[][] {
  return Array.from({ length: Math.ceil(bottles.length / capacity) }, (_, shelfIndex) =>
    bottles.slice(shelfIndex * capacity, (shelfIndex + 1) * capacity),
  );
}

export function ShelfRow({ bottles, selectedIds, onToggleSelection }: ShelfRowProps): ReactNode {
  const capacity = useShelfCapacity();
  return (
    <View style={styles.shelf}>
      <View style={styles.board}>
        <ShelfBoard />
      </View>
      {bottles.map((bottle, slotIndex) => (
        // Keyed by slot, so that FlashList can recycle the shelf without remounting its drawings.
        <View key={slotIndex} style={{ width: `${100 / capacity}%` }}>
          <ShelfBottle
            bottle={bottle}
            isSelected={selectedIds?.has(bottle.id)}
            onToggleSelection={onToggleSelection}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { flexDirection: "row", marginHorizontal: SCREEN_PADDING },
  board: { position: "absolute", top: SHELF_BOARD_TOP, left: 0, right: 0 },
});
