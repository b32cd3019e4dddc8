import * as z from "zod";

import { pouredMlSchema, sizeMlSchema } from "@/lib/schemas/bottle-records";
import type { Preferences } from "@/lib/schemas/settings";

import { createVolumeField, type FieldOptions, requireField } from "./field-schemas";

/** Reads one volume, in the user's unit, into the preference that it sets. */
export type DefaultVolumeSchema = z.ZodType<Partial<Preferences>, { volume: string }>;

export function createDefaultPourFormSchema(options: FieldOptions): DefaultVolumeSchema {
  const field = createVolumeField(pouredMlSchema, "A pour", options);
  return z
    .object({ volume: requireField(field, "Enter a pour size.") })
    .transform(({ volume }) => ({ defaultPourMl: volume }));
}

export function createDefaultSizeFormSchema(options: FieldOptions): DefaultVolumeSchema {
  const field = createVolumeField(sizeMlSchema, "Size", options);
  return z
    .object({ volume: requireField(field, "Enter a size.") })
    .transform(({ volume }) => ({ defaultBottleSizeMl: volume }));
}
