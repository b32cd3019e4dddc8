import type { ReactNode } from "react";

import { NoticeBanner } from "@/components/NoticeBanner";
import { usePrompts } from "@/contexts/prompt-context";
import type { LoadedImportDraft } from "@/hooks/use-import-draft";
import { FREE_ACTIVE_BOTTLE_LIMIT, MAX_BOTTLE_COUNT } from "@/lib/constants/limits";
import { formatCount } from "@/lib/format/text";
import { isNameField } from "@/lib/spreadsheet/mapping/import-fields";

/** Explains, before the import, why some or all of the rows would not be added. */
export function ImportNotices({ draft }: { draft: LoadedImportDraft }): ReactNode {
  const { requestPro } = usePrompts();
  const { table, fields } = draft.mapping;
  const { exceedsCapacity, overLimit, duplicateCount } = draft.plan;

  if (table.rows.length === 0) {
    return (
      <NoticeBanner
        kind="error"
        title="No rows under the headings"
        message="Tap Change to pick other headings or another file."
      />
    );
  }
  if (!fields.some(isNameField)) {
    return (
      <NoticeBanner
        kind="error"
        title="Which column has the names?"
        message="Match at least one column to Name."
      />
    );
  }
  if (exceedsCapacity) {
    return (
      <NoticeBanner
        kind="error"
        title={`Dunnage holds up to ${formatCount(MAX_BOTTLE_COUNT, "bottle")}`}
        message="This file would take you past that. Remove some rows, or check any column matched to Quantity."
      />
    );
  }
  return (
    <>
      {duplicateCount > 0 && (
        <NoticeBanner
          kind="info"
          title={`${formatCount(duplicateCount, "bottle is", "bottles are")} already here`}
          message="Nothing is added twice, and nothing you have is changed."
        />
      )}
      {overLimit.length > 0 && (
        <NoticeBanner
          kind="info"
          title={`${formatCount(overLimit.length, "bottle")} will be skipped`}
          message={`The free version holds ${FREE_ACTIVE_BOTTLE_LIMIT} active bottles, so the first rows fill the space that's left.`}
          action={{ label: "Import them all with Pro", onPress: () => requestPro("bottleLimit") }}
        />
      )}
    </>
  );
}
