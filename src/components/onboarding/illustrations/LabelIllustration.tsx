import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { BottleArtwork } from "@/components/artwork/BottleArtwork";
import { ILLUSTRATION_BOTTLES } from "@/components/artwork/illustration-bottles";
import { useFormatters } from "@/hooks/use-formatters";
import { useColors } from "@/styles/theme";
import { spacing } from "@/styles/tokens";

import { IllustrationTag } from "./IllustrationTag";

const VIEWFINDER_PATH =
  "M2 22V12A10 10 0 0 1 12 2h10M94 2h10a10 10 0 0 1 10 10v10M114 70v10a10 10 0 0 1-10 10H94M22 90H12A10 10 0 0 1 2 80V70";

/** A viewfinder around a bottle's label, beside the details read from it. */
export function LabelIllustration(): ReactNode {
  const colors = useColors();
  const { formatStrength, formatVolume } = useFormatters();
  const bottle = ILLUSTRATION_BOTTLES.sealedMalt;
  const details = [`${bottle.age} years`, formatStrength(57.4), formatVolume(700), "Cask 3107"];
  return (
    <View style={styles.row}>
      <View>
        <BottleArtwork bottle={bottle} height={270} />
        <Svg width={116} height={92} style={styles.viewfinder}>
          <Path
            d={VIEWFINDER_PATH}
            fill="none"
            stroke={colors.onSurface}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.details}>
        {details.map((detail) => (
          <IllustrationTag key={detail} label={detail} isChecked />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xl },
  viewfinder: { position: "absolute", top: 153, left: 0 },
  details: { alignItems: "flex-start", gap: spacing.sm, paddingBottom: spacing.xl },
});
