import type { ReactNode } from "react";

import type { FormValues } from "@/hooks/use-editor-form";
import { type FieldBinding, useFieldState } from "@/hooks/use-form-field";

import { TextBox, type TextBoxOptions } from "./TextBox";

export function TextInputField<TValues extends FormValues>({
  form,
  name,
  ...options
}: FieldBinding<TValues> & TextBoxOptions): ReactNode {
  return <TextBox {...options} {...useFieldState({ form, name })} />;
}
