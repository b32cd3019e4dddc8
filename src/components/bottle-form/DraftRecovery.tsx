import type { ReactNode } from "react";

// TODO: implement.
export function DraftRecovery(): ReactNode {
  return null;
}
