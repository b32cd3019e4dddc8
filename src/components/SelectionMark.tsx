import type { ReactNode } from "react";

import { Icon } from "./Icon";

/** Draws nothing while `isSelected` is undefined, which is outside selection mode. */
export function SelectionMark({ isSelected }: { isSelected?: boolean }): ReactNode {
  if (isSelected === undefined) return null;
  return isSelected ? (
    <Icon name="check-circle" size={24} color="primary" />
  ) : (
    <Icon name="circle-outline" size={24} color="outline" />
  );
}
