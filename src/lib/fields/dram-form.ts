import * as z from "zod";

import type { DramInput } from "@/lib/domain/drams";
import { pouredMlSchema, sizeMlSchema } from "@/lib/schemas/bottle-records";
import type { VolumeUnit } from "@/lib/schemas/settings";

import {
  createDateField,
  createVolumeField,
  type FieldOptions,
  noteField,
  requireField,
} from "./field-schemas";

/** Pour sizes and the stepper's increment, each in its own unit. */
export const POUR_PRESETS: Record<VolumeUnit, { volumes: number[]; increment: number }> = {
  ml: { volumes: [15, 25, 30, 35, 50], increment: 5 },
  oz: { volumes: [0.5, 1, 1.5, 2, 3], increment: 0.25 },
};

export const COMMON_BOTTLE_SIZES_ML = [200, 500, 700, 750, 1000];

export type DramFormValues = Record<"pouredMl" | "date" | "note", string>;

export function createDramFormSchema(options: FieldOptions): z.ZodType<DramInput, DramFormValues> {
  return z.object({
    pouredMl: requireField(
      createVolumeField(pouredMlSchema, "A pour", options),
      "Enter how much you poured.",
    ),
    date: createDateField(options),
    note: noteField,
  });
}

export function createBottleSizeFormSchema(
  options: FieldOptions,
): z.ZodType<{ sizeMl: number }, { sizeMl: string }> {
  return z.object({
    sizeMl: requireField(createVolumeField(sizeMlSchema, "Size", options), "Enter a size."),
  });
}
