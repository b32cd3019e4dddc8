import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import type { ProPurchase } from "@/hooks/use-pro-purchase";
import { spacing } from "@/styles/tokens";

export function RestorePurchaseSection({ purchase }: { purchase: ProPurchase }): ReactNode {
  return (
    <View style={styles.section}>
      <AppText variant="secondary" isCentered>
        One purchase. No subscription.
      </AppText>
      <ActionButton
        variant="text"
        label="Restore purchase"
        isBusy={purchase.activeRequest === "restore"}
        isDisabled={purchase.activeRequest === "buy"}
        onPress={() => purchase.startRequest("restore")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
});
