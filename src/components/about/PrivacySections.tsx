import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { ListSection } from "@/components/ListSection";
import { useServices } from "@/contexts/services-context";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { spacing } from "@/styles/tokens";

type StatementProps = { icon: IconName; title: string; children: string };

function Statement({ icon, title, children }: StatementProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={styles.statement}>
      {!isLargeText && <Icon name={icon} color="primary" />}
      <View style={styles.text}>
        <AppText variant="bodyMedium">{title}</AppText>
        <AppText variant="secondary">{children}</AppText>
      </View>
    </View>
  );
}

/** The summary of PRIVACY.md. Change the two together. */
export function PrivacySections(): ReactNode {
  const { hasEndpoint } = useServices().monitor;
  return (
    <>
      <ListSection title="What stays on this phone">
        <Statement icon="bottle-wine-outline" title="Your collection">
          Bottles, photos, notes, values and your wishlist. There is no account, and the cloud
          backup of your phone leaves them out.
        </Statement>
        <Statement icon="line-scan" title="Label photos">
          Labels are read on the phone. No photo is uploaded.
        </Statement>
        {!hasEndpoint && (
          <Statement icon="pulse" title="Diagnostics">
            The log of crashes and timings stays here unless you share it. It never holds your
            bottles.
          </Statement>
        )}
      </ListSection>
      <ListSection title="What can leave it">
        <Statement icon="export-variant" title="Files that you share">
          Backups, spreadsheets and reports go only where you send them. They are not encrypted.
        </Statement>
        <Statement icon="storefront-outline" title="Dunnage Pro">
          Your app store handles the purchase and tells Dunnage whether you own it. It sees nothing
          of your collection.
        </Statement>
        {hasEndpoint && (
          <Statement icon="pulse" title="Diagnostics">
            Crashes and timings are sent to us, never your bottles. You can switch this off under
            More.
          </Statement>
        )}
        {Platform.OS === "android" && (
          <Statement icon="chart-box-outline" title="Usage metrics for Google">
            Label reading uses ML Kit and purchases use Play Billing. Both can report usage metrics
            to Google, never your photos or bottles. Dunnage removes their upload service but cannot
            promise that this stops every report. The Diagnostics switch does not cover them.
          </Statement>
        )}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  statement: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
