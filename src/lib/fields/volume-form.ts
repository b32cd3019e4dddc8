import { z } from "zod";

import { pouredMlSchema, sizeMlSchema } from "@/lib/schemas/bottle-records";

import { createVolumeField, type FieldOptions, requireField } from "./field-schemas";

export const COMMON_BOTTLE_SIZES_ML = [200, 500, 700, 750, 1000];

type VolumeFormSchema = z.ZodType<{ volumeMl: number }, { volumeMl: string }>;

export function createPourFormSchema(options: FieldOptions): VolumeFormSchema {
  const field = createVolumeField(pouredMlSchema, "A pour", options);
  return z.object({ volumeMl: requireField(field, "Enter a pour size.") });
}

export function createBottleSizeFormSchema(options: FieldOptions): VolumeFormSchema {
  const field = createVolumeField(sizeMlSchema, "Size", options);
  return z.object({ volumeMl: requireField(field, "Enter a size.") });
}
