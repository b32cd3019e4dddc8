import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ChipRow } from "@/components/ChipRow";
import { ChoiceChip } from "@/components/ChoiceChip";
import type { FormValues } from "@/hooks/use-editor-form";
import { type FieldBinding, useFieldState } from "@/hooks/use-form-field";
import { useFormatters } from "@/hooks/use-formatters";
import { formatVolumeInput } from "@/lib/fields/field-schemas";
import { MIN_TOUCH_SIZE, spacing } from "@/styles/tokens";

/** One-tap values for a volume field. */
export function VolumeChips<TValues extends FormValues>({
  volumesMl,
  ...binding
}: FieldBinding<TValues> & { volumesMl: readonly number[] }): ReactNode {
  const formatters = useFormatters();
  const { value, onChange } = useFieldState(binding);
  return (
    <ChipRow>
      {volumesMl.map((volumeMl) => (
        <ChoiceChip
          key={volumeMl}
          role="radio"
          label={formatters.formatVolume(volumeMl)}
          isSelected={value === formatVolumeInput(volumeMl, formatters)}
          onPress={() => onChange(formatVolumeInput(volumeMl, formatters))}
          style={styles.chip}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
});
