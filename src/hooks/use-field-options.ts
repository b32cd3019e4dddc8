import { useMemo } from "react";

import { useServices } from "@/contexts/services-context";
import type { FieldOptions } from "@/lib/fields/field-schemas";

import { useFormatters } from "./use-formatters";

/** Returns what the form definitions in lib/fields need to show and read values. */
export function useFieldOptions(): FieldOptions {
  const formatters = useFormatters();
  const { getCurrentTime } = useServices();
  return useMemo(() => ({ ...formatters, getCurrentTime }), [formatters, getCurrentTime]);
}
