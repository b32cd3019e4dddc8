import type { PropsWithChildren, ReactNode } from "react";

// TODO: implement.
export function BackupProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
