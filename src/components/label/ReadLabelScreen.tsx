import { type ReactNode, useState } from "react";

import { ActionButton } from "@/components/ActionButton";
import { PhotoSourceSheet } from "@/components/bottle-form/PhotoSourceSheet";
import { EmptyStateView } from "@/components/EmptyStateView";
import { IconCircle } from "@/components/IconCircle";
import { StackScreen } from "@/components/navigation/StackScreen";
import { useAnnouncement } from "@/hooks/use-announcement";
import {
  type LabelSide,
  UNREADABLE_LABEL_MESSAGE,
  useLabelProposals,
} from "@/hooks/use-label-proposals";
import type { LabelValues, Proposal } from "@/lib/label/proposals";
import type { PhotoSource, PickedPhoto } from "@/lib/services/photo-picker";

import { LabelProgress } from "./LabelProgress";
import { ProposalReview } from "./ProposalReview";

const NO_TEXT_TIP =
  "Move closer until the label fills the frame, and turn the bottle away from glare.";
const FAILURE_TIP =
  "Something went wrong while reading the photo. Take another, or enter the details yourself.";

export type ReadLabelScreenProps = {
  firstPhoto: PickedPhoto;
  enteredValues: LabelValues;
  pickPhoto: (source: PhotoSource) => Promise<PickedPhoto | undefined>;
  onEdit: () => void;
  onAccept: (values: LabelValues, frontPhoto: PickedPhoto) => void;
  onClose: () => void;
};

export function ReadLabelScreen({
  firstPhoto,
  enteredValues,
  pickPhoto,
  onEdit,
  onAccept,
  onClose,
}: ReadLabelScreenProps): ReactNode {
  const { proposals, frontPhoto, pendingPhoto, hasReadFailed, readLabel, replaceProposal } =
    useLabelProposals(firstPhoto, enteredValues);
  const [menuSide, setMenuSide] = useState<LabelSide>();
  const isUnreadable = !pendingPhoto && proposals.length === 0;
  useAnnouncement(isUnreadable ? UNREADABLE_LABEL_MESSAGE : undefined);

  function editProposal(proposal: Proposal): void {
    replaceProposal(proposal);
    onEdit();
  }

  async function scanSide(side: LabelSide, source: PhotoSource): Promise<void> {
    const photo = await pickPhoto(source);
    if (photo) readLabel({ side, photo });
  }

  return (
    <>
      {pendingPhoto && (
        <StackScreen title="Read label" onLeave={onClose}>
          <LabelProgress photo={pendingPhoto} />
        </StackScreen>
      )}
      {isUnreadable && (
        <StackScreen title="Read label" onLeave={onClose}>
          <EmptyStateView
            illustration={<IconCircle icon="line-scan" size={96} />}
            title={UNREADABLE_LABEL_MESSAGE}
            message={hasReadFailed ? FAILURE_TIP : NO_TEXT_TIP}
          >
            <ActionButton
              label="Retake"
              icon="camera-outline"
              onPress={() => setMenuSide("front")}
            />
            <ActionButton label="Enter by hand" variant="text" onPress={onClose} />
          </EmptyStateView>
        </StackScreen>
      )}
      {!pendingPhoto && !isUnreadable && (
        <ProposalReview
          proposals={proposals}
          frontPhoto={frontPhoto}
          onChange={editProposal}
          onScan={setMenuSide}
          onAccept={(values) => onAccept(values, frontPhoto)}
          onClose={onClose}
        />
      )}
      {menuSide && (
        <PhotoSourceSheet
          title={menuSide === "front" ? "Front label" : "Back label"}
          onSelect={(source) => scanSide(menuSide, source)}
          onClose={() => setMenuSide(undefined)}
        />
      )}
    </>
  );
}
