import { useMutation } from "@tanstack/react-query";
import { Linking } from "react-native";

import { type Confirmation, type Toast, usePrompts } from "@/contexts/prompt-context";
import { useServices } from "@/contexts/services-context";
import type { PhotoSource, PickedPhoto } from "@/lib/services/photo-picker";

const CAMERA_DENIED_CONFIRMATION: Confirmation = {
  title: "Camera access is off",
  message:
    "Dunnage uses the camera only to photograph your bottles and their papers. Allow it in Settings, or choose a photo from your library.",
  confirmLabel: "Open Settings",
  cancelLabel: "Not now",
};

export const PHOTO_FAILED_TOAST: Toast = {
  message: "Couldn't get that photo. Try again.",
  isError: true,
};

/** Resolves to no photos after a cancel, a denial or a failure. It explains the last two. */
type PickPhotos = (source: PhotoSource, maxCount?: number) => Promise<PickedPhoto[]>;

export function usePhotoPicker(): PickPhotos {
  const { photoPicker } = useServices();
  const { requestConfirmation, showToast } = usePrompts();

  const { mutateAsync } = useMutation({
    mutationFn: async ({ source, maxCount }: { source: PhotoSource; maxCount: number }) => {
      const result = await photoPicker.pickPhotos(source, maxCount);
      if (result.status === "denied" && (await requestConfirmation(CAMERA_DENIED_CONFIRMATION))) {
        await Linking.openSettings();
      }
      return result.status === "picked" ? result.photos : [];
    },
    onError: () => showToast(PHOTO_FAILED_TOAST),
  });

  return (source, maxCount = 1) => mutateAsync({ source, maxCount }).catch(() => []);
}
