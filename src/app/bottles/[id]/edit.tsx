import type { ReactNode } from "react";

import { EditBottleScreen } from "@/components/bottle-form/EditBottleScreen";
import { BottleRoute } from "@/components/bottle/BottleRoute";

export default function EditBottleRoute(): ReactNode {
  return <BottleRoute renderScreen={(bottle) => <EditBottleScreen bottle={bottle} />} />;
}
