import type { ReactNode } from "react";

import { TabScreen } from "@/components/navigation/TabScreen";

// TODO: implement.
export default function WishlistRoute(): ReactNode {
  return <TabScreen title="Wishlist" />;
}
