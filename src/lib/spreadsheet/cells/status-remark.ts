import { fillPercentSchema } from "@/lib/schemas/primitives";

import { parseStatus, type StatusKeyword } from "./keyword-parsing";
import { parseFill } from "./measure-parsing";

const STATUS_AND_REMARK = /^([^,;(]+?)(?: [-–] |[,;(] ?)([^)]+)\)?$/;
/** Without one of these, a remark such as "2" or "3/4" can be a count or a date. */
const FILL_MARKER = /%|left|full|half|voll|halb/i;

type StatusWithRemark = { status: StatusKeyword; fillPercent?: number };

/**
 * Parses "Open - 3/4 left" or "Sealed (box damaged)". Returns null if `text` has no remark, or if
 * the remark names a different status, as in "New, opened in May".
 */
export function parseStatusWithRemark(text: string): StatusWithRemark | null {
  const [, statusText = "", remark = ""] = STATUS_AND_REMARK.exec(text) ?? [];
  const status = parseStatus(statusText);
  if (!status) return null;

  const remarkStatuses = remark.split(/[\s,;]+/).map(parseStatus);
  if (remarkStatuses.some((other) => other && other !== status && other !== "owned")) return null;

  const fillPercent = FILL_MARKER.test(remark) ? parseFill(remark, undefined) : null;
  return { status, fillPercent: fillPercentSchema.safeParse(fillPercent).data };
}
