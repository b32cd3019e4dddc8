import { useRef, useState } from "react";

import { useGetCatalog } from "@/contexts/catalog-context";
import { usePrompts } from "@/contexts/prompt-context";
import { deleteBottles } from "@/lib/domain/bottles";
import type { CatalogChange } from "@/lib/domain/catalog-change";
import type { Catalog } from "@/lib/schemas/catalog";
import { importBottles, type MoneyOptions } from "@/lib/spreadsheet/import-bottles";
import type { ImportPlan } from "@/lib/spreadsheet/import-plan";
import { waitForBusyState } from "@/lib/spreadsheet/scheduling";

import { useCommitChange } from "./use-commit-change";
import { useProGate } from "./use-pro-gate";

export type ImportResult = {
  plan: ImportPlan;
  moneyOptions: MoneyOptions;
  addedIds: readonly string[];
};

export type ImportCommit = {
  /** Set from a stored import until it is undone. */
  result: ImportResult | undefined;
  isSaving: boolean;
  runImport: (plan: ImportPlan, moneyOptions: MoneyOptions) => Promise<void>;
  /** Offers Pro, and then adds the bottles that the free limit skipped. */
  importSkipped: () => Promise<void>;
  undoImport: () => Promise<void>;
};

export function useImportCommit(): ImportCommit {
  const commitChange = useCommitChange();
  const getCatalog = useGetCatalog();
  const requirePro = useProGate();
  const { showToast } = usePrompts();
  const [result, setResult] = useState<ImportResult>();
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before isSaving is rendered.
  const isSavingRef = useRef(false);

  async function commitOnce(change: CatalogChange): Promise<Catalog | null> {
    if (isSavingRef.current) return null;
    isSavingRef.current = true;
    setIsSaving(true);
    await waitForBusyState();
    const catalog = await commitChange(change);
    isSavingRef.current = false;
    setIsSaving(false);
    return catalog;
  }

  async function runImport(plan: ImportPlan, moneyOptions: MoneyOptions): Promise<void> {
    const previousIds = new Set(getCatalog().bottles.map(({ id }) => id));
    const catalog = await commitOnce(importBottles(plan.additions, moneyOptions));
    if (!catalog) return;
    const newIds = catalog.bottles.map(({ id }) => id).filter((id) => !previousIds.has(id));
    setResult({ plan, moneyOptions, addedIds: [...(result?.addedIds ?? []), ...newIds] });
  }

  async function importSkipped(): Promise<void> {
    if (!result || !(await requirePro("bottleLimit"))) return;
    const { plan, moneyOptions } = result;
    await runImport({ ...plan, additions: plan.overLimit, overLimit: [] }, moneyOptions);
  }

  async function undoImport(): Promise<void> {
    if (!result || !(await commitOnce(deleteBottles(result.addedIds)))) return;
    setResult(undefined);
    showToast({ message: "Import undone" });
  }

  return { result, isSaving, runImport, importSkipped, undoImport };
}
