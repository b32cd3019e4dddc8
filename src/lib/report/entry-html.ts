import escapeHtml from "escape-html";

import { getLatestValue } from "@/lib/domain/valuation";
import { formatLongDate } from "@/lib/format/dates";
import type { Formatters } from "@/lib/format/formatters";
import { formatExactMoney } from "@/lib/format/money";
import type { Bottle } from "@/lib/schemas/bottle";

import { formatEntryLines } from "./entry-text";
import { formatUnvaluedLabel, isInReportCurrency } from "./valuation-summary";

type ReportEntry = {
  entryNumber: number;
  bottle: Bottle;
  /** A JPEG. */
  thumbnailBase64?: string;
  reportCurrency?: string;
};

function renderValue({ bottle, reportCurrency }: ReportEntry, locale: string): string {
  const value = getLatestValue(bottle);
  if (!value) return `<div class="unvalued">Not valued</div>`;

  const amount = formatExactMoney(value, locale);
  const date = `<p>entered ${formatLongDate(value.recordedAt)}</p>`;
  if (isInReportCurrency(value, reportCurrency))
    return `<div class="amount">${amount}</div>${date}`;
  return `<div class="unvalued">${formatUnvaluedLabel(reportCurrency)}</div>
    <p>${amount}, not in the total</p>${date}`;
}

export function renderEntry(entry: ReportEntry, formatters: Formatters): string {
  const { entryNumber, bottle, thumbnailBase64 } = entry;
  const photo = thumbnailBase64
    ? `<img class="photo" alt="" src="data:image/jpeg;base64,${thumbnailBase64}">`
    : `<p class="photo">No photo</p>`;
  const lines = formatEntryLines(bottle, formatters).map((line) => `<p>${escapeHtml(line)}</p>`);

  return `<article><div class="entry">
    ${photo}
    <div class="details"><h3>${entryNumber}. ${escapeHtml(bottle.name)}</h3>${lines.join("")}</div>
    <div class="value">${renderValue(entry, formatters.locale)}</div>
  </div></article>`;
}
