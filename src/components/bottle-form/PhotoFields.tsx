import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ReadLabelCard } from "@/components/label/ReadLabelCard";
import { ReadLabelOverlay } from "@/components/label/ReadLabelOverlay";
import { useFormValue } from "@/hooks/use-form-field";
import type { FormPhotos } from "@/hooks/use-form-photos";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { PhotoPurpose } from "@/lib/fields/bottle-form-draft";
import { getPhotoFormValues } from "@/lib/fields/bottle-form-values";
import type { FilePath } from "@/lib/services/file-store";
import { spacing } from "@/styles/tokens";

import type { BottleFormProps } from "./bottle-form-props";
import { PhotoSourceSheet } from "./PhotoSourceSheet";
import { PhotoButton } from "./PhotoButton";

/** The bottle's photo beside the Read label card. */
export function PhotoFields({
  form,
  formPhotos,
}: BottleFormProps & { formPhotos: FormPhotos }): ReactNode {
  const isLargeText = useIsLargeText();
  const { requestPhoto, pickPhoto, pendingPurpose, labelPhoto, closeLabel } = formPhotos;
  const thumbnailPath = useFormValue(form, "thumbnailPath") as FilePath | "";
  const [menuPurpose, setMenuPurpose] = useState<PhotoPurpose>();

  function openMenu(purpose: PhotoPurpose): void {
    if (!pendingPurpose) setMenuPurpose(purpose);
  }

  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      <PhotoButton
        thumbnailPath={thumbnailPath}
        isBusy={pendingPurpose === "bottle"}
        onPress={() => openMenu("bottle")}
      />
      <ReadLabelCard isBusy={pendingPurpose === "label"} onPress={() => openMenu("label")} />
      {menuPurpose === "bottle" && (
        <PhotoSourceSheet
          title="Bottle photo"
          onSelect={(source) => requestPhoto("bottle", source)}
          onRemove={thumbnailPath ? () => form.setValues(getPhotoFormValues(undefined)) : undefined}
          onClose={() => setMenuPurpose(undefined)}
        />
      )}
      {menuPurpose === "label" && (
        <PhotoSourceSheet
          title="Read label"
          subtitle="Fill the frame with the front label."
          onSelect={(source) => requestPhoto("label", source)}
          onClose={() => setMenuPurpose(undefined)}
        />
      )}
      {labelPhoto && (
        <ReadLabelOverlay
          form={form}
          firstPhoto={labelPhoto}
          pickPhoto={(source) => pickPhoto("label", source)}
          onClose={closeLabel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginBottom: spacing.xs },
  row: { flexDirection: "row" },
});
