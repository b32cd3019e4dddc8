/** Formats an integer with comma grouping, as in "10,000". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Formats as "1 bottle" or "5,000 bottles". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Upper-cases the first character, which turns an enum value into its label: "Single malt". */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Any character outside printable ASCII, and also ' and `. */
const NON_ASCII_OR_APOSTROPHE = /[^ -&(-_a-~]/;

/** Letters that Unicode normalization does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
};

/** Removes case, accents and apostrophes, for comparing and searching text. */
export function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_OR_APOSTROPHE.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize("NFD")
    .replace(/[\u0300-\u036f'‘’ʼ`´]/g, "")
    .replace(/[ßæœøłđðþ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
