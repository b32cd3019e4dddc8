import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { VacantShelfArtwork } from "@/components/artwork/VacantShelfArtwork";
import { EmptyStateView } from "@/components/EmptyStateView";
import { IconCircle } from "@/components/IconCircle";
import { TabScreen } from "@/components/navigation/TabScreen";

export function EmptyWishlistScreen({ onAdd }: { onAdd: () => void }): ReactNode {
  return (
    <TabScreen title="Wishlist">
      <EmptyStateView
        illustration={
          <VacantShelfArtwork width={230} emblem={<IconCircle icon="bookmark-outline" />} />
        }
        title="Nothing on your hunt list"
        message="Keep the bottles you are after here, with what you would pay and the last price you saw."
      >
        <ActionButton icon="plus" label="Add to wishlist" onPress={onAdd} />
      </EmptyStateView>
    </TabScreen>
  );
}

type NoWishlistMatchesProps = { onAdd: () => void; onReset: () => void };

export function NoWishlistMatches({ onAdd, onReset }: NoWishlistMatchesProps): ReactNode {
  return (
    <EmptyStateView
      illustration={<IconCircle icon="magnify" size={64} />}
      title="Not on your wishlist"
      message="No name, distillery or note matches."
    >
      <ActionButton icon="plus" label="Add it" onPress={onAdd} />
      <ActionButton variant="tonal" label="Show the whole list" onPress={onReset} />
    </EmptyStateView>
  );
}
