import { createTemporaryPath } from "@/lib/media/temporary-files";
import type { Services } from "@/lib/services/services";

import { formatLog } from "./log-text";

/** Opens the share sheet with the log as a text file. */
export async function shareLog(services: Services): Promise<void> {
  const { monitor, fileStore, fileExporter, cryptoProvider, getCurrentTime } = services;
  const path = createTemporaryPath("dunnage-diagnostics.txt", {
    now: getCurrentTime(),
    createId: cryptoProvider.createId,
  });
  await fileStore.writeBytes(path, new TextEncoder().encode(formatLog(monitor.getEntries())));
  await fileExporter.shareFile(path, "text/plain");
}
