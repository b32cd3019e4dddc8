import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from "react";

import { ActionButton } from "@/components/ActionButton";
import { BottomSheet } from "@/components/overlay/BottomSheet";
import { usePrompts } from "@/contexts/prompt-context";
import { DISCARD_CONFIRMATION, type EditorForm, type FormValues } from "@/hooks/use-editor-form";
import { useSheetController } from "@/hooks/use-sheet-controller";

type FormSheetProps<TValues extends FormValues> = PropsWithChildren<{
  form: EditorForm<TValues>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Whether dismissing the sheet asks first. By default it does after any edit. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
}>;

/** A short editor in a sheet. It closes when the form completes. */
export function FormSheet<TValues extends FormValues>({
  form,
  title,
  subtitle,
  submitLabel,
  hasUnsavedInput = form.isEdited,
  onClose,
  children,
}: FormSheetProps<TValues>): ReactNode {
  const controller = useSheetController(onClose);
  const { requestConfirmation } = usePrompts();
  const closeSheet = useEffectEvent(controller.closeSheet);

  useEffect(() => {
    if (form.isCompleted) void closeSheet();
  }, [form.isCompleted]);

  return (
    <BottomSheet
      controller={controller}
      title={title}
      subtitle={subtitle}
      confirmDismissal={async () => !hasUnsavedInput || requestConfirmation(DISCARD_CONFIRMATION)}
      footer={<ActionButton label={submitLabel} isBusy={form.isSaving} onPress={form.submitForm} />}
    >
      {children}
    </BottomSheet>
  );
}
