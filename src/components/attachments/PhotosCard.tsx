import { type ReactNode, useState } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { MenuSheet } from "@/components/overlay/MenuSheet";
import { usePrompts } from "@/contexts/prompt-context";
import { useAddPhotos } from "@/hooks/use-add-photos";
import { useProGate } from "@/hooks/use-pro-gate";
import { FREE_PHOTO_LIMIT, MAX_PHOTOS_PER_BOTTLE } from "@/lib/constants/limits";
import { PHOTO_LIMIT_MESSAGE } from "@/lib/domain/photos";
import type { Bottle } from "@/lib/schemas/bottle";

import { createPhotoSourceItems } from "./photo-source-items";
import { PhotoGrid } from "./PhotoGrid";

export function PhotosCard({ bottle }: { bottle: Bottle }): ReactNode {
  const { addPhotosFrom, isAdding } = useAddPhotos(bottle);
  const requirePro = useProGate();
  const { showToast } = usePrompts();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const photoCount = bottle.photos.length;

  async function openMenu(): Promise<void> {
    if (photoCount >= MAX_PHOTOS_PER_BOTTLE) showToast({ message: PHOTO_LIMIT_MESSAGE });
    else setIsMenuOpen(photoCount < FREE_PHOTO_LIMIT || (await requirePro("photos")));
  }

  const action = { label: "Add photos", onPress: openMenu, isBusy: isAdding };
  return (
    <Card title="Photos" action={action}>
      {photoCount > 0 ? (
        <PhotoGrid bottle={bottle} />
      ) : (
        <AppText variant="secondary">
          No photos yet. Record the label, the seal and the box.
        </AppText>
      )}
      {isMenuOpen && (
        <MenuSheet
          title="Add photos"
          items={createPhotoSourceItems(addPhotosFrom)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
}
