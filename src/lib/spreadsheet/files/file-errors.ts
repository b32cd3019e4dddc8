import { UserFacingError } from "@/lib/domain/errors";

const FILE_MESSAGES = {
  empty: "This file has no rows in it.",
  unsupported: "This isn't a spreadsheet Dunnage can read. Save it as CSV, xlsx, xls or ods.",
  unreadable:
    "This file is damaged, has a password or isn't a spreadsheet. Save it again as xlsx or CSV.",
  backup: "This looks like a backup. To use it, go to More, then Backup and restore.",
};

export function createFileError(
  kind: keyof typeof FILE_MESSAGES,
  options?: ErrorOptions,
): UserFacingError {
  return new UserFacingError(`the file was refused as ${kind}`, FILE_MESSAGES[kind], options);
}
