import type { ReactNode } from "react";

import { TabScreen } from "@/components/navigation/TabScreen";

// TODO: implement.
export default function InsightsRoute(): ReactNode {
  return <TabScreen title="Insights" />;
}
