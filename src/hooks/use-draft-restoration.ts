import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { usePrompts } from "@/contexts/prompt-context";
import { useServices } from "@/contexts/services-context";
import type { BottleFormValues } from "@/lib/fields/bottle-form";
import { deleteDraft, type PhotoPurpose, readDraft } from "@/lib/fields/bottle-form-draft";
import type { PickedPhoto } from "@/lib/services/photo-picker";

import { useAppStateChange } from "./use-app-state-change";
import type { EditorForm } from "./use-editor-form";
import { PHOTO_FAILED_TOAST } from "./use-photo-picker";

/** Restores the stored draft and the photo taken for it, if the route has `draft=restore`. */
export function useDraftRestoration(
  form: EditorForm<BottleFormValues>,
  onPhoto: (purpose: PhotoPurpose, photo: PickedPhoto) => void,
): void {
  const { keyValueStore, photoPicker } = useServices();
  const { showToast } = usePrompts();
  const isRequested = useLocalSearchParams<{ draft?: string }>().draft === "restore";
  const awaitedPurposeRef = useRef<PhotoPurpose>(undefined);

  async function collectPendingPhoto(): Promise<void> {
    const purpose = awaitedPurposeRef.current;
    if (!purpose) return;
    try {
      const photo = await photoPicker.getPendingPhoto();
      if (photo) onPhoto(purpose, photo);
    } catch {
      showToast(PHOTO_FAILED_TOAST);
    }
  }

  const restoreDraft = useEffectEvent(async () => {
    const draft = await readDraft(keyValueStore);
    if (!draft) return;
    for (const [name, initialText] of Object.entries(form.getValues())) {
      const text = draft.values[name] ?? initialText;
      if (text !== initialText) form.setValues({ [name]: text });
    }
    awaitedPurposeRef.current = draft.photoPurpose;
    await deleteDraft(keyValueStore);
    await collectPendingPhoto();
  });

  useEffect(() => {
    if (isRequested) void restoreDraft();
  }, [isRequested]);

  // Android can deliver the camera's result after the app has started.
  useAppStateChange((appState) => {
    if (appState === "active") void collectPendingPhoto();
  });
}
