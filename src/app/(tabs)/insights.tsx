import type { ReactNode } from "react";

import { InsightsScreen } from "@/components/insights/InsightsScreen";
import { LockedInsights } from "@/components/insights/LockedInsights";
import { useSetting } from "@/hooks/use-catalog";

export default function InsightsRoute(): ReactNode {
  return useSetting("proUnlocked") ? <InsightsScreen /> : <LockedInsights />;
}
