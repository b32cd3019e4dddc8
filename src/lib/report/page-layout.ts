import type { PageLayout } from "@/lib/services/pdf-printer";

const A4_PAGE: PageLayout = { width: 595, height: 842, margin: 44 };
const LETTER_PAGE: PageLayout = { width: 612, height: 792, margin: 44 };

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export function getPageLayout(regionCode: string | null): PageLayout {
  return regionCode && LETTER_REGION_CODES.includes(regionCode) ? LETTER_PAGE : A4_PAGE;
}
