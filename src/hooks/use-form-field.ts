import { useStore } from "@tanstack/react-form";

import type { EditorForm, FormValues } from "./use-editor-form";

/** The props that bind a control to one value of a form. */
export type FieldBinding<TValues extends FormValues> = {
  form: EditorForm<TValues>;
  name: keyof TValues & string;
};

type FieldState = {
  value: string;
  errorMessage?: string;
  /** Changes each time that saving fails with this field as the first error. */
  scrollRequest?: object;
  onChange: (value: string) => void;
};

/** Returns one value of `form`, and re-renders only when it changes. */
export function useFormValue<TValues extends FormValues, TName extends keyof TValues>(
  form: EditorForm<TValues>,
  name: TName,
): TValues[TName] {
  return useStore(form.api.store, ({ values }) => values[name]);
}

/** Returns the error messages of the named fields, one per line, or undefined if all are valid. */
export function useFormErrors<TValues extends FormValues>(
  form: EditorForm<TValues>,
  names: readonly (keyof TValues)[],
): string | undefined {
  return useStore(form.api.store, ({ errorMap }) => {
    const messages = names.map((name) => errorMap.onDynamic?.[name]?.[0]?.message);
    return [...new Set(messages)].filter(Boolean).join("\n") || undefined;
  });
}

export function useFieldState<TValues extends FormValues>({
  form,
  name,
}: FieldBinding<TValues>): FieldState {
  return {
    value: useFormValue(form, name),
    errorMessage: useFormErrors(form, [name]),
    scrollRequest: form.firstError?.fieldName === name ? form.firstError : undefined,
    onChange: (value) => form.api.setFieldValue(name, value),
  };
}
