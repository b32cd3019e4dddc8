import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { StoredImage } from "@/components/StoredImage";
import { Touchable } from "@/components/Touchable";
import { useCatalog } from "@/hooks/use-catalog";
import { getMediaPath } from "@/lib/media/media-paths";
import type { Photo } from "@/lib/schemas/bottle-records";
import { createThemedStyles } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

type PhotoTileProps = { photo: Photo; isPrimary: boolean; label: string; onPress: () => void };

/** A square thumbnail as wide as its parent. A star marks the primary photo. */
export function PhotoTile({ photo, isPrimary, label, onPress }: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const mediaDirectory = useCatalog((catalog) => catalog.mediaDirectory);
  return (
    <Touchable
      aria-label={isPrimary ? `${label}, cover` : label}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <StoredImage
        path={getMediaPath(mediaDirectory, photo.thumbnailUri)}
        fallback={<Icon name="image-off-outline" color="onSurfaceVariant" />}
        style={StyleSheet.absoluteFill}
      />
      {isPrimary && (
        <View style={styles.badge}>
          <Icon name="star" size={13} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    aspectRatio: 1,
    overflow: "hidden",
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceVariant,
  },
  badge: {
    position: "absolute",
    top: spacing.xs,
    left: spacing.xs,
    padding: 3,
    borderRadius: radii.chip,
    backgroundColor: colors.primary,
  },
}));
