import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { type Choice, SegmentedControl } from "@/components/SegmentedControl";
import { useSetting } from "@/hooks/use-catalog";
import { useCommitChange } from "@/hooks/use-commit-change";
import { updateSettings } from "@/lib/domain/settings";
import type { Settings } from "@/lib/schemas/settings";
import { spacing } from "@/styles/tokens";

type ChoiceKey = "theme" | "volumeUnit" | "strengthUnit";

type ChoicePreferenceProps<TKey extends ChoiceKey> = {
  settingKey: TKey;
  label: string;
  choices: readonly Choice<Settings[TKey]>[];
};

/** A setting with a few values, stored as soon as one is chosen. */
export function ChoicePreference<TKey extends ChoiceKey>({
  settingKey,
  label,
  choices,
}: ChoicePreferenceProps<TKey>): ReactNode {
  const commitChange = useCommitChange();
  const value = useSetting(settingKey);
  return (
    <View style={styles.row}>
      <AppText variant="bodyMedium">{label}</AppText>
      <SegmentedControl
        label={label}
        choices={choices}
        value={value}
        onChange={(newValue) => commitChange(updateSettings({ [settingKey]: newValue }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
});
