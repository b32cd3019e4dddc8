import type { PropsWithChildren, ReactNode } from "react";

// TODO: implement.
export function LockGate({ children }: PropsWithChildren): ReactNode {
  return children;
}
