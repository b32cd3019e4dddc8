import * as z from "zod";

import { pouredMlSchema, sizeMlSchema } from "./bottle-records";
import { currencySchema, timestampSchema } from "./primitives";

/** The settings that a backup carries to another phone. */
export const preferencesSchema = z.object({
  theme: z.enum(["system", "light", "dark"]),
  defaultCurrency: currencySchema,
  volumeUnit: z.enum(["ml", "oz"]),
  strengthUnit: z.enum(["abv", "proof"]),
  defaultPourMl: pouredMlSchema,
  defaultBottleSizeMl: sizeMlSchema,
  collectionView: z.enum(["list", "shelf"]),
  collectionSort: z.object({
    key: z.enum(["name", "purchaseDate", "latestValue", "rating", "fill", "age"]),
    direction: z.enum(["ascending", "descending"]),
  }),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type VolumeUnit = Preferences["volumeUnit"];
export type StrengthUnit = Preferences["strengthUnit"];

/** The preferences plus the settings that belong to this installation only. */
export const settingsSchema = preferencesSchema.extend({
  ageConfirmed: z.boolean(),
  onboardingDone: z.boolean(),
  lockEnabled: z.boolean(),
  biometricsEnabled: z.boolean(),
  diagnosticsEnabled: z.boolean(),
  proUnlocked: z.boolean(),
  lastBackupAt: timestampSchema.optional(),
  /** The time of the oldest change to bottles or wishlist that no backup holds. */
  firstChangeSinceBackupAt: timestampSchema.optional(),
  backupReminderDismissedAt: timestampSchema.optional(),
});
export type Settings = z.infer<typeof settingsSchema>;
