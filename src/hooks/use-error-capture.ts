import { useEffect } from "react";

import { useServices } from "@/contexts/services-context";
import { createErrorEvent } from "@/lib/diagnostics/error-event";

type HermesGlobals = {
  HermesInternal?: {
    enablePromiseRejectionTracker(options: {
      allRejections: boolean;
      onUnhandled: (rejectionId: number, error: unknown) => void;
    }): void;
  };
};

/** Records uncaught errors and unhandled rejections, then passes each to React Native's handler. */
export function useErrorCapture(): void {
  const { monitor } = useServices();

  useEffect(() => {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      monitor.record(createErrorEvent(isFatal ? "crash" : "uncaughtError", error));
      defaultHandler(error, isFatal);
    });

    // React Native tracks rejections only in development builds.
    (globalThis as HermesGlobals).HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, error) => {
        monitor.record(createErrorEvent("unhandledRejection", error));
        defaultHandler(error, false);
      },
    });

    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  }, [monitor]);
}
