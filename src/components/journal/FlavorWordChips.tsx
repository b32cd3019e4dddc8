import { type ReactNode, useMemo } from "react";

import { ChipRow } from "@/components/ChipRow";
import { ChoiceChip } from "@/components/ChoiceChip";
import { useGetCatalog } from "@/contexts/catalog-context";
import type { EditorForm } from "@/hooks/use-editor-form";
import { useFieldState } from "@/hooks/use-form-field";
import type { TastingField } from "@/lib/constants/flavor-words";
import { rankFlavorWords, suggestFlavorWords } from "@/lib/domain/flavor-words";
import type { JournalFormValues } from "@/lib/fields/journal-form";
import { capitalizeText } from "@/lib/format/text";

type FlavorWordChipsProps = { form: EditorForm<JournalFormValues>; field: TastingField };

export function FlavorWordChips({ form, field }: FlavorWordChipsProps): ReactNode {
  const getCatalog = useGetCatalog();
  const { value, onChange } = useFieldState({ form, name: field });
  const rankedWords = useMemo(
    () => rankFlavorWords(getCatalog().bottles, field),
    [getCatalog, field],
  );
  return (
    <ChipRow isScrollable>
      {suggestFlavorWords(rankedWords, value).map(({ word, resultText }) => (
        <ChoiceChip
          key={word}
          label={`+ ${capitalizeText(word)}`}
          accessibleName={`Add ${word} to ${field}`}
          onPress={() => onChange(resultText)}
        />
      ))}
    </ChipRow>
  );
}
