import { type ReactNode, useState } from "react";

import { DarkThemeScope } from "@/components/DarkThemeScope";
import { IconActionButton } from "@/components/IconActionButton";
import { navigateBack } from "@/components/navigation/navigate-back";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { ScreenContainer } from "@/components/navigation/ScreenContainer";
import { ScreenFooter } from "@/components/navigation/ScreenFooter";
import { TitleBar } from "@/components/navigation/TitleBar";
import { type Confirmation, usePrompts } from "@/contexts/prompt-context";
import { useCommitChange } from "@/hooks/use-commit-change";
import { deletePhoto } from "@/lib/domain/photos";
import type { Bottle } from "@/lib/schemas/bottle";

import { PhotoOrderControls } from "./PhotoOrderControls";
import { PhotoStrip } from "./PhotoStrip";
import { ZoomableImages } from "./ZoomableImages";

const DELETE_CONFIRMATION: Confirmation = {
  title: "Delete this photo?",
  message: "It will be removed from Dunnage. This can't be undone.",
  confirmLabel: "Delete",
  isDestructive: true,
};

type PhotoViewerScreenProps = { bottle: Bottle; initialPhotoId: string };

export function PhotoViewerScreen({ bottle, initialPhotoId }: PhotoViewerScreenProps): ReactNode {
  const { photos } = bottle;
  const commitChange = useCommitChange();
  const { requestConfirmation } = usePrompts();
  const [selectedIndex, setIndex] = useState(photos.findIndex(({ id }) => id === initialPhotoId));
  if (selectedIndex < 0) return <NotFoundScreen />;

  // Deleting the last photo of the list leaves selectedIndex past its end.
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];
  const title = photos.length > 1 ? `Photo ${index + 1} of ${photos.length}` : "Photo";

  async function requestDeletion(): Promise<void> {
    if (!photo || !(await requestConfirmation(DELETE_CONFIRMATION))) return;
    const isDeleted = await commitChange(deletePhoto(bottle.id, photo.id));
    if (isDeleted && photos.length === 1) navigateBack();
  }

  return (
    <DarkThemeScope>
      <ScreenContainer>
        <TitleBar
          title={title}
          leaveControl="close"
          actions={
            <IconActionButton
              icon="trash-can-outline"
              label="Delete photo"
              onPress={requestDeletion}
            />
          }
        />
        {photo && (
          <ZoomableImages
            images={photos}
            label={`${bottle.name}, ${title}`}
            index={index}
            onIndexChange={setIndex}
          />
        )}
        {photo && photos.length > 1 && (
          <ScreenFooter>
            <PhotoStrip photos={photos} selectedIndex={index} onSelect={setIndex} />
            <PhotoOrderControls bottle={bottle} photo={photo} onMoved={setIndex} />
          </ScreenFooter>
        )}
      </ScreenContainer>
    </DarkThemeScope>
  );
}
