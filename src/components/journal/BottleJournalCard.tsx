import type { FC } from "react";

import type { Bottle } from "@/lib/schemas/bottle";

// TODO: implement.
export const BottleJournalCard: FC<{ bottle: Bottle }> = () => null;
