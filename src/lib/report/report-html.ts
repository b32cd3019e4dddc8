import escapeHtml from "escape-html";

import { SEAL_PATH } from "@/lib/constants/seal-shape";
import type { CurrencyTotal } from "@/lib/domain/valuation";
import { formatLongDate } from "@/lib/format/dates";
import { formatExactMoney } from "@/lib/format/money";
import { formatCount, formatInteger } from "@/lib/format/text";
import type { PageLayout } from "@/lib/services/pdf-printer";

import { renderPageRule, REPORT_STYLES } from "./report-styles";
import {
  formatUnvaluedLabel,
  type ReportRequest,
  type ValuationSummary,
} from "./valuation-summary";

const MISSING_AMOUNT = "—";

const SEAL_SVG = `<svg width="60" height="60" viewBox="0 0 100 100">
  <path d="${SEAL_PATH}" fill="#9C2F26"/>
  <circle cx="50" cy="50" r="33" fill="none" stroke="#C7877A" stroke-width="1.4"/>
  <text x="51" y="63.5" font-size="40" text-anchor="middle" fill="#FCF3E1">D</text>
</svg>`;

/** What every part of one report shares. */
export type ReportContext = ReportRequest &
  ValuationSummary & {
    calendarDate: string;
    locale: string;
    /** Set when the HTML, and not the printer, applies the page layout. */
    cssPageLayout?: PageLayout;
  };

type ReportPart = { partNumber: number; partCount: number; entriesHtml: readonly string[] };

function renderHeader({ calendarDate, ownerName }: ReportContext): string {
  return `<header>
    <div>
      <p class="overline">Prepared ${formatLongDate(calendarDate)}</p>
      <h1>Collection valuation</h1>
      ${ownerName ? `<p class="owner">Owner: ${escapeHtml(ownerName)}</p>` : ""}
    </div>
    ${SEAL_SVG}
  </header>`;
}

function renderSummaryColumn(label: string, values: readonly string[]): string {
  const rows = (values.length > 0 ? values : [MISSING_AMOUNT]).map((value) => `<dd>${value}</dd>`);
  return `<div><dt class="overline">${label}</dt>${rows.join("")}</div>`;
}

/** Renders one row per currency. */
function renderSummary({ bottles, valueTotals, pricePaidTotals, locale }: ReportContext): string {
  const currencies = [...new Set([...valueTotals, ...pricePaidTotals].map((sum) => sum.currency))];
  const formatTotals = (totals: readonly CurrencyTotal[]): string[] =>
    currencies.map((currency) => {
      const total = totals.find((candidate) => candidate.currency === currency);
      return total ? formatExactMoney(total, locale) : MISSING_AMOUNT;
    });

  return `<dl class="summary">
    ${renderSummaryColumn("Bottles", [formatInteger(bottles.length)])}
    ${renderSummaryColumn("Currency", currencies)}
    ${renderSummaryColumn("Price paid", formatTotals(pricePaidTotals))}
    ${renderSummaryColumn("Total value", formatTotals(valueTotals))}
  </dl>`;
}

function renderPartNotice({ partNumber, partCount, entriesHtml }: ReportPart): string {
  if (partCount === 1) return "";
  return `<p class="part"><strong>Part ${partNumber} of ${partCount}</strong> lists
    ${formatCount(entriesHtml.length, "bottle")}. The totals cover all ${partCount} parts.</p>`;
}

function renderTotalRow(label: string, bottleCount: number, amountHtml: string): string {
  return `<tr><th>${label}</th><td>${formatCount(bottleCount, "bottle")}</td><td>${amountHtml}</td></tr>`;
}

function renderFooter(context: ReportContext, { partCount }: ReportPart): string {
  const { valueTotals, pricePaidTotals, unvaluedBottles, currency, locale } = context;
  const rows = valueTotals.map((total) =>
    renderTotalRow(
      `<strong>Total value in ${total.currency}</strong>`,
      total.bottleCount,
      `<span class="amount">${formatExactMoney(total, locale)}</span>`,
    ),
  );
  if (unvaluedBottles.length > 0) {
    rows.push(
      renderTotalRow(formatUnvaluedLabel(currency), unvaluedBottles.length, MISSING_AMOUNT),
    );
  }
  for (const total of pricePaidTotals) {
    const label = `Price paid in ${total.currency}`;
    rows.push(renderTotalRow(label, total.bottleCount, formatExactMoney(total, locale)));
  }

  return `<footer>
    <h2>${partCount === 1 ? "Totals" : `Totals of all ${partCount} parts`}</h2>
    <table>${rows.join("")}</table>
    <p>Values were entered by the owner on the dates shown. They are not an appraisal or a current
    market value. No amount has been converted between currencies or adjusted for fill level.</p>
  </footer>`;
}

/** Returns the complete HTML document of one PDF file. It references no external resource. */
export function renderReportPart(context: ReportContext, part: ReportPart): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>Collection valuation</title>
  <style>${REPORT_STYLES}${context.cssPageLayout ? renderPageRule(context.cssPageLayout) : ""}</style>
</head>
<body>
  ${renderHeader(context)}
  ${renderSummary(context)}
  ${renderPartNotice(part)}
  ${part.entriesHtml.join("")}
  ${renderFooter(context, part)}
</body>
</html>`;
}
