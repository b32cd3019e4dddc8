import type { FC } from "react";

import type { Bottle } from "@/lib/schemas/bottle";

// TODO: implement.
export const AttachmentCards: FC<{ bottle: Bottle }> = () => null;
