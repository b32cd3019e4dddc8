import { type ReactNode, useState } from "react";

import { VolumeSheet } from "@/components/form/VolumeSheet";
import { useSetting } from "@/hooks/use-catalog";
import type { Bottle } from "@/lib/schemas/bottle";

import { DramSheet } from "./DramSheet";

type LogDramFlowProps = { bottle: Bottle; onClose: () => void };

/** Opens the dram sheet, after asking for the bottle's size if it has none. */
export function LogDramFlow({ bottle, onClose }: LogDramFlowProps): ReactNode {
  // The sheet keeps the level from before the pour while it closes.
  const [bottleAtOpening] = useState(bottle);
  const [sizeMl, setSizeMl] = useState(bottle.sizeMl);
  const defaultSizeMl = useSetting("defaultBottleSizeMl");

  if (sizeMl !== undefined) {
    return <DramSheet bottle={bottleAtOpening} sizeMl={sizeMl} onClose={onClose} />;
  }

  return (
    <VolumeSheet
      kind="bottleSize"
      title="What size is this bottle?"
      subtitle="The size tells us how much each dram takes."
      submitLabel="Continue"
      initialVolumeMl={defaultSizeMl}
      hasUnsavedInput={false}
      onSave={async (volumeMl) => {
        // Nothing is stored yet: the size is committed together with the dram.
        setSizeMl(volumeMl);
        return null;
      }}
      onClose={onClose}
    />
  );
}
