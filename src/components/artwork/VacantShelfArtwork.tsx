import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useColors } from "@/styles/theme";

import { BOTTLE_SHAPES, BOTTLE_VIEW_BOX } from "./bottle-appearance";
import { BottleArtwork } from "./BottleArtwork";
import { ILLUSTRATION_BOTTLES } from "./illustration-bottles";
import { ShelfBoard } from "./ShelfBoard";

type VacantShelfArtworkProps = { width: number; emblem: ReactNode };

/** Two bottles on a shelf, and `emblem` on the outline of a third. */
export function VacantShelfArtwork({ width, emblem }: VacantShelfArtworkProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width }}>
      <View style={styles.bottles}>
        <BottleArtwork bottle={ILLUSTRATION_BOTTLES.openBlend} height={width * 0.65} />
        <BottleArtwork bottle={ILLUSTRATION_BOTTLES.sealedMalt} height={width * 0.76} />
        <View>
          <Svg
            width={width * 0.3}
            height={width * 0.7}
            viewBox={`0 0 ${BOTTLE_VIEW_BOX.width} ${BOTTLE_VIEW_BOX.height}`}
          >
            <Path
              d={BOTTLE_SHAPES.bourbon.path}
              fill={colors.surface}
              fillOpacity={0.5}
              stroke={colors.outline}
              strokeDasharray="3 3"
              strokeLinecap="round"
            />
          </Svg>
          <View style={styles.emblem}>{emblem}</View>
        </View>
      </View>
      <ShelfBoard />
    </View>
  );
}

const styles = StyleSheet.create({
  bottles: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-evenly" },
  emblem: { position: "absolute", bottom: "14%", alignSelf: "center" },
});
