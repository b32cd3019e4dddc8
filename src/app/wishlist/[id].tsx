import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { WishItemEditorScreen } from "@/components/wishlist/WishItemEditorScreen";
import { useCatalog } from "@/hooks/use-catalog";
import { useRetainedRecord } from "@/hooks/use-retained-record";

export default function EditWishItemRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const wishlist = useCatalog((catalog) => catalog.wishlist);
  const item = useRetainedRecord(wishlist, id);
  return item ? <WishItemEditorScreen key={item.id} item={item} /> : <NotFoundScreen />;
}
