import type { ReactNode } from "react";

import { useSpreadsheetPicker } from "@/hooks/use-spreadsheet-picker";

import { ChooseFileScreen } from "./ChooseFileScreen";
import { ImportFlow } from "./ImportFlow";

export function ImportScreen(): ReactNode {
  const picker = useSpreadsheetPicker();
  const { spreadsheet } = picker;
  if (!spreadsheet) return <ChooseFileScreen {...picker} />;
  return <ImportFlow key={spreadsheet.id} spreadsheet={spreadsheet} picker={picker} />;
}
