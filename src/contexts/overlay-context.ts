import { createContext, type Dispatch, type SetStateAction, useEffect, useId } from "react";

import { useRequiredContext } from "./use-required-context";

type OverlayStack = {
  /** The open sheets and dialogs, from the bottom to the top. */
  overlayIds: readonly string[];
  setOverlayIds: Dispatch<SetStateAction<readonly string[]>>;
};

export const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Keeps the caller on the overlay stack while it is mounted. */
export function useOverlayRegistration(): { isCovered: boolean } {
  const { overlayIds, setOverlayIds } = useRequiredContext(
    OverlayStackContext,
    "OverlayStackContext",
  );
  const overlayId = useId();

  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return { isCovered: overlayIds.slice(0, -1).includes(overlayId) };
}
