import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/contexts/services-context";
import { getUserMessage } from "@/lib/domain/errors";
import { createLimitError, MAX_SPREADSHEET_BYTES } from "@/lib/spreadsheet/files/file-limits";
import { readSpreadsheet } from "@/lib/spreadsheet/files/read-spreadsheet";
import { findBottleTable } from "@/lib/spreadsheet/mapping/table";
import { proposeMapping, type TableMapping } from "@/lib/spreadsheet/mapping/table-mapping";
import { waitForBusyState } from "@/lib/spreadsheet/scheduling";
import type { Sheet } from "@/lib/spreadsheet/sheet";

const READ_FAILED_MESSAGE = "The file couldn't be opened. Check that it has downloaded in full.";

export type OpenedSpreadsheet = {
  id: string;
  fileName: string;
  sheets: readonly Sheet[];
  proposedMapping: TableMapping;
};

export type SpreadsheetPicker = {
  /** The last file that was read. A cancel or a refused file leaves it as it was. */
  spreadsheet: OpenedSpreadsheet | undefined;
  pickSpreadsheet: () => void;
  isBusy: boolean;
  errorMessage: string | undefined;
};

export function useSpreadsheetPicker(): SpreadsheetPicker {
  const { cryptoProvider, filePicker, fileStore } = useServices();
  const [spreadsheet, setSpreadsheet] = useState<OpenedSpreadsheet>();

  async function openSpreadsheet(): Promise<void> {
    const pickResult = await filePicker.pickFile(MAX_SPREADSHEET_BYTES);
    if (pickResult.status === "cancelled") return;
    if (pickResult.status === "tooLarge") throw createLimitError("fileSize");

    const { path, name } = pickResult.file;
    const bytes = await fileStore.readBytes(path);
    await fileStore.deleteFile(path);
    await waitForBusyState();
    const sheets = readSpreadsheet(bytes);
    const proposedMapping = proposeMapping(findBottleTable(sheets));
    setSpreadsheet({ id: cryptoProvider.createId(), fileName: name, sheets, proposedMapping });
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: openSpreadsheet });
  return {
    spreadsheet,
    pickSpreadsheet: () => mutate(),
    isBusy: isPending,
    errorMessage: error ? getUserMessage(error, READ_FAILED_MESSAGE) : undefined,
  };
}
