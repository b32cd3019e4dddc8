import { useState } from "react";

import type { BottleFormValues } from "@/lib/fields/bottle-form";
import { completeOrigin, type SuggestedField } from "@/lib/fields/bottle-form-suggestions";

import { useBottles } from "./use-catalog";
import type { EditorForm } from "./use-editor-form";

export type SuggestionController = {
  /** The field that shows suggestions. It keeps them after a blur, which a press on one can cause. */
  activeField?: SuggestedField;
  handleFocusChange: (field: SuggestedField, isFocused: boolean) => void;
  acceptSuggestion: (field: SuggestedField, text: string) => void;
};

export function useSuggestions(form: EditorForm<BottleFormValues>): SuggestionController {
  const bottles = useBottles();
  const [lastFocus, setLastFocus] = useState<{ field: SuggestedField; initialText: string }>();

  function fillOrigin(): void {
    form.setValues(completeOrigin(form.getValues(), bottles));
  }

  return {
    activeField: lastFocus?.field,

    handleFocusChange(field, isFocused) {
      const text = form.getValues()[field];
      if (isFocused) setLastFocus({ field, initialText: text });
      else if (field === "distillery" && text !== lastFocus?.initialText) fillOrigin();
    },

    acceptSuggestion(field, text) {
      form.setValues({ [field]: text });
      if (field === "distillery") fillOrigin();
    },
  };
}
