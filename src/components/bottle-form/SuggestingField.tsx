import type { PropsWithChildren, ReactNode } from "react";

import { FieldRow } from "@/components/form/FieldRow";
import { TextInputField } from "@/components/form/TextInputField";
import type { BottleFormValues } from "@/lib/fields/bottle-form";
import type { SuggestedField } from "@/lib/fields/bottle-form-suggestions";

import type { SuggestingFormProps } from "./bottle-form-props";
import { SuggestionChips } from "./SuggestionChips";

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
        <SuggestionChips form={form} suggestions={suggestions} name={name} />
      )}
    </>
  );
}
