import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { BottomSheet } from "@/components/overlay/BottomSheet";
import { SearchInput } from "@/components/SearchInput";
import { useSetting } from "@/hooks/use-catalog";
import { useSheetController } from "@/hooks/use-sheet-controller";
import { searchCurrencies } from "@/lib/domain/currency-search";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

type CurrencyListProps = { value: string; onChange: (currencyCode: string) => void };

function CurrencyList({ value, onChange }: CurrencyListProps): ReactNode {
  const defaultCurrency = useSetting("defaultCurrency");
  const [query, setQuery] = useState("");
  return (
    <>
      <SearchInput
        label="Search currencies"
        value={query}
        onChange={setQuery}
        style={styles.inset}
      />
      <FlashList
        data={searchCurrencies(query, [value, defaultCurrency])}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { code, name } }) => (
          <ListRow
            role="radio"
            title={code}
            description={name}
            isChecked={code === value}
            trailing={code === value ? <Icon name="check" color="primary" /> : null}
            onPress={() => onChange(code)}
          />
        )}
        ListEmptyComponent={
          <AppText color="onSurfaceVariant" style={styles.inset}>
            No currency matches. Try its three-letter code, such as SEK.
          </AppText>
        }
      />
    </>
  );
}

export function CurrencySheet({
  value,
  onChange,
  onClose,
}: CurrencyListProps & { onClose: () => void }): ReactNode {
  const controller = useSheetController(onClose);
  return (
    <BottomSheet controller={controller} title="Currency" hasOwnScrollView>
      <CurrencyList
        value={value}
        onChange={(code) => controller.closeSheet().then(() => onChange(code))}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SCREEN_PADDING, marginVertical: spacing.sm },
});
