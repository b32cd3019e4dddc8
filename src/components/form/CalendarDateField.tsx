import { type ReactNode, useState } from "react";

import type { FormValues } from "@/hooks/use-editor-form";
import { type FieldBinding, useFieldState } from "@/hooks/use-form-field";
import { formatDate } from "@/lib/format/dates";

import { CalendarSheet } from "./CalendarSheet";
import { PickerBox } from "./PickerBox";

export function CalendarDateField<TValues extends FormValues>({
  label,
  isClearable,
  ...binding
}: FieldBinding<TValues> & { label: string; isClearable?: boolean }): ReactNode {
  const { value, onChange, ...errorState } = useFieldState(binding);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerBox
        {...errorState}
        label={label}
        valueText={value && formatDate(value)}
        icon="calendar-outline"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CalendarSheet
          title={label}
          value={value}
          isClearable={isClearable}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
