import { type ReactNode, useState } from "react";

import { ShelfArtwork } from "@/components/artwork/ShelfArtwork";
import { AddBottleButton } from "@/components/bottle/AddBottleButton";
import { EmptyStateView } from "@/components/EmptyStateView";
import { StackScreen } from "@/components/navigation/StackScreen";
import { useBottles } from "@/hooks/use-catalog";

import { ExportFileScreen } from "./ExportFileScreen";

export function ExportScreen(): ReactNode {
  const bottles = useBottles();
  const [retryCount, setRetryCount] = useState(0);

  if (bottles.length > 0) {
    const retryExport = (): void => setRetryCount(retryCount + 1);
    return <ExportFileScreen key={retryCount} bottles={bottles} onRetry={retryExport} />;
  }
  return (
    <StackScreen title="Export CSV">
      <EmptyStateView
        illustration={<ShelfArtwork isEmpty />}
        title="Nothing to export yet"
        message="Once you have a bottle, you can take your list to any spreadsheet app."
      >
        <AddBottleButton />
      </EmptyStateView>
    </StackScreen>
  );
}
