import { type ReactNode, useState } from "react";

import { ChoiceChip } from "@/components/ChoiceChip";
import type { BottleGroup } from "@/lib/domain/bottle-groups";
import {
  type CollectionFilter,
  getCriterionKey,
  toggleCriterion,
} from "@/lib/domain/collection-filter";
import { formatInteger } from "@/lib/format/text";

/** A collection can have a location per bottle, which is too many chips to mount at once. */
const PAGE_SIZE = 60;

type GroupChipsProps = {
  groups: readonly BottleGroup[];
  criteria: CollectionFilter["criteria"];
  onChange: (parts: Pick<CollectionFilter, "criteria">) => void;
};

/** One chip per group, which toggles its criterion. Place them in a ChipRow. */
export function GroupChips({ groups, criteria, onChange }: GroupChipsProps): ReactNode {
  const [chipCount, setChipCount] = useState(PAGE_SIZE);
  const selectedKeys = new Set(criteria.map(getCriterionKey));
  return (
    <>
      {groups.slice(0, chipCount).map(({ id, criterion }) => (
        <ChoiceChip
          key={id}
          role="checkbox"
          label={criterion.label}
          isSelected={selectedKeys.has(getCriterionKey(criterion))}
          onPress={() => onChange({ criteria: toggleCriterion(criteria, criterion) })}
        />
      ))}
      {groups.length > chipCount && (
        <ChoiceChip
          label={`${formatInteger(groups.length - chipCount)} more`}
          trailingIcon="chevron-down"
          onPress={() => setChipCount(chipCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
