import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { StackScreen } from "@/components/navigation/StackScreen";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useBottleFormDefaults } from "@/hooks/use-bottle-form-defaults";
import { useFieldOptions } from "@/hooks/use-field-options";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { LabelSide } from "@/hooks/use-label-proposals";
import { getBlankFormValues } from "@/lib/fields/bottle-form-values";
import { formatCount } from "@/lib/format/text";
import {
  getAcceptedValues,
  type LabelValues,
  type Proposal,
  validateLabelValues,
} from "@/lib/label/proposals";
import type { Frame } from "@/lib/services/label-reader";
import type { PickedPhoto } from "@/lib/services/photo-picker";
import { spacing } from "@/styles/tokens";

import { LabelPhoto } from "./LabelPhoto";
import { ProposalRow } from "./ProposalRow";

const HEADING = "Check what we read";

type ProposalReviewProps = {
  proposals: readonly Proposal[];
  frontPhoto: PickedPhoto;
  onChange: (proposal: Proposal) => void;
  onScan: (side: LabelSide) => void;
  onAccept: (values: LabelValues) => void;
  onClose: () => void;
};

function getUsedFrames(proposals: readonly Proposal[], photo: PickedPhoto): Frame[] {
  return [
    ...new Set(proposals.flatMap((proposal) => (proposal.photo === photo ? proposal.frames : []))),
  ];
}

export function ProposalReview({
  proposals,
  frontPhoto,
  onChange,
  onScan,
  onAccept,
  onClose,
}: ProposalReviewProps): ReactNode {
  const isLargeText = useIsLargeText();
  const defaults = useBottleFormDefaults();
  const fieldOptions = useFieldOptions();
  const [errorMessages, setErrorMessages] = useState<LabelValues>({});
  const [firstError, setFirstError] = useState<{ field: string }>();
  const acceptedValues = getAcceptedValues(proposals);
  const acceptedCount = Object.keys(acceptedValues).length;
  const photos = [...new Set([frontPhoto, ...proposals.map(({ photo }) => photo)])];
  useAnnouncement(HEADING);

  function submitValues(): void {
    const messages = validateLabelValues(
      acceptedValues,
      getBlankFormValues(defaults),
      fieldOptions,
    );
    const invalidProposal = proposals.find(({ field }) => field in messages);
    setErrorMessages(messages);
    if (invalidProposal) setFirstError({ field: invalidProposal.field });
    else onAccept(acceptedValues);
  }

  function changeProposal(proposal: Proposal): void {
    setErrorMessages({ ...errorMessages, [proposal.field]: undefined });
    onChange(proposal);
  }

  const retakeButton = (
    <ActionButton
      variant="text"
      label="Retake"
      onPress={() => onScan("front")}
      style={styles.retake}
    />
  );
  const submitLabel =
    acceptedCount > 0 ? `Use ${formatCount(acceptedCount, "detail")}` : "Back to the form";

  return (
    <StackScreen
      title="Read label"
      onLeave={onClose}
      actions={!isLargeText && retakeButton}
      footer={<ActionButton label={submitLabel} onPress={submitValues} />}
    >
      <View style={styles.photos}>
        {photos.map((photo) => (
          <View key={photo.path} style={styles.photo}>
            <LabelPhoto
              photo={photo}
              frames={getUsedFrames(proposals, photo)}
              photoCount={photos.length}
            />
          </View>
        ))}
      </View>
      {isLargeText && retakeButton}
      <View style={styles.heading}>
        <AppText variant="heading" role="heading">
          {HEADING}
        </AppText>
        <AppText variant="secondary">Edit anything, or untick it to leave it out.</AppText>
      </View>
      <View style={styles.proposals}>
        {proposals.map((proposal) => (
          <ProposalRow
            key={proposal.field}
            proposal={proposal}
            errorMessage={errorMessages[proposal.field]}
            scrollRequest={firstError?.field === proposal.field ? firstError : undefined}
            onChange={changeProposal}
          />
        ))}
        {photos.length === 1 && (
          <ActionButton
            variant="tonal"
            icon="camera-plus-outline"
            label="Add the back label"
            onPress={() => onScan("back")}
          />
        )}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  retake: { paddingHorizontal: spacing.md },
  photos: { flexDirection: "row", gap: spacing.sm },
  photo: { flex: 1 },
  heading: { marginVertical: spacing.xs },
  proposals: { gap: spacing.lg },
});
