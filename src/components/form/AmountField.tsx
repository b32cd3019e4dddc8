import type { ReactNode } from "react";

import type { EditorForm, FormValues } from "@/hooks/use-editor-form";
import { useFieldState, useFormValue } from "@/hooks/use-form-field";
import { useFormatters } from "@/hooks/use-formatters";
import { removeCurrencySymbol } from "@/lib/format/money";

import { TextBox, type TextBoxOptions } from "./TextBox";

export type AmountFieldProps<TValues extends FormValues> = TextBoxOptions & {
  form: EditorForm<TValues>;
  amountName: keyof TValues & string;
  currencyName: keyof TValues & string;
  /** Called instead of setting the field, when other fields must change with it. */
  onChange?: (text: string) => void;
};

/** An amount, which may be pasted with the symbol of the form's currency. */
export function AmountField<TValues extends FormValues>({
  form,
  amountName,
  currencyName,
  onChange,
  ...options
}: AmountFieldProps<TValues>): ReactNode {
  const { locale } = useFormatters();
  const currency = useFormValue(form, currencyName);
  const field = useFieldState({ form, name: amountName });
  const setText = onChange ?? field.onChange;
  return (
    <TextBox
      {...options}
      {...field}
      kind="decimal"
      onChange={(text) => setText(removeCurrencySymbol(text, currency, locale))}
    />
  );
}
