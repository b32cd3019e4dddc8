import { useRef, useState } from "react";

import type { BottleFormValues } from "@/lib/fields/bottle-form";
import { findOrigin, type SuggestedField } from "@/lib/fields/bottle-form-suggestions";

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
  const filledOriginRef = useRef({ region: "", country: "" });

  /** Sets a region or country that is empty, or that was filled for a previous distillery. */
  function fillOrigin(): void {
    const values = form.getValues();
    const origin = findOrigin(values.distillery, bottles);
    for (const field of ["region", "country"] as const) {
      if (values[field] !== "" && values[field] !== filledOriginRef.current[field]) continue;
      form.setValues({ [field]: origin[field] });
      filledOriginRef.current[field] = origin[field];
    }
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
