import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { MoveSheet } from "@/components/collection/MoveSheet";
import { IconActionButton } from "@/components/IconActionButton";
import { navigateBack } from "@/components/navigation/navigate-back";
import { type MenuItem, MenuSheet } from "@/components/overlay/MenuSheet";
import { usePrompts } from "@/contexts/prompt-context";
import { useSetting } from "@/hooks/use-catalog";
import { useDeleteBottles } from "@/hooks/use-delete-bottles";
import { getBottleCurrency } from "@/lib/domain/valuation";
import type { Bottle } from "@/lib/schemas/bottle";

import { ArchiveSheet } from "./ArchiveSheet";

export function BottleMenuButton({ bottle }: { bottle: Bottle }): ReactNode {
  const deleteBottles = useDeleteBottles();
  const defaultCurrency = useSetting("defaultCurrency");
  const { showToast } = usePrompts();
  const [openSheet, setOpenSheet] = useState<"menu" | "move" | "archive">();

  async function requestDeletion(): Promise<void> {
    const wording = { title: `Delete ${bottle.name}?`, confirmLabel: "Delete bottle" };
    if (!(await deleteBottles({ bottleIds: [bottle.id], ...wording }))) return;
    navigateBack();
    showToast({ message: "Bottle deleted" });
  }

  const items: MenuItem[] = [
    {
      title: "Add another like this",
      icon: "content-copy",
      onPress: () => router.navigate(`/bottles/new?sourceBottleId=${bottle.id}`),
    },
    { title: "Move", icon: "map-marker-outline", onPress: () => setOpenSheet("move") },
    {
      title: bottle.archived ? "Edit archive details" : "Archive",
      icon: "archive-outline",
      onPress: () => setOpenSheet("archive"),
    },
    { title: "Delete", icon: "trash-can-outline", isDestructive: true, onPress: requestDeletion },
  ];

  return (
    <>
      <IconActionButton
        icon="dots-vertical"
        label="More actions"
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <MenuSheet title={bottle.name} items={items} onClose={() => setOpenSheet(undefined)} />
      )}
      {openSheet === "move" && (
        <MoveSheet bottles={[bottle]} onClose={() => setOpenSheet(undefined)} />
      )}
      {openSheet === "archive" && (
        <ArchiveSheet
          bottleIds={[bottle.id]}
          editedBottle={bottle.archived ? bottle : undefined}
          defaultCurrency={getBottleCurrency(bottle) ?? defaultCurrency}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
