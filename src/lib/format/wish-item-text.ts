import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { format } from "date-fns/format";

import { parseCalendarDate } from "./dates";
import type { Formatters } from "./formatters";
import type { Money } from "./money";

/** Formats a last seen price minus its target as "£25 under target", "€38 over" or "On target". */
export function formatTargetDifference(difference: Money, { formatMoney }: Formatters): string {
  if (difference.amount === 0) return "On target";
  const amountText = formatMoney({ ...difference, amount: Math.abs(difference.amount) });
  return difference.amount < 0 ? `${amountText} under target` : `${amountText} over`;
}

/** Formats as "Seen 14 Dec", or as "Seen Dec 2025" from 12 calendar months before `now`. */
export function formatLastSeenLabel(lastSeenAt: string | undefined, now: Date): string {
  if (!lastSeenAt) return "Last seen";
  const date = parseCalendarDate(lastSeenAt);
  const isWithinYear = differenceInCalendarMonths(now, date) < 12;
  return `Seen ${format(date, isWithinYear ? "d MMM" : "MMM yyyy")}`;
}
