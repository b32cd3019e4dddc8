import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { useRetainedRecord } from "@/hooks/use-retained-record";
import type { Bottle } from "@/lib/schemas/bottle";

import { EntryEditorScreen } from "./EntryEditorScreen";

/** Resolves the route's `entryId` parameter. */
export function EditEntryScreen({ bottle }: { bottle: Bottle }): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entry = useRetainedRecord(bottle.journalEntries, entryId);
  if (!entry) return <NotFoundScreen />;
  return <EntryEditorScreen key={entry.id} bottle={bottle} entry={entry} />;
}
