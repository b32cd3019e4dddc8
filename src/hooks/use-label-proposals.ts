import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { usePrompts } from "@/contexts/prompt-context";
import { useServices } from "@/contexts/services-context";
import { waitWithTimeout } from "@/lib/domain/timeout";
import { formatCount } from "@/lib/format/text";
import {
  addMissingProposals,
  createProposals,
  type LabelValues,
  type Proposal,
} from "@/lib/label/proposals";
import type { PickedPhoto } from "@/lib/services/photo-picker";

import { useBottleFormDefaults } from "./use-bottle-form-defaults";

const READ_TIMEOUT_MS = 30_000;

export const UNREADABLE_LABEL_MESSAGE = "Couldn't read this label";

/** A photo of the front replaces the proposals. A photo of the back adds to them. */
export type LabelSide = "front" | "back";

type LabelScan = { side: LabelSide; photo: PickedPhoto };

type LabelProposals = {
  proposals: readonly Proposal[];
  /** The last readable photo of the front. */
  frontPhoto: PickedPhoto;
  /** The photo that is being read. */
  pendingPhoto?: PickedPhoto;
  hasReadFailed: boolean;
  readLabel: (scan: LabelScan) => void;
  replaceProposal: (proposal: Proposal) => void;
};

/** Reads `firstPhoto` on mount. An unreadable later photo leaves the proposals as they are. */
export function useLabelProposals(
  firstPhoto: PickedPhoto,
  enteredValues: LabelValues,
): LabelProposals {
  const { labelReader, fileStore } = useServices();
  const { showToast } = usePrompts();
  const defaults = useBottleFormDefaults();
  const [proposals, setProposals] = useState<readonly Proposal[]>([]);
  const [frontPhoto, setFrontPhoto] = useState(firstPhoto);

  function reportUnreadablePhoto(): void {
    // Without proposals, the whole screen shows the message.
    if (proposals.length > 0) showToast({ message: UNREADABLE_LABEL_MESSAGE, isError: true });
  }

  function addProposals(additions: readonly Proposal[]): void {
    const allProposals = addMissingProposals(proposals, additions);
    const addedCount = allProposals.length - proposals.length;
    setProposals(allProposals);
    showToast({
      message:
        addedCount > 0
          ? `Found ${formatCount(addedCount, "more detail")}`
          : "Nothing new on that label",
    });
  }

  const { mutate, variables, status } = useMutation({
    mutationFn: async ({ photo }: LabelScan) => {
      const lines = await waitWithTimeout(
        labelReader.read(fileStore.resolveUri(photo.path)),
        READ_TIMEOUT_MS,
      );
      return createProposals({ photo, lines, enteredValues, defaults });
    },
    onSuccess: (newProposals, { side, photo }) => {
      if (newProposals.length === 0) {
        reportUnreadablePhoto();
      } else if (side === "back") {
        addProposals(newProposals);
      } else {
        setProposals(newProposals);
        setFrontPhoto(photo);
      }
    },
    onError: reportUnreadablePhoto,
  });

  useEffect(() => mutate({ side: "front", photo: firstPhoto }), [mutate, firstPhoto]);

  const isReading = status === "idle" || status === "pending";
  return {
    proposals,
    frontPhoto,
    pendingPhoto: isReading ? (variables?.photo ?? firstPhoto) : undefined,
    hasReadFailed: status === "error",
    readLabel: mutate,
    replaceProposal: (edited) =>
      setProposals((current) =>
        current.map((proposal) => (proposal.field === edited.field ? edited : proposal)),
      ),
  };
}
