import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { useBottles } from "@/hooks/use-catalog";
import { useRetainedRecord } from "@/hooks/use-retained-record";
import type { Bottle } from "@/lib/schemas/bottle";

type BottleRouteProps = { renderScreen: (bottle: Bottle) => ReactNode };

/** Resolves the route's `id` parameter. */
export function BottleRoute({ renderScreen }: BottleRouteProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const bottle = useRetainedRecord(useBottles(), id);
  return bottle ? renderScreen(bottle) : <NotFoundScreen />;
}
