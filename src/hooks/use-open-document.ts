import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { usePrompts } from "@/contexts/prompt-context";
import { useServices } from "@/contexts/services-context";
import { getUserMessage, UserFacingError } from "@/lib/domain/errors";
import { copyDocumentForViewing, isImageDocument } from "@/lib/media/document-files";
import type { BottleDocument } from "@/lib/schemas/bottle-records";

import { useCatalog } from "./use-catalog";

const READ_FAILED_MESSAGE = "Couldn't read this document. Its file is gone or the phone is full.";
const NO_VIEWER_MESSAGE = "No app on this phone opens this type of file.";

/** Returns a function that opens an image in the app's viewer, and any other file in another app. */
export function useOpenDocument(bottleId: string): (document: BottleDocument) => void {
  const services = useServices();
  const mediaDirectory = useCatalog((catalog) => catalog.mediaDirectory);
  const { showToast } = usePrompts();

  const { mutate: openExternally, isPending } = useMutation({
    mutationFn: async (document: BottleDocument) => {
      const path = await copyDocumentForViewing(services, mediaDirectory, document);
      await services.documentViewer.openDocument(path).catch((cause: unknown) => {
        throw new UserFacingError("openDocument rejected", NO_VIEWER_MESSAGE, { cause });
      });
    },
    onError: (error) =>
      showToast({ message: getUserMessage(error, READ_FAILED_MESSAGE), isError: true }),
  });

  return (document) => {
    if (isImageDocument(document)) router.navigate(`/bottles/${bottleId}/documents/${document.id}`);
    else if (!isPending) openExternally(document);
  };
}
