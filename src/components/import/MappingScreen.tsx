import { type ReactNode, useState } from "react";

import { ActionButton } from "@/components/ActionButton";
import { StackScreen } from "@/components/navigation/StackScreen";
import { NoticeBanner } from "@/components/NoticeBanner";
import type { LoadedImportDraft } from "@/hooks/use-import-draft";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { OpenedSpreadsheet, SpreadsheetPicker } from "@/hooks/use-spreadsheet-picker";
import { formatCount } from "@/lib/format/text";

import { ColumnList } from "./ColumnList";
import { FormatQuestionCards } from "./FormatQuestionCards";
import { ImportNotices } from "./ImportNotices";
import { ImportOptionsSection } from "./ImportOptionsSection";
import { ImportSourceCard } from "./ImportSourceCard";
import { InvalidRowsBar } from "./InvalidRowsBar";
import { InvalidRowsSheet } from "./InvalidRowsSheet";

type MappingScreenProps = {
  spreadsheet: OpenedSpreadsheet;
  picker: SpreadsheetPicker;
  draft: LoadedImportDraft;
  isSaving: boolean;
  onImport: () => void;
};

function getImportLabel({ plan, isPending }: LoadedImportDraft): string {
  if (isPending) return "Checking rows";
  const bottleCount = plan.additions.length;
  return bottleCount > 0 ? `Import ${formatCount(bottleCount, "bottle")}` : "Nothing to import";
}

export function MappingScreen({
  spreadsheet,
  picker,
  draft,
  isSaving,
  onImport,
}: MappingScreenProps): ReactNode {
  const { plan, selection, isPending } = draft;
  const isLargeText = useIsLargeText();
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const invalidRowsBar = <InvalidRowsBar plan={plan} onReview={() => setIsReviewOpen(true)} />;

  return (
    <StackScreen
      title="Import spreadsheet"
      footer={
        <>
          {!isLargeText && invalidRowsBar}
          <ActionButton
            label={getImportLabel(draft)}
            isBusy={isSaving || isPending}
            isDisabled={picker.isBusy || (!isPending && plan.additions.length === 0)}
            onPress={onImport}
          />
        </>
      }
    >
      {picker.errorMessage !== undefined && (
        <NoticeBanner
          kind="error"
          title="Couldn't open the new file"
          message={picker.errorMessage}
        />
      )}
      <ImportSourceCard spreadsheet={spreadsheet} picker={picker} draft={draft} />
      {isLargeText && invalidRowsBar}
      <ImportNotices draft={draft} />
      <FormatQuestionCards draft={draft} />
      <ColumnList draft={draft} />
      <ImportOptionsSection draft={draft} />
      {isReviewOpen && (
        <InvalidRowsSheet
          rows={plan.invalidRows}
          acceptance={{
            rowNumbers: selection.acceptedRowNumbers,
            onChange: (acceptedRowNumbers) => draft.updateSelection({ acceptedRowNumbers }),
          }}
          onClose={() => setIsReviewOpen(false)}
        />
      )}
    </StackScreen>
  );
}
