import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { usePrompts } from "@/contexts/prompt-context";
import { useBottleFormDefaults } from "@/hooks/use-bottle-form-defaults";
import { useBottle, useBottles, useCatalog } from "@/hooks/use-catalog";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useSaveBottle } from "@/hooks/use-save-bottle";
import { type BottleFormValues, createBottleFormSchema } from "@/lib/fields/bottle-form";
import {
  getBlankFormValues,
  getDuplicateFormValues,
  getFormValuesFromWishItem,
} from "@/lib/fields/bottle-form-values";

import { BottleForm } from "./BottleForm";

/** Either parameter prefills the form. */
type AddBottleParams = { sourceBottleId?: string; wishItemId?: string };

export function AddBottleScreen(): ReactNode {
  const { sourceBottleId, wishItemId } = useLocalSearchParams<AddBottleParams>();
  const sourceBottle = useBottle(sourceBottleId);
  const wishItem = useCatalog(({ wishlist }) => wishlist.find(({ id }) => id === wishItemId));
  const bottles = useBottles();
  const defaults = useBottleFormDefaults();
  const { saveNewBottles } = useSaveBottle();
  const { showToast } = usePrompts();

  function getInitialValues(): BottleFormValues {
    if (sourceBottle) return getDuplicateFormValues(sourceBottle, defaults);
    if (wishItem) return getFormValuesFromWishItem(wishItem, bottles, defaults);
    return getBlankFormValues(defaults);
  }

  const [initialValues] = useState(getInitialValues);
  const form = useEditorForm({
    initialValues,
    createSchema: createBottleFormSchema,
    onSave: async (output) => {
      const catalog = await saveNewBottles(output, wishItem?.id);
      const newBottle = catalog?.bottles.at(-1);
      if (!newBottle) return null;
      const subject = output.quantity > 1 ? `${output.quantity} bottles` : output.input.name;
      showToast({
        message: `${subject} added`,
        action: { label: "View", onPress: () => router.navigate(`/bottles/${newBottle.id}`) },
      });
      return catalog;
    },
  });

  return <BottleForm form={form} target={{ wishItemId }} />;
}
