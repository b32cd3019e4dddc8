import type { ReactNode } from "react";

import { TabScreen } from "@/components/navigation/TabScreen";

// TODO: implement.
export default function MoreRoute(): ReactNode {
  return <TabScreen title="More" />;
}
