import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { IconActionButton } from "@/components/IconActionButton";
import { Touchable } from "@/components/Touchable";
import { createThemedStyles } from "@/styles/theme";
import { spacing } from "@/styles/tokens";

const DIGIT_ROWS = ["123", "456", "789"];
const KEY_SIZE = 78;
const COMPACT_KEY_SIZE = 66;

/** The key to the left of 0. It also works while the digits are disabled. */
export type ExtraKey = { icon: IconName; label: string; onPress: () => void };

type PinKeypadProps = {
  isCompact: boolean;
  isDisabled: boolean;
  extraKey?: ExtraKey;
  onDigit: (digit: string) => void;
  onDelete: () => void;
};

export function PinKeypad({
  isCompact,
  isDisabled,
  extraKey,
  onDigit,
  onDelete,
}: PinKeypadProps): ReactNode {
  const styles = useStyles();
  const keySize = isCompact ? COMPACT_KEY_SIZE : KEY_SIZE;
  const keyShape = { width: keySize, height: keySize, borderRadius: keySize / 2 };

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[styles.digitKey, keyShape, isDisabled && styles.disabled]}
      >
        <AppText variant="headline">{digit}</AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, isCompact && styles.compactKeypad]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={keyShape}>
          {extraKey && <IconActionButton {...extraKey} color="primary" size={keySize} />}
        </View>
        {renderDigitKey("0")}
        <IconActionButton
          icon="backspace-outline"
          label="Delete last digit"
          size={keySize}
          isDisabled={isDisabled}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: { alignSelf: "center", gap: spacing.lg },
  compactKeypad: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.xl },
  digitKey: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surfaceVariant,
  },
  disabled: { opacity: 0.38 },
}));
