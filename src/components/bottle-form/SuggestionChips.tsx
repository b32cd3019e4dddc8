import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { ChipRow } from "@/components/ChipRow";
import { ChoiceChip } from "@/components/ChoiceChip";
import { useBottles } from "@/hooks/use-catalog";
import { useFormValue } from "@/hooks/use-form-field";
import {
  findSuggestions,
  listEarlierEntries,
  type SuggestedField,
} from "@/lib/fields/bottle-form-suggestions";
import { spacing } from "@/styles/tokens";

import type { SuggestingFormProps } from "./bottle-form-props";

export function SuggestionChips({
  form,
  suggestions,
  name,
}: SuggestingFormProps & { name: SuggestedField }): ReactNode {
  const bottles = useBottles();
  const typedText = useFormValue(form, name);
  const earlierEntries = useMemo(() => listEarlierEntries(bottles, name), [bottles, name]);
  const texts = findSuggestions(earlierEntries, name, typedText).filter(
    (text) => text !== typedText,
  );

  if (texts.length === 0) return null;
  return (
    <View style={styles.container}>
      <ChipRow isScrollable>
        {texts.map((text) => (
          <ChoiceChip
            key={text}
            label={text}
            accessibleName={`Use ${text}`}
            trailingIcon="arrow-top-left"
            onPress={() => suggestions.acceptSuggestion(name, text)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.md },
});
