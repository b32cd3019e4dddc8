import { Fragment, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { spacing } from "@/styles/tokens";

import { ActionButton } from "./ActionButton";

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 25;

type ExpandableListProps<TRecord> = {
  records: readonly TRecord[];
  /** The plural noun for the button, as in "Show more drams". */
  pluralName: string;
  renderRow: (record: TRecord) => ReactNode;
};

/** The first rows of a card's history, with a button that reveals more. */
export function ExpandableList<TRecord extends { id: string }>({
  records,
  pluralName,
  renderRow,
}: ExpandableListProps<TRecord>): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <View style={styles.list}>
      {records.slice(0, rowCount).map((record, index) => (
        <Fragment key={record.id}>
          {index > 0 && <Divider bold />}
          {renderRow(record)}
        </Fragment>
      ))}
      {records.length > rowCount && (
        <ActionButton
          variant="text"
          label={`Show more ${pluralName}`}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.sm },
});
