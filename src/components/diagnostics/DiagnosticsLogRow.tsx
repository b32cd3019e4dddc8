import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";

export function DiagnosticsLogRow(): ReactNode {
  return (
    <ListRow
      icon="text-box-search-outline"
      title="Diagnostics log"
      onPress={() => router.navigate("/diagnostics")}
    />
  );
}
