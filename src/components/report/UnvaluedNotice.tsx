import { type ReactNode, useState } from "react";

import { NoticeBanner } from "@/components/NoticeBanner";
import { formatCount, formatInteger } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";

const INITIAL_NAME_COUNT = 6;
const PAGE_SIZE = 50;

type UnvaluedNoticeProps = { bottles: readonly Bottle[]; currency?: string };

/** Names the chosen bottles that have no value in the report's currency. */
export function UnvaluedNotice({ bottles, currency }: UnvaluedNoticeProps): ReactNode {
  const [nameCount, setNameCount] = useState(INITIAL_NAME_COUNT);
  const names = bottles.slice(0, nameCount).map(({ name }) => name);
  const hiddenCount = bottles.length - names.length;
  const subject = formatCount(bottles.length, "bottle has", "bottles have");
  const remainder = hiddenCount > 0 ? ` and ${formatInteger(hiddenCount)} more` : "";
  const showMore = { label: "Show more", onPress: () => setNameCount(nameCount + PAGE_SIZE) };

  return (
    <NoticeBanner
      kind="info"
      title={currency ? `${subject} no value in ${currency}` : `${subject} no value`}
      message={`Listed as not valued: ${names.join(", ")}${remainder}.`}
      action={hiddenCount > 0 ? showMore : undefined}
    />
  );
}
