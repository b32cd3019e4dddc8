import { usePrompts } from "@/contexts/prompt-context";
import { deleteBottles } from "@/lib/domain/bottles";

import { useCommitChange } from "./use-commit-change";

type DeletionRequest = { bottleIds: readonly string[]; title: string; confirmLabel: string };

/** Returns a function that confirms a deletion, and resolves to whether it was stored. */
export function useDeleteBottles(): (request: DeletionRequest) => Promise<boolean> {
  const commitChange = useCommitChange();
  const { requestConfirmation } = usePrompts();

  return async ({ bottleIds, ...wording }) => {
    const isConfirmed = await requestConfirmation({
      ...wording,
      message: "Photos, documents, notes, drams and values go too, for good. Archiving keeps them.",
      isDestructive: true,
    });
    return isConfirmed && (await commitChange(deleteBottles(bottleIds))) !== null;
  };
}
