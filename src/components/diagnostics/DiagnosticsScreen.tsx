import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { EmptyStateView } from "@/components/EmptyStateView";
import { IconCircle } from "@/components/IconCircle";
import { ListSection } from "@/components/ListSection";
import { StackScreen } from "@/components/navigation/StackScreen";
import { usePrompts } from "@/contexts/prompt-context";
import { useServices } from "@/contexts/services-context";
import { useSetting } from "@/hooks/use-catalog";
import { useLogEntries } from "@/hooks/use-log-entries";
import { shareLog } from "@/lib/diagnostics/share-log";

import { DiagnosticsRow } from "./DiagnosticsRow";
import { LogEntryRow } from "./LogEntryRow";

const LOCAL_LOG_FOOTNOTE =
  "Dunnage keeps a short log of its own errors and timings. It stays on this phone unless you share it.";
const SENT_LOG_FOOTNOTE =
  "Dunnage keeps a short log of its own errors and timings, and sends each entry to its makers.";

const EMPTY_STATE = {
  title: "Nothing recorded",
  message: "If Dunnage crashes or runs slowly, you'll find it here, ready to share.",
};
const DISABLED_STATE = {
  title: "Diagnostics are off",
  message: "Nothing is recorded or sent. Switch them on to help track down a problem.",
};

export function DiagnosticsScreen(): ReactNode {
  const services = useServices();
  const { showToast } = usePrompts();
  const isEnabled = useSetting("diagnosticsEnabled");
  const entries = useLogEntries();
  const footnote = services.monitor.hasEndpoint ? SENT_LOG_FOOTNOTE : LOCAL_LOG_FOOTNOTE;
  const sharing = useMutation({
    mutationFn: () => shareLog(services),
    onError: () => showToast({ message: "Couldn't share the log. Try again.", isError: true }),
  });

  return (
    <StackScreen
      title="Diagnostics"
      footer={
        entries.length > 0 && (
          <ActionButton
            icon="export-variant"
            label="Share log"
            isBusy={sharing.isPending}
            onPress={sharing.mutate}
          />
        )
      }
    >
      <ListSection footnote={isEnabled ? footnote : undefined}>
        <DiagnosticsRow />
      </ListSection>
      {entries.length > 0 ? (
        <ListSection title="Log">
          {entries.map((entry, index) => (
            <LogEntryRow key={`${entry.recordedAt}-${index}`} entry={entry} />
          ))}
        </ListSection>
      ) : (
        <EmptyStateView
          illustration={<IconCircle icon="pulse" tone="neutral" size={72} />}
          {...(isEnabled ? EMPTY_STATE : DISABLED_STATE)}
        />
      )}
    </StackScreen>
  );
}
