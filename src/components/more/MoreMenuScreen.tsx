import { router } from "expo-router";
import type { ReactNode } from "react";

import { DiagnosticsRow } from "@/components/diagnostics/DiagnosticsRow";
import { ListRow, type ListRowProps } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { LockRow } from "@/components/lock/LockRow";
import { TabScreen } from "@/components/navigation/TabScreen";
import { ProCard } from "@/components/pro/ProCard";
import { useServices } from "@/contexts/services-context";
import { useCatalog } from "@/hooks/use-catalog";
import { formatLastBackup, formatPreferencesSummary } from "@/lib/format/settings-text";

type LinkRowProps = Pick<ListRowProps, "title" | "description" | "icon"> & { href: string };

function LinkRow({ href, ...rowProps }: LinkRowProps): ReactNode {
  return <ListRow {...rowProps} onPress={() => router.navigate(href)} />;
}

export function MoreMenuScreen(): ReactNode {
  const settings = useCatalog((catalog) => catalog.settings);
  const { getCurrentTime } = useServices();
  return (
    <TabScreen title="More">
      <ProCard />
      <ListSection title="Your data">
        <LinkRow href="/journal" icon="notebook-outline" title="Journal" />
        <LinkRow
          href="/backup"
          icon="archive-arrow-up-outline"
          title="Backup and restore"
          description={formatLastBackup(settings.lastBackupAt, getCurrentTime())}
        />
        <LinkRow href="/import" icon="table-arrow-down" title="Import spreadsheet" />
        <LinkRow href="/export" icon="export-variant" title="Export CSV" />
      </ListSection>
      <ListSection title="Privacy">
        <LockRow />
        <DiagnosticsRow />
        <LinkRow href="/diagnostics" icon="text-box-search-outline" title="Diagnostics log" />
      </ListSection>
      <ListSection title="App">
        <LinkRow
          href="/preferences"
          icon="tune-variant"
          title="Preferences"
          description={formatPreferencesSummary(settings)}
        />
        <LinkRow href="/getting-started" icon="compass-outline" title="Getting started" />
        <LinkRow href="/about" icon="information-outline" title="About" />
      </ListSection>
    </TabScreen>
  );
}
