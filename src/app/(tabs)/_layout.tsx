import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { TabBar } from "@/components/navigation/TabBar";
import { CollectionFilterProvider } from "@/contexts/collection-filter-context";

export default function TabsLayout(): ReactNode {
  return (
    <CollectionFilterProvider>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </CollectionFilterProvider>
  );
}
