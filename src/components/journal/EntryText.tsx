import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { TASTING_FIELDS } from "@/lib/constants/flavor-words";
import { capitalizeText } from "@/lib/format/text";
import type { JournalEntry } from "@/lib/schemas/bottle-records";

type EntryTextProps = {
  entry: JournalEntry;
  /** Truncates each field after this many lines. */
  maxLineCount?: number;
};

/** The written fields of a note, one paragraph each. */
export function EntryText({ entry, maxLineCount }: EntryTextProps): ReactNode {
  return (
    <>
      {TASTING_FIELDS.filter((field) => entry[field]).map((field) => (
        <AppText key={field} variant="secondary" color="onSurface" numberOfLines={maxLineCount}>
          <AppText variant="secondaryStrong">{capitalizeText(field)}</AppText> {entry[field]}
        </AppText>
      ))}
      {entry.text !== undefined && (
        <AppText variant="secondary" color="onSurface" numberOfLines={maxLineCount}>
          {entry.text}
        </AppText>
      )}
    </>
  );
}
