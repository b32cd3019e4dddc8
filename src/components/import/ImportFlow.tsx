import type { ReactNode } from "react";

import { useImportCommit } from "@/hooks/use-import-commit";
import { useImportDraft } from "@/hooks/use-import-draft";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import type { OpenedSpreadsheet, SpreadsheetPicker } from "@/hooks/use-spreadsheet-picker";

import { ChooseFileScreen } from "./ChooseFileScreen";
import { ImportResultScreen } from "./ImportResultScreen";
import { MappingScreen } from "./MappingScreen";

const PREVIEW_FAILED_MESSAGE = "Its rows couldn't be read. Save it again as CSV or xlsx.";

type ImportFlowProps = { spreadsheet: OpenedSpreadsheet; picker: SpreadsheetPicker };

/** Holds the draft across the result screen, so that Undo returns to the same choices. */
export function ImportFlow({ spreadsheet, picker }: ImportFlowProps): ReactNode {
  const draft = useImportDraft(spreadsheet.proposedMapping);
  const commit = useImportCommit();
  useLeaveGuard(draft.isEdited && !commit.isSaving && !commit.result, {
    title: "Leave without importing?",
    message: "Nothing has been added yet, and your choices won't be kept.",
    confirmLabel: "Leave",
    cancelLabel: "Stay",
    isDestructive: true,
  });

  const { preview, plan, hasFailed } = draft;
  if (commit.result) return <ImportResultScreen {...commit} result={commit.result} />;
  if (!preview || !plan) {
    return (
      <ChooseFileScreen
        pickSpreadsheet={picker.pickSpreadsheet}
        isBusy={picker.isBusy || !hasFailed}
        errorMessage={picker.errorMessage ?? (hasFailed ? PREVIEW_FAILED_MESSAGE : undefined)}
      />
    );
  }
  return (
    <MappingScreen
      spreadsheet={spreadsheet}
      picker={picker}
      draft={{ ...draft, preview, plan }}
      isSaving={commit.isSaving}
      onImport={() => commit.runImport(plan, draft.moneyOptions)}
    />
  );
}
