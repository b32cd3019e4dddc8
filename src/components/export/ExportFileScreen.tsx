import { router } from "expo-router";
import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { EmptyStateView } from "@/components/EmptyStateView";
import { ExportFileActions } from "@/components/ExportFileActions";
import { SpreadsheetArtwork } from "@/components/import/SpreadsheetArtwork";
import { SpreadsheetFileCard } from "@/components/import/SpreadsheetFileCard";
import { StackScreen } from "@/components/navigation/StackScreen";
import { NoticeBanner } from "@/components/NoticeBanner";
import { useCsvExport } from "@/hooks/use-csv-export";
import { formatByteCount } from "@/lib/format/bytes";
import { formatCount, joinDetails } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";

type ExportFileScreenProps = { bottles: readonly Bottle[]; onRetry: () => void };

/** Writes the file on mount, so that it is ready by the time the user reaches for Share. */
export function ExportFileScreen({ bottles, onRetry }: ExportFileScreenProps): ReactNode {
  const { result, isPending, hasFailed } = useCsvExport(bottles);
  const file = isPending ? undefined : result;

  return (
    <StackScreen
      title="Export CSV"
      footer={
        file ? (
          <ExportFileActions path={file.path} mimeType="text/csv" />
        ) : (
          <ActionButton
            label={hasFailed ? "Try again" : "Preparing"}
            isBusy={isPending}
            onPress={onRetry}
          />
        )
      }
    >
      {hasFailed ? (
        <NoticeBanner
          kind="error"
          title="Couldn't create the file"
          message="Check your phone's free space and try again."
        />
      ) : (
        <SpreadsheetFileCard
          title={file?.name ?? "Preparing your file"}
          details={joinDetails([
            formatCount(bottles.length, "bottle"),
            file && formatByteCount(file.sizeBytes),
          ])}
          isBusy={isPending}
        />
      )}
      <EmptyStateView
        illustration={<SpreadsheetArtwork bottles={bottles} />}
        title="One row for every bottle"
        message="Each with its details, purchase and latest value, finished and archived ones too. Opens in Excel, Numbers and Google Sheets."
      />
      <NoticeBanner
        kind="info"
        title="This is not a backup"
        message="It leaves out photos, documents, tasting notes, drams, earlier values and your wishlist."
        action={{ label: "Make a backup", onPress: () => router.push("/backup") }}
      />
    </StackScreen>
  );
}
