import { useMutation } from "@tanstack/react-query";

import { useGetCatalog } from "@/contexts/catalog-context";
import { usePrompts } from "@/contexts/prompt-context";
import { useServices } from "@/contexts/services-context";
import { FREE_PHOTO_LIMIT, MAX_PHOTOS_PER_BOTTLE } from "@/lib/constants/limits";
import { addPhotos } from "@/lib/domain/photos";
import { storePhoto } from "@/lib/media/photo-storage";
import type { Bottle } from "@/lib/schemas/bottle";
import type { PhotoSource } from "@/lib/services/photo-picker";

import { SAVE_FAILED_MESSAGE, useCommitChange } from "./use-commit-change";
import { usePhotoPicker } from "./use-photo-picker";

type AddPhotosActions = { addPhotosFrom: (source: PhotoSource) => void; isAdding: boolean };

export function useAddPhotos(bottle: Bottle): AddPhotosActions {
  const services = useServices();
  const getCatalog = useGetCatalog();
  const commitChange = useCommitChange();
  const pickPhotos = usePhotoPicker();
  const { showToast } = usePrompts();

  const { mutate, isPending } = useMutation({
    mutationFn: async (source: PhotoSource) => {
      const { settings } = getCatalog();
      const photoLimit = settings.proUnlocked ? MAX_PHOTOS_PER_BOTTLE : FREE_PHOTO_LIMIT;
      const pickedPhotos = await pickPhotos(source, Math.max(1, photoLimit - bottle.photos.length));
      if (pickedPhotos.length === 0) return;
      // A restore can change the media directory while the photos are being encoded.
      const { mediaDirectory } = getCatalog();
      const photos = await Promise.all(
        pickedPhotos.map((pickedPhoto) => storePhoto(services, mediaDirectory, pickedPhoto)),
      );
      await commitChange(addPhotos(bottle.id, photos));
    },
    onError: () => showToast({ message: SAVE_FAILED_MESSAGE, isError: true }),
  });

  return { addPhotosFrom: mutate, isAdding: isPending };
}
