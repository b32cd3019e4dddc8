import { getPrimaryPhoto } from "@/lib/domain/bottles";
import { createTimeSlicer } from "@/lib/domain/time-slicing";
import { waitWithTimeout } from "@/lib/domain/timeout";
import { toCalendarDate } from "@/lib/format/dates";
import type { Formatters } from "@/lib/format/formatters";
import { getMediaPath } from "@/lib/media/media-paths";
import type { Bottle } from "@/lib/schemas/bottle";
import type { FilePath, FileStore } from "@/lib/services/file-store";
import type { Services } from "@/lib/services/services";

import { renderEntry } from "./entry-html";
import { getPageLayout } from "./page-layout";
import { renderReportPart, type ReportContext } from "./report-html";
import { type ReportRequest, summarizeValuation } from "./valuation-summary";

/** The print engine holds a whole document in memory: about 15 MB of HTML with this many photos. */
export const MAX_BOTTLES_PER_PART = 500;
/** The print call never settles if the operating system kills its web process. */
const PRINT_TIMEOUT_MS = 180_000;
const ENTRIES_PER_PROGRESS_UPDATE = 10;

export type ReportProgress = { phase: "rendering" | "printing"; renderedCount: number };

type ReportServices = Pick<Services, "deviceInfo" | "fileStore" | "getCurrentTime" | "pdfPrinter">;

type GenerationOptions = {
  mediaDirectory: string;
  formatters: Formatters;
  signal?: AbortSignal;
  onProgress?: (progress: ReportProgress) => void;
};

export function getPartCount(bottleCount: number): number {
  return Math.ceil(bottleCount / MAX_BOTTLES_PER_PART);
}

/** Resolves to undefined if the bottle has no photo or its file is gone. Other failures reject. */
async function readThumbnail(
  fileStore: FileStore,
  mediaDirectory: string,
  bottle: Bottle,
): Promise<string | undefined> {
  const photo = getPrimaryPhoto(bottle);
  if (!photo) return undefined;
  const path = getMediaPath(mediaDirectory, photo.thumbnailUri);
  return (await fileStore.getFileSize(path)) ? fileStore.readBase64(path) : undefined;
}

/** Resolves to one PDF per part. Rejects with CancellationError after an abort. */
export async function generateReport(
  { deviceInfo, fileStore, getCurrentTime, pdfPrinter }: ReportServices,
  request: ReportRequest,
  { mediaDirectory, formatters, signal, onProgress }: GenerationOptions,
): Promise<FilePath[]> {
  const yieldIfDue = createTimeSlicer(signal);
  const page = getPageLayout(deviceInfo.regionCode);
  const partCount = getPartCount(request.bottles.length);
  const context: ReportContext = {
    ...request,
    ...summarizeValuation(request),
    calendarDate: toCalendarDate(getCurrentTime()),
    locale: formatters.locale,
    cssPageLayout: pdfPrinter.usesCssPageRule ? page : undefined,
  };

  async function renderEntries(startIndex: number): Promise<string[]> {
    const entriesHtml: string[] = [];
    for (const bottle of request.bottles.slice(startIndex, startIndex + MAX_BOTTLES_PER_PART)) {
      const entryNumber = startIndex + entriesHtml.length + 1;
      const thumbnailBase64 = await readThumbnail(fileStore, mediaDirectory, bottle);
      const entry = { entryNumber, bottle, thumbnailBase64, reportCurrency: request.currency };
      entriesHtml.push(renderEntry(entry, formatters));
      await yieldIfDue();
      if (entryNumber % ENTRIES_PER_PROGRESS_UPDATE === 0) {
        onProgress?.({ phase: "rendering", renderedCount: entryNumber });
      }
    }
    return entriesHtml;
  }

  const paths: FilePath[] = [];
  for (let partNumber = 1; partNumber <= partCount; partNumber += 1) {
    const startIndex = (partNumber - 1) * MAX_BOTTLES_PER_PART;
    const entriesHtml = await renderEntries(startIndex);
    onProgress?.({ phase: "printing", renderedCount: startIndex + entriesHtml.length });

    const suffix = partCount > 1 ? `-part-${partNumber}-of-${partCount}` : "";
    const printing = pdfPrinter.printToFile({
      html: renderReportPart(context, { partNumber, partCount, entriesHtml }),
      page,
      fileName: `dunnage-valuation-${context.calendarDate}${suffix}.pdf`,
    });
    paths.push(await waitWithTimeout(printing, PRINT_TIMEOUT_MS));
    await yieldIfDue();
  }
  return paths;
}
