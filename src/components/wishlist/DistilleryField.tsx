import { type ReactNode, useState } from "react";

import { SuggestionChips } from "@/components/form/SuggestionChips";
import { TextBox } from "@/components/form/TextBox";
import type { EditorForm } from "@/hooks/use-editor-form";
import { useFieldState } from "@/hooks/use-form-field";
import type { WishItemFormValues } from "@/lib/fields/wish-item-form";

/** Suggests the same distilleries as the bottle form, from the first keystroke until one is chosen. */
export function DistilleryField({ form }: { form: EditorForm<WishItemFormValues> }): ReactNode {
  const fieldState = useFieldState({ form, name: "distillery" });
  const [isSuggesting, setIsSuggesting] = useState(false);

  function setTypedText(text: string): void {
    fieldState.onChange(text);
    setIsSuggesting(true);
  }

  function acceptSuggestion(text: string): void {
    fieldState.onChange(text);
    setIsSuggesting(false);
  }

  return (
    <>
      <TextBox {...fieldState} label="Distillery" onChange={setTypedText} />
      {isSuggesting && (
        <SuggestionChips
          field="distillery"
          typedText={fieldState.value}
          onAccept={acceptSuggestion}
        />
      )}
    </>
  );
}
