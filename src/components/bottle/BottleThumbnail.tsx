import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BottleArtwork } from "@/components/artwork/BottleArtwork";
import { StoredImage } from "@/components/StoredImage";
import { useCatalog } from "@/hooks/use-catalog";
import { getPrimaryPhoto } from "@/lib/domain/bottles";
import { getMediaPath } from "@/lib/media/media-paths";
import type { Bottle } from "@/lib/schemas/bottle";
import { createThemedStyles } from "@/styles/theme";
import { radii } from "@/styles/tokens";

/** The bottle's primary photo, or its drawing if it has none. */
export function BottleThumbnail({ bottle }: { bottle: Bottle }): ReactNode {
  const styles = useStyles();
  const mediaDirectory = useCatalog((catalog) => catalog.mediaDirectory);
  const photo = getPrimaryPhoto(bottle);
  const artwork = <BottleArtwork bottle={bottle} height={62} />;
  return (
    <View style={styles.frame}>
      {photo ? (
        <StoredImage
          path={getMediaPath(mediaDirectory, photo.thumbnailUri)}
          fallback={artwork}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        artwork
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    width: 56,
    height: 72,
    overflow: "hidden",
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceVariant,
  },
}));
