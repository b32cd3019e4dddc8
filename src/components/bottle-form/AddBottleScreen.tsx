import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { usePrompts } from "@/contexts/prompt-context";
import { useBottleFormDefaults } from "@/hooks/use-bottle-form-defaults";
import { useBottle, useCatalog } from "@/hooks/use-catalog";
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
  const defaults = useBottleFormDefaults();
  const { saveNewBottles } = useSaveBottle();
  const { showToast } = usePrompts();

  function getInitialValues(): BottleFormValues {
    if (sourceBottle) return getDuplicateFormValues(sourceBottle, defaults);
    return wishItem ? getFormValuesFromWishItem(wishItem, defaults) : getBlankFormValues(defaults);
  }

  const form = useEditorForm({
    initialValues: getInitialValues(),
    createSchema: createBottleFormSchema,
    onSave: async (output) => {
      const catalog = await saveNewBottles(output, wishItem?.id);
      const subject = output.quantity > 1 ? `${output.quantity} bottles` : output.input.name;
      if (catalog) showToast({ message: `${subject} added` });
      return catalog;
    },
  });

  return <BottleForm form={form} target={{ wishItemId }} />;
}
