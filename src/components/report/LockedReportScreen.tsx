import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { EmptyStateView } from "@/components/EmptyStateView";
import { IconCircle } from "@/components/IconCircle";
import { StackScreen } from "@/components/navigation/StackScreen";
import { usePrompts } from "@/contexts/prompt-context";

/** Shown when a link opens the report on the free tier. */
export function LockedReportScreen(): ReactNode {
  const { requestPro } = usePrompts();
  return (
    <StackScreen title="Valuation report">
      <EmptyStateView
        illustration={<IconCircle icon="lock-outline" size={64} />}
        title="A report for your insurer"
        message="Pro makes a PDF of your bottles, with their photos and your values."
      >
        <ActionButton label="Upgrade to Pro" onPress={() => requestPro("report")} />
      </EmptyStateView>
    </StackScreen>
  );
}
