import { type ReactNode, useState } from "react";

import { CurrencySheet } from "@/components/form/CurrencySheet";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { SwitchRow } from "@/components/SwitchRow";
import type { LoadedImportDraft } from "@/hooks/use-import-draft";
import { hasOnlyPrices } from "@/lib/spreadsheet/import-preview";

/** The choices that apply to the whole file. Each appears only when it would change something. */
export function ImportOptionsSection({ draft }: { draft: LoadedImportDraft }): ReactNode {
  const { preview, selection, updateSelection, updateMoneyOptions } = draft;
  const { assumedCurrency, usesPriceAsValue } = draft.moneyOptions;
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const isCurrencyAssumed = preview.proposedCurrency !== undefined;
  const canUsePriceAsValue = hasOnlyPrices(preview);
  const hasDuplicates = preview.duplicateCounts.size > 0;
  if (!isCurrencyAssumed && !canUsePriceAsValue && !hasDuplicates) return null;

  return (
    <>
      <ListSection>
        {isCurrencyAssumed && (
          <ListRow
            title={`Prices are in ${assumedCurrency}`}
            description="Assumed where the file doesn't say"
            onPress={() => setIsCurrencySheetOpen(true)}
          />
        )}
        {canUsePriceAsValue && (
          <SwitchRow
            title="Use price paid as the first value"
            description="Totals add up values, not prices"
            value={usesPriceAsValue}
            onChange={(value) => updateMoneyOptions({ usesPriceAsValue: value })}
          />
        )}
        {hasDuplicates && (
          <SwitchRow
            title="Skip bottles already here"
            description="Turn off if these are extra bottles"
            value={!selection.includesDuplicates}
            onChange={(value) => updateSelection({ includesDuplicates: !value })}
          />
        )}
      </ListSection>
      {isCurrencySheetOpen && (
        <CurrencySheet
          value={assumedCurrency}
          onChange={(currency) => updateMoneyOptions({ assumedCurrency: currency })}
          onClose={() => setIsCurrencySheetOpen(false)}
        />
      )}
    </>
  );
}
