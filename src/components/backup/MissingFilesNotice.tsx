import type { ReactNode } from "react";

import { NoticeBanner } from "@/components/NoticeBanner";
import type { MediaEntry } from "@/lib/backup/backup-entries";
import { formatCount } from "@/lib/format/text";

const MAX_NAMED_BOTTLES = 5;

/** Formats as "2 photos and 1 document". A photo and its thumbnail count once. */
function formatRecordCounts(entries: MediaEntry[]): string {
  const parts = ["photo", "document"].flatMap((kind) => {
    const entriesOfKind = entries.filter((entry) => entry.kind === kind);
    const recordCount = new Set(entriesOfKind.map(({ recordNumber }) => recordNumber)).size;
    return recordCount > 0 ? [formatCount(recordCount, kind)] : [];
  });
  return parts.join(" and ");
}

function formatBottleNames(entries: MediaEntry[]): string {
  const bottles = [...new Set(entries.map(({ bottle }) => bottle))];
  const names = bottles.slice(0, MAX_NAMED_BOTTLES).map(({ name }) => name);
  const otherCount = bottles.length - names.length;
  const suffix = otherCount > 0 ? ` and ${formatCount(otherCount, "other bottle")}` : "";
  return names.join(", ") + suffix;
}

export function MissingFilesNotice({
  missingEntries,
}: {
  missingEntries: MediaEntry[];
}): ReactNode {
  if (missingEntries.length === 0) return null;
  return (
    <NoticeBanner
      kind="error"
      title={`Couldn't find ${formatRecordCounts(missingEntries)} on this phone`}
      message={`Check ${formatBottleNames(missingEntries)}. Everything else is in the backup.`}
    />
  );
}
