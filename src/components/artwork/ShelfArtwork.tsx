import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { DrawnBottle } from "./bottle-appearance";
import { BottleArtwork } from "./BottleArtwork";
import { ShelfBoard } from "./ShelfBoard";

/** `heightRatio` is the bottle's height as a fraction of the shelf's width. */
const SHELF_BOTTLES: readonly (DrawnBottle & { heightRatio: number })[] = [
  { name: "", category: "bourbon", status: "open", fillPercent: 45, age: 10, heightRatio: 0.54 },
  {
    name: "",
    category: "single malt",
    status: "sealed",
    fillPercent: 100,
    age: 18,
    heightRatio: 0.63,
  },
  { name: "", category: "blend", status: "open", fillPercent: 70, age: 12, heightRatio: 0.57 },
];

type ShelfArtworkProps = { width?: number; isEmpty?: boolean };

/** An illustration of three bottles on a shelf. */
export function ShelfArtwork({ width = 262, isEmpty = false }: ShelfArtworkProps): ReactNode {
  return (
    <View aria-hidden style={{ width }}>
      <View style={styles.bottles}>
        {SHELF_BOTTLES.map((bottle) => (
          <BottleArtwork
            key={bottle.category}
            bottle={
              isEmpty ? { ...bottle, status: "open", fillPercent: 0, age: undefined } : bottle
            }
            height={width * bottle.heightRatio}
          />
        ))}
      </View>
      <ShelfBoard />
    </View>
  );
}

const styles = StyleSheet.create({
  bottles: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-evenly" },
});
