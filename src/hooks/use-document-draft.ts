import { useMutation } from "@tanstack/react-query";

import { usePrompts } from "@/contexts/prompt-context";
import { useServices } from "@/contexts/services-context";
import { MAX_DOCUMENT_BYTES, MAX_LINE_LENGTH } from "@/lib/constants/limits";
import { getUserMessage, UserFacingError } from "@/lib/domain/errors";
import { formatByteCount } from "@/lib/format/bytes";
import { splitFileName } from "@/lib/format/file-names";
import type { DocumentSource } from "@/lib/media/document-files";
import type { FilePicker } from "@/lib/services/file-picker";
import type { PhotoSource } from "@/lib/services/photo-picker";

import { usePhotoPicker } from "./use-photo-picker";

const PICK_FAILED_MESSAGE = "Couldn't get that file. Try again.";

/** A picked document that has not been titled and stored yet. */
export type DocumentDraft = DocumentSource & { suggestedTitle: string };

type DocumentDraftActions = {
  draft?: DocumentDraft;
  isPicking: boolean;
  pickDraft: (source: PhotoSource | "file") => void;
  clearDraft: () => void;
};

async function pickFileDraft(filePicker: FilePicker): Promise<DocumentDraft | undefined> {
  const result = await filePicker.pickFile(MAX_DOCUMENT_BYTES);
  if (result.status === "cancelled") return undefined;
  if (result.status === "tooLarge") {
    throw new UserFacingError(
      `sizeBytes must be at most ${MAX_DOCUMENT_BYTES}, received ${result.sizeBytes}`,
      `That file is too large. A document can be up to ${formatByteCount(MAX_DOCUMENT_BYTES)}.`,
    );
  }
  const { path, name, sizeBytes } = result.file;
  if (sizeBytes === 0) {
    throw new UserFacingError("sizeBytes must be positive, received 0", "That file is empty.");
  }
  const { baseName, extension } = splitFileName(name);
  return { path, extension, suggestedTitle: baseName.slice(0, MAX_LINE_LENGTH) };
}

export function useDocumentDraft(): DocumentDraftActions {
  const { filePicker } = useServices();
  const pickPhotos = usePhotoPicker();
  const { showToast } = usePrompts();

  const { data, isPending, mutate, reset } = useMutation({
    mutationFn: async (source: PhotoSource | "file"): Promise<DocumentDraft | undefined> => {
      if (source === "file") return pickFileDraft(filePicker);
      const [photo] = await pickPhotos(source);
      return photo && { path: photo.path, extension: "jpg", suggestedTitle: "" };
    },
    onError: (error) =>
      showToast({ message: getUserMessage(error, PICK_FAILED_MESSAGE), isError: true }),
  });

  return { draft: data, isPicking: isPending, pickDraft: mutate, clearDraft: reset };
}
