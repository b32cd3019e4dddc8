import { type ReactNode, useMemo } from "react";

import { ChipRow } from "@/components/ChipRow";
import { ChoiceChip } from "@/components/ChoiceChip";
import { FormSheet } from "@/components/form/FormSheet";
import { TextInputField } from "@/components/form/TextInputField";
import { usePrompts } from "@/contexts/prompt-context";
import { useBottles } from "@/hooks/use-catalog";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useFormValue } from "@/hooks/use-form-field";
import { useSearch } from "@/hooks/use-search";
import { groupBottles } from "@/lib/domain/bottle-groups";
import { moveBottles, restoreLocations } from "@/lib/domain/bottles";
import { createMoveFormSchema } from "@/lib/fields/move-form";
import { formatCount } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";

const MAX_SUGGESTION_COUNT = 12;

type MoveSheetProps = { bottles: readonly Bottle[]; onMoved?: () => void; onClose: () => void };

/** Returns the locations in use that match `typedText`. */
function useLocationSuggestions(typedText: string): readonly string[] {
  const bottles = useBottles();
  const locations = useMemo(
    () => groupBottles(bottles, "location").flatMap(({ name }) => name || []),
    [bottles],
  );
  return useSearch(locations, typedText, String).slice(0, MAX_SUGGESTION_COUNT);
}

export function MoveSheet({ bottles, onMoved, onClose }: MoveSheetProps): ReactNode {
  const commitChange = useCommitChange();
  const { showToast } = usePrompts();
  const countText = formatCount(bottles.length, "bottle");

  async function undoMove(): Promise<void> {
    if (await commitChange(restoreLocations(bottles))) showToast({ message: "Move undone" });
  }

  async function commitMove(location: string): Promise<boolean> {
    const bottleIds = bottles.map(({ id }) => id);
    if (!(await commitChange(moveBottles(bottleIds, location)))) return false;
    onMoved?.();
    showToast({
      message: `${countText} moved to ${location}`,
      action: { label: "Undo", onPress: () => void undoMove() },
    });
    return true;
  }

  const form = useEditorForm({
    initialValues: { location: "" },
    createSchema: createMoveFormSchema,
    onSave: ({ location }) => commitMove(location),
  });
  const typedText = useFormValue(form, "location");
  const suggestions = useLocationSuggestions(typedText);

  return (
    <FormSheet
      form={form}
      title="Move to"
      submitLabel={`Move ${countText}`}
      hasUnsavedInput={typedText !== "" && !suggestions.includes(typedText)}
      onClose={onClose}
    >
      <TextInputField form={form} name="location" label="Location" isLastField />
      <ChipRow>
        {suggestions.map((location) => (
          <ChoiceChip
            key={location}
            label={location}
            accessibleName={`Move to ${location}`}
            trailingIcon="arrow-right"
            onPress={() => void form.completeWithAction(() => commitMove(location))}
          />
        ))}
      </ChipRow>
    </FormSheet>
  );
}
