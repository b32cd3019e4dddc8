import type { ReactNode } from "react";

import type { EditorForm, FormValues } from "@/hooks/use-editor-form";

import { CurrencyField } from "./CurrencyField";
import { FieldRow } from "./FieldRow";
import { TextInputField } from "./TextInputField";

type MoneyFieldsProps<TValues extends FormValues> = {
  form: EditorForm<TValues>;
  amountName: keyof TValues & string;
  currencyName: keyof TValues & string;
  label: string;
  autoFocus?: boolean;
};

/** An amount beside its currency. */
export function MoneyFields<TValues extends FormValues>({
  form,
  amountName,
  currencyName,
  ...amountProps
}: MoneyFieldsProps<TValues>): ReactNode {
  return (
    <FieldRow form={form} names={[amountName, currencyName]}>
      <TextInputField form={form} name={amountName} kind="decimal" {...amountProps} />
      <CurrencyField form={form} name={currencyName} />
    </FieldRow>
  );
}
