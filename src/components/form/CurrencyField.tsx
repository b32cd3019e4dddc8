import { type ReactNode, useState } from "react";

import type { FormValues } from "@/hooks/use-editor-form";
import { type FieldBinding, useFieldState } from "@/hooks/use-form-field";

import { CurrencySheet } from "./CurrencySheet";
import { PickerBox } from "./PickerBox";

export function CurrencyField<TValues extends FormValues>(
  binding: FieldBinding<TValues>,
): ReactNode {
  const { value, onChange, ...errorState } = useFieldState(binding);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerBox
        {...errorState}
        label="Currency"
        valueText={value}
        icon="menu-down"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CurrencySheet value={value} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
