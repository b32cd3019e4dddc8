import { useCallback, useMemo, useState } from "react";

import { useServices } from "@/contexts/services-context";
import type { MoneyOptions } from "@/lib/spreadsheet/import-bottles";
import {
  DEFAULT_ROW_SELECTION,
  type ImportPlan,
  planImport,
  type RowSelection,
} from "@/lib/spreadsheet/import-plan";
import { hasOnlyPrices, type ImportPreview, previewImport } from "@/lib/spreadsheet/import-preview";
import type { TableMapping } from "@/lib/spreadsheet/mapping/table-mapping";

import { useAsyncResult } from "./use-async-result";
import { useCatalog } from "./use-catalog";

/** The user's choices for one file, and what importing with them would do. */
export type ImportDraft = {
  mapping: TableMapping;
  selection: RowSelection;
  moneyOptions: MoneyOptions;
  setMapping: (mapping: TableMapping) => void;
  updateSelection: (changes: Partial<RowSelection>) => void;
  updateMoneyOptions: (changes: Partial<MoneyOptions>) => void;
  /** While `isPending`, `preview` and `plan` belong to the previous mapping. */
  preview: ImportPreview | undefined;
  plan: ImportPlan | undefined;
  isPending: boolean;
  hasFailed: boolean;
  isEdited: boolean;
};

/** A draft whose rows have been read at least once. */
export type LoadedImportDraft = ImportDraft & { preview: ImportPreview; plan: ImportPlan };

export function useImportDraft(proposedMapping: TableMapping): ImportDraft {
  const { deviceInfo, getCurrentTime } = useServices();
  const { regionCode } = deviceInfo;
  const catalog = useCatalog((snapshot) => snapshot);
  // The bottles from before the import, so that neither it nor its undo reads every row again.
  const [bottles] = useState(catalog.bottles);
  const { defaultCurrency } = catalog.settings;
  const [mapping, setMapping] = useState(proposedMapping);
  const [selection, setSelection] = useState(DEFAULT_ROW_SELECTION);
  const [moneyChoices, setMoneyChoices] = useState<Partial<MoneyOptions>>();

  const readRows = useCallback(
    (signal: AbortSignal) =>
      previewImport(mapping, {
        bottles,
        defaultCurrency,
        regionCode,
        now: getCurrentTime(),
        signal,
      }),
    [mapping, bottles, defaultCurrency, regionCode, getCurrentTime],
  );
  const { result: preview, isPending, hasFailed } = useAsyncResult(readRows);
  const plan = useMemo(
    () => preview && planImport(preview, catalog, selection),
    [preview, catalog, selection],
  );

  return {
    mapping,
    selection,
    moneyOptions: {
      assumedCurrency:
        moneyChoices?.assumedCurrency ?? preview?.proposedCurrency ?? defaultCurrency,
      usesPriceAsValue: Boolean(
        moneyChoices?.usesPriceAsValue && preview && hasOnlyPrices(preview),
      ),
    },
    setMapping: (nextMapping) => {
      // Accepted row numbers refer to one table.
      if (nextMapping.table !== mapping.table) setSelection(DEFAULT_ROW_SELECTION);
      setMapping(nextMapping);
    },
    updateSelection: (changes) => setSelection((current) => ({ ...current, ...changes })),
    updateMoneyOptions: (changes) => setMoneyChoices((current) => ({ ...current, ...changes })),
    preview,
    plan,
    isPending,
    hasFailed,
    isEdited: mapping !== proposedMapping || selection !== DEFAULT_ROW_SELECTION,
  };
}
