import type { ReactNode } from "react";
import { TextInput, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { GlassArtwork } from "@/components/artwork/GlassArtwork";
import { FieldError } from "@/components/form/FieldError";
import { IconActionButton } from "@/components/IconActionButton";
import type { EditorForm } from "@/hooks/use-editor-form";
import { useFieldState } from "@/hooks/use-form-field";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { type DramFormValues, POUR_PRESETS } from "@/lib/fields/dram-form";
import { formatNumberInput } from "@/lib/fields/field-schemas";
import { convertFromMl } from "@/lib/format/units";
import { createThemedStyles, useColors } from "@/styles/theme";
import { spacing } from "@/styles/tokens";
import { fontFamilies, inputTextStyle } from "@/styles/typography";

const AMOUNT_FONT_SIZE = 52;
const AMOUNT_MAX_FONT_SCALE = 1.15;
/** The width of a digit as a fraction of the font size, for sizing the input to its text. */
const DIGIT_WIDTH_RATIO = 0.66;
const STEP_BUTTON_PROPS = { size: 52, background: "surfaceVariant" } as const;

type PourStepperProps = { form: EditorForm<DramFormValues>; pouredMl: number };

/** The pour size, to type or to step up and down. */
export function PourStepper({ form, pouredMl }: PourStepperProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  const fontScale = Math.min(useWindowDimensions().fontScale, AMOUNT_MAX_FONT_SCALE);
  const { value, errorMessage, onChange } = useFieldState({ form, name: "pouredMl" });
  const { increment } = POUR_PRESETS[formatters.volumeUnit];
  const volume = convertFromMl(pouredMl, formatters.volumeUnit);
  const width = Math.max(1.4, value.length) * AMOUNT_FONT_SIZE * DIGIT_WIDTH_RATIO * fontScale;

  return (
    <View>
      <View style={styles.stepper}>
        <IconActionButton
          {...STEP_BUTTON_PROPS}
          icon="minus"
          label="Pour less"
          isDisabled={volume <= increment}
          onPress={() => onChange(formatNumberInput(volume - increment, formatters))}
        />
        <View style={styles.amount}>
          {!isLargeText && <GlassArtwork height={62} volumeMl={pouredMl} />}
          <TextInput
            aria-label={`Pour size in ${formatters.volumeUnit}`}
            inputMode="decimal"
            enterKeyHint="done"
            maxLength={5}
            maxFontSizeMultiplier={AMOUNT_MAX_FONT_SCALE}
            selectionColor={colors.fillIndicator}
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
            style={[styles.input, { width }]}
          />
          <AppText aria-hidden color="onSurfaceVariant" style={styles.unit}>
            {formatters.volumeUnit}
          </AppText>
        </View>
        <IconActionButton
          {...STEP_BUTTON_PROPS}
          icon="plus"
          label="Pour more"
          onPress={() => onChange(formatNumberInput(volume + increment, formatters))}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: "row", alignItems: "center" },
  amount: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  input: {
    ...inputTextStyle,
    flexShrink: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: fontFamilies.serif,
    fontSize: AMOUNT_FONT_SIZE,
    textAlign: "center",
    color: colors.onSurface,
  },
  unit: { marginTop: spacing.lg },
}));
