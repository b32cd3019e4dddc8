import { useCallback } from "react";

import { useServices } from "@/contexts/services-context";
import { toCalendarDate } from "@/lib/format/dates";
import { createTemporaryPath } from "@/lib/media/temporary-files";
import type { Bottle } from "@/lib/schemas/bottle";
import type { FilePath } from "@/lib/services/file-store";
import { exportCsv } from "@/lib/spreadsheet/export-csv";
import { waitForBusyState } from "@/lib/spreadsheet/scheduling";

import { type AsyncResult, useAsyncResult } from "./use-async-result";

type CsvFile = { path: FilePath; name: string; sizeBytes: number };

/** Writes `bottles` to a temporary CSV file, and again whenever they change. */
export function useCsvExport(bottles: readonly Bottle[]): AsyncResult<CsvFile> {
  const services = useServices();
  const writeFile = useCallback(
    async (signal: AbortSignal) => {
      const { cryptoProvider, deviceInfo, fileStore, getCurrentTime } = services;
      await waitForBusyState();
      const bytes = await exportCsv(bottles, deviceInfo.decimalMark, signal);
      const now = getCurrentTime();
      const name = `dunnage-bottles-${toCalendarDate(now)}.csv`;
      const path = createTemporaryPath(name, { now, createId: cryptoProvider.createId });
      await fileStore.writeBytes(path, bytes);
      return { path, name, sizeBytes: bytes.length };
    },
    [bottles, services],
  );
  return useAsyncResult(writeFile);
}
