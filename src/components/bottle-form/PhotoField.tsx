import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { type MenuItem, MenuSheet } from "@/components/overlay/MenuSheet";
import { Spinner } from "@/components/Spinner";
import { StoredImage } from "@/components/StoredImage";
import { Touchable } from "@/components/Touchable";
import { useFormValue } from "@/hooks/use-form-field";
import { usePhotoPicker } from "@/hooks/use-photo-picker";
import type { FilePath } from "@/lib/services/file-store";
import type { PhotoSource } from "@/lib/services/photo-picker";
import { createThemedStyles } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

import type { BottleFormProps } from "./bottle-form-props";

export function PhotoField({ form }: BottleFormProps): ReactNode {
  const styles = useStyles();
  const { pickPhotos, isPicking } = usePhotoPicker();
  const thumbnailPath = useFormValue(form, "thumbnailPath") as FilePath | "";
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function choosePhoto(source: PhotoSource): Promise<void> {
    const [photo] = await pickPhotos(source);
    if (photo) form.setValues({ photoPath: photo.path, thumbnailPath: photo.thumbnailPath });
  }

  const items: MenuItem[] = [
    { title: "Take a photo", icon: "camera-outline", onPress: () => choosePhoto("camera") },
    { title: "Choose from library", icon: "image-outline", onPress: () => choosePhoto("library") },
  ];
  if (thumbnailPath) {
    items.push({
      title: "Remove photo",
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: () => form.setValues({ photoPath: "", thumbnailPath: "" }),
    });
  }

  return (
    <>
      <Touchable
        aria-label={thumbnailPath ? "Change photo" : "Add photo"}
        aria-busy={isPicking}
        disabled={isPicking}
        onPress={() => setIsMenuOpen(true)}
        style={[styles.tile, !thumbnailPath && styles.emptyTile]}
      >
        {isPicking ? (
          <Spinner />
        ) : (
          <Icon name="camera-plus-outline" size={24} color="onSurfaceVariant" />
        )}
        <AppText variant="secondary">Photo</AppText>
        {thumbnailPath !== "" && !isPicking && (
          <StoredImage path={thumbnailPath} style={StyleSheet.absoluteFill} />
        )}
      </Touchable>
      {isMenuOpen && (
        <MenuSheet title="Bottle photo" items={items} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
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
