import { type PropsWithChildren, type ReactNode, useEffect } from "react";

import { useCatalogQuery } from "@/contexts/catalog-context";
import { useServices } from "@/contexts/services-context";
import { useErrorCapture } from "@/hooks/use-error-capture";
import { createErrorEvent } from "@/lib/diagnostics/error-event";

import { RenderErrorBoundary } from "./RenderErrorBoundary";

/** Applies the diagnostics setting to the monitor, and records the errors of the whole app. */
export function DiagnosticsBoundary({ children }: PropsWithChildren): ReactNode {
  const { monitor } = useServices();
  const { data: isEnabled } = useCatalogQuery(({ settings }) => settings.diagnosticsEnabled);
  useErrorCapture();

  // After a failed load the setting stays unknown, so the monitor neither stores nor sends.
  useEffect(() => {
    if (isEnabled !== undefined) monitor.setEnabled(isEnabled);
  }, [isEnabled, monitor]);

  return (
    <RenderErrorBoundary
      onError={(error) => monitor.record(createErrorEvent("renderError", error))}
    >
      {children}
    </RenderErrorBoundary>
  );
}
