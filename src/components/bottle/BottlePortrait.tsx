import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BottleArtwork } from "@/components/artwork/BottleArtwork";
import { GlowBackground } from "@/components/artwork/GlowBackground";
import { StoredImage } from "@/components/StoredImage";
import { Touchable } from "@/components/Touchable";
import { useCatalog } from "@/hooks/use-catalog";
import { getPrimaryPhoto } from "@/lib/domain/bottles";
import { getMediaPath } from "@/lib/media/media-paths";
import type { Bottle } from "@/lib/schemas/bottle";
import { createThemedStyles } from "@/styles/theme";
import { radii } from "@/styles/tokens";

export const PORTRAIT_WIDTH = 128;

/** The primary photo, which opens the viewer, or the bottle's drawing if it has none. */
export function BottlePortrait({ bottle }: { bottle: Bottle }): ReactNode {
  const styles = useStyles();
  const mediaDirectory = useCatalog((catalog) => catalog.mediaDirectory);
  const photo = getPrimaryPhoto(bottle);
  const artwork = (
    <>
      <GlowBackground />
      <View>
        <BottleArtwork bottle={bottle} height={204} isAnimated />
      </View>
    </>
  );

  if (!photo) return <View style={styles.frame}>{artwork}</View>;
  return (
    <Touchable
      aria-label="View photo"
      onPress={() => router.navigate(`/bottles/${bottle.id}/photos/${photo.id}`)}
      style={styles.frame}
    >
      <StoredImage
        path={getMediaPath(mediaDirectory, photo.fileUri)}
        fallback={artwork}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: PORTRAIT_WIDTH,
    height: 230,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
