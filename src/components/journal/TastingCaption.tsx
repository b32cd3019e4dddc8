import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { useFormatters } from "@/hooks/use-formatters";
import { formatDate } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import type { Dram } from "@/lib/schemas/bottle-records";

type TastingCaptionProps = { date: string; dram: Dram | undefined };

/** The date and any pour, as in "3 Jan 2027 · 30 ml". */
export function TastingCaption({ date, dram }: TastingCaptionProps): ReactNode {
  const { formatVolume } = useFormatters();
  return (
    <AppText variant="secondary">
      {joinDetails([formatDate(date), dram && formatVolume(dram.pouredMl)])}
    </AppText>
  );
}
