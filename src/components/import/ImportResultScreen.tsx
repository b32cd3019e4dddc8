import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { ActionButton } from "@/components/ActionButton";
import { ShelfArtwork } from "@/components/artwork/ShelfArtwork";
import { EmptyStateView } from "@/components/EmptyStateView";
import { StackScreen } from "@/components/navigation/StackScreen";
import { NoticeBanner } from "@/components/NoticeBanner";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { ImportCommit, ImportResult } from "@/hooks/use-import-commit";
import { FREE_ACTIVE_BOTTLE_LIMIT } from "@/lib/constants/limits";
import { formatCount, formatInteger } from "@/lib/format/text";

import { InvalidRowsSheet } from "./InvalidRowsSheet";

function formatSummary({ addedIds, plan }: ImportResult): string {
  if (plan.duplicateCount === 0) return `${formatCount(addedIds.length, "bottle")} added`;
  return `${formatInteger(addedIds.length)} added, ${formatInteger(plan.duplicateCount)} already here`;
}

export function ImportResultScreen({
  result,
  isSaving,
  importSkipped,
  undoImport,
}: ImportCommit & { result: ImportResult }): ReactNode {
  const { overLimit, rejectedRows } = result.plan;
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const summary = formatSummary(result);
  useAnnouncement(summary);

  return (
    <StackScreen
      title="Import spreadsheet"
      footer={
        <ActionButton
          label="View collection"
          isBusy={isSaving}
          onPress={() => router.dismissTo("/")}
        />
      }
    >
      <EmptyStateView
        illustration={<ShelfArtwork width={220} />}
        title={summary}
        message="If that isn't what you expected, undo it and adjust the columns."
      >
        <ActionButton
          variant="tonal"
          label="Undo import"
          icon="undo"
          isDisabled={isSaving}
          onPress={undoImport}
        />
      </EmptyStateView>
      {overLimit.length > 0 && (
        <NoticeBanner
          kind="info"
          title={`${formatCount(overLimit.length, "bottle")} skipped`}
          message={`The free version holds ${FREE_ACTIVE_BOTTLE_LIMIT} active bottles.`}
          action={{ label: "Add the rest with Pro", onPress: importSkipped }}
        />
      )}
      {rejectedRows.length > 0 && (
        <NoticeBanner
          kind="info"
          title={`${formatCount(rejectedRows.length, "row")} left out`}
          message="You can fix your file and import it again."
          action={{ label: "See why", onPress: () => setIsReviewOpen(true) }}
        />
      )}
      {isReviewOpen && (
        <InvalidRowsSheet rows={rejectedRows} onClose={() => setIsReviewOpen(false)} />
      )}
    </StackScreen>
  );
}
