import { MAX_BOTTLE_COUNT } from "@/lib/constants/limits";
import { getUserMessage } from "@/lib/domain/errors";
import { formatByteCount } from "@/lib/format/bytes";
import { formatCount } from "@/lib/format/text";

import { InsufficientSpaceError, InvalidBackupError, type RefusalReason } from "./backup-errors";

type FailureText = { title: string; advice?: string };

const REFUSAL_TEXTS: Record<RefusalReason, FailureText> = {
  damaged: { title: "This backup is damaged and was not used" },
  newerFormat: {
    title: "This backup is from a newer Dunnage",
    advice: "Update the app, then restore it.",
  },
  tooManyBottles: {
    title: "This backup has too many bottles",
    advice: `A collection holds up to ${formatCount(MAX_BOTTLE_COUNT, "bottle")}.`,
  },
  spreadsheet: {
    title: "This is a spreadsheet, not a backup",
    advice: "To add its bottles, use Import spreadsheet under More.",
  },
  notBackup: {
    title: "This file is not a Dunnage backup",
    advice: "Look for a zip file named Dunnage-backup with a date.",
  },
};

/** Returns what to tell the user about an error from a backup or a restore. */
export function describeFailure(error: unknown, operation: "backup" | "restore"): FailureText {
  if (error instanceof InvalidBackupError) return REFUSAL_TEXTS[error.reason];
  if (error instanceof InsufficientSpaceError) {
    return {
      title: `Not enough space for the ${operation}`,
      advice: `Free up about ${formatByteCount(error.missingBytes)} on your phone and try again.`,
    };
  }
  return {
    title: `Couldn't finish the ${operation}`,
    advice: getUserMessage(error, "Check your phone's free space and try again."),
  };
}
