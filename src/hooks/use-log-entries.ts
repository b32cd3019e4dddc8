import { useEffect, useState } from "react";

import { useServices } from "@/contexts/services-context";
import type { LogEntry } from "@/lib/schemas/diagnostics";

/** Returns the diagnostics log, newest first, and re-renders when it changes. */
export function useLogEntries(): readonly LogEntry[] {
  const { monitor } = useServices();
  const [entries, setEntries] = useState(() => monitor.getEntries());
  useEffect(() => monitor.subscribe(() => setEntries(monitor.getEntries())), [monitor]);
  return entries;
}
