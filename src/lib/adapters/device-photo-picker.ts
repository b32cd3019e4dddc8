import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";

import type { PhotoPicker, PhotoPickResult, PickedPhoto } from "@/lib/services/photo-picker";

import { getDirectory, moveToTemporaryStorage } from "./device-files";
import { encodePhoto } from "./photo-encoding";

const ANDROID_PICKER_DIRECTORY = "cache/ImagePicker";

/** The copy still holds the GPS tags. For an unknown MIME type, Android returns the original. */
function deletePickerCopy(uri: string): void {
  if (uri.startsWith("file:")) new File(uri).delete();
}

async function encodeAssets({ assets }: ImagePicker.ImagePickerResult): Promise<PhotoPickResult> {
  const photos: PickedPhoto[] = [];
  try {
    // One at a time, because each image is decoded at full size.
    for (const { uri } of assets ?? []) photos.push(await encodePhoto(uri, moveToTemporaryStorage));
  } finally {
    for (const { uri } of assets ?? []) deletePickerCopy(uri);
  }
  const [firstPhoto, ...otherPhotos] = photos;
  if (!firstPhoto) return { status: "cancelled" };
  return { status: "picked", photos: [firstPhoto, ...otherPhotos] };
}

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      if (source === "library") {
        // The system picker needs no permission.
        const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
        return encodeAssets(await ImagePicker.launchImageLibraryAsync(options));
      }
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      return granted ? encodeAssets(await ImagePicker.launchCameraAsync()) : { status: "denied" };
    },

    async getPendingPhoto() {
      const pendingResult = await ImagePicker.getPendingResultAsync();
      if (!pendingResult || !("assets" in pendingResult)) return null;
      const result = await encodeAssets(pendingResult);
      // After a restart the picker no longer deletes the camera's own file.
      getDirectory(ANDROID_PICKER_DIRECTORY).delete();
      return result.status === "picked" ? result.photos[0] : null;
    },
  };
}
