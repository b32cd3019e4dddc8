import type { ReactNode } from "react";

import { ChoiceChip } from "@/components/ChoiceChip";
import { STATUS_FILTERS, type StatusFilter } from "@/lib/domain/collection-filter";
import { capitalizeText } from "@/lib/format/text";

type StatusChipsProps = { value: StatusFilter; onChange: (status: StatusFilter) => void };

/** One chip per status filter, to place in a ChipRow. */
export function StatusChips({ value, onChange }: StatusChipsProps): ReactNode {
  return STATUS_FILTERS.map((status) => (
    <ChoiceChip
      key={status}
      role="radio"
      label={capitalizeText(status)}
      isSelected={status === value}
      onPress={() => onChange(status)}
    />
  ));
}
