import { useServices } from "@/contexts/services-context";
import {
  addBottles,
  type BottleInput,
  editBottle,
  getPrimaryPhoto,
  type NewBottleInput,
} from "@/lib/domain/bottles";
import { combineChanges } from "@/lib/domain/catalog-change";
import { UserFacingError } from "@/lib/domain/errors";
import { deleteWishItem } from "@/lib/domain/wishlist";
import type { BottleFormOutput } from "@/lib/fields/bottle-form";
import { getMediaPath } from "@/lib/media/media-paths";
import { storePhoto } from "@/lib/media/photo-storage";
import type { Bottle } from "@/lib/schemas/bottle";
import type { Photo } from "@/lib/schemas/bottle-records";
import type { Catalog } from "@/lib/schemas/catalog";
import type { PhotoFiles } from "@/lib/services/photo-picker";

import { useCatalog } from "./use-catalog";
import { useCommitChange } from "./use-commit-change";

type SaveBottleActions = {
  /** Adds `quantity` bottles, and removes the wishlist item they came from in the same commit. */
  saveNewBottles: (output: BottleFormOutput, wishItemId?: string) => Promise<Catalog | null>;
  saveEditedBottle: (
    bottle: Bottle,
    changes: Partial<BottleInput>,
    photo?: PhotoFiles,
  ) => Promise<Catalog | null>;
};

export function useSaveBottle(): SaveBottleActions {
  const services = useServices();
  const commitChange = useCommitChange();
  const mediaDirectory = useCatalog((catalog) => catalog.mediaDirectory);

  /** Resolves to one record, or to none if the form has no photo. */
  async function storePrimaryPhoto(source: PhotoFiles | undefined): Promise<Photo[]> {
    if (!source) return [];
    if ((await services.fileStore.getFileSize(source.path)) === null) {
      throw new UserFacingError(
        "source.path does not exist",
        "That photo is no longer available. Add it again, or remove it.",
      );
    }
    return [{ ...(await storePhoto(services, mediaDirectory, source)), isPrimary: true }];
  }

  async function getEditedPhotos(bottle: Bottle, source: PhotoFiles | undefined): Promise<Photo[]> {
    const oldPhoto = getPrimaryPhoto(bottle);
    if (!oldPhoto) return storePrimaryPhoto(source);
    if (source?.path === getMediaPath(mediaDirectory, oldPhoto.fileUri)) return bottle.photos;
    const replacement = await storePrimaryPhoto(source);
    return bottle.photos.flatMap((photo) => (photo === oldPhoto ? replacement : photo));
  }

  return {
    async saveNewBottles({ input, quantity, photo }, wishItemId) {
      const inputs: NewBottleInput[] = [];
      while (inputs.length < quantity) {
        inputs.push({ ...input, photos: await storePrimaryPhoto(photo) });
      }
      const change = addBottles(inputs);
      return commitChange(wishItemId ? combineChanges(change, deleteWishItem(wishItemId)) : change);
    },

    async saveEditedBottle(bottle, changes, photo) {
      const photos = await getEditedPhotos(bottle, photo);
      return commitChange(editBottle(bottle.id, { ...changes, photos }));
    },
  };
}
