import type { ReactNode } from "react";

import { AddBottleButton } from "@/components/bottle/AddBottleButton";
import { EmptyStateView } from "@/components/EmptyStateView";
import { IconActionButton } from "@/components/IconActionButton";
import { IconCircle } from "@/components/IconCircle";
import { TabScreen } from "@/components/navigation/TabScreen";
import { useBottles } from "@/hooks/use-catalog";
import { useLastFocusedValue } from "@/hooks/use-last-focused-value";
import { useOpenReport } from "@/hooks/use-open-report";

import { InsightCards } from "./InsightCards";

export function InsightsScreen(): ReactNode {
  // The tab stays mounted, and would otherwise recompute every card after a change elsewhere.
  const bottles = useLastFocusedValue(useBottles());
  const openReport = useOpenReport();

  if (bottles.length === 0) {
    return (
      <TabScreen title="Insights">
        <EmptyStateView
          illustration={<IconCircle icon="chart-line" size={64} />}
          title="Nothing to chart yet"
          message="Add a bottle and give it a value. Your trend and breakdowns start there."
        >
          <AddBottleButton />
        </EmptyStateView>
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="Insights"
      actions={
        <IconActionButton icon="file-pdf-box" label="Valuation report" onPress={openReport} />
      }
    >
      <InsightCards bottles={bottles} />
    </TabScreen>
  );
}
