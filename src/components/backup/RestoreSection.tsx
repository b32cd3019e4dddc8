import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { Spinner } from "@/components/Spinner";
import { useCatalog } from "@/hooks/use-catalog";
import type { Restore } from "@/hooks/use-restore";
import { formatInteger } from "@/lib/format/text";

import { RestoreStatus } from "./RestoreStatus";

type RestoreSectionProps = { restore: Restore; isDisabled: boolean };

function describeUnchangedBottles(bottleCount: number): string | undefined {
  if (bottleCount === 0) return undefined;
  if (bottleCount === 1) return "Your bottle is untouched.";
  return `Your ${formatInteger(bottleCount)} bottles are untouched.`;
}

export function RestoreSection({ restore, isDisabled }: RestoreSectionProps): ReactNode {
  const bottleCount = useCatalog(({ bottles }) => bottles.length);
  return (
    <>
      <ListSection title="Restore">
        <ListRow
          icon="archive-arrow-down-outline"
          title="Restore from a backup"
          description="Checked before anything changes"
          trailing={restore.isRunning ? <Spinner /> : undefined}
          isDisabled={isDisabled}
          onPress={restore.startTransfer}
        />
      </ListSection>
      <RestoreStatus restore={restore} unchangedText={describeUnchangedBottles(bottleCount)} />
    </>
  );
}
