import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PhotoViewerScreen } from "@/components/attachments/PhotoViewerScreen";
import { BottleRoute } from "@/components/bottle/BottleRoute";

export default function PhotoRoute(): ReactNode {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return (
    <BottleRoute
      renderScreen={(bottle) => <PhotoViewerScreen bottle={bottle} initialPhotoId={photoId} />}
    />
  );
}
