import type { ReactNode } from "react";

import { TabScreen } from "@/components/navigation/TabScreen";

// TODO: implement.
export default function CollectionRoute(): ReactNode {
  return <TabScreen title="Collection" />;
}
