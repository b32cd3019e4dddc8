import { type ReactNode, useState } from "react";

import { CurrencySheet } from "@/components/form/CurrencySheet";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { useCatalog } from "@/hooks/use-catalog";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useFormatters } from "@/hooks/use-formatters";
import { CURRENCIES } from "@/lib/constants/currencies";
import { updateSettings } from "@/lib/domain/settings";
import { COMMON_BOTTLE_SIZES_ML, POUR_PRESETS } from "@/lib/fields/dram-form";
import {
  createDefaultPourFormSchema,
  createDefaultSizeFormSchema,
} from "@/lib/fields/default-volume-form";
import { joinDetails } from "@/lib/format/text";
import { convertToMl } from "@/lib/format/units";

import { DefaultVolumeSheet } from "./DefaultVolumeSheet";

/** The values that new bottles, drams and wishes start with. */
export function DefaultsSection(): ReactNode {
  const settings = useCatalog((catalog) => catalog.settings);
  const { defaultCurrency, defaultPourMl, defaultBottleSizeMl, volumeUnit } = settings;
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
        <DefaultVolumeSheet
          title="Your usual pour"
          label="Pour"
          volumeMl={defaultPourMl}
          presetsMl={POUR_PRESETS[volumeUnit].volumes.map((pour) => convertToMl(pour, volumeUnit))}
          createSchema={createDefaultPourFormSchema}
          onClose={closeSheet}
        />
      )}
      {openSheet === "size" && (
        <DefaultVolumeSheet
          title="Your usual bottle size"
          label="Size"
          volumeMl={defaultBottleSizeMl}
          presetsMl={COMMON_BOTTLE_SIZES_ML}
          createSchema={createDefaultSizeFormSchema}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
