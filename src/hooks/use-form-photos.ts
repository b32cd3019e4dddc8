import { useEffect, useRef, useState } from "react";

import { useServices } from "@/contexts/services-context";
import type { BottleFormValues } from "@/lib/fields/bottle-form";
import {
  deleteDraft,
  type DraftTarget,
  type PhotoPurpose,
  writeDraft,
} from "@/lib/fields/bottle-form-draft";
import { getPhotoFormValues } from "@/lib/fields/bottle-form-values";
import type { PhotoSource, PickedPhoto } from "@/lib/services/photo-picker";

import { useAbortController } from "./use-abort-controller";
import { useDraftRestoration } from "./use-draft-restoration";
import type { EditorForm } from "./use-editor-form";
import { usePhotoPicker } from "./use-photo-picker";

export type FormPhotos = {
  requestPhoto: (purpose: PhotoPurpose, source: PhotoSource) => Promise<void>;
  /** Resolves to the photo without using it. The form is stored as a draft first. */
  pickPhoto: (purpose: PhotoPurpose, source: PhotoSource) => Promise<PickedPhoto | undefined>;
  /** Set while a picker is open or its photo is being encoded. */
  pendingPurpose?: PhotoPurpose;
  /** The photo that Read label has opened with. */
  labelPhoto?: PickedPhoto;
  closeLabel: () => void;
};

export function useFormPhotos(form: EditorForm<BottleFormValues>, target: DraftTarget): FormPhotos {
  const { keyValueStore } = useServices();
  const pickPhotos = usePhotoPicker();
  const [pendingPurpose, setPendingPurpose] = useState<PhotoPurpose>();
  const [labelPhoto, setLabelPhoto] = useState<PickedPhoto>();
  // False while a picker is open: an unmount at that time can mean that Android closed the activity.
  const shouldDeleteDraftRef = useRef(false);
  const { createSignal } = useAbortController();

  // The draft outlives the picker, because iOS ends the app when its camera permission changes.
  useEffect(
    () => () => {
      if (shouldDeleteDraftRef.current) void deleteDraft(keyValueStore);
    },
    [keyValueStore],
  );

  async function pickPhoto(
    photoPurpose: PhotoPurpose,
    source: PhotoSource,
  ): Promise<PickedPhoto | undefined> {
    const unmountSignal = createSignal();
    setPendingPurpose(photoPurpose);
    shouldDeleteDraftRef.current = false;
    await writeDraft(keyValueStore, { ...target, photoPurpose, values: form.getValues() });
    const [photo] = await pickPhotos(source);
    // The picker never resolves after Android closes the activity, so here the user left the form.
    if (unmountSignal.aborted) await deleteDraft(keyValueStore);
    shouldDeleteDraftRef.current = true;
    setPendingPurpose(undefined);
    return photo;
  }

  function applyPhoto(purpose: PhotoPurpose, photo: PickedPhoto): void {
    if (purpose === "label") setLabelPhoto(photo);
    else form.setValues(getPhotoFormValues(photo));
  }

  useDraftRestoration(form, applyPhoto);

  return {
    async requestPhoto(purpose, source) {
      const photo = await pickPhoto(purpose, source);
      if (photo) applyPhoto(purpose, photo);
    },
    pickPhoto,
    pendingPurpose,
    labelPhoto,
    closeLabel: () => setLabelPhoto(undefined),
  };
}
