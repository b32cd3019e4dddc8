import { type Confirmation, usePrompts } from "@/contexts/prompt-context";
import { unarchiveBottles } from "@/lib/domain/archiving";
import type { Bottle } from "@/lib/schemas/bottle";

import { useCommitChange } from "./use-commit-change";

const UNARCHIVE_CONFIRMATION: Confirmation = {
  title: "Back into your collection?",
  message: "Unarchiving removes the record of when and how a bottle left, with any sale price.",
  confirmLabel: "Unarchive",
};

/** Returns a function that unarchives bottles, after asking if that erases how they left. */
export function useUnarchiveBottles(): (bottles: readonly Bottle[]) => Promise<boolean> {
  const commitChange = useCommitChange();
  const { requestConfirmation } = usePrompts();

  return async (bottles) => {
    const hasArchiveDetails = bottles.some(
      ({ archiveReason, salePrice }) => archiveReason !== undefined || salePrice !== undefined,
    );
    if (hasArchiveDetails && !(await requestConfirmation(UNARCHIVE_CONFIRMATION))) return false;
    return (await commitChange(unarchiveBottles(bottles.map(({ id }) => id)))) !== null;
  };
}
