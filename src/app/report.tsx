import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { LockedReportScreen } from "@/components/report/LockedReportScreen";
import { ReportScreen } from "@/components/report/ReportScreen";
import { useSetting } from "@/hooks/use-catalog";

export default function ReportRoute(): ReactNode {
  const { bottleIds } = useLocalSearchParams();
  if (!useSetting("proUnlocked")) return <LockedReportScreen />;
  return <ReportScreen initialIds={bottleIds?.toString().split(",")} />;
}
