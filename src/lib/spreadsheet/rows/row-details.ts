import { ARCHIVE_REASONS, type SealStatus } from "@/lib/constants/bottle-options";
import { MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from "@/lib/constants/limits";
import type { ArchiveInput } from "@/lib/domain/archiving";
import { formatInteger } from "@/lib/format/text";
import type { BottleDetails } from "@/lib/schemas/bottle";

import { FIELD_LABELS, type FieldValues } from "../mapping/import-fields";
import type { CellError, RowContent } from "./row-reader";

export type RowDetails = BottleDetails &
  Pick<ArchiveInput, "archivedAt" | "archiveReason"> & { archived: boolean };

/** The fields that are joined from several cells, each of which was validated alone. */
const JOINED_FIELDS = [
  { field: "name", maxLength: MAX_LINE_LENGTH },
  { field: "location", maxLength: MAX_LINE_LENGTH },
  { field: "notes", maxLength: MAX_NOTE_LENGTH },
] as const;

/** Returns the number of bottles that a row states. It is 0 if they have all been drunk. */
export function getStatedQuantity({ quantity, openCount, sealedCount }: FieldValues): number {
  const countedQuantity = (openCount ?? 0) + (sealedCount ?? 0);
  const isCountComplete = openCount !== undefined && sealedCount !== undefined;
  return Math.max(countedQuantity, quantity ?? (isCountComplete ? 0 : 1));
}

/** The furthest status that a cell or date states wins. Without one, the fill level decides. */
function getStatus({ statuses, values }: RowContent): SealStatus {
  if (statuses.includes("finished") || values.finishedAt) return "finished";
  if (statuses.includes("open") || values.openCount) return "open";
  if (statuses.includes("sealed") && !values.openedAt) return "sealed";
  if (values.fillPercent === 0 || getStatedQuantity(values) === 0) return "finished";
  if (values.sealedCount === 0) return "open";
  return values.openedAt || (values.fillPercent ?? 100) < 100 ? "open" : "sealed";
}

/** Builds a bottle's own fields. The text of each bad cell is appended to the notes. */
export function getRowDetails(content: RowContent): RowDetails {
  const { values, statuses, noteLines, errors } = content;
  const status = getStatus(content);
  const errorLines = errors.map(({ label, text }) => `${label}: ${text}`);
  const statedReason =
    values.archiveReason ?? ARCHIVE_REASONS.find((reason) => statuses.includes(reason));
  const isSold = values.archived === undefined && Boolean(values.salePrice?.amount);
  const archiveReason = statedReason ?? (isSold ? "sold" : undefined);
  const archived = values.archived ?? (archiveReason ?? values.archivedAt) !== undefined;
  return {
    name: values.name ?? "",
    distillery: values.distillery,
    category: values.category ?? "other",
    age: values.age,
    strengthAbv: values.strengthAbv,
    sizeMl: values.sizeMl,
    region: values.region,
    country: values.country,
    bottler: values.bottler,
    caskType: values.caskType,
    caskNumber: values.caskNumber,
    vintageYear: values.vintageYear,
    bottlingYear: values.bottlingYear,
    batch: values.batch,
    bottleNumber: values.bottleNumber,
    status,
    fillPercent: status === "finished" ? 0 : (values.fillPercent ?? 100),
    location: values.location,
    notes: noteLines.concat(errorLines).join("\n") || undefined,
    openedAt: values.openedAt,
    finishedAt: values.finishedAt,
    archived,
    archiveReason: archived ? archiveReason : undefined,
    archivedAt: archived ? values.archivedAt : undefined,
  };
}

/** Returns the details of one of a row's bottles. Those past its count of open ones are sealed. */
export function getCopyDetails(
  details: RowDetails,
  { openCount }: FieldValues,
  copyIndex: number,
): RowDetails {
  const isSealedCopy = details.status === "open" && openCount && copyIndex >= openCount;
  return isSealedCopy ? { ...details, status: "sealed", fillPercent: 100 } : details;
}

/** Returns the errors that leaving out a cell cannot fix. */
export function findBlockingErrors(details: RowDetails, { errors }: RowContent): CellError[] {
  const blockingErrors: CellError[] = [];
  if (details.name === "" && !errors.some(({ field }) => field === "name")) {
    const reason = "Every bottle needs a name.";
    blockingErrors.push({ field: "name", label: FIELD_LABELS.name, text: "", reason });
  }
  for (const { field, maxLength } of JOINED_FIELDS) {
    const text = details[field] ?? "";
    if (text.length <= maxLength) continue;
    const reason = `Keep this to ${formatInteger(maxLength)} characters or fewer.`;
    blockingErrors.push({ field, label: FIELD_LABELS[field], text, reason });
  }
  return blockingErrors;
}
