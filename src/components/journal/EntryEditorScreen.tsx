import type { ReactNode } from "react";

import { CalendarDateField } from "@/components/form/CalendarDateField";
import { DeleteRecordButton } from "@/components/form/DeleteRecordButton";
import { FormScreen } from "@/components/form/FormScreen";
import { TextInputField } from "@/components/form/TextInputField";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useFieldOptions } from "@/hooks/use-field-options";
import {
  addJournalEntry,
  deleteJournalEntry,
  editJournalEntry,
} from "@/lib/domain/journal-entries";
import { createJournalFormSchema, getJournalFormValues } from "@/lib/fields/journal-form";
import type { Bottle } from "@/lib/schemas/bottle";
import type { JournalEntry } from "@/lib/schemas/bottle-records";

import { RatingField } from "./RatingField";
import { TastedBottleCard } from "./TastedBottleCard";
import { TastingFields } from "./TastingFields";

type EntryEditorScreenProps = {
  bottle: Bottle;
  /** The entry to edit. Without it the screen adds one. */
  entry?: JournalEntry;
};

export function EntryEditorScreen({ bottle, entry }: EntryEditorScreenProps): ReactNode {
  const commitChange = useCommitChange();
  const form = useEditorForm({
    initialValues: getJournalFormValues(entry, useFieldOptions()),
    createSchema: createJournalFormSchema,
    onSave: (input) =>
      commitChange(
        entry ? editJournalEntry(bottle.id, entry.id, input) : addJournalEntry(bottle.id, input),
      ),
  });

  return (
    <FormScreen
      form={form}
      title="Tasting note"
      submitLabel="Save note"
      actions={
        entry && (
          <DeleteRecordButton
            form={form}
            variant="icon"
            label="Delete note"
            confirmation={{
              title: "Delete this note?",
              message: entry.dramId ? "Its dram stays logged." : "This can't be undone.",
            }}
            change={deleteJournalEntry(bottle.id, entry.id)}
          />
        )
      }
    >
      <TastedBottleCard bottle={bottle} />
      <CalendarDateField form={form} name="date" label="Date" />
      <RatingField form={form} />
      <TastingFields form={form} />
      <TextInputField form={form} name="text" label="Anything else" kind="paragraph" />
    </FormScreen>
  );
}
