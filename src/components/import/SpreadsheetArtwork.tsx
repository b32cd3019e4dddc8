import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import type { DrawnBottle } from "@/components/artwork/bottle-appearance";
import { BottleArtwork } from "@/components/artwork/BottleArtwork";
import { ShelfBoard } from "@/components/artwork/ShelfBoard";
import { createThemedStyles } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

const HEADER_CELLS = ["Name", "Age", "ABV"];
const ROW_COUNT = 4;
const BOTTLE: DrawnBottle = {
  name: "",
  category: "single malt",
  status: "sealed",
  fillPercent: 100,
  age: 16,
};

type SpreadsheetArtworkProps = {
  bottles: readonly { name: string; age?: number; strengthAbv?: number }[];
};

/** An illustration: a small table of the first `bottles`, on a shelf beside a drawn bottle. */
export function SpreadsheetArtwork({ bottles }: SpreadsheetArtworkProps): ReactNode {
  const styles = useStyles();
  const bottleRows = Array.from({ length: ROW_COUNT }, (_, index) => {
    const bottle = bottles[index];
    return [bottle?.name, bottle?.age, bottle?.strengthAbv];
  });
  return (
    <View aria-hidden style={styles.artwork}>
      <View style={styles.objects}>
        <View style={styles.table}>
          {[HEADER_CELLS, ...bottleRows].map((cells, rowIndex) => (
            <View key={rowIndex} style={[styles.row, rowIndex === 0 && styles.headerRow]}>
              {cells.map((cell, columnIndex) => (
                <View key={columnIndex} style={columnIndex === 0 ? styles.name : styles.number}>
                  <AppText
                    variant="caption"
                    color={rowIndex === 0 ? "onPrimaryContainer" : "onSurfaceVariant"}
                    maxFontSizeMultiplier={1}
                    numberOfLines={1}
                  >
                    {cell}
                  </AppText>
                </View>
              ))}
            </View>
          ))}
        </View>
        <BottleArtwork bottle={BOTTLE} height={160} />
      </View>
      <ShelfBoard />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  artwork: { width: 300, maxWidth: "100%" },
  objects: { flexDirection: "row", alignItems: "flex-end", paddingLeft: spacing.md },
  table: {
    flex: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderTopLeftRadius: radii.chip,
    borderTopRightRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", height: 26, borderTopWidth: 1, borderColor: colors.outlineVariant },
  headerRow: { borderTopWidth: 0, backgroundColor: colors.primaryContainer },
  name: { flex: 1, justifyContent: "center", paddingHorizontal: spacing.sm },
  number: {
    width: 42,
    alignItems: "center",
    justifyContent: "center",
    borderLeftWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
