import type { ComponentProps, ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { BottomSheet } from "@/components/overlay/BottomSheet";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useReportGeneration } from "@/hooks/use-report-generation";
import { useSheetController } from "@/hooks/use-sheet-controller";
import { createReportFormSchema } from "@/lib/fields/report-form";
import { formatCount } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";

import { ReportFields } from "./ReportFields";
import { ReportFiles } from "./ReportFiles";
import { ReportProgressView } from "./ReportProgressView";

type SheetStep = Pick<ComponentProps<typeof BottomSheet>, "title" | "children" | "footer">;

type ReportSheetProps = {
  bottles: readonly Bottle[];
  initialOwnerName: string;
  onClose: (typedOwnerName: string) => void;
};

/** The steps after the selection: options, progress, and the finished files. */
export function ReportSheet({ bottles, initialOwnerName, onClose }: ReportSheetProps): ReactNode {
  const { progress, paths, startGeneration, cancelGeneration } = useReportGeneration();
  const form = useEditorForm({
    initialValues: { currency: "", ownerName: initialOwnerName },
    createSchema: createReportFormSchema,
    // The form never completes, so that it can be submitted again after a cancel or a failure.
    onSave: async (options) => {
      startGeneration({ ...options, bottles });
      return false;
    },
  });
  const controller = useSheetController(() => onClose(form.getValues().ownerName));

  function getStep(): SheetStep {
    if (paths) {
      return {
        title: "Your report is ready",
        children: <ReportFiles paths={paths} />,
        footer: <ActionButton variant="text" label="Done" onPress={controller.closeSheet} />,
      };
    }
    if (progress) {
      return {
        title: "Creating your report",
        children: <ReportProgressView progress={progress} bottleCount={bottles.length} />,
        footer: <ActionButton variant="tonal" label="Cancel" onPress={cancelGeneration} />,
      };
    }
    return {
      title: "Report details",
      children: <ReportFields form={form} bottles={bottles} />,
      footer: <ActionButton label="Create PDF" icon="file-pdf-box" onPress={form.submitForm} />,
    };
  }

  const subtitle = formatCount(bottles.length, "bottle");
  return <BottomSheet controller={controller} subtitle={subtitle} {...getStep()} />;
}
