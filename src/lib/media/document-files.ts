import type { DocumentDetails } from "@/lib/domain/documents";
import { splitFileName, toSafeBaseName } from "@/lib/format/file-names";
import type { BottleDocument } from "@/lib/schemas/bottle-records";
import type { FilePath, FileStore } from "@/lib/services/file-store";
import type { Services } from "@/lib/services/services";

import { getMediaPath } from "./media-paths";
import { createTemporaryPath } from "./temporary-files";

const PDF_SIGNATURE = "%PDF-";
/** The formats that the app's own viewer decodes on every supported phone. */
const IMAGE_FILE_PATTERN = /\.(jpe?g|png|webp|gif)$/;

type DocumentServices = Pick<Services, "cryptoProvider" | "fileStore" | "getCurrentTime">;

/** A picked file or photo in temporary storage. */
export type DocumentSource = { path: FilePath; extension?: string };

export function isImageDocument({ fileUri }: BottleDocument): boolean {
  return IMAGE_FILE_PATTERN.test(fileUri);
}

/** Viewers choose a format by extension, and cloud drives can name a PDF without one. */
async function getExtension(fileStore: FileStore, source: DocumentSource): Promise<string> {
  const reader = await fileStore.openReader(source.path);
  const header = await reader.read(0, PDF_SIGNATURE.length).finally(() => reader.close());
  return String.fromCharCode(...header) === PDF_SIGNATURE ? "pdf" : (source.extension ?? "bin");
}

/** Copies `source` into `mediaDirectory` under a new name and returns the record to commit. */
export async function storeDocument(
  { cryptoProvider, fileStore }: DocumentServices,
  mediaDirectory: string,
  source: DocumentSource,
  details: DocumentDetails,
): Promise<BottleDocument> {
  const id = cryptoProvider.createId();
  const fileUri = `${id}.${await getExtension(fileStore, source)}`;
  await fileStore.copyFile(source.path, getMediaPath(mediaDirectory, fileUri));
  return { ...details, id, fileUri };
}

/** Returns a temporary copy, named after the title, so that no other app can alter the original. */
export async function copyDocumentForViewing(
  { cryptoProvider, fileStore, getCurrentTime }: DocumentServices,
  mediaDirectory: string,
  { title, fileUri }: BottleDocument,
): Promise<FilePath> {
  const fileName = `${toSafeBaseName(title) || "document"}.${splitFileName(fileUri).extension}`;
  const context = { now: getCurrentTime(), createId: cryptoProvider.createId };
  const path = createTemporaryPath(fileName, context);
  await fileStore.copyFile(getMediaPath(mediaDirectory, fileUri), path);
  return path;
}
