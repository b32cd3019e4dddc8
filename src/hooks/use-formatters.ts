import { useMemo } from "react";

import { useServices } from "@/contexts/services-context";
import { createFormatters, type Formatters } from "@/lib/format/formatters";

import { useSetting } from "./use-catalog";

/** Returns the formatters for the device's locale and the user's units. */
export function useFormatters(): Formatters {
  const { locale, decimalMark } = useServices().deviceInfo;
  const volumeUnit = useSetting("volumeUnit");
  const strengthUnit = useSetting("strengthUnit");
  return useMemo(
    () => createFormatters({ locale, decimalMark, volumeUnit, strengthUnit }),
    [locale, decimalMark, volumeUnit, strengthUnit],
  );
}
