import { type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { getPrimaryPhoto } from "@/lib/domain/bottles";
import type { Photo } from "@/lib/schemas/bottle-records";
import { createThemedStyles } from "@/styles/theme";
import { radii, SCREEN_PADDING } from "@/styles/tokens";

import { PhotoTile } from "./PhotoTile";

const CELL_WIDTH = 62;
const RING_WIDTH = 2;

type PhotoStripProps = {
  photos: Photo[];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** A row of thumbnails that keeps the selected one in view. */
export function PhotoStrip({ photos, selectedIndex, onSelect }: PhotoStripProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const { width } = useWindowDimensions();
  const [contentWidth, setContentWidth] = useState(0);
  const centeredOffset = SCREEN_PADDING + (selectedIndex + 0.5) * CELL_WIDTH - width / 2;
  const scrollOffset = Math.max(0, Math.min(centeredOffset, contentWidth - width));

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated });
  }, [scrollOffset, animated]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={(newWidth) => setContentWidth(newWidth)}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => (
        <View key={photo.id} style={[styles.cell, index === selectedIndex && styles.selected]}>
          <PhotoTile
            photo={photo}
            isPrimary={photo === getPrimaryPhoto({ photos })}
            label={`Show photo ${index + 1}`}
            onPress={() => onSelect(index)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { marginHorizontal: -SCREEN_PADDING },
  content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: SCREEN_PADDING },
  cell: {
    width: CELL_WIDTH,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radii.chip + 2 * RING_WIDTH,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.primary },
}));
