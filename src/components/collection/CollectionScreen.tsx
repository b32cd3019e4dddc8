import type { ReactNode } from "react";

import { useCatalog } from "@/hooks/use-catalog";

import { CollectionBrowser } from "./CollectionBrowser";
import { EmptyCollection } from "./EmptyCollection";

export function CollectionScreen(): ReactNode {
  const hasBottles = useCatalog(({ bottles }) => bottles.length > 0);
  const mediaDirectory = useCatalog((catalog) => catalog.mediaDirectory);
  // A restore changes mediaDirectory, and the key then discards the selection and scroll offset.
  return hasBottles ? <CollectionBrowser key={mediaDirectory} /> : <EmptyCollection />;
}
