import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SealArtwork } from "@/components/artwork/SealArtwork";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { StackScreen } from "@/components/navigation/StackScreen";
import { useServices } from "@/contexts/services-context";
import { spacing } from "@/styles/tokens";

import { PrivacySections } from "./PrivacySections";

export function AboutScreen(): ReactNode {
  const { appVersion } = useServices().deviceInfo;
  return (
    <StackScreen title="About">
      <View style={styles.brand}>
        <SealArtwork size={80} />
        <AppText variant="headline">Dunnage</AppText>
        <AppText variant="secondary">Version {appVersion}</AppText>
      </View>
      <PrivacySections />
      <ListSection title="Credits">
        <ListRow
          icon="license"
          title="Open-source notices"
          onPress={() => router.navigate("/notices")}
        />
      </ListSection>
      <AppText variant="secondary" isCentered style={styles.ageNote}>
        Dunnage is for adults of legal drinking age. Please drink responsibly.
      </AppText>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: spacing.xs, paddingBottom: spacing.sm },
  ageNote: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
