import { type ReactNode, useState } from "react";

import { AppText } from "@/components/AppText";
import { DarkThemeScope } from "@/components/DarkThemeScope";
import { ExportFileActions } from "@/components/ExportFileActions";
import { IconActionButton } from "@/components/IconActionButton";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { ScreenContainer } from "@/components/navigation/ScreenContainer";
import { ScreenFooter } from "@/components/navigation/ScreenFooter";
import { TitleBar } from "@/components/navigation/TitleBar";
import { BottomSheet } from "@/components/overlay/BottomSheet";
import { useCatalog } from "@/hooks/use-catalog";
import { useSheetController } from "@/hooks/use-sheet-controller";
import { capitalizeText } from "@/lib/format/text";
import { isImageDocument } from "@/lib/media/document-files";
import { getMediaPath } from "@/lib/media/media-paths";
import type { Bottle } from "@/lib/schemas/bottle";
import type { BottleDocument } from "@/lib/schemas/bottle-records";

import { ZoomableImages } from "./ZoomableImages";

type ExportSheetProps = { document: BottleDocument; onClose: () => void };

function ExportSheet({ document, onClose }: ExportSheetProps): ReactNode {
  const controller = useSheetController(onClose);
  const mediaDirectory = useCatalog((catalog) => catalog.mediaDirectory);
  return (
    <BottomSheet controller={controller} title="Share or save" subtitle={document.title}>
      <ExportFileActions path={getMediaPath(mediaDirectory, document.fileUri)} mimeType="image/*" />
    </BottomSheet>
  );
}

type DocumentViewerScreenProps = { bottle: Bottle; documentId: string };

/** Shows a document that is an image. */
export function DocumentViewerScreen({ bottle, documentId }: DocumentViewerScreenProps): ReactNode {
  const [isExporting, setIsExporting] = useState(false);
  const document = bottle.documents.find(({ id }) => id === documentId);
  if (!document || !isImageDocument(document)) return <NotFoundScreen />;

  return (
    <DarkThemeScope>
      <ScreenContainer>
        <TitleBar
          title={capitalizeText(document.kind)}
          leaveControl="close"
          actions={
            <IconActionButton
              icon="export-variant"
              label="Share or save"
              onPress={() => setIsExporting(true)}
            />
          }
        />
        <ZoomableImages images={[document]} label={document.title} />
        <ScreenFooter>
          <AppText variant="bodyMedium" isCentered numberOfLines={2}>
            {document.title}
          </AppText>
        </ScreenFooter>
        {isExporting && <ExportSheet document={document} onClose={() => setIsExporting(false)} />}
      </ScreenContainer>
    </DarkThemeScope>
  );
}
