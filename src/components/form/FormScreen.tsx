import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { navigateBack } from "@/components/navigation/navigate-back";
import { StackScreen } from "@/components/navigation/StackScreen";
import { DISCARD_CONFIRMATION, type EditorForm, type FormValues } from "@/hooks/use-editor-form";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { spacing } from "@/styles/tokens";

type FormScreenProps<TValues extends FormValues> = PropsWithChildren<{
  form: EditorForm<TValues>;
  title: string;
  submitLabel: string;
  /** True while a value, such as a photo, has yet to reach the form. */
  isSubmitDisabled?: boolean;
  /** Buttons for the title bar. */
  actions?: ReactNode;
}>;

/** A full-screen editor. It asks before edits are discarded, and closes when the form completes. */
export function FormScreen<TValues extends FormValues>({
  form,
  title,
  submitLabel,
  isSubmitDisabled,
  actions,
  children,
}: FormScreenProps<TValues>): ReactNode {
  useLeaveGuard(form.isEdited && !form.isCompleted, DISCARD_CONFIRMATION);

  useEffect(() => {
    if (form.isCompleted) navigateBack();
  }, [form.isCompleted]);

  return (
    <StackScreen
      title={title}
      leaveControl="close"
      actions={actions}
      footer={
        <ActionButton
          label={submitLabel}
          isBusy={form.isSaving}
          isDisabled={isSubmitDisabled}
          onPress={form.submitForm}
        />
      }
    >
      <View style={styles.fields}>{children}</View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
