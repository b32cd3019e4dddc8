import { type ReactNode, useMemo } from "react";

import { Card } from "@/components/Card";
import { FactGrid } from "@/components/FactGrid";
import { useBottles, useCatalog } from "@/hooks/use-catalog";
import { countRecords } from "@/lib/backup/manifest";
import { formatInteger } from "@/lib/format/text";

/** What a backup made now would hold. */
export function RecordCountsCard(): ReactNode {
  const bottles = useBottles();
  const wishlist = useCatalog((catalog) => catalog.wishlist);
  const counts = useMemo(() => countRecords({ bottles, wishlist }), [bottles, wishlist]);
  return (
    <Card>
      <FactGrid
        facts={[
          { label: "Bottles", value: formatInteger(counts.bottles) },
          { label: "Notes", value: formatInteger(counts.journalEntries) },
          { label: "Values", value: formatInteger(counts.valueEntries) },
          { label: "Photos", value: formatInteger(counts.photos) },
          { label: "Documents", value: formatInteger(counts.documents) },
          { label: "Wishes", value: formatInteger(counts.wishItems) },
        ]}
      />
    </Card>
  );
}
