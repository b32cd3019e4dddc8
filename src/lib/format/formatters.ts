import type { StrengthUnit, VolumeUnit } from "@/lib/schemas/settings";

import type { DecimalMark } from "./decimal";
import { formatMoney, type Money } from "./money";
import { formatStrength, formatVolume } from "./units";

/** The device locale and unit preferences, which decide how numbers are shown and read. */
export type FormatOptions = {
  locale: string;
  decimalMark: DecimalMark;
  volumeUnit: VolumeUnit;
  strengthUnit: StrengthUnit;
};

export type Formatters = FormatOptions & {
  formatMoney: (money: Money) => string;
  /** Formats a difference as "+£70" or "−£15". iOS has no signDisplay option. */
  formatSignedMoney: (money: Money) => string;
  formatVolume: (volumeMl: number) => string;
  formatStrength: (strengthAbv: number) => string;
};

export function createFormatters(options: FormatOptions): Formatters {
  return {
    ...options,
    formatMoney: (money) => formatMoney(money, options.locale),
    formatSignedMoney: ({ amount, currency }) =>
      (amount < 0 ? "−" : "+") +
      formatMoney({ amount: Math.abs(amount), currency }, options.locale),
    formatVolume: (volumeMl) => formatVolume(volumeMl, options.volumeUnit),
    formatStrength: (strengthAbv) => formatStrength(strengthAbv, options.strengthUnit),
  };
}
