import type { PropsWithChildren, ReactNode } from "react";

import { FieldRow } from "@/components/form/FieldRow";
import { SuggestionChips } from "@/components/form/SuggestionChips";
import { TextInputField } from "@/components/form/TextInputField";
import { useFormValue } from "@/hooks/use-form-field";
import type { BottleFormValues } from "@/lib/fields/bottle-form";
import type { SuggestedField } from "@/lib/fields/bottle-form-suggestions";

import type { SuggestingFormProps } from "./bottle-form-props";

type SuggestingFieldProps = PropsWithChildren<
  SuggestingFormProps & {
    name: SuggestedField;
    label: string;
    /** The value that `children`, a second field in the same row, edits. */
    childName?: keyof BottleFormValues;
  }
>;

/** A text field with suggestions below its row. */
export function SuggestingField({
  form,
  suggestions,
  name,
  label,
  childName,
  children,
}: SuggestingFieldProps): ReactNode {
  const typedText = useFormValue(form, name);

  return (
    <>
      <FieldRow form={form} names={childName ? [name, childName] : [name]}>
        <TextInputField
          form={form}
          name={name}
          label={label}
          onFocusChange={(isFocused) => suggestions.handleFocusChange(name, isFocused)}
        />
        {children}
      </FieldRow>
      {suggestions.activeField === name && (
        <SuggestionChips
          field={name}
          typedText={typedText}
          onAccept={(text) => suggestions.acceptSuggestion(name, text)}
        />
      )}
    </>
  );
}
