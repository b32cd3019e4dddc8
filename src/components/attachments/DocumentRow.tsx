import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { IconActionButton } from "@/components/IconActionButton";
import { IconCircle } from "@/components/IconCircle";
import { Touchable } from "@/components/Touchable";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { DocumentKind } from "@/lib/constants/bottle-options";
import { splitFileName } from "@/lib/format/file-names";
import { capitalizeText, joinDetails } from "@/lib/format/text";
import { isImageDocument } from "@/lib/media/document-files";
import type { BottleDocument } from "@/lib/schemas/bottle-records";
import { spacing } from "@/styles/tokens";

const KIND_ICONS: Record<DocumentKind, IconName> = {
  receipt: "receipt-text-outline",
  certificate: "certificate-outline",
  other: "file-document-outline",
};

type DocumentRowProps = {
  document: BottleDocument;
  onOpen: (document: BottleDocument) => void;
  onEdit: (document: BottleDocument) => void;
};

export function DocumentRow({ document, onOpen, onEdit }: DocumentRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { title, kind, fileUri } = document;
  const description = joinDetails([
    capitalizeText(kind),
    isImageDocument(document) ? "Photo" : splitFileName(fileUri).extension?.toUpperCase(),
  ]);

  return (
    <View style={!isLargeText && styles.row}>
      <Touchable
        aria-label={`${title}, ${description}`}
        accessibilityHint="Opens this document"
        onPress={() => onOpen(document)}
        style={[styles.openButton, !isLargeText && styles.flexible]}
      >
        {!isLargeText && <IconCircle icon={KIND_ICONS[kind]} size={40} />}
        <View style={styles.flexible}>
          <AppText variant="bodyMedium">{title}</AppText>
          <AppText variant="secondary">{description}</AppText>
        </View>
      </Touchable>
      <IconActionButton
        icon="pencil-outline"
        label={`Edit ${title}`}
        color="onSurfaceVariant"
        onPress={() => onEdit(document)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
  openButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 10,
  },
  flexible: { flex: 1 },
});
