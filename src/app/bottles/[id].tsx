import type { ReactNode } from "react";

import { BottleRoute } from "@/components/bottle/BottleRoute";
import { BottleScreen } from "@/components/bottle/BottleScreen";

export default function BottleDetailRoute(): ReactNode {
  return <BottleRoute renderScreen={(bottle) => <BottleScreen bottle={bottle} />} />;
}
