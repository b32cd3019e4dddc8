import type { BottleFormDefaults } from "@/lib/fields/bottle-form-values";

import { useCatalog } from "./use-catalog";
import { useFormatters } from "./use-formatters";

export function useBottleFormDefaults(): BottleFormDefaults {
  const settings = useCatalog((catalog) => catalog.settings);
  const mediaDirectory = useCatalog((catalog) => catalog.mediaDirectory);
  return { ...useFormatters(), settings, mediaDirectory };
}
