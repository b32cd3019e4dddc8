import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { DarkThemeScope } from "@/components/DarkThemeScope";
import { ExportFileActions } from "@/components/ExportFileActions";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { ScreenContainer } from "@/components/navigation/ScreenContainer";
import { ScreenFooter } from "@/components/navigation/ScreenFooter";
import { TitleBar } from "@/components/navigation/TitleBar";
import { useCatalog } from "@/hooks/use-catalog";
import { capitalizeText } from "@/lib/format/text";
import { isImageDocument } from "@/lib/media/document-files";
import { getMediaPath } from "@/lib/media/media-paths";
import type { Bottle } from "@/lib/schemas/bottle";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

import { ZoomableImages } from "./ZoomableImages";

type DocumentViewerScreenProps = { bottle: Bottle; documentId: string };

/** Shows a document that is an image. */
export function DocumentViewerScreen({ bottle, documentId }: DocumentViewerScreenProps): ReactNode {
  const mediaDirectory = useCatalog((catalog) => catalog.mediaDirectory);
  const document = bottle.documents.find(({ id }) => id === documentId);
  if (!document || !isImageDocument(document)) return <NotFoundScreen />;

  return (
    <DarkThemeScope>
      <ScreenContainer>
        <TitleBar title={capitalizeText(document.kind)} leaveControl="close" />
        <AppText variant="secondary" numberOfLines={1} style={styles.title}>
          {document.title}
        </AppText>
        <ZoomableImages images={[document]} label={document.title} />
        <ScreenFooter>
          <ExportFileActions
            path={getMediaPath(mediaDirectory, document.fileUri)}
            mimeType="image/*"
          />
        </ScreenFooter>
      </ScreenContainer>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.sm },
});
