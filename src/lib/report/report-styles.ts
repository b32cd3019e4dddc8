import type { PageLayout } from "@/lib/services/pdf-printer";

// System fonts, because the print engine does not wait for an embedded font to load.
const SANS_SERIF = `-apple-system, Roboto, "Helvetica Neue", Arial, sans-serif`;
const SERIF = `ui-serif, Georgia, "Noto Serif", serif`;

const TEXT_COLOR = "#231A12";
const SECONDARY_COLOR = "#66584A";
const BORDER_COLOR = "#E6DBC9";

export const REPORT_STYLES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 11.5px/1.45 ${SANS_SERIF}; color: ${TEXT_COLOR}; overflow-wrap: anywhere; }
h1, h2, h3, .amount, .summary dd, svg { font-family: ${SERIF}; font-weight: 600; line-height: 1.25; }
h1 { font-size: 34px; }
h2 { font-size: 22px; }
h3, .amount { font-size: 16px; }
p { color: ${SECONDARY_COLOR}; }
.overline { font-size: 10px; font-weight: 600; letter-spacing: 0.6px; text-transform: uppercase; color: ${SECONDARY_COLOR}; }

header { display: flex; align-items: center; justify-content: space-between; gap: 24px; padding-bottom: 16px; border-bottom: 2px solid; }
header svg { flex: none; }
.owner { margin-top: 2px; font-size: 14px; color: inherit; }
.summary { display: flex; flex-wrap: wrap; gap: 8px 24px; padding: 14px 0; border-bottom: 1px solid ${BORDER_COLOR}; }
.summary div { flex: auto; }
.summary dd { font-size: 21px; }
.part { padding: 10px 0; border-bottom: 1px solid ${BORDER_COLOR}; }

article, footer { break-inside: avoid; }
.entry { display: flex; gap: 16px; padding: 12px 0; border-bottom: 1px solid ${BORDER_COLOR}; }
.photo { flex: none; width: 84px; border-radius: 6px; background: #F2EADC; }
img.photo { height: 112px; object-fit: contain; }
p.photo { display: flex; align-items: center; justify-content: center; min-height: 56px; font-size: 10px; }
.details { flex: 1; }
.details h3, .value .amount { margin-bottom: 4px; }
.details p + p { margin-top: 1px; }
.value { flex: none; min-width: 150px; text-align: right; }
.unvalued { margin-bottom: 4px; font-size: 13px; font-weight: 600; color: #8E2A22; }

footer { padding-top: 28px; }
footer h2 { padding-bottom: 8px; border-bottom: 2px solid; }
footer p { margin-top: 16px; }
table { width: 100%; border-collapse: collapse; font-size: 13px; }
th, td { padding: 8px 0; border-bottom: 1px solid ${BORDER_COLOR}; font-weight: 400; text-align: right; }
th { text-align: left; }
`;

export function renderPageRule({ width, height, margin }: PageLayout): string {
  const footerStyle = `font: 10px ${SANS_SERIF}; color: ${SECONDARY_COLOR};`;
  return `@page {
    size: ${width}pt ${height}pt;
    margin: ${margin}pt;
    @bottom-left { content: "Collection valuation"; ${footerStyle} }
    @bottom-right { content: "Page " counter(page) " of " counter(pages); ${footerStyle} }
  }`;
}
