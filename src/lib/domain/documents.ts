import { MAX_DOCUMENTS_PER_BOTTLE } from "@/lib/constants/limits";
import type { BottleDocument } from "@/lib/schemas/bottle-records";

import { updateBottles } from "./bottles";
import type { CatalogChange } from "./catalog-change";
import { ProRequiredError, UserFacingError } from "./errors";

export const DOCUMENT_LIMIT_MESSAGE = `A bottle holds up to ${MAX_DOCUMENTS_PER_BOTTLE} documents.`;

export type DocumentDetails = Pick<BottleDocument, "kind" | "title">;

export function addDocument(bottleId: string, document: BottleDocument): CatalogChange {
  const change = updateBottles([bottleId], (bottle) => {
    const documents = [...bottle.documents, document];
    if (documents.length > MAX_DOCUMENTS_PER_BOTTLE) {
      throw new UserFacingError(
        `document count must be at most ${MAX_DOCUMENTS_PER_BOTTLE}, received ${documents.length}`,
        DOCUMENT_LIMIT_MESSAGE,
      );
    }
    return { ...bottle, documents };
  });

  return (catalog, context) => {
    if (!catalog.settings.proUnlocked) throw new ProRequiredError("documents");
    return change(catalog, context);
  };
}

export function editDocument(
  bottleId: string,
  documentId: string,
  details: DocumentDetails,
): CatalogChange {
  return updateBottles([bottleId], (bottle) => ({
    ...bottle,
    documents: bottle.documents.map((document) =>
      document.id === documentId ? { ...document, ...details } : document,
    ),
  }));
}

export function deleteDocument(bottleId: string, documentId: string): CatalogChange {
  return updateBottles([bottleId], (bottle) => ({
    ...bottle,
    documents: bottle.documents.filter((document) => document.id !== documentId),
  }));
}
