import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AmountText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { useServices } from "@/contexts/services-context";
import { useFormatters } from "@/hooks/use-formatters";
import { formatLastSeenLabel } from "@/lib/format/wish-item-text";
import type { WishItem } from "@/lib/schemas/wish-item";
import { spacing } from "@/styles/tokens";

export function WishItemPrices({ item }: { item: WishItem }): ReactNode {
  const { targetPrice, lastSeenPrice, lastSeenAt, currency } = item;
  const { formatMoney } = useFormatters();
  const now = useServices().getCurrentTime();

  function renderPrice(label: string, amount: number | undefined): ReactNode {
    if (amount === undefined) return null;
    return (
      <View style={styles.price}>
        <AppText variant="overline">{label}</AppText>
        <AmountText variant="title">{formatMoney({ amount, currency })}</AmountText>
      </View>
    );
  }

  if (targetPrice === undefined && lastSeenPrice === undefined) {
    return <AppText variant="secondary">No prices yet</AppText>;
  }
  return (
    <View style={styles.prices}>
      {renderPrice("Target", targetPrice)}
      {renderPrice(formatLastSeenLabel(lastSeenAt, now), lastSeenPrice)}
    </View>
  );
}

const styles = StyleSheet.create({
  prices: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg, rowGap: spacing.sm },
  price: { minWidth: 60, maxWidth: "100%" },
});
