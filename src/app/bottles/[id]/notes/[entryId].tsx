import type { ReactNode } from "react";

import { BottleRoute } from "@/components/bottle/BottleRoute";
import { EditEntryScreen } from "@/components/journal/EditEntryScreen";

export default function EditEntryRoute(): ReactNode {
  return <BottleRoute renderScreen={(bottle) => <EditEntryScreen bottle={bottle} />} />;
}
