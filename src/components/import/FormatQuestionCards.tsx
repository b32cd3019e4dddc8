import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useFormatters } from "@/hooks/use-formatters";
import type { LoadedImportDraft } from "@/hooks/use-import-draft";
import { formatChoiceLabel, formatColumnTitle } from "@/lib/spreadsheet/import-text";
import { type ImportField, isDateField } from "@/lib/spreadsheet/mapping/import-fields";

function explainQuestion(field: ImportField, columnTitle: string): string {
  if (isDateField(field)) return `The dates in “${columnTitle}” fit both ways.`;
  if (field === "sizeMl") return `The sizes in “${columnTitle}” have no unit.`;
  return `In “${columnTitle}”, the mark could be for thousands or decimals.`;
}

/** One card per column that the file itself cannot settle. */
export function FormatQuestionCards({ draft }: { draft: LoadedImportDraft }): ReactNode {
  const formatters = useFormatters();
  const { mapping, preview, setMapping } = draft;

  return preview.columns.map(({ index, field, format, question }) => {
    const isCurrent = preview.mapping.table === mapping.table && mapping.fields[index] === field;
    if (!question || !isCurrent) return null;

    const { exampleText } = question;
    const title = `How should ${exampleText} be read?`;
    const formatsByLabel = new Map(
      question.choices.map((choice) => [
        formatChoiceLabel(exampleText, choice, formatters),
        choice,
      ]),
    );
    return (
      <Card key={index}>
        <View>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="secondary">
            {explainQuestion(field, formatColumnTitle(mapping.table, index))}
          </AppText>
        </View>
        <SegmentedControl
          label={title}
          choices={[...formatsByLabel.keys()].map((label) => ({ label, value: label }))}
          value={formatChoiceLabel(exampleText, mapping.answers[index] ?? format, formatters)}
          onChange={(label) => {
            const answers = { ...mapping.answers, [index]: formatsByLabel.get(label) };
            setMapping({ ...mapping, answers });
          }}
        />
      </Card>
    );
  });
}
