import type { BottleInput } from "@/lib/domain/bottles";

import type { BottleFormValues } from "./bottle-form";

const PURCHASE_FIELDS = ["purchasePrice", "purchaseCurrency", "purchaseDate", "seller"];

/**
 * Returns the part of `input` whose text the user has changed. The rest keeps its stored value,
 * which the form may have rounded or trimmed, or an Undo may have changed since the form opened.
 */
export function selectChangedInput(
  input: BottleInput,
  values: BottleFormValues,
  initialValues: Record<string, string>,
): Partial<BottleInput> {
  const changedKeys = Object.entries(values)
    .filter(([name, text]) => text !== initialValues[name])
    .map(([name]) => (PURCHASE_FIELDS.includes(name) ? "purchase" : name));
  return Object.fromEntries(Object.entries(input).filter(([key]) => changedKeys.includes(key)));
}

/** Returns the part of `newValues` for the fields whose text in `values` is still the prefilled one. */
export function selectUneditedValues(
  newValues: BottleFormValues,
  values: Record<string, string>,
  prefilledValues: Record<string, string>,
): Partial<BottleFormValues> {
  return Object.fromEntries(
    Object.entries(newValues).filter(([name]) => values[name] === prefilledValues[name]),
  );
}
