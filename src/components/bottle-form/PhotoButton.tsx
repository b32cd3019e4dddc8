import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Spinner } from "@/components/Spinner";
import { StoredImage } from "@/components/StoredImage";
import { Touchable } from "@/components/Touchable";
import type { FilePath } from "@/lib/services/file-store";
import { createThemedStyles } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

type PhotoButtonProps = { thumbnailPath: FilePath | ""; isBusy: boolean; onPress: () => void };

export function PhotoButton({ thumbnailPath, isBusy, onPress }: PhotoButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={thumbnailPath ? "Change photo" : "Add photo"}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.tile, !thumbnailPath && styles.emptyTile]}
    >
      {isBusy ? (
        <Spinner />
      ) : (
        <Icon name="camera-plus-outline" size={24} color="onSurfaceVariant" />
      )}
      <AppText variant="secondary">Photo</AppText>
      {thumbnailPath !== "" && !isBusy && (
        <StoredImage path={thumbnailPath} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: 92,
    minHeight: 96,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  emptyTile: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.outline },
}));
