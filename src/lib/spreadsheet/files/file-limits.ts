import { BYTES_PER_MEGABYTE } from "@/lib/constants/limits";
import { UserFacingError } from "@/lib/domain/errors";
import { formatByteCount } from "@/lib/format/bytes";
import { formatCount } from "@/lib/format/text";

import { hasContent, type Sheet } from "../sheet";

export const MAX_SPREADSHEET_BYTES = 25 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = 200 * BYTES_PER_MEGABYTE;
const MAX_ROW_COUNT = 20_000;
/** Allows for one header row. */
export const MAX_ROW_NUMBER = MAX_ROW_COUNT + 1;
const MAX_COLUMN_COUNT = 200;

/** Parsers stop here. The margin detects data that continues past the limit after empty rows. */
export const PARSED_ROW_COUNT = MAX_ROW_COUNT + 1000;

const LIMIT_MESSAGES = {
  fileSize: `A spreadsheet can be ${formatByteCount(MAX_SPREADSHEET_BYTES)} at most. Save just your bottles as a CSV file.`,
  unpackedSize: `A workbook can hold ${formatByteCount(MAX_UNPACKED_BYTES)} at most once unpacked. Save just your bottles as a CSV file.`,
  rowCount: `A spreadsheet can have ${formatCount(MAX_ROW_COUNT, "row")} at most. Remove the rows that aren't your bottles.`,
  columnCount: `A spreadsheet can have ${formatCount(MAX_COLUMN_COUNT, "column")} at most. Remove the ones you don't need.`,
};

export function createLimitError(limit: keyof typeof LIMIT_MESSAGES): UserFacingError {
  return new UserFacingError(`the spreadsheet exceeds the ${limit} limit`, LIMIT_MESSAGES[limit]);
}

/** Throws if a cell beyond the row or column limit has content. */
export function assertWithinSheetLimits(rows: Sheet["rows"]): void {
  if (rows.slice(MAX_ROW_NUMBER).some((cells) => cells.some(hasContent))) {
    throw createLimitError("rowCount");
  }
  if (rows.some((cells) => cells.slice(MAX_COLUMN_COUNT).some(hasContent))) {
    throw createLimitError("columnCount");
  }
}
