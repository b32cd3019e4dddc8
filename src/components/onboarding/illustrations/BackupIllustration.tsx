import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import type { DrawnBottle } from "@/components/artwork/bottle-appearance";
import { BottleArtwork } from "@/components/artwork/BottleArtwork";
import { ILLUSTRATION_BOTTLES } from "@/components/artwork/illustration-bottles";
import { SealArtwork } from "@/components/artwork/SealArtwork";
import { ShelfBoard } from "@/components/artwork/ShelfBoard";
import { artworkColors } from "@/styles/colors";
import { createThemedStyles, useColors } from "@/styles/theme";
import { spacing } from "@/styles/tokens";

import { IllustrationTag } from "./IllustrationTag";

const ARROW_SHAFT_PATH = "M3 6c34-4 59 12 61 46";
const ARROW_HEAD_PATH = "M56 47l8 9 8-10";
const FILE_PATH = "M26 68h58l26 26v82a8 8 0 0 1-8 8H26a8 8 0 0 1-8-8V76a8 8 0 0 1 8-8z";
const FILE_DETAIL_PATH = "M84 68v18a8 8 0 0 0 8 8h18M32 88h36M32 99h44M32 110h64";

/** A phone with its shelves, and an arrow to a sealed backup file. */
export function BackupIllustration(): ReactNode {
  const styles = useStyles();
  const colors = useColors();

  function renderShelf(leftBottle: DrawnBottle, rightBottle: DrawnBottle): ReactNode {
    return (
      <View>
        <View style={styles.bottles}>
          <BottleArtwork bottle={leftBottle} height={88} />
          <BottleArtwork bottle={rightBottle} height={88} />
        </View>
        <ShelfBoard />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.phone}>
        <View style={styles.speaker} />
        {renderShelf(ILLUSTRATION_BOTTLES.sealedMalt, ILLUSTRATION_BOTTLES.openBlend)}
        {renderShelf(ILLUSTRATION_BOTTLES.openMalt, ILLUSTRATION_BOTTLES.sealedBourbon)}
      </View>
      <View style={styles.backup}>
        <Svg width={128} height={186}>
          <G fill="none" stroke={colors.primary} strokeWidth={2.5} strokeLinecap="round">
            <Path d={ARROW_SHAFT_PATH} strokeDasharray="1 7" />
            <Path d={ARROW_HEAD_PATH} strokeLinejoin="round" />
          </G>
          <G stroke={artworkColors.labelBorder} strokeWidth={2} strokeLinecap="round">
            <Path d={FILE_PATH} fill={artworkColors.label} />
            <Path d={FILE_DETAIL_PATH} fill="none" />
          </G>
        </Svg>
        <View style={styles.seal}>
          <SealArtwork size={54} />
        </View>
        <IllustrationTag label="Backed up" isChecked />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.md },
  phone: {
    gap: spacing.md,
    width: 134,
    padding: 10,
    paddingBottom: 20,
    borderRadius: 24,
    borderWidth: 4,
    borderColor: colors.onSurfaceVariant,
    backgroundColor: colors.background,
  },
  speaker: {
    alignSelf: "center",
    width: 36,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.onSurfaceVariant,
  },
  bottles: { flexDirection: "row", justifyContent: "space-evenly" },
  backup: { alignItems: "center", gap: spacing.md },
  seal: { position: "absolute", top: 120 },
}));
