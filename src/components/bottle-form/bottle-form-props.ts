import type { EditorForm } from "@/hooks/use-editor-form";
import type { BottleFormValues } from "@/lib/fields/bottle-form";

export type BottleFormProps = { form: EditorForm<BottleFormValues> };
