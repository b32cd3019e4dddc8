import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DocumentViewerScreen } from "@/components/attachments/DocumentViewerScreen";
import { BottleRoute } from "@/components/bottle/BottleRoute";

export default function DocumentRoute(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return (
    <BottleRoute
      renderScreen={(bottle) => <DocumentViewerScreen bottle={bottle} documentId={documentId} />}
    />
  );
}
