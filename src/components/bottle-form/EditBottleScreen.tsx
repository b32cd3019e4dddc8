import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useBottleFormDefaults } from "@/hooks/use-bottle-form-defaults";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useSaveBottle } from "@/hooks/use-save-bottle";
import { createBottleFormSchema } from "@/lib/fields/bottle-form";
import { getBottleFormValues } from "@/lib/fields/bottle-form-values";
import type { Bottle } from "@/lib/schemas/bottle";

import { BottleForm } from "./BottleForm";

export function EditBottleScreen({ bottle }: { bottle: Bottle }): ReactNode {
  const { intent } = useLocalSearchParams<{ intent?: "reopen" }>();
  const defaults = useBottleFormDefaults();
  const { saveEditedBottle } = useSaveBottle();
  const status = intent === "reopen" ? "open" : bottle.status;

  const form = useEditorForm({
    initialValues: getBottleFormValues({ ...bottle, status }, defaults),
    createSchema: createBottleFormSchema,
    onSave: (output) => saveEditedBottle(output, bottle),
  });

  return <BottleForm form={form} isNew={false} />;
}
