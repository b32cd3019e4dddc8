import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BottleArtwork } from "@/components/artwork/BottleArtwork";
import { SelectionMark } from "@/components/SelectionMark";
import { Touchable } from "@/components/Touchable";
import { formatStatusLabel } from "@/lib/format/bottle-text";
import { formatFillPercent } from "@/lib/format/units";
import { radii, spacing } from "@/styles/tokens";

import { getBottleControlProps, type SelectableBottleProps } from "./bottle-control";

const ARTWORK_HEIGHT = 142;

/** The distance from the top of a ShelfBottle to the surface that it stands on. */
export const SHELF_BOARD_TOP = spacing.md + ARTWORK_HEIGHT - 2;

export const ShelfBottle = memo(function ShelfBottle(props: SelectableBottleProps): ReactNode {
  const { bottle, isSelected } = props;
  const statusLabel = formatStatusLabel(bottle);
  const fillText = formatFillPercent(bottle.fillPercent);
  const isOpen = bottle.status === "open" && !bottle.archived;
  return (
    <Touchable
      aria-label={[bottle.name, !isOpen && statusLabel, `${fillText} full`]
        .filter(Boolean)
        .join(", ")}
      style={styles.bottle}
      {...getBottleControlProps(props)}
    >
      <BottleArtwork bottle={bottle} height={ARTWORK_HEIGHT} />
      <AppText variant="heading" isCentered numberOfLines={3} style={styles.name}>
        {bottle.name}
      </AppText>
      <AppText variant="secondary">{isOpen ? fillText : statusLabel}</AppText>
      <View style={styles.selectionMark}>
        <SelectionMark isSelected={isSelected} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bottle: {
    alignItems: "center",
    paddingHorizontal: 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.input,
  },
  name: { alignSelf: "stretch", marginTop: 14, fontSize: 13, lineHeight: 17 },
  selectionMark: { position: "absolute", top: spacing.md, right: spacing.md },
});
