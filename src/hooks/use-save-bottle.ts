import { useServices } from "@/contexts/services-context";
import {
  addBottles,
  type BottleInput,
  editBottle,
  type NewBottleInput,
} from "@/lib/domain/bottles";
import { combineChanges } from "@/lib/domain/catalog-change";
import { UserFacingError } from "@/lib/domain/errors";
import { replacePrimaryPhoto } from "@/lib/domain/photos";
import { deleteWishItem } from "@/lib/domain/wishlist";
import type { BottleFormOutput } from "@/lib/fields/bottle-form";
import { storePhoto } from "@/lib/media/photo-storage";
import type { Photo } from "@/lib/schemas/bottle-records";
import type { Catalog } from "@/lib/schemas/catalog";
import type { PhotoFiles } from "@/lib/services/photo-picker";

import { useCatalog } from "./use-catalog";
import { useCommitChange } from "./use-commit-change";

type SaveBottleActions = {
  /** Adds `quantity` bottles, and removes the wishlist item they came from in the same commit. */
  saveNewBottles: (output: BottleFormOutput, wishItemId?: string) => Promise<Catalog | null>;
  /** Leaves the bottle's photos as they are unless `photoChange` is given. */
  saveEditedBottle: (
    bottleId: string,
    changes: Partial<BottleInput>,
    photoChange?: { photo?: PhotoFiles },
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

  return {
    async saveNewBottles({ input, quantity, photo }, wishItemId) {
      const inputs: NewBottleInput[] = [];
      while (inputs.length < quantity) {
        inputs.push({ ...input, photos: await storePrimaryPhoto(photo) });
      }
      const change = addBottles(inputs);
      return commitChange(wishItemId ? combineChanges(change, deleteWishItem(wishItemId)) : change);
    },

    async saveEditedBottle(bottleId, changes, photoChange) {
      const change = editBottle(bottleId, changes);
      if (!photoChange) return commitChange(change);

      const [photo] = await storePrimaryPhoto(photoChange.photo);
      return commitChange(combineChanges(change, replacePrimaryPhoto(bottleId, photo)));
    },
  };
}
