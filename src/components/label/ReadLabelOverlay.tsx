import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import type { BottleFormProps } from "@/components/bottle-form/bottle-form-props";
import { ModalOverlay } from "@/components/overlay/ModalOverlay";
import { usePrompts } from "@/contexts/prompt-context";
import { useBottles } from "@/hooks/use-catalog";
import { DISCARD_CONFIRMATION } from "@/hooks/use-editor-form";
import { completeOrigin } from "@/lib/fields/bottle-form-suggestions";
import { getPhotoFormValues } from "@/lib/fields/bottle-form-values";
import type { LabelValues } from "@/lib/label/proposals";
import type { PickedPhoto } from "@/lib/services/photo-picker";

import { ReadLabelScreen, type ReadLabelScreenProps } from "./ReadLabelScreen";

type ReadLabelOverlayProps = BottleFormProps &
  Pick<ReadLabelScreenProps, "firstPhoto" | "pickPhoto" | "onClose">;

/** Shows Read label above the bottle form, which stays mounted and so loses nothing. */
export function ReadLabelOverlay({
  form,
  onClose,
  ...screenProps
}: ReadLabelOverlayProps): ReactNode {
  const { requestConfirmation } = usePrompts();
  const [isEdited, setIsEdited] = useState(false);
  const bottles = useBottles();
  const { id, sourceBottleId } = useLocalSearchParams();
  const values = form.getValues();
  // Unless the form edits or copies a bottle, its size starts as the default from Preferences.
  const isSizeDefault = !id && !sourceBottleId && !form.api.getFieldMeta("sizeMl")?.isDirty;
  const enteredValues = {
    ...values,
    sizeMl: isSizeDefault ? "" : values.sizeMl,
    // A bottle saved without a category is stored as "other".
    category: values.category === "other" ? "" : values.category,
  };

  function fillForm(labelValues: LabelValues, photo: PickedPhoto): void {
    form.setValues(labelValues);
    if (labelValues.distillery)
      form.setValues({ country: completeOrigin(form.getValues(), bottles).country });
    if (values.photoPath === "") form.setValues(getPhotoFormValues(photo));
    onClose();
  }

  async function dismissScreen(): Promise<void> {
    if (!isEdited || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <ModalOverlay label="Read label" onDismiss={dismissScreen}>
      <ReadLabelScreen
        {...screenProps}
        enteredValues={enteredValues}
        onEdit={() => setIsEdited(true)}
        onAccept={fillForm}
        onClose={dismissScreen}
      />
    </ModalOverlay>
  );
}
