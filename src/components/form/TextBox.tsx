import { type ReactNode, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { AppText } from "@/components/AppText";
import { createThemedStyles, useColors } from "@/styles/theme";
import { spacing } from "@/styles/tokens";
import { inputTextStyle } from "@/styles/typography";

import { FIELD_HEIGHT, FIELD_PADDING, type FieldAppearance, FieldFrame } from "./FieldFrame";

const KEYBOARD_PROPS = {
  /** Names are capitalized and never autocorrected. */
  name: { autoCapitalize: "words", autoCorrect: false },
  code: { autoCapitalize: "characters", autoCorrect: false },
  sentence: { autoCapitalize: "sentences" },
  /** Wraps and grows, but Return still moves to the next field. */
  wrappingSentence: { autoCapitalize: "sentences", multiline: true },
  paragraph: {
    autoCapitalize: "sentences",
    multiline: true,
    enterKeyHint: "enter",
    submitBehavior: "newline",
  },
  integer: { inputMode: "numeric" },
  decimal: { inputMode: "decimal" },
} satisfies Record<string, TextInputProps>;

const NEXT_KEY_PROPS: TextInputProps = {
  enterKeyHint: "next",
  submitBehavior: "submit",
  onSubmitEditing: () => KeyboardController.setFocusTo("next"),
};
const DONE_KEY_PROPS: TextInputProps = { enterKeyHint: "done", submitBehavior: "blurAndSubmit" };

export type TextBoxOptions = {
  label: string;
  kind?: keyof typeof KEYBOARD_PROPS;
  /** A unit shown after the value. */
  suffix?: string;
  autoFocus?: boolean;
  /** Makes Return close the keyboard instead of moving to the next field. */
  isLastField?: boolean;
  onFocusChange?: (isFocused: boolean) => void;
};

type TextBoxProps = TextBoxOptions &
  FieldAppearance & { value: string; onChange: (value: string) => void };

/** An outlined text input. TextInputField binds it to a form. */
export function TextBox({
  kind = "name",
  suffix,
  autoFocus,
  isLastField = false,
  onFocusChange,
  value,
  onChange,
  ...appearance
}: TextBoxProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isSuffixVisible = suffix !== undefined && (isFocused || value !== "");

  function updateFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <FieldFrame {...appearance} isEmpty={value === ""} isFocused={isFocused}>
      <View style={styles.row}>
        <TextInput
          aria-label={appearance.label}
          accessibilityHint={appearance.errorMessage ?? suffix}
          autoComplete="off"
          autoFocus={autoFocus}
          selectionColor={colors.fillIndicator}
          {...(isLastField ? DONE_KEY_PROPS : NEXT_KEY_PROPS)}
          {...KEYBOARD_PROPS[kind]}
          value={value}
          onChangeText={onChange}
          onFocus={() => updateFocus(true)}
          onBlur={() => updateFocus(false)}
          style={[
            styles.input,
            kind === "paragraph" && styles.paragraphInput,
            isSuffixVisible && styles.inputBeforeSuffix,
          ]}
        />
        {isSuffixVisible && (
          <AppText aria-hidden color="onSurfaceVariant" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    paddingLeft: FIELD_PADDING,
    paddingRight: FIELD_PADDING,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    color: colors.onSurface,
  },
  paragraphInput: { minHeight: 110, textAlignVertical: "top" },
  inputBeforeSuffix: { paddingRight: 0 },
  suffix: { paddingLeft: 2, paddingRight: spacing.md },
}));
