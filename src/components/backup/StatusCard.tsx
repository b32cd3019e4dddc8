import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import type { Tone } from "@/components/Badge";
import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { spacing } from "@/styles/tokens";

type StatusCardProps = PropsWithChildren<{
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  /** A headline figure beside the title. */
  figure?: string;
  /** The last line of the card, with `action` beside it. */
  hint: string;
  action?: { label: string; onPress: () => void };
}>;

/** The layout that every state of a backup or a restore shares. */
export function StatusCard(props: StatusCardProps): ReactNode {
  const { icon, tone, title, detail, figure, hint, action, children } = props;
  const isLargeText = useIsLargeText();
  const lineStyle = isLargeText ? styles.column : styles.row;
  const textStyle = !isLargeText && styles.flexibleText;

  return (
    <Card>
      <View style={lineStyle}>
        {!isLargeText && <IconCircle icon={icon} tone={tone} />}
        <View style={[styles.heading, textStyle]}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="secondary">{detail}</AppText>
        </View>
        {figure !== undefined && <AppText variant="title">{figure}</AppText>}
      </View>
      {children}
      <View style={lineStyle}>
        <AppText variant="secondary" style={textStyle}>
          {hint}
        </AppText>
        {action && (
          <ActionButton
            variant="text"
            style={[styles.action, !isLargeText && styles.inlineAction]}
            {...action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  column: { gap: spacing.xs },
  heading: { gap: 2 },
  flexibleText: { flex: 1 },
  action: { alignSelf: "flex-start", marginHorizontal: -spacing.sm },
  inlineAction: { alignSelf: "center", marginVertical: -spacing.md },
});
