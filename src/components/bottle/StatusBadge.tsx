import type { ReactNode } from "react";

import { Badge, type Tone } from "@/components/Badge";
import { isBottleActive } from "@/lib/domain/bottle-limit";
import { formatStatusLabel } from "@/lib/format/bottle-text";
import type { Bottle } from "@/lib/schemas/bottle";

function getStatusTone(bottle: Bottle): Tone {
  if (!isBottleActive(bottle)) return "neutral";
  return bottle.status === "sealed" ? "tertiary" : "primary";
}

type StatusBadgeProps = { bottle: Bottle; label?: string };

export function StatusBadge({
  bottle,
  label = formatStatusLabel(bottle),
}: StatusBadgeProps): ReactNode {
  return <Badge label={label} tone={getStatusTone(bottle)} />;
}
