import type { ReactNode } from "react";

import { SwitchRow } from "@/components/SwitchRow";
import { useSetting } from "@/hooks/use-catalog";
import { useCommitChange } from "@/hooks/use-commit-change";
import { updateSettings } from "@/lib/domain/settings";

export function DiagnosticsRow(): ReactNode {
  const isEnabled = useSetting("diagnosticsEnabled");
  const commitChange = useCommitChange();
  return (
    <SwitchRow
      icon="pulse"
      title="Diagnostics"
      description="Crashes and speed, never your bottles"
      value={isEnabled}
      onChange={(diagnosticsEnabled) => commitChange(updateSettings({ diagnosticsEnabled }))}
    />
  );
}
