import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import {
  formatEntryTime,
  getEventSummary,
  getEventTitle,
  getStackFrames,
} from "@/lib/diagnostics/log-text";
import { joinDetails } from "@/lib/format/text";
import type { LogEntry } from "@/lib/schemas/diagnostics";
import { createThemedStyles } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

/** One entry of the log. Pressing it shows the rest of what the entry holds. */
export function LogEntryRow({ entry }: { entry: LogEntry }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const { event, appVersion, platform } = entry;
  const chevronName = isExpanded ? "chevron-up" : "chevron-down";
  return (
    <>
      <ListRow
        icon={event.type === "timing" ? "timer-outline" : "alert-circle-outline"}
        title={getEventTitle(event)}
        description={joinDetails([formatEntryTime(entry), getEventSummary(event)])}
        trailing={!isLargeText && <Icon name={chevronName} color="onSurfaceVariant" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          <AppText variant="secondary" selectable>
            {[`Dunnage ${appVersion}, ${platform}`, ...getStackFrames(event)].join("\n")}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
}));
