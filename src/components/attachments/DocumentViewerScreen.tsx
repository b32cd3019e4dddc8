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
import { useDocumentCopy } from "@/hooks/use-open-document";
import { useSheetController } from "@/hooks/use-sheet-controller";
import { capitalizeText } from "@/lib/format/text";
import { isImageDocument } from "@/lib/media/document-files";
import type { Bottle } from "@/lib/schemas/bottle";
import type { FilePath } from "@/lib/services/file-store";

import { ZoomableImages } from "./ZoomableImages";

type ExportSheetProps = { title: string; path: FilePath; onClose: () => void };

function ExportSheet({ title, path, onClose }: ExportSheetProps): ReactNode {
  const controller = useSheetController(onClose);
  return (
    <BottomSheet controller={controller} title="Share or save" subtitle={title}>
      <ExportFileActions path={path} mimeType="image/*" />
    </BottomSheet>
  );
}

type DocumentViewerScreenProps = { bottle: Bottle; documentId: string };

/** Shows a document that is an image. */
export function DocumentViewerScreen({ bottle, documentId }: DocumentViewerScreenProps): ReactNode {
  const [exportPath, setExportPath] = useState<FilePath>();
  const exportDocument = useDocumentCopy(setExportPath);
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
              onPress={() => exportDocument(document)}
            />
          }
        />
        <ZoomableImages images={[document]} label={document.title} />
        <ScreenFooter>
          <AppText variant="bodyMedium" isCentered numberOfLines={2}>
            {document.title}
          </AppText>
        </ScreenFooter>
        {exportPath && (
          <ExportSheet
            title={document.title}
            path={exportPath}
            onClose={() => setExportPath(undefined)}
          />
        )}
      </ScreenContainer>
    </DarkThemeScope>
  );
}
