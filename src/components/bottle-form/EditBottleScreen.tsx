import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { useBottleFormDefaults } from "@/hooks/use-bottle-form-defaults";
import { type EditorForm, useEditorForm } from "@/hooks/use-editor-form";
import { useSaveBottle } from "@/hooks/use-save-bottle";
import { type BottleFormValues, createBottleFormSchema } from "@/lib/fields/bottle-form";
import { selectChangedInput } from "@/lib/fields/bottle-form-changes";
import { getBottleFormValues } from "@/lib/fields/bottle-form-values";
import type { Bottle } from "@/lib/schemas/bottle";

import { BottleForm } from "./BottleForm";

export function EditBottleScreen({ bottle }: { bottle: Bottle }): ReactNode {
  const { intent } = useLocalSearchParams<{ intent?: "reopen" }>();
  const defaults = useBottleFormDefaults();
  const { saveEditedBottle } = useSaveBottle();
  const [storedValues] = useState(() => getBottleFormValues(bottle, defaults));

  const form: EditorForm<BottleFormValues> = useEditorForm({
    initialValues: intent === "reopen" ? { ...storedValues, status: "open" } : storedValues,
    createSchema: createBottleFormSchema,
    onSave: ({ input, photo }) => {
      const values = form.getValues();
      const changes = selectChangedInput(input, values, storedValues);
      const isPhotoChanged = values.photoPath !== storedValues.photoPath;
      return saveEditedBottle(bottle.id, changes, isPhotoChanged ? { photo } : undefined);
    },
  });

  return <BottleForm form={form} target={{ bottleId: bottle.id }} />;
}
