import * as z from "zod";

import type { KeyValueStore } from "@/lib/services/key-value-store";

const DRAFT_KEY = "bottle-form:draft";

const draftSchema = z.object({
  /** The bottle that was being edited. */
  bottleId: z.string().optional(),
  /** The wishlist item that a new bottle replaces. */
  wishItemId: z.string().optional(),
  photoPurpose: z.enum(["bottle", "label"]),
  values: z.record(z.string(), z.string()),
});

/** The bottle form as it was when a photo picker opened, during which the app can be closed. */
export type BottleDraft = z.infer<typeof draftSchema>;
export type DraftTarget = Pick<BottleDraft, "bottleId" | "wishItemId">;
export type PhotoPurpose = BottleDraft["photoPurpose"];

// A draft is only a safeguard, so a storage failure here must not block the camera or the form.

export function writeDraft(store: KeyValueStore, draft: BottleDraft): Promise<void> {
  return store.setItem(DRAFT_KEY, JSON.stringify(draft)).catch(() => undefined);
}

export function readDraft(store: KeyValueStore): Promise<BottleDraft | undefined> {
  return store
    .getItem(DRAFT_KEY)
    .then((text) => (text === null ? undefined : draftSchema.parse(JSON.parse(text))))
    .catch(() => undefined);
}

export function deleteDraft(store: KeyValueStore): Promise<void> {
  return store.multiRemove([DRAFT_KEY]).catch(() => undefined);
}
