import { type ReactNode, useState } from "react";

import { CurrencySheet } from "@/components/form/CurrencySheet";
import { VolumeSheet } from "@/components/form/VolumeSheet";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { useCatalog } from "@/hooks/use-catalog";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useFormatters } from "@/hooks/use-formatters";
import { CURRENCIES } from "@/lib/constants/currencies";
import { updateSettings } from "@/lib/domain/settings";
import { joinDetails } from "@/lib/format/text";

/** The values that new bottles, drams and wishes start with. */
export function DefaultsSection(): ReactNode {
  const settings = useCatalog((catalog) => catalog.settings);
  const { defaultCurrency, defaultPourMl, defaultBottleSizeMl } = settings;
  const { formatVolume } = useFormatters();
  const commitChange = useCommitChange();
  const [openSheet, setOpenSheet] = useState<"currency" | "pour" | "size">();

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  return (
    <>
      <ListSection title="Defaults" footnote="New entries start with these.">
        <ListRow
          icon="cash-multiple"
          title="Currency"
          description={joinDetails([defaultCurrency, CURRENCIES.get(defaultCurrency)?.name])}
          onPress={() => setOpenSheet("currency")}
        />
        <ListRow
          icon="glass-tulip"
          title="Pour"
          description={formatVolume(defaultPourMl)}
          onPress={() => setOpenSheet("pour")}
        />
        <ListRow
          icon="bottle-wine-outline"
          title="Bottle size"
          description={formatVolume(defaultBottleSizeMl)}
          onPress={() => setOpenSheet("size")}
        />
      </ListSection>
      {openSheet === "currency" && (
        <CurrencySheet
          value={defaultCurrency}
          onChange={(code) => commitChange(updateSettings({ defaultCurrency: code }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === "pour" && (
        <VolumeSheet
          kind="pour"
          title="Your usual pour"
          submitLabel="Save"
          initialVolumeMl={defaultPourMl}
          onSave={(volumeMl) => commitChange(updateSettings({ defaultPourMl: volumeMl }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === "size" && (
        <VolumeSheet
          kind="bottleSize"
          title="Your usual bottle size"
          submitLabel="Save"
          initialVolumeMl={defaultBottleSizeMl}
          onSave={(volumeMl) => commitChange(updateSettings({ defaultBottleSizeMl: volumeMl }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
