import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/styles/theme";

import { ListRow, type ListRowProps } from "./ListRow";

type SwitchRowProps = Pick<ListRowProps, "title" | "description" | "icon" | "isDisabled"> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A row that is one switch as a whole, so the track is drawn rather than a second control. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
  checkedTrack: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
