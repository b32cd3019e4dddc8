import type { StrengthUnit, VolumeUnit } from "@/lib/schemas/settings";

import { roundToDigits } from "./decimal";

export const ML_PER_US_FLUID_OUNCE = 29.5735;
export const PROOF_PER_ABV = 2;
export const BRITISH_PROOF_PER_ABV = 1.75;

/** Converts `volume` in `unit` to whole ml. */
export function convertToMl(volume: number, unit: VolumeUnit): number {
  return Math.round(unit === "oz" ? volume * ML_PER_US_FLUID_OUNCE : volume);
}

/** Returns the roundest number in `unit` that converts back to `volumeMl`: 44 ml gives 1.5 oz. */
export function convertFromMl(volumeMl: number, unit: VolumeUnit): number {
  if (unit === "ml") return volumeMl;
  const ounces = volumeMl / ML_PER_US_FLUID_OUNCE;
  const candidates = [Math.round(ounces * 4) / 4, roundToDigits(ounces, 1)];
  return (
    candidates.find((candidate) => convertToMl(candidate, unit) === volumeMl) ??
    roundToDigits(ounces, 2)
  );
}

export function convertFromAbv(strengthAbv: number, unit: StrengthUnit): number {
  return unit === "proof" ? strengthAbv * PROOF_PER_ABV : strengthAbv;
}

/** Formats as "700 ml" or "23.7 oz". Volumes under 10 oz keep two fraction digits. */
export function formatVolume(volumeMl: number, unit: VolumeUnit): string {
  const volume = convertFromMl(Math.round(volumeMl), unit);
  return `${volume < 10 ? volume : roundToDigits(volume, 1)} ${unit}`;
}

/** Formats as "46.3%" or "92.6 proof". */
export function formatStrength(strengthAbv: number, unit: StrengthUnit): string {
  const strength = roundToDigits(convertFromAbv(strengthAbv, unit), 2);
  return unit === "proof" ? `${strength} proof` : `${strength}%`;
}

/** Formats as a whole percentage. Only an empty bottle gives "0%", and only a full one "100%". */
export function formatFillPercent(fillPercent: number): string {
  if (fillPercent > 0 && fillPercent < 1) return "<1%";
  return `${fillPercent < 100 ? Math.min(99, Math.round(fillPercent)) : 100}%`;
}
