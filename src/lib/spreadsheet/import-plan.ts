import { MAX_BOTTLE_COUNT } from "@/lib/constants/limits";
import { getRemainingSlotCount, isBottleActive } from "@/lib/domain/bottle-limit";
import type { Catalog } from "@/lib/schemas/catalog";

import type { ImportPreview } from "./import-preview";
import type { ImportRow } from "./rows/import-row";

export type RowSelection = {
  /** The rows to import without their bad cells. */
  acceptedRowNumbers: ReadonlySet<number>;
  includesDuplicates: boolean;
};

export const DEFAULT_ROW_SELECTION: RowSelection = {
  acceptedRowNumbers: new Set(),
  includesDuplicates: false,
};

/** One of the `quantity` bottles of a row. */
export type PlannedBottle = { row: ImportRow; copyIndex: number };

export type ImportPlan = {
  additions: PlannedBottle[];
  /** The active bottles for which the free tier has no slot. */
  overLimit: PlannedBottle[];
  /** The rows with errors, accepted or not. */
  invalidRows: ImportRow[];
  /** The rows with errors that are left out. */
  rejectedRows: ImportRow[];
  /** The bottles that are left out because the collection holds them. */
  duplicateCount: number;
  /** True if the import would pass MAX_BOTTLE_COUNT. Nothing is added then. */
  exceedsCapacity: boolean;
};

/** Decides what happens to each row. The free tier's remaining slots are filled in row order. */
export function planImport(
  { rows, duplicateCounts }: ImportPreview,
  catalog: Catalog,
  { acceptedRowNumbers, includesDuplicates }: RowSelection,
): ImportPlan {
  const plan: ImportPlan = {
    additions: [],
    overLimit: [],
    invalidRows: [],
    rejectedRows: [],
    duplicateCount: 0,
    exceedsCapacity: false,
  };
  let slotCount = getRemainingSlotCount(catalog);
  let bottleCount = catalog.bottles.length;

  for (const row of rows) {
    const duplicateCount = includesDuplicates ? 0 : (duplicateCounts.get(row) ?? 0);
    plan.duplicateCount += duplicateCount;
    if (duplicateCount === row.quantity) continue;

    if (row.errors.length > 0) {
      plan.invalidRows.push(row);
      if (!row.isImportable || !acceptedRowNumbers.has(row.rowNumber)) {
        plan.rejectedRows.push(row);
        continue;
      }
    }
    bottleCount += row.quantity - duplicateCount;
    if (bottleCount > MAX_BOTTLE_COUNT) continue;

    const needsSlot = isBottleActive(row.details);
    for (let copyIndex = duplicateCount; copyIndex < row.quantity; copyIndex += 1) {
      if (needsSlot) slotCount -= 1;
      (needsSlot && slotCount < 0 ? plan.overLimit : plan.additions).push({ row, copyIndex });
    }
  }
  if (bottleCount <= MAX_BOTTLE_COUNT) return plan;
  return { ...plan, additions: [], overLimit: [], exceedsCapacity: true };
}
