import { type ReactNode, useMemo } from "react";

import { ChipRow } from "@/components/ChipRow";
import { FormSheet } from "@/components/form/FormSheet";
import { TextInputField } from "@/components/form/TextInputField";
import { RadioChips } from "@/components/RadioChips";
import { useBottles } from "@/hooks/use-catalog";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useFormValue } from "@/hooks/use-form-field";
import { useSearch } from "@/hooks/use-search";
import { groupBottles } from "@/lib/domain/bottle-groups";
import { moveBottles } from "@/lib/domain/bottles";
import { createMoveFormSchema } from "@/lib/fields/move-form";
import { formatCount } from "@/lib/format/text";

const MAX_SUGGESTION_COUNT = 12;

type MoveSheetProps = {
  bottleIds: readonly string[];
  onMoved: (location: string) => void;
  onClose: () => void;
};

/** Returns the locations in use that match `typedText`. A complete name narrows nothing. */
function useLocationSuggestions(typedText: string): readonly string[] {
  const bottles = useBottles();
  const locations = useMemo(
    () => groupBottles(bottles, "location").flatMap(({ name }) => name || []),
    [bottles],
  );
  const query = locations.includes(typedText) ? "" : typedText;
  return useSearch(locations, query, String).slice(0, MAX_SUGGESTION_COUNT);
}

export function MoveSheet({ bottleIds, onMoved, onClose }: MoveSheetProps): ReactNode {
  const commitChange = useCommitChange();
  const form = useEditorForm({
    initialValues: { location: "" },
    createSchema: createMoveFormSchema,
    onSave: async ({ location }) => {
      const catalog = await commitChange(moveBottles(bottleIds, location));
      if (catalog) onMoved(location);
      return catalog;
    },
  });
  const typedText = useFormValue(form, "location");
  const suggestions = useLocationSuggestions(typedText);

  return (
    <FormSheet
      form={form}
      title="Move to"
      submitLabel={`Move ${formatCount(bottleIds.length, "bottle")}`}
      hasUnsavedInput={typedText !== "" && !suggestions.includes(typedText)}
      onClose={onClose}
    >
      <TextInputField form={form} name="location" label="Location" isLastField />
      <ChipRow>
        <RadioChips
          values={suggestions}
          selectedValue={typedText}
          formatLabel={String}
          onSelect={(location) => form.setValues({ location })}
        />
      </ChipRow>
    </FormSheet>
  );
}
