import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { WishItemEditorScreen } from "@/components/wishlist/WishItemEditorScreen";

export default function AddWishItemRoute(): ReactNode {
  const { name } = useLocalSearchParams<{ name?: string }>();
  return <WishItemEditorScreen initialName={name} />;
}
