import type { PropsWithChildren, ReactNode } from "react";

// TODO: implement.
export function FirstRunGate({ children }: PropsWithChildren): ReactNode {
  return children;
}
