import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { useServices } from "@/contexts/services-context";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { formatDatedStatus } from "@/lib/format/bottle-text";
import { joinDetails } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";
import { spacing } from "@/styles/tokens";

import { BottlePortrait } from "./BottlePortrait";
import { FillGauge } from "./FillGauge";
import { StatusBadge } from "./StatusBadge";

const MAX_SHORT_NAME_LENGTH = 28;

/** The top of the bottle screen: picture, name, status and fill. */
export function BottleOverview({ bottle }: { bottle: Bottle }): ReactNode {
  const isStacked = useIsLargeText();
  const { getCurrentTime } = useServices();
  const origin = joinDetails([bottle.distillery, bottle.region]);
  const isShortName = !isStacked && bottle.name.length <= MAX_SHORT_NAME_LENGTH;
  return (
    <View style={[styles.overview, !isStacked && styles.row]}>
      <BottlePortrait bottle={bottle} />
      <View style={[styles.summary, !isStacked && styles.rowSummary]}>
        <View style={styles.identity}>
          <AppText variant="overline">{bottle.category}</AppText>
          <AppText variant="title" role="heading" style={isShortName && styles.shortName}>
            {bottle.name}
          </AppText>
          {origin !== "" && <AppText color="onSurfaceVariant">{origin}</AppText>}
          <View style={styles.status}>
            <StatusBadge bottle={bottle} label={formatDatedStatus(bottle, getCurrentTime())} />
          </View>
        </View>
        <FillGauge bottle={bottle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 20, marginBottom: spacing.xs },
  row: { flexDirection: "row" },
  summary: { justifyContent: "space-between", gap: spacing.md },
  rowSummary: { flex: 1 },
  identity: { gap: 2 },
  shortName: { fontSize: 26, lineHeight: 32 },
  status: { alignItems: "flex-start", marginTop: spacing.xs },
});
