import { usePrompts } from "@/contexts/prompt-context";
import { unarchiveBottles } from "@/lib/domain/archiving";
import type { Bottle } from "@/lib/schemas/bottle";

import { useCommitChange } from "./use-commit-change";

/** Returns a function that unarchives `bottle`, and asks first if that erases how it left. */
export function useUnarchiveBottle(bottle: Bottle): () => Promise<void> {
  const commitChange = useCommitChange();
  const { requestConfirmation } = usePrompts();

  return async () => {
    const hasArchiveDetails = bottle.archiveReason !== undefined || bottle.salePrice !== undefined;
    const isConfirmed =
      !hasArchiveDetails ||
      (await requestConfirmation({
        title: "Bring this bottle back?",
        message: "The record of when and how it left, with any sale price, will be removed.",
        confirmLabel: "Unarchive",
      }));
    if (isConfirmed) await commitChange(unarchiveBottles([bottle.id]));
  };
}
