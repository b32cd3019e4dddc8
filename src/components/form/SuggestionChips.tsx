import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { ChipRow } from "@/components/ChipRow";
import { ChoiceChip } from "@/components/ChoiceChip";
import { useBottles } from "@/hooks/use-catalog";
import {
  findSuggestions,
  listEarlierEntries,
  type SuggestedField,
} from "@/lib/fields/bottle-form-suggestions";
import { spacing } from "@/styles/tokens";

type SuggestionChipsProps = {
  field: SuggestedField;
  typedText: string;
  onAccept: (text: string) => void;
};

/** Completions of `typedText`, shown directly below its field. */
export function SuggestionChips({ field, typedText, onAccept }: SuggestionChipsProps): ReactNode {
  const bottles = useBottles();
  const earlierEntries = useMemo(() => listEarlierEntries(bottles, field), [bottles, field]);
  // A name stands for a bottle to copy, so it is still offered once it is typed in full.
  const isCopy = field === "name";
  const texts = findSuggestions(earlierEntries, field, typedText).filter(
    (text) => isCopy || text !== typedText,
  );
  if (texts.length === 0) return null;

  return (
    <View style={styles.container}>
      <ChipRow isScrollable>
        {texts.map((text) => (
          <ChoiceChip
            key={text}
            label={isCopy ? `Copy ${text}` : text}
            accessibleName={isCopy ? undefined : `Use ${text}`}
            trailingIcon={isCopy ? "content-copy" : "arrow-top-left"}
            onPress={() => onAccept(text)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.md },
});
