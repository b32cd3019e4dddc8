import { router } from "expo-router";
import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { ShelfArtwork } from "@/components/artwork/ShelfArtwork";
import { EmptyStateView } from "@/components/EmptyStateView";

import { StackScreen } from "./StackScreen";

/** Shown for an unknown link, or for a record that no longer exists. */
export function NotFoundScreen(): ReactNode {
  return (
    <StackScreen>
      <EmptyStateView
        illustration={<ShelfArtwork isEmpty />}
        title="Nothing here"
        message="It may have been deleted, or the link is out of date."
      >
        <ActionButton label="Go to Collection" onPress={() => router.dismissTo("/")} />
      </EmptyStateView>
    </StackScreen>
  );
}
