import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { useCatalogRepository } from "@/contexts/catalog-context";
import { useServices } from "@/contexts/services-context";
import { useCatalog } from "@/hooks/use-catalog";
import { useCatalogSwitch } from "@/hooks/use-catalog-switch";
import { formatRecentDate } from "@/lib/format/dates";
import { formatCount } from "@/lib/format/text";

function describeUndo(previousBottleCount: number): string {
  if (previousBottleCount === 0) return "Go back to an empty collection";
  return `Go back to the ${formatCount(previousBottleCount, "bottle")} you had`;
}

/** Lets the user return to, or delete, what the last restore replaced. */
export function ReplacedCatalogSection({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const repository = useCatalogRepository();
  const { getCurrentTime } = useServices();
  const replacedCatalog = useCatalog((catalog) => catalog.replacedCatalog);
  const bottleCount = useCatalog(({ bottles }) => bottles.length);
  const { requestSwitch, isSwitching } = useCatalogSwitch();
  if (!replacedCatalog) return null;

  const subject = replacedCatalog.isReadable ? "previous collection" : "unreadable data";

  function requestUndo(previousBottleCount: number): void {
    requestSwitch({
      confirmation: {
        title: `${describeUndo(previousBottleCount)}?`,
        message: `This deletes your current collection (${formatCount(bottleCount, "bottle")}), with every change since the restore.`,
        confirmLabel: "Undo restore",
      },
      runOperation: () => repository.undoReplacement(),
      successMessage: "Your previous collection is back",
      failureMessage: "Couldn't undo the restore. Nothing was changed.",
    });
  }

  function requestDiscard(): void {
    requestSwitch({
      confirmation: {
        title: `Delete the ${subject}?`,
        message: "It can't be brought back. Your current collection stays as it is.",
        confirmLabel: "Delete",
      },
      runOperation: () => repository.discardReplacedCatalog(),
      successMessage: `Deleted the ${subject}`,
      failureMessage: `Couldn't delete the ${subject}. Try again.`,
    });
  }

  const title = replacedCatalog.isReadable
    ? `Set aside on ${formatRecentDate(replacedCatalog.replacedAt, getCurrentTime())}`
    : "Set aside";
  return (
    <ListSection title={title}>
      {replacedCatalog.isReadable && (
        <ListRow
          icon="undo-variant"
          title="Undo the restore"
          description={describeUndo(replacedCatalog.bottleCount)}
          isDisabled={isDisabled || isSwitching}
          onPress={() => requestUndo(replacedCatalog.bottleCount)}
        />
      )}
      <ListRow
        icon="trash-can-outline"
        title={`Delete the ${subject}`}
        description="Frees the space it takes"
        trailing={null}
        isDestructive
        isDisabled={isDisabled || isSwitching}
        onPress={requestDiscard}
      />
    </ListSection>
  );
}
