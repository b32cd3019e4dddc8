import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { EmptyStateView } from "@/components/EmptyStateView";
import { IconCircle } from "@/components/IconCircle";
import { TabScreen } from "@/components/navigation/TabScreen";
import { usePrompts } from "@/contexts/prompt-context";
import { useIsLargeText } from "@/hooks/use-is-large-text";

import { ExampleCharts } from "./ExampleCharts";

export function LockedInsights(): ReactNode {
  const { requestPro } = usePrompts();
  // At large text sizes the example would push the whole offer off the screen.
  const isOfferFirst = useIsLargeText();
  return (
    <TabScreen title="Insights">
      {!isOfferFirst && <ExampleCharts />}
      <EmptyStateView
        illustration={<IconCircle icon="lock-outline" />}
        title="See how your collection grows"
        message="Pro charts the values you enter, month by month and by category."
      >
        <ActionButton label="Upgrade to Pro" onPress={() => requestPro("insights")} />
      </EmptyStateView>
      {isOfferFirst && <ExampleCharts />}
    </TabScreen>
  );
}
