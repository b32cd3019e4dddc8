import { FREE_PHOTO_LIMIT, MAX_PHOTOS_PER_BOTTLE } from "@/lib/constants/limits";
import type { Photo } from "@/lib/schemas/bottle-records";

import { getPrimaryPhoto, updateBottles } from "./bottles";
import type { CatalogChange } from "./catalog-change";
import { ProRequiredError, UserFacingError } from "./errors";

export const PHOTO_LIMIT_MESSAGE = `A bottle holds up to ${MAX_PHOTOS_PER_BOTTLE} photos.`;

/** Sets `isPrimary` on exactly one photo: by default, the one that is shown as primary now. */
function markPrimary(photos: Photo[], primaryId = getPrimaryPhoto({ photos })?.id): Photo[] {
  return photos.map((photo) => ({ ...photo, isPrimary: photo.id === primaryId }));
}

function updatePhotos(bottleId: string, update: (photos: Photo[]) => Photo[]): CatalogChange {
  return updateBottles([bottleId], (bottle) => ({
    ...bottle,
    photos: markPrimary(update(markPrimary(bottle.photos))),
  }));
}

/** Appends `addedPhotos`. A bottle's first photo becomes its primary. */
export function addPhotos(bottleId: string, addedPhotos: readonly Photo[]): CatalogChange {
  return (catalog, context) => {
    const change = updatePhotos(bottleId, (photos) => {
      const photoCount = photos.length + addedPhotos.length;
      if (photoCount > MAX_PHOTOS_PER_BOTTLE) {
        throw new UserFacingError(
          `photoCount must be at most ${MAX_PHOTOS_PER_BOTTLE}, received ${photoCount}`,
          PHOTO_LIMIT_MESSAGE,
        );
      }
      if (photoCount > FREE_PHOTO_LIMIT && !catalog.settings.proUnlocked) {
        throw new ProRequiredError("photos");
      }
      return [...photos, ...addedPhotos];
    });
    return change(catalog, context);
  };
}

export function setPrimaryPhoto(bottleId: string, photoId: string): CatalogChange {
  return updatePhotos(bottleId, (photos) => markPrimary(photos, photoId));
}

/** Puts `replacement` at the index of the primary photo. Without one, the primary is removed. */
export function replacePrimaryPhoto(bottleId: string, replacement?: Photo): CatalogChange {
  const addedPhotos = replacement ? [{ ...replacement, isPrimary: true }] : [];
  return updatePhotos(bottleId, (photos) =>
    photos.length > 0
      ? photos.flatMap((photo) => (photo.isPrimary ? addedPhotos : photo))
      : addedPhotos,
  );
}

export function movePhoto(bottleId: string, photoId: string, targetIndex: number): CatalogChange {
  return updatePhotos(bottleId, (photos) => {
    const movedPhotos = photos.filter((photo) => photo.id === photoId);
    return photos.filter((photo) => photo.id !== photoId).toSpliced(targetIndex, 0, ...movedPhotos);
  });
}

/** If the photo was the primary, the first remaining one takes over. */
export function deletePhoto(bottleId: string, photoId: string): CatalogChange {
  return updatePhotos(bottleId, (photos) => photos.filter((photo) => photo.id !== photoId));
}
