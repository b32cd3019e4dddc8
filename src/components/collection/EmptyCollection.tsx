import { router } from "expo-router";
import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { ShelfArtwork } from "@/components/artwork/ShelfArtwork";
import { AddBottleButton } from "@/components/bottle/AddBottleButton";
import { EmptyStateView } from "@/components/EmptyStateView";
import { TabScreen } from "@/components/navigation/TabScreen";

import { ActiveCountPill } from "./ActiveCountPill";

export function EmptyCollection(): ReactNode {
  return (
    <TabScreen title="Collection" actions={<ActiveCountPill activeBottleCount={0} />}>
      <EmptyStateView
        illustration={<ShelfArtwork isEmpty />}
        title="No bottles yet"
        message="Photograph a label to add your first, or bring in the spreadsheet you already keep."
      >
        <AddBottleButton />
        <ActionButton
          variant="tonal"
          label="Import a spreadsheet"
          icon="table-arrow-down"
          onPress={() => router.navigate("/import")}
        />
      </EmptyStateView>
    </TabScreen>
  );
}
