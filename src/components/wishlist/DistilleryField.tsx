import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ChipRow } from "@/components/ChipRow";
import { ChoiceChip } from "@/components/ChoiceChip";
import { TextBox } from "@/components/form/TextBox";
import { useBottles } from "@/hooks/use-catalog";
import type { EditorForm } from "@/hooks/use-editor-form";
import { useFieldState } from "@/hooks/use-form-field";
import { findSuggestions, listEarlierEntries } from "@/lib/fields/bottle-form-suggestions";
import type { WishItemFormValues } from "@/lib/fields/wish-item-form";
import { spacing } from "@/styles/tokens";

/** Suggests the same distilleries as the bottle form, from the first keystroke until one is chosen. */
export function DistilleryField({ form }: { form: EditorForm<WishItemFormValues> }): ReactNode {
  const fieldState = useFieldState({ form, name: "distillery" });
  const bottles = useBottles();
  const earlierEntries = useMemo(() => listEarlierEntries(bottles, "distillery"), [bottles]);
  const [suggestions, setSuggestions] = useState<string[]>([]);

  function setTypedText(text: string): void {
    fieldState.onChange(text);
    setSuggestions(
      findSuggestions(earlierEntries, "distillery", text).filter((name) => name !== text),
    );
  }

  function acceptSuggestion(name: string): void {
    fieldState.onChange(name);
    setSuggestions([]);
  }

  return (
    <View style={styles.field}>
      <TextBox {...fieldState} label="Distillery" onChange={setTypedText} />
      {suggestions.length > 0 && (
        <ChipRow isScrollable>
          {suggestions.map((name) => (
            <ChoiceChip
              key={name}
              label={name}
              accessibleName={`Use ${name}`}
              trailingIcon="arrow-top-left"
              onPress={() => acceptSuggestion(name)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
