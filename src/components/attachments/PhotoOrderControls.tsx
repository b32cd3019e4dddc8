import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useCommitChange } from "@/hooks/use-commit-change";
import { getPrimaryPhoto } from "@/lib/domain/bottles";
import { movePhoto, setPrimaryPhoto } from "@/lib/domain/photos";
import type { Bottle } from "@/lib/schemas/bottle";
import type { Photo } from "@/lib/schemas/bottle-records";
import { radii, spacing } from "@/styles/tokens";

/** Like the tab bar's labels, these are capped to keep three columns. */
const MAX_LABEL_SCALE = 1.6;

type ToolbarButtonProps = {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
};

function ToolbarButton({ icon, label, isDisabled, onPress }: ToolbarButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color="primary" />
      <AppText variant="secondaryMedium" isCentered maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

type PhotoOrderControlsProps = { bottle: Bottle; photo: Photo; onMoved: (index: number) => void };

export function PhotoOrderControls({ bottle, photo, onMoved }: PhotoOrderControlsProps): ReactNode {
  const commitChange = useCommitChange();
  const index = bottle.photos.indexOf(photo);
  const isPrimary = photo === getPrimaryPhoto(bottle);

  async function moveToIndex(targetIndex: number): Promise<void> {
    if (await commitChange(movePhoto(bottle.id, photo.id, targetIndex))) onMoved(targetIndex);
  }

  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon="arrow-left"
        label="Move earlier"
        isDisabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <ToolbarButton
        icon={isPrimary ? "star" : "star-outline"}
        label={isPrimary ? "Cover photo" : "Make cover"}
        isDisabled={isPrimary}
        onPress={() => commitChange(setPrimaryPhoto(bottle.id, photo.id))}
      />
      <ToolbarButton
        icon="arrow-right"
        label="Move later"
        isDisabled={index === bottle.photos.length - 1}
        onPress={() => moveToIndex(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row" },
  button: { flex: 1, alignItems: "center", gap: 2, padding: spacing.xs, borderRadius: radii.chip },
  disabled: { opacity: 0.45 },
});
