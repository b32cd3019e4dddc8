import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { AppText } from "@/components/AppText";
import { SealArtwork } from "@/components/artwork/SealArtwork";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { usePrompts } from "@/contexts/prompt-context";
import { useSetting } from "@/hooks/use-catalog";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { darkColors } from "@/styles/colors";
import { paperThemes } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

/** Shows the tier and opens the Pro sheet. It is dark in both themes. */
export function ProCard(): ReactNode {
  const { requestPro } = usePrompts();
  const isLargeText = useIsLargeText();
  const isUnlocked = useSetting("proUnlocked");
  const description = isUnlocked ? "Unlocked. Thank you." : "No bottle limit. Pay once.";

  return (
    <ThemeProvider theme={paperThemes.dark}>
      <Touchable onPress={() => void requestPro()} style={styles.card}>
        {!isLargeText && <SealArtwork size={46} />}
        <View style={styles.text}>
          <AppText variant="heading">Dunnage Pro</AppText>
          <AppText variant="secondary">{description}</AppText>
        </View>
        {!isLargeText && <Icon name="chevron-right" />}
      </Touchable>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: darkColors.surfaceVariant,
  },
  text: { flex: 1, gap: 2 },
});
