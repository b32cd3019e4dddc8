/**
 * Text that a spreadsheet program would run as a formula, or turn into another number or a date:
 * "=1+1", "014", "12/250". Leading apostrophes are included, so that escaping is reversible.
 */
const UNSAFE_TEXT = /^'*(\s*[=+\-@]|[\t\r]|(0\d+|\d{12,}|\d+([/-]\d+){1,2}|\d+[.,]\d*0)$)/;

/** The way in which some programs export text that looks like a number: ="014". */
const TEXT_FORMULA = /^="([^"]*)"$/;

export function escapeCsvText(text: string): string {
  return UNSAFE_TEXT.test(text) ? `'${text}` : text;
}

export function unescapeCsvText(text: string): string {
  if (text.startsWith("=")) return text.replace(TEXT_FORMULA, "$1");
  return text.startsWith("'") && UNSAFE_TEXT.test(text) ? text.slice(1) : text;
}
