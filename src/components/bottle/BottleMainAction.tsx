import { router } from "expo-router";
import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useUnarchiveBottles } from "@/hooks/use-unarchive-bottles";
import { finishBottle } from "@/lib/domain/bottles";
import { canLogDram } from "@/lib/domain/drams";
import type { Bottle } from "@/lib/schemas/bottle";

type BottleMainActionProps = { bottle: Bottle; onLogDram: () => void };

/** The next step for the bottle: pour, finish, or bring it back. */
export function BottleMainAction({ bottle, onLogDram }: BottleMainActionProps): ReactNode {
  const commitChange = useCommitChange();
  const requestUnarchive = useUnarchiveBottles();

  if (canLogDram(bottle)) {
    return <ActionButton label="Log dram" icon="glass-tulip" onPress={onLogDram} />;
  }
  if (bottle.archived) {
    return (
      <ActionButton variant="tonal" label="Unarchive" onPress={() => requestUnarchive([bottle])} />
    );
  }
  if (bottle.status === "finished") {
    return (
      <ActionButton
        variant="tonal"
        label="Reopen"
        onPress={() => router.navigate(`/bottles/${bottle.id}/edit?intent=reopen`)}
      />
    );
  }
  return (
    <ActionButton label="Mark finished" onPress={() => commitChange(finishBottle(bottle.id))} />
  );
}
