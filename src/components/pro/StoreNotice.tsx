import type { ComponentProps, ReactNode } from "react";

import { NoticeBanner } from "@/components/NoticeBanner";
import { ScrollTarget } from "@/components/ScrollTarget";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { StoreOutcome } from "@/hooks/use-pro-purchase";

const NOTICES: Partial<Record<StoreOutcome, ComponentProps<typeof NoticeBanner>>> = {
  unavailable: {
    kind: "error",
    title: "Store unavailable, try later",
    message: "Everything else in Dunnage works without it.",
  },
  pending: {
    kind: "info",
    title: "Your purchase is pending",
    message: "Pro unlocks by itself once the store confirms the payment.",
  },
  notFound: {
    kind: "info",
    title: "No purchase to restore",
    message: "Check that you're signed in to the store account that bought Pro.",
  },
  saveFailed: {
    kind: "error",
    title: "You own Pro, but it couldn't be saved",
    message: "Free some space, then tap Restore purchase. You won't pay again.",
  },
};

/** Explains `outcome`, and scrolls itself into view. A cancel needs no explanation. */
export function StoreNotice({ outcome }: { outcome: StoreOutcome }): ReactNode {
  const notice = NOTICES[outcome];
  // NoticeBanner announces only errors and successes.
  useAnnouncement(notice?.kind === "info" ? notice.title : undefined);

  if (!notice) return null;
  return (
    <ScrollTarget key={outcome}>
      <NoticeBanner {...notice} />
    </ScrollTarget>
  );
}
