import type { ReactNode } from "react";

import { createPhotoSourceItems } from "@/components/attachments/photo-source-items";
import { MenuSheet } from "@/components/overlay/MenuSheet";
import type { PhotoSource } from "@/lib/services/photo-picker";

type PhotoSourceSheetProps = {
  title: string;
  subtitle?: string;
  onSelect: (source: PhotoSource) => void;
  /** Adds the choice to remove the current photo. */
  onRemove?: () => void;
  onClose: () => void;
};

export function PhotoSourceSheet({
  onSelect,
  onRemove,
  ...sheetProps
}: PhotoSourceSheetProps): ReactNode {
  const items = createPhotoSourceItems(onSelect);
  if (onRemove) {
    items.push({
      title: "Remove photo",
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: onRemove,
    });
  }
  return <MenuSheet items={items} {...sheetProps} />;
}
