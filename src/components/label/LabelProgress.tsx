import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Spinner } from "@/components/Spinner";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { PickedPhoto } from "@/lib/services/photo-picker";
import { spacing } from "@/styles/tokens";

import { LabelPhoto } from "./LabelPhoto";

const TITLE = "Reading the label…";

export function LabelProgress({ photo }: { photo: PickedPhoto }): ReactNode {
  useAnnouncement(TITLE);
  return (
    <>
      <LabelPhoto photo={photo} frames={[]} />
      <View aria-busy style={styles.status}>
        <Spinner size="large" />
        <AppText variant="heading" isCentered>
          {TITLE}
        </AppText>
        <AppText variant="secondary" isCentered>
          The photo stays on this phone.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingVertical: spacing.xl },
});
