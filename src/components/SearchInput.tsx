import type { ReactNode } from "react";
import { type StyleProp, TextInput, View, type ViewStyle } from "react-native";

import { useIsLargeText } from "@/hooks/use-is-large-text";
import { MAX_LINE_LENGTH } from "@/lib/constants/limits";
import { createThemedStyles, useColors } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";
import { inputTextStyle } from "@/styles/typography";

import { Icon } from "./Icon";
import { IconActionButton } from "./IconActionButton";

type SearchInputProps = {
  /** The placeholder and accessible name, such as "Search bottles". */
  label: string;
  value: string;
  onChange: (query: string) => void;
  style?: StyleProp<ViewStyle>;
};

export function SearchInput({ label, value, onChange, style }: SearchInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, style]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? "Search" : label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.fillIndicator}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_LINE_LENGTH}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== "" && (
        <IconActionButton
          icon="close"
          label="Clear search"
          color="onSurfaceVariant"
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: spacing.sm,
    color: colors.onSurface,
  },
}));
