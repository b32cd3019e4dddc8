import { getPricePaid } from "@/lib/domain/valuation";
import { formatBottleSummary, formatStatusLabel } from "@/lib/format/bottle-text";
import { formatLongDate } from "@/lib/format/dates";
import type { Formatters } from "@/lib/format/formatters";
import { formatExactMoney } from "@/lib/format/money";
import { joinDetails } from "@/lib/format/text";
import { formatFillPercent } from "@/lib/format/units";
import type { Bottle } from "@/lib/schemas/bottle";

function prefixValue(prefix: string, value: string | number | undefined): string | undefined {
  return value === undefined ? undefined : `${prefix} ${value}`;
}

/** Formats as "Bought 14 March 2025 from Cadenhead's for £58.00", or as empty text. */
function formatPurchase(bottle: Bottle, locale: string): string {
  const { date, seller } = bottle.purchase ?? {};
  const pricePaid = getPricePaid(bottle);
  const phrases = [
    date && formatLongDate(date),
    prefixValue("from", seller),
    prefixValue("for", pricePaid && formatExactMoney(pricePaid, locale)),
  ].filter(Boolean);
  return phrases.length > 0 ? `Bought ${phrases.join(" ")}` : "";
}

/** Returns the plain-text lines that describe `bottle` in the report. */
export function formatEntryLines(bottle: Bottle, formatters: Formatters): string[] {
  return [
    joinDetails([
      formatBottleSummary(bottle, formatters),
      bottle.sizeMl !== undefined && formatters.formatVolume(bottle.sizeMl),
    ]),
    joinDetails([
      bottle.distillery,
      bottle.region,
      bottle.country,
      prefixValue("Bottled by", bottle.bottler),
    ]),
    joinDetails([
      prefixValue("Vintage", bottle.vintageYear),
      prefixValue("Bottled", bottle.bottlingYear),
      prefixValue("Cask:", bottle.caskType),
      prefixValue("Cask no.", bottle.caskNumber),
      prefixValue("Batch", bottle.batch),
      prefixValue("Bottle no.", bottle.bottleNumber),
    ]),
    joinDetails([
      `${formatStatusLabel(bottle)}, ${formatFillPercent(bottle.fillPercent)} full`,
      bottle.location,
    ]),
    formatPurchase(bottle, formatters.locale),
  ].filter(Boolean);
}
