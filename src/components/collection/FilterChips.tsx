import type { ReactNode } from "react";
import { View } from "react-native";

import { ChipRow } from "@/components/ChipRow";
import { ChoiceChip } from "@/components/ChoiceChip";
import { RadioChips } from "@/components/RadioChips";
import {
  useCollectionFilter,
  useCollectionFilterActions,
} from "@/contexts/collection-filter-context";
import { getCriterionKey, STATUS_FILTERS, toggleCriterion } from "@/lib/domain/collection-filter";

/** The status filter, and a removable chip for each other filter that is on. */
export function FilterChips(): ReactNode {
  const { status, criteria } = useCollectionFilter();
  const { updateFilter } = useCollectionFilterActions();
  return (
    <View>
      <ChipRow isScrollable>
        <RadioChips
          values={STATUS_FILTERS}
          selectedValue={status}
          onSelect={(value) => updateFilter({ status: value })}
        />
      </ChipRow>
      {criteria.length > 0 && (
        <ChipRow>
          {criteria.map((criterion) => (
            <ChoiceChip
              key={getCriterionKey(criterion)}
              isSelected
              label={criterion.label}
              accessibleName={`Remove filter: ${criterion.label}`}
              trailingIcon="close"
              onPress={() => updateFilter({ criteria: toggleCriterion(criteria, criterion) })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
