import type { ReactNode } from "react";

import type { FormValues } from "@/hooks/use-editor-form";

import { AmountField, type AmountFieldProps } from "./AmountField";
import { CurrencyField } from "./CurrencyField";
import { FieldRow } from "./FieldRow";

/** An amount beside its currency. */
export function MoneyFields<TValues extends FormValues>(
  props: AmountFieldProps<TValues>,
): ReactNode {
  const { form, amountName, currencyName } = props;
  return (
    <FieldRow form={form} names={[amountName, currencyName]}>
      <AmountField {...props} />
      <CurrencyField form={form} name={currencyName} />
    </FieldRow>
  );
}
