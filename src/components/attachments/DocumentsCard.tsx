import { type ReactNode, useState } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ExpandableList } from "@/components/ExpandableList";
import { MenuSheet } from "@/components/overlay/MenuSheet";
import { usePrompts } from "@/contexts/prompt-context";
import { useSetting } from "@/hooks/use-catalog";
import { useDocumentDraft } from "@/hooks/use-document-draft";
import { useOpenDocument } from "@/hooks/use-open-document";
import { useProGate } from "@/hooks/use-pro-gate";
import { MAX_DOCUMENTS_PER_BOTTLE } from "@/lib/constants/limits";
import { DOCUMENT_LIMIT_MESSAGE } from "@/lib/domain/documents";
import type { Bottle } from "@/lib/schemas/bottle";
import type { BottleDocument } from "@/lib/schemas/bottle-records";

import { AddDocumentSheet } from "./AddDocumentSheet";
import { DocumentRow } from "./DocumentRow";
import { EditDocumentSheet } from "./EditDocumentSheet";
import { createPhotoSourceItems } from "./photo-source-items";

export function DocumentsCard({ bottle }: { bottle: Bottle }): ReactNode {
  const { draft, isPicking, pickDraft, clearDraft } = useDocumentDraft();
  const openDocument = useOpenDocument(bottle.id);
  const isProUnlocked = useSetting("proUnlocked");
  const requirePro = useProGate();
  const { showToast } = usePrompts();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [editedDocument, setEditedDocument] = useState<BottleDocument>();
  const documentCount = bottle.documents.length;

  async function openMenu(): Promise<void> {
    if (documentCount >= MAX_DOCUMENTS_PER_BOTTLE) showToast({ message: DOCUMENT_LIMIT_MESSAGE });
    else setIsMenuOpen(await requirePro("documents"));
  }

  const action = { label: "Add document", onPress: openMenu, isBusy: isPicking };
  return (
    <Card title="Documents" action={action}>
      {documentCount > 0 ? (
        <ExpandableList
          records={bottle.documents.toReversed()}
          pluralName="documents"
          renderRow={(document) => (
            <DocumentRow document={document} onOpen={openDocument} onEdit={setEditedDocument} />
          )}
        />
      ) : (
        <AppText variant="secondary">
          {isProUnlocked ? "Keep" : "With Pro, keep"} receipts and certificates with this bottle.
        </AppText>
      )}
      {isMenuOpen && (
        <MenuSheet
          title="Add a document"
          items={[
            { title: "Choose a file", icon: "file-outline", onPress: () => pickDraft("file") },
            ...createPhotoSourceItems(pickDraft),
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {draft && <AddDocumentSheet bottleId={bottle.id} draft={draft} onClose={clearDraft} />}
      {editedDocument && (
        <EditDocumentSheet
          bottleId={bottle.id}
          document={editedDocument}
          onClose={() => setEditedDocument(undefined)}
        />
      )}
    </Card>
  );
}
