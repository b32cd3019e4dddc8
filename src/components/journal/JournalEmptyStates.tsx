import { router } from "expo-router";
import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { GlassArtwork } from "@/components/artwork/GlassArtwork";
import { EmptyStateView } from "@/components/EmptyStateView";
import { IconCircle } from "@/components/IconCircle";
import { StackScreen } from "@/components/navigation/StackScreen";

export function EmptyJournalScreen(): ReactNode {
  return (
    <StackScreen title="Journal">
      <EmptyStateView
        illustration={<GlassArtwork height={140} volumeMl={30} />}
        title="No notes or drams yet"
        message="Open a bottle to log a dram or add a tasting note. They all gather here, newest first."
      >
        <ActionButton label="Go to Collection" onPress={() => router.dismissTo("/")} />
      </EmptyStateView>
    </StackScreen>
  );
}

export function NoJournalMatches({ onReset }: { onReset: () => void }): ReactNode {
  return (
    <EmptyStateView
      illustration={<IconCircle icon="magnify" size={64} />}
      title="No entries match"
      message="Try a bottle's name, or a word from one of your notes."
    >
      <ActionButton variant="tonal" label="Show all entries" onPress={onReset} />
    </EmptyStateView>
  );
}
