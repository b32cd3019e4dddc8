import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BottomSheet } from "@/components/overlay/BottomSheet";
import { useSheetController } from "@/hooks/use-sheet-controller";
import type { LicenseNotice } from "@/lib/schemas/license-notice";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

type LicenseSheetProps = { notice: LicenseNotice; onClose: () => void };

/** The components under one license, followed by its text. */
export function LicenseSheet({ notice, onClose }: LicenseSheetProps): ReactNode {
  const controller = useSheetController(onClose);
  return (
    <BottomSheet controller={controller} title={notice.licenseId} hasOwnScrollView>
      <FlashList
        data={notice.components}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, copyright } }) => (
          <View accessible style={styles.row}>
            <AppText variant="bodyMedium">{name}</AppText>
            {copyright !== "" && <AppText variant="secondary">{copyright}</AppText>}
          </View>
        )}
        ListFooterComponent={
          <View style={styles.row}>
            <AppText variant="heading" role="heading" style={styles.heading}>
              License text
            </AppText>
            <AppText variant="secondary">{notice.text}</AppText>
          </View>
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.sm },
  heading: { paddingVertical: spacing.sm },
});
