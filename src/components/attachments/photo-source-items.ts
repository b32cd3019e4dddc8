import type { MenuItem } from "@/components/overlay/MenuSheet";
import type { PhotoSource } from "@/lib/services/photo-picker";

export function createPhotoSourceItems(onSelect: (source: PhotoSource) => void): MenuItem[] {
  return [
    { title: "Take a photo", icon: "camera-outline", onPress: () => onSelect("camera") },
    { title: "Choose from library", icon: "image-outline", onPress: () => onSelect("library") },
  ];
}
