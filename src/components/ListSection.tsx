import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { spacing } from "@/styles/tokens";

import { AppText } from "./AppText";
import { Card } from "./Card";

type ListSectionProps = PropsWithChildren<{ title?: string; footnote?: string }>;

/** A card of ListRow children, separated by dividers. */
export function ListSection({ title, footnote, children }: ListSectionProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText variant="overline" role="heading" style={styles.caption}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="secondary" style={styles.caption}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  caption: { paddingHorizontal: spacing.xs },
  card: { gap: 0, padding: 0, overflow: "hidden" },
  divider: { marginHorizontal: spacing.lg },
});
