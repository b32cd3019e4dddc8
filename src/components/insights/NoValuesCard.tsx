import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { Card } from "@/components/Card";
import { EmptyStateView } from "@/components/EmptyStateView";
import { IconCircle } from "@/components/IconCircle";
import { useShowInCollection } from "@/hooks/use-show-in-collection";

export function NoValuesCard(): ReactNode {
  const showInCollection = useShowInCollection();
  return (
    <Card>
      <EmptyStateView
        illustration={<IconCircle icon="chart-line" size={56} />}
        title="No values yet"
        message="Open a bottle and choose Add value. Your trend starts with the first one."
      >
        <ActionButton
          variant="tonal"
          label="Choose a bottle"
          onPress={() => showInCollection({ status: "active" })}
        />
      </EmptyStateView>
    </Card>
  );
}
