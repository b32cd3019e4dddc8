import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsExtraLargeText, useIsLargeText } from "@/hooks/use-is-large-text";
import { useColors } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { type Tone, TONE_COLORS } from "./Badge";
import { Icon, type IconName } from "./Icon";

type NoticeKind = "error" | "success" | "info";

const KIND_APPEARANCES: Record<NoticeKind, { tone: Tone; icon: IconName }> = {
  error: { tone: "tertiary", icon: "alert-circle-outline" },
  success: { tone: "success", icon: "check-circle-outline" },
  info: { tone: "neutral", icon: "information-outline" },
};

type NoticeBannerProps = {
  kind: NoticeKind;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

/** An inline message. Screen readers announce the title of an error or a success. */
export function NoticeBanner({ kind, title, message, action }: NoticeBannerProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isExtraLargeText = useIsExtraLargeText();
  const { tone, icon } = KIND_APPEARANCES[kind];
  const { content, background } = TONE_COLORS[tone];
  useAnnouncement(kind === "info" ? undefined : title);

  return (
    <View
      role={kind === "error" ? "alert" : undefined}
      style={[
        styles.banner,
        isExtraLargeText && styles.narrowPadding,
        { backgroundColor: colors[background] },
      ]}
    >
      {!isLargeText && <Icon name={icon} color={content} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message !== undefined && (
          <AppText variant="secondary" color="onSurface">
            {message}
          </AppText>
        )}
        {action && (
          <ActionButton
            variant={kind === "error" ? "destructiveText" : "text"}
            style={styles.action}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  narrowPadding: { paddingHorizontal: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
  action: { alignSelf: "flex-start", marginLeft: -spacing.sm, marginBottom: -spacing.md },
});
