import { Children, createContext, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { EditorForm, FormValues } from "@/hooks/use-editor-form";
import { useFormErrors } from "@/hooks/use-form-field";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { spacing } from "@/styles/tokens";

import { FieldError } from "./FieldError";

/** True for fields that stand side by side. Their row shows their errors at its full width. */
export const IsInFieldRowContext = createContext(false);

type FieldRowProps<TValues extends FormValues> = PropsWithChildren<{
  form: EditorForm<TValues>;
  /** The fields that the children edit. */
  names: readonly (keyof TValues)[];
}>;

/** Puts fields side by side in equal columns. They stack at large text sizes. */
export function FieldRow<TValues extends FormValues>({
  form,
  names,
  children,
}: FieldRowProps<TValues>): ReactNode {
  const errorMessage = useFormErrors(form, names);
  if (useIsLargeText()) return children;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IsInFieldRowContext value>
          {Children.map(children, (field) => field && <View style={styles.column}>{field}</View>)}
        </IsInFieldRowContext>
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: "row", gap: spacing.sm },
  column: { flex: 1 },
});
