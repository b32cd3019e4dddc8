import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import { useGetCatalog } from "@/contexts/catalog-context";
import { type Confirmation, usePrompts } from "@/contexts/prompt-context";
import { findBottle, finishBottle } from "@/lib/domain/bottles";
import { type DramInput, logDram, undoDram } from "@/lib/domain/drams";
import { formatFillPercent } from "@/lib/format/units";

import { useCommitChange } from "./use-commit-change";
import { useFormatters } from "./use-formatters";

const EDITED_NOTE_CONFIRMATION: Confirmation = {
  title: "Undo this dram?",
  message: "Its tasting note, which you have edited since, will be deleted too.",
  confirmLabel: "Undo and delete note",
  isDestructive: true,
};

type DramActions = {
  /** Logs a dram and offers Undo. Resolves to whether it was stored. */
  pourDram: (input: DramInput) => Promise<boolean>;
  requestUndo: (dramId: string) => Promise<void>;
  /** Offers to mark the bottle finished, if it is open and empty. */
  offerToFinish: () => Promise<void>;
};

export function useDramActions(bottleId: string): DramActions {
  const commitChange = useCommitChange();
  const getCatalog = useGetCatalog();
  const { formatVolume } = useFormatters();
  const { showToast, requestConfirmation, cancelConfirmation } = usePrompts();

  async function requestUndo(dramId: string): Promise<void> {
    // The toast is above dialogs, so Undo can be pressed during the offer to finish.
    cancelConfirmation();
    const hasEditedNote = findBottle(getCatalog(), bottleId)?.journalEntries.some(
      (entry) => entry.dramId === dramId && entry.editedAt,
    );
    if (hasEditedNote && !(await requestConfirmation(EDITED_NOTE_CONFIRMATION))) return;
    if (!(await commitChange(undoDram(bottleId, dramId)))) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    showToast({ message: "Dram undone" });
  }

  async function pourDram(input: DramInput): Promise<boolean> {
    const catalog = await commitChange(logDram(bottleId, input));
    const dram = catalog && findBottle(catalog, bottleId)?.drams.at(-1);
    if (!dram) return false;
    void impactAsync(ImpactFeedbackStyle.Light);
    showToast({
      message: `${formatVolume(dram.pouredMl)} poured · ${formatFillPercent(dram.fillAfter)} left`,
      action: { label: "Undo", onPress: () => void requestUndo(dram.id) },
    });
    return true;
  }

  async function offerToFinish(): Promise<void> {
    const bottle = findBottle(getCatalog(), bottleId);
    if (bottle?.status !== "open" || bottle.fillPercent > 0) return;
    const isConfirmed = await requestConfirmation({
      title: "That was the last dram",
      message: `Mark ${bottle.name} as finished? Its notes and history stay in your collection.`,
      confirmLabel: "Mark finished",
      cancelLabel: "Not yet",
    });
    if (isConfirmed) await commitChange(finishBottle(bottleId));
  }

  return { pourDram, requestUndo, offerToFinish };
}
