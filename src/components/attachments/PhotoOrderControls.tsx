import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ToolbarButton } from "@/components/ToolbarButton";
import { useCommitChange } from "@/hooks/use-commit-change";
import { getPrimaryPhoto } from "@/lib/domain/bottles";
import { movePhoto, setPrimaryPhoto } from "@/lib/domain/photos";
import type { Bottle } from "@/lib/schemas/bottle";
import type { Photo } from "@/lib/schemas/bottle-records";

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
});
