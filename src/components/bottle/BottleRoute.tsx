import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { useBottle } from "@/hooks/use-catalog";
import type { Bottle } from "@/lib/schemas/bottle";

type BottleRouteProps = { renderScreen: (bottle: Bottle) => ReactNode };

/** Resolves the route's `id` parameter. A deleted bottle stays drawn while its screen closes. */
export function BottleRoute({ renderScreen }: BottleRouteProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedBottle = useBottle(id);
  const [lastBottle, setLastBottle] = useState(storedBottle);
  if (storedBottle && storedBottle !== lastBottle) setLastBottle(storedBottle);

  return lastBottle && lastBottle.id === id ? renderScreen(lastBottle) : <NotFoundScreen />;
}
