import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BottleArtwork } from "@/components/artwork/BottleArtwork";
import { GlassArtwork } from "@/components/artwork/GlassArtwork";
import { ILLUSTRATION_BOTTLES } from "@/components/artwork/illustration-bottles";
import { useFormatters } from "@/hooks/use-formatters";
import { spacing } from "@/styles/tokens";

import { IllustrationTag } from "./IllustrationTag";

const POURED_ML = 30;

/** An open bottle beside the glass poured from it. */
export function DramIllustration(): ReactNode {
  const { formatVolume } = useFormatters();
  return (
    <View style={styles.row}>
      <BottleArtwork bottle={ILLUSTRATION_BOTTLES.openMalt} height={270} />
      <View style={styles.pour}>
        <IllustrationTag label={`−${formatVolume(POURED_ML)}`} />
        <GlassArtwork height={108} volumeMl={POURED_ML} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xl },
  pour: { alignItems: "center", gap: spacing.md },
});
