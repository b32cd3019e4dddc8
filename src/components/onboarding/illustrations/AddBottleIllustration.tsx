import type { ReactNode } from "react";

import { SealArtwork } from "@/components/artwork/SealArtwork";
import { VacantShelfArtwork } from "@/components/artwork/VacantShelfArtwork";

export function AddBottleIllustration(): ReactNode {
  return <VacantShelfArtwork width={292} emblem={<SealArtwork size={58} emblem="plus" />} />;
}
