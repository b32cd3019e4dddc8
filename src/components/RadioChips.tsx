import type { ReactNode } from "react";

import { capitalizeText } from "@/lib/format/text";

import { ChoiceChip } from "./ChoiceChip";

type RadioChipsProps<TValue extends string> = {
  values: readonly TValue[];
  selectedValue: string | undefined;
  onSelect: (value: TValue) => void;
  formatLabel?: (value: TValue) => string;
};

/** One chip per value, of which at most one is selected. The parent lays them out. */
export function RadioChips<TValue extends string>({
  values,
  selectedValue,
  onSelect,
  formatLabel = capitalizeText,
}: RadioChipsProps<TValue>): ReactNode {
  return values.map((value) => (
    <ChoiceChip
      key={value}
      role="radio"
      label={formatLabel(value)}
      isSelected={value === selectedValue}
      onPress={() => onSelect(value)}
    />
  ));
}
