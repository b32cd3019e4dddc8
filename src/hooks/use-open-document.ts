import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { usePrompts } from "@/contexts/prompt-context";
import { useServices } from "@/contexts/services-context";
import { getUserMessage, UserFacingError } from "@/lib/domain/errors";
import { copyDocumentForViewing, isImageDocument } from "@/lib/media/document-files";
import type { BottleDocument } from "@/lib/schemas/bottle-records";
import type { FilePath } from "@/lib/services/file-store";

import { useCatalog } from "./use-catalog";

const READ_FAILED_MESSAGE = "Couldn't read this document. Its file is gone or the phone is full.";
const NO_VIEWER_MESSAGE = "No app on this phone opens this type of file.";

type DocumentHandler = (document: BottleDocument) => void;

/** Returns a function that passes `onCopied` a temporary copy, named after the document's title. */
export function useDocumentCopy(onCopied: (path: FilePath) => unknown): DocumentHandler {
  const services = useServices();
  const mediaDirectory = useCatalog((catalog) => catalog.mediaDirectory);
  const { showToast } = usePrompts();

  const { mutate, isPending } = useMutation({
    mutationFn: async (document: BottleDocument) =>
      onCopied(await copyDocumentForViewing(services, mediaDirectory, document)),
    onError: (error) =>
      showToast({ message: getUserMessage(error, READ_FAILED_MESSAGE), isError: true }),
  });

  return (document) => {
    if (!isPending) mutate(document);
  };
}

/** Returns a function that opens an image in the app's viewer, and any other file in another app. */
export function useOpenDocument(bottleId: string): DocumentHandler {
  const { documentViewer } = useServices();
  const openExternally = useDocumentCopy((path) =>
    documentViewer.openDocument(path).catch((cause: unknown) => {
      throw new UserFacingError("openDocument rejected", NO_VIEWER_MESSAGE, { cause });
    }),
  );

  return (document) => {
    if (isImageDocument(document)) router.navigate(`/bottles/${bottleId}/documents/${document.id}`);
    else openExternally(document);
  };
}
