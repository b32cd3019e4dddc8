import { useMutation } from "@tanstack/react-query";
import { useContext, useEffect, useEffectEvent, useState } from "react";

import { useCatalogRepository } from "@/contexts/catalog-context";
import { IsLockedContext } from "@/contexts/lock-context";
import { usePrompts } from "@/contexts/prompt-context";
import { useServices } from "@/contexts/services-context";
import { generateReport, type ReportProgress } from "@/lib/report/report-generation";
import type { ReportRequest } from "@/lib/report/valuation-summary";
import type { FilePath } from "@/lib/services/file-store";
import { PDF_MIME_TYPE } from "@/lib/services/pdf-printer";

import { useAbortController } from "./use-abort-controller";
import { useCatalog } from "./use-catalog";
import { useFormatters } from "./use-formatters";

const INITIAL_PROGRESS: ReportProgress = { phase: "rendering", renderedCount: 0 };
const FAILURE_MESSAGE = "Couldn't create the PDF. Check your free space, or choose fewer bottles.";

type ReportGeneration = {
  /** Set while the report is being generated. */
  progress?: ReportProgress;
  /** Set once the report is ready: one PDF per part. */
  paths?: FilePath[];
  startGeneration: (request: ReportRequest) => void;
  cancelGeneration: () => void;
};

/** Generates a report, and opens the share sheet if the result is a single file. */
export function useReportGeneration(): ReportGeneration {
  const services = useServices();
  const repository = useCatalogRepository();
  const formatters = useFormatters();
  const mediaDirectory = useCatalog((catalog) => catalog.mediaDirectory);
  const isLocked = useContext(IsLockedContext);
  const { showToast } = usePrompts();
  const { createSignal, abortOperation } = useAbortController();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  const mutation = useMutation({
    mutationFn: ({ request, signal }: { request: ReportRequest; signal: AbortSignal }) => {
      const options = { mediaDirectory, formatters, signal, onProgress: setProgress };
      return repository.retainMediaDuring(() => generateReport(services, request, options));
    },
    onError: (_error, { signal }) => {
      if (!signal.aborted) showToast({ message: FAILURE_MESSAGE, isError: true });
    },
  });

  const openShareSheet = useEffectEvent((path: FilePath) => {
    // The share sheet is native, and would draw above the lock screen.
    if (isLocked) return;
    // After a failure the Share button is on screen, and it reports its own.
    services.fileExporter.shareFile(path, PDF_MIME_TYPE).catch(() => undefined);
  });
  const singlePath = mutation.data?.length === 1 ? mutation.data[0] : undefined;
  useEffect(() => {
    if (singlePath) openShareSheet(singlePath);
  }, [singlePath]);

  return {
    progress: mutation.isPending ? progress : undefined,
    paths: mutation.data,
    startGeneration: (request) => {
      abortOperation();
      setProgress(INITIAL_PROGRESS);
      mutation.mutate({ request, signal: createSignal() });
    },
    cancelGeneration: () => {
      abortOperation();
      mutation.reset();
    },
  };
}
