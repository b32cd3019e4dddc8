import type { ReactNode } from "react";

// TODO: implement.
export function ProHost(): ReactNode {
  return null;
}
