import { type ReactNode, useState } from "react";

import { SuggestionChips } from "@/components/form/SuggestionChips";
import { TextBox } from "@/components/form/TextBox";
import { useBottleFormDefaults } from "@/hooks/use-bottle-form-defaults";
import { useBottles } from "@/hooks/use-catalog";
import { useFieldState } from "@/hooks/use-form-field";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { sortNewestFirst } from "@/lib/domain/chronology";
import { selectUneditedValues } from "@/lib/fields/bottle-form-changes";
import { getDuplicateFormValues } from "@/lib/fields/bottle-form-values";

import type { BottleFormProps } from "./bottle-form-props";

/** On a blank form it takes the focus, and offers to copy a bottle that matches the typed text. */
export function NameField({ form }: BottleFormProps): ReactNode {
  const bottles = useBottles();
  const defaults = useBottleFormDefaults();
  const isLargeText = useIsLargeText();
  const fieldState = useFieldState({ form, name: "name" });
  const [isBlankForm] = useState(fieldState.value === "");
  const [prefilledValues, setPrefilledValues] = useState(form.getValues);
  const [isSuggesting, setIsSuggesting] = useState(false);

  function setTypedText(text: string): void {
    fieldState.onChange(text);
    setIsSuggesting(isBlankForm && text.trim() !== "");
  }

  /** Keeps what the user has entered, and replaces the details of an earlier copy. */
  function copyNewestBottle(name: string): void {
    const matchingBottles = bottles.filter((bottle) => bottle.name === name);
    const [source] = sortNewestFirst(matchingBottles, (bottle) => bottle.createdAt);
    if (!source) return;
    const copiedValues = getDuplicateFormValues(source, defaults);
    form.setValues({
      ...selectUneditedValues(copiedValues, form.getValues(), prefilledValues),
      name,
    });
    setPrefilledValues(copiedValues);
    setIsSuggesting(false);
  }

  return (
    <>
      <TextBox
        {...fieldState}
        label="Name"
        // At large text sizes the keyboard would scroll Read label out of view.
        autoFocus={isBlankForm && !isLargeText}
        onChange={setTypedText}
      />
      {isSuggesting && (
        <SuggestionChips field="name" typedText={fieldState.value} onAccept={copyNewestBottle} />
      )}
    </>
  );
}
