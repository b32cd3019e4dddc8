import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { spacing } from "@/styles/tokens";

export function FormSectionHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText variant="heading" role="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
