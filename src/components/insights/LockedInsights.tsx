import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { EmptyStateView } from "@/components/EmptyStateView";
import { IconCircle } from "@/components/IconCircle";
import { TabScreen } from "@/components/navigation/TabScreen";
import { usePrompts } from "@/contexts/prompt-context";

import { ExampleCharts } from "./ExampleCharts";

export function LockedInsights(): ReactNode {
  const { requestPro } = usePrompts();
  return (
    <TabScreen title="Insights">
      <ExampleCharts />
      <EmptyStateView
        illustration={<IconCircle icon="lock-outline" />}
        title="See how your collection grows"
        message="Pro charts the values you enter, month by month and by category."
      >
        <ActionButton label="Upgrade to Pro" onPress={() => requestPro("insights")} />
      </EmptyStateView>
    </TabScreen>
  );
}
