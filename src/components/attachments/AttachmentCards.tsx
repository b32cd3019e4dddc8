import type { ReactNode } from "react";

import type { Bottle } from "@/lib/schemas/bottle";

import { DocumentsCard } from "./DocumentsCard";
import { PhotosCard } from "./PhotosCard";

export function AttachmentCards({ bottle }: { bottle: Bottle }): ReactNode {
  return (
    <>
      <PhotosCard bottle={bottle} />
      <DocumentsCard bottle={bottle} />
    </>
  );
}
