import type { ReactNode } from "react";

import { BottleRoute } from "@/components/bottle/BottleRoute";
import { EntryEditorScreen } from "@/components/journal/EntryEditorScreen";

export default function AddEntryRoute(): ReactNode {
  return <BottleRoute renderScreen={(bottle) => <EntryEditorScreen bottle={bottle} />} />;
}
