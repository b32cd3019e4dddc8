import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TextInputField } from "@/components/form/TextInputField";
import type { EditorForm } from "@/hooks/use-editor-form";
import { TASTING_FIELDS, type TastingField } from "@/lib/constants/flavor-words";
import type { JournalFormValues } from "@/lib/fields/journal-form";
import { capitalizeText } from "@/lib/format/text";
import { spacing } from "@/styles/tokens";

import { FlavorWordChips } from "./FlavorWordChips";

/** Nose, palate and finish. Flavor words stay under the last focused one, with or without a keyboard. */
export function TastingFields({ form }: { form: EditorForm<JournalFormValues> }): ReactNode {
  const [focusedField, setFocusedField] = useState<TastingField>();
  return TASTING_FIELDS.map((field) => (
    <View key={field} style={styles.field}>
      <TextInputField
        form={form}
        name={field}
        label={capitalizeText(field)}
        kind="wrappingSentence"
        onFocusChange={(isFocused) => {
          if (isFocused) setFocusedField(field);
        }}
      />
      {field === focusedField && <FlavorWordChips form={form} field={field} />}
    </View>
  ));
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
