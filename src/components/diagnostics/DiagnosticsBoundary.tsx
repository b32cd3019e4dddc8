import type { PropsWithChildren, ReactNode } from "react";

// TODO: implement.
export function DiagnosticsBoundary({ children }: PropsWithChildren): ReactNode {
  return children;
}
