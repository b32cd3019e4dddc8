import * as z from "zod";

import type { DramInput } from "@/lib/domain/drams";
import { convertToMl } from "@/lib/format/units";
import { pouredMlSchema } from "@/lib/schemas/bottle-records";
import type { VolumeUnit } from "@/lib/schemas/settings";

import {
  createDateField,
  createVolumeField,
  type FieldOptions,
  noteField,
  requireField,
} from "./field-schemas";

/** The suggested pours, and the stepper's increment in the display unit. */
export const POUR_PRESETS: Record<VolumeUnit, { volumesMl: number[]; increment: number }> = {
  ml: { volumesMl: [15, 25, 30, 35, 50], increment: 5 },
  oz: {
    volumesMl: [0.5, 1, 1.5, 2, 3].map((ounces) => convertToMl(ounces, "oz")),
    increment: 0.25,
  },
};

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
