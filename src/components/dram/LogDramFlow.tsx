import { type ReactNode, useState } from "react";

import type { Bottle } from "@/lib/schemas/bottle";

import { BottleSizeSheet } from "./BottleSizeSheet";
import { DramSheet } from "./DramSheet";

type LogDramFlowProps = { bottle: Bottle; onClose: () => void };

/** Opens the dram sheet, after asking for the bottle's size if it has none. */
export function LogDramFlow({ bottle, onClose }: LogDramFlowProps): ReactNode {
  // The sheet keeps the level from before the pour while it closes.
  const [bottleAtOpening] = useState(bottle);
  const [sizeMl, setSizeMl] = useState(bottle.sizeMl);

  if (sizeMl === undefined) return <BottleSizeSheet onSubmit={setSizeMl} onClose={onClose} />;
  return <DramSheet bottle={bottleAtOpening} sizeMl={sizeMl} onClose={onClose} />;
}
