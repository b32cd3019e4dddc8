import type { EditorForm } from "@/hooks/use-editor-form";
import type { SuggestionController } from "@/hooks/use-suggestions";
import type { BottleFormValues } from "@/lib/fields/bottle-form";

export type BottleFormProps = { form: EditorForm<BottleFormValues> };

export type SuggestingFormProps = BottleFormProps & { suggestions: SuggestionController };
