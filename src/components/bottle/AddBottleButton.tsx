import { router } from "expo-router";
import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";

export function AddBottleButton(): ReactNode {
  return (
    <ActionButton
      label="Add a bottle"
      icon="plus"
      onPress={() => router.navigate("/bottles/new")}
    />
  );
}
