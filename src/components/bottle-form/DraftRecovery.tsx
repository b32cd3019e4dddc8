import { router } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import { useGetCatalog } from "@/contexts/catalog-context";
import { useServices } from "@/contexts/services-context";
import { findBottle } from "@/lib/domain/bottles";
import { deleteDraft, readDraft } from "@/lib/fields/bottle-form-draft";

/** Reopens, at launch, the bottle form that was open when the system closed the app. */
export function DraftRecovery(): ReactNode {
  const { keyValueStore } = useServices();
  const getCatalog = useGetCatalog();

  const reopenForm = useEffectEvent(async () => {
    const draft = await readDraft(keyValueStore);
    if (!draft) return;
    const { bottleId, wishItemId } = draft;
    if (bottleId === undefined) {
      router.navigate({ pathname: "/bottles/new", params: { draft: "restore", wishItemId } });
    } else if (findBottle(getCatalog(), bottleId)) {
      router.navigate(`/bottles/${bottleId}/edit?draft=restore`);
    } else {
      await deleteDraft(keyValueStore);
    }
  });

  useEffect(() => void reopenForm(), []);

  return null;
}
