import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { getNumberFieldOptions } from "@/components/bottle-form/number-field-options";
import { FieldError } from "@/components/form/FieldError";
import { FIELD_HEIGHT, type FieldAppearance } from "@/components/form/FieldFrame";
import { IsInFieldRowContext } from "@/components/form/FieldRow";
import { TextBox, type TextBoxOptions } from "@/components/form/TextBox";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useFormatters } from "@/hooks/use-formatters";
import type { LabelField } from "@/lib/label/parse-label";
import type { Proposal } from "@/lib/label/proposals";
import { MIN_TOUCH_SIZE, radii, spacing } from "@/styles/tokens";

import { CategoryPicker } from "./CategoryPicker";

type ProposalRowProps = Omit<FieldAppearance, "label"> & {
  proposal: Proposal;
  onChange: (proposal: Proposal) => void;
};

/** An editable value beside the tick that accepts it. Editing the value also ticks it. */
export function ProposalRow({ proposal, onChange, ...appearance }: ProposalRowProps): ReactNode {
  const { field, text, isAccepted, replacedText } = proposal;
  const optionsByField: Record<LabelField, TextBoxOptions> = {
    ...getNumberFieldOptions(useFormatters()),
    name: { label: "Name" },
    caskNumber: { label: "Cask number", kind: "code" },
    distillery: { label: "Distillery" },
    region: { label: "Region" },
    category: { label: "Category" },
  };
  const options = optionsByField[field];

  function changeText(editedText: string): void {
    onChange({ ...proposal, text: editedText, isAccepted: editedText.trim() !== "" });
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.field}>
          <IsInFieldRowContext value>
            {field === "category" ? (
              <CategoryPicker label={options.label} value={text} onChange={changeText} />
            ) : (
              <TextBox {...options} {...appearance} value={text} onChange={changeText} />
            )}
          </IsInFieldRowContext>
        </View>
        <Touchable
          role="checkbox"
          aria-label={`Use ${options.label.toLowerCase()}`}
          aria-checked={isAccepted}
          onPress={() => onChange({ ...proposal, isAccepted: !isAccepted })}
          style={styles.checkbox}
        >
          <Icon
            name={isAccepted ? "checkbox-marked" : "checkbox-blank-outline"}
            size={24}
            color={isAccepted ? "primary" : "outline"}
          />
        </Touchable>
      </View>
      <FieldError message={appearance.errorMessage} />
      {replacedText !== undefined && (
        <AppText variant="secondary">{`${isAccepted ? "Replaces" : "Tick to replace"} “${replacedText}”`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs, marginRight: -spacing.sm },
  field: { flex: 1 },
  checkbox: {
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TOUCH_SIZE,
    height: FIELD_HEIGHT,
    borderRadius: radii.input,
  },
});
