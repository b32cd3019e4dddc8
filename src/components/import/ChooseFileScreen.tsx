import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { EmptyStateView } from "@/components/EmptyStateView";
import { StackScreen } from "@/components/navigation/StackScreen";
import { NoticeBanner } from "@/components/NoticeBanner";
import type { SpreadsheetPicker } from "@/hooks/use-spreadsheet-picker";

import { SpreadsheetArtwork } from "./SpreadsheetArtwork";

const ILLUSTRATED_BOTTLES = [
  { name: "Lagavulin", age: 16, strengthAbv: 43 },
  { name: "Eagle Rare", age: 10, strengthAbv: 45 },
  { name: "Redbreast", age: 12, strengthAbv: 40 },
  { name: "Springbank", age: 15, strengthAbv: 46 },
];

export function ChooseFileScreen({
  pickSpreadsheet,
  isBusy,
  errorMessage,
}: Omit<SpreadsheetPicker, "spreadsheet">): ReactNode {
  return (
    <StackScreen
      title="Import spreadsheet"
      footer={
        <ActionButton
          label={isBusy ? "Reading your file" : "Choose a file"}
          icon="folder-open-outline"
          isBusy={isBusy}
          onPress={pickSpreadsheet}
        />
      }
    >
      {errorMessage !== undefined && (
        <NoticeBanner kind="error" title="Couldn't import this file" message={errorMessage} />
      )}
      <EmptyStateView
        illustration={<SpreadsheetArtwork bottles={ILLUSTRATED_BOTTLES} />}
        title="Bring your list as it is"
        message="No template needed. You'll see how each column is read before anything is added."
      />
      <AppText variant="secondary" isCentered>
        Reads Excel, CSV, TSV and OpenDocument files, and exports from Whiskybase and CellarTracker.
        Your file never leaves this phone.
      </AppText>
    </StackScreen>
  );
}
