import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { DocumentsCard } from "@/components/attachments/DocumentsCard";
import { PhotosCard } from "@/components/attachments/PhotosCard";
import { DramHistoryCard } from "@/components/dram/DramHistoryCard";
import { LogDramFlow } from "@/components/dram/LogDramFlow";
import { IconActionButton } from "@/components/IconActionButton";
import { BottleJournalCard } from "@/components/journal/BottleJournalCard";
import { StackScreen } from "@/components/navigation/StackScreen";
import { ValueCard } from "@/components/value/ValueCard";
import type { Bottle } from "@/lib/schemas/bottle";

import { BottleFactsCard } from "./BottleFactsCard";
import { BottleMainAction } from "./BottleMainAction";
import { BottleMenuButton } from "./BottleMenuButton";
import { BottleOverview } from "./BottleOverview";

export function BottleScreen({ bottle }: { bottle: Bottle }): ReactNode {
  const [isLoggingDram, setIsLoggingDram] = useState(false);
  return (
    <StackScreen
      actions={
        <>
          <IconActionButton
            icon="pencil-outline"
            label="Edit bottle"
            onPress={() => router.navigate(`/bottles/${bottle.id}/edit`)}
          />
          <BottleMenuButton bottle={bottle} />
        </>
      }
      footer={<BottleMainAction bottle={bottle} onLogDram={() => setIsLoggingDram(true)} />}
    >
      <BottleOverview bottle={bottle} />
      <BottleFactsCard bottle={bottle} />
      <ValueCard bottle={bottle} />
      <BottleJournalCard bottle={bottle} />
      <DramHistoryCard bottle={bottle} />
      <PhotosCard bottle={bottle} />
      <DocumentsCard bottle={bottle} />
      {isLoggingDram && <LogDramFlow bottle={bottle} onClose={() => setIsLoggingDram(false)} />}
    </StackScreen>
  );
}
