import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";

import { ArchiveSheet } from "@/components/bottle/ArchiveSheet";
import { usePrompts } from "@/contexts/prompt-context";
import type { BottleSelection } from "@/hooks/use-bottle-selection";
import { useSetting } from "@/hooks/use-catalog";
import { useDeleteBottles } from "@/hooks/use-delete-bottles";
import { useOpenReport } from "@/hooks/use-open-report";
import { useUnarchiveBottles } from "@/hooks/use-unarchive-bottles";
import { formatCount } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";

import { MoveSheet } from "./MoveSheet";
import { type BulkAction, SelectionBar } from "./SelectionBar";

/** A sheet keeps its own bottles, because the selection ends while the sheet is still closing. */
type OpenSheet = { kind: "move" | "archive"; bottles: readonly Bottle[] };

/** What can be done with the selected bottles. Each action is one commit. */
export function BulkActions({ selection }: { selection: BottleSelection }): ReactNode {
  const deleteBottles = useDeleteBottles();
  const openReport = useOpenReport();
  const requestUnarchive = useUnarchiveBottles();
  const defaultCurrency = useSetting("defaultCurrency");
  const isFocused = useIsFocused();
  const { showToast } = usePrompts();
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  const bottles = selection.selectedBottles;
  const bottleIds = bottles.map(({ id }) => id);
  const countText = formatCount(bottleIds.length, "bottle");

  function completeAction(outcome: string): void {
    selection.endSelection();
    showToast({ message: `${countText} ${outcome}` });
  }

  async function unarchiveSelection(): Promise<void> {
    if (await requestUnarchive(bottles)) completeAction("unarchived");
  }

  async function requestDeletion(): Promise<void> {
    const wording = { title: `Delete ${countText}?`, confirmLabel: `Delete ${countText}` };
    if (await deleteBottles({ bottleIds, ...wording })) completeAction("deleted");
  }

  const actions: BulkAction[] = [
    {
      title: "Move",
      icon: "map-marker-outline",
      onPress: () => setOpenSheet({ kind: "move", bottles }),
    },
    bottles.some(({ archived }) => archived)
      ? { title: "Unarchive", icon: "archive-arrow-up-outline", onPress: unarchiveSelection }
      : {
          title: "Archive",
          icon: "archive-outline",
          onPress: () => setOpenSheet({ kind: "archive", bottles }),
        },
    { title: "Report", icon: "file-document-outline", onPress: () => openReport(bottleIds) },
    { title: "Delete", icon: "trash-can-outline", isDestructive: true, onPress: requestDeletion },
  ];

  return (
    <>
      {/* The bar takes over Android Back, so it unmounts while another screen is in front. */}
      {selection.selectedIds && isFocused && (
        <SelectionBar selection={selection} actions={actions} />
      )}
      {openSheet?.kind === "move" && (
        <MoveSheet
          bottles={openSheet.bottles}
          onMoved={selection.endSelection}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet?.kind === "archive" && (
        <ArchiveSheet
          bottleIds={openSheet.bottles.map(({ id }) => id)}
          defaultCurrency={defaultCurrency}
          onArchived={() => completeAction("archived")}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
