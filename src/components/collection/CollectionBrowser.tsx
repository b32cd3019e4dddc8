import { type ReactNode, useState } from "react";

import { LogDramFlow } from "@/components/dram/LogDramFlow";
import { ScreenContainer } from "@/components/navigation/ScreenContainer";
import { useBottleSelection } from "@/hooks/use-bottle-selection";
import { useFilteredBottles } from "@/hooks/use-filtered-bottles";
import type { Bottle } from "@/lib/schemas/bottle";

import { BottleList } from "./BottleList";
import { BulkActions } from "./BulkActions";
import { CollectionHeader } from "./CollectionHeader";
import { CollectionToolbar } from "./CollectionToolbar";
import { FilterChips } from "./FilterChips";
import { OtherMatches } from "./OtherMatches";
import { ResultSummary } from "./ResultSummary";

/** The Collection tab once it has bottles. */
export function CollectionBrowser(): ReactNode {
  const { searchMatches, visibleBottles } = useFilteredBottles();
  const selection = useBottleSelection(visibleBottles);
  const [dramBottle, setDramBottle] = useState<Bottle>();

  return (
    <ScreenContainer>
      <BottleList
        bottles={visibleBottles}
        selectedIds={selection.selectedIds}
        onToggleSelection={selection.toggleBottle}
        onLogDram={setDramBottle}
        header={
          <CollectionHeader>
            <CollectionToolbar visibleCount={visibleBottles.length} />
            <FilterChips />
            <OtherMatches searchMatches={searchMatches} />
            <ResultSummary
              visibleCount={visibleBottles.length}
              onSelectAll={selection.selectedIds ? undefined : selection.toggleAll}
            />
          </CollectionHeader>
        }
      />
      <BulkActions selection={selection} />
      {dramBottle && <LogDramFlow bottle={dramBottle} onClose={() => setDramBottle(undefined)} />}
    </ScreenContainer>
  );
}
