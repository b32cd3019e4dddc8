import { type AnyFormApi, revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useMemo, useRef, useState } from "react";
import type * as z from "zod";

import { type Confirmation, usePrompts } from "@/contexts/prompt-context";
import { getUserMessage } from "@/lib/domain/errors";
import type { FieldOptions } from "@/lib/fields/field-schemas";

import { SAVE_FAILED_MESSAGE } from "./use-commit-change";
import { useFieldOptions } from "./use-field-options";

/** A form holds what the user typed or chose, as text. Its schema converts that into records. */
export type FormValues = Record<string, string>;

/** Resolves to a falsy value when nothing was stored, which keeps the form open. */
type FormAction = () => Promise<object | boolean | null>;

type EditorFormOptions<TValues extends FormValues, TOutput> = {
  /** Read on the first render only. */
  initialValues: NoInfer<TValues>;
  /** Declares the fields in screen order. The function must keep its identity across renders. */
  createSchema: (options: FieldOptions) => z.ZodType<TOutput, TValues>;
  onSave: (output: TOutput) => ReturnType<FormAction>;
};

export type EditorForm<TValues extends FormValues> = {
  api: AnyFormApi;
  isEdited: boolean;
  isSaving: boolean;
  /** True once the form is saved or otherwise finished. Its screen or sheet then closes. */
  isCompleted: boolean;
  /** The first invalid field, as a new object for each refused submission. */
  firstError?: { fieldName: string };
  getValues: () => TValues;
  setValues: (values: Partial<TValues>) => void;
  submitForm: () => void;
  /** Finishes the form through an action other than saving, such as deleting its record. */
  completeWithAction: (action: FormAction) => Promise<void>;
};

export const DISCARD_CONFIRMATION: Confirmation = {
  title: "Discard your changes?",
  message: "What you entered here has not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

export function useEditorForm<TValues extends FormValues, TOutput>({
  initialValues,
  createSchema,
  onSave,
}: EditorFormOptions<TValues, TOutput>): EditorForm<TValues> {
  const { showToast } = usePrompts();
  const fieldOptions = useFieldOptions();
  const schema = useMemo(() => createSchema(fieldOptions), [createSchema, fieldOptions]);
  const [defaultValues] = useState(initialValues);
  const [status, setStatus] = useState<"editing" | "saving" | "completed">("editing");
  const [firstError, setFirstError] = useState<{ fieldName: string }>();
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isBusyRef = useRef(false);

  async function completeWithAction(action: FormAction): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setStatus("saving");
    const result = await action().catch((error: unknown) => {
      showToast({ message: getUserMessage(error, SAVE_FAILED_MESSAGE), isError: true });
      return null;
    });
    isBusyRef.current = Boolean(result);
    setStatus(result ? "completed" : "editing");
  }

  const api: AnyFormApi = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => completeWithAction(() => onSave(schema.parse(value))),
    onSubmitInvalid: ({ value }) =>
      setFirstError({ fieldName: String(schema.safeParse(value).error?.issues[0]?.path[0]) }),
  });

  const isEdited = useStore(api.store, ({ values }) =>
    Object.keys(defaultValues).some((name) => values[name] !== defaultValues[name]),
  );

  return {
    api,
    isEdited,
    isSaving: status === "saving",
    isCompleted: status === "completed",
    firstError,
    getValues: () => api.state.values,
    setValues: (values) => {
      for (const [name, value] of Object.entries(values)) api.setFieldValue(name, value);
    },
    submitForm: () => void api.handleSubmit(),
    completeWithAction,
  };
}
