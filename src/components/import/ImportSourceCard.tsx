import { type ReactNode, useState } from "react";

import { type MenuItem, MenuSheet } from "@/components/overlay/MenuSheet";
import type { ImportDraft } from "@/hooks/use-import-draft";
import type { OpenedSpreadsheet, SpreadsheetPicker } from "@/hooks/use-spreadsheet-picker";
import { formatCount, joinDetails } from "@/lib/format/text";
import { formatExcerpt } from "@/lib/spreadsheet/import-text";
import { createTable, detectTable, listHeaderCandidates } from "@/lib/spreadsheet/mapping/table";
import { proposeMapping } from "@/lib/spreadsheet/mapping/table-mapping";
import { getCellTexts, type Sheet } from "@/lib/spreadsheet/sheet";

import { SpreadsheetFileCard } from "./SpreadsheetFileCard";

type ImportSourceCardProps = {
  spreadsheet: OpenedSpreadsheet;
  picker: SpreadsheetPicker;
  draft: ImportDraft;
};

function listSheetItems(
  sheets: readonly Sheet[],
  { mapping, setMapping }: ImportDraft,
): MenuItem[] {
  return sheets.map((sheet) => {
    const isChecked = sheet === mapping.table.sheet;
    return {
      title: sheet.name,
      isChecked,
      onPress: () => {
        if (!isChecked) setMapping(proposeMapping(detectTable(sheet)));
      },
    };
  });
}

function listHeaderItems({ mapping: { table }, setMapping }: ImportDraft): MenuItem[] {
  return [undefined, ...listHeaderCandidates(table.sheet)].map((row) => {
    const rowNumber = row?.rowNumber ?? null;
    const isChecked = rowNumber === table.headerRowNumber;
    return {
      title: row ? `Row ${rowNumber}` : "No headings",
      description: row
        ? formatExcerpt(joinDetails(getCellTexts(row.cells)))
        : "Every row is a bottle",
      isChecked,
      onPress: () => {
        if (!isChecked) setMapping(proposeMapping(createTable(table.sheet, rowNumber)));
      },
    };
  });
}

/** Names the file, sheet and header row in use, and lets the user change each. */
export function ImportSourceCard({ spreadsheet, picker, draft }: ImportSourceCardProps): ReactNode {
  const { fileName, sheets } = spreadsheet;
  const { sheet, headerRowNumber, rows } = draft.mapping.table;
  const hasSeveralSheets = sheets.length > 1;
  const [openMenu, setOpenMenu] = useState<"source" | "sheet" | "header">();
  const closeMenu = (): void => setOpenMenu(undefined);

  const fileItem: MenuItem = {
    title: "File",
    description: fileName,
    icon: "folder-open-outline",
    onPress: picker.pickSpreadsheet,
  };
  const sheetItem: MenuItem = {
    title: "Sheet",
    description: sheet.name,
    icon: "table-multiple",
    onPress: () => setOpenMenu("sheet"),
  };
  const headerItem: MenuItem = {
    title: "Headings",
    description: headerRowNumber === null ? "None" : `Row ${headerRowNumber}`,
    icon: "table-row",
    onPress: () => setOpenMenu("header"),
  };

  return (
    <>
      <SpreadsheetFileCard
        title={joinDetails([fileName, hasSeveralSheets && sheet.name])}
        details={joinDetails([
          formatCount(rows.length, "row"),
          headerRowNumber === null ? "no headings" : `headings on row ${headerRowNumber}`,
        ])}
        isBusy={picker.isBusy}
        onChange={() => setOpenMenu("source")}
      />
      {openMenu === "source" && (
        <MenuSheet
          title="What to change"
          items={hasSeveralSheets ? [fileItem, sheetItem, headerItem] : [fileItem, headerItem]}
          onClose={closeMenu}
        />
      )}
      {openMenu === "sheet" && (
        <MenuSheet title="Sheet" items={listSheetItems(sheets, draft)} onClose={closeMenu} />
      )}
      {openMenu === "header" && (
        <MenuSheet title="Headings" items={listHeaderItems(draft)} onClose={closeMenu} />
      )}
    </>
  );
}
