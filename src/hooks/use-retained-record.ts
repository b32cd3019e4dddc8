import { useState } from "react";

/** Finds a record by id. After its deletion, returns its last version so that its screen can close. */
export function useRetainedRecord<TRecord extends { id: string }>(
  records: readonly TRecord[],
  recordId: string,
): TRecord | undefined {
  const storedRecord = records.find(({ id }) => id === recordId);
  const [lastRecord, setLastRecord] = useState(storedRecord);
  if (storedRecord && storedRecord !== lastRecord) setLastRecord(storedRecord);
  return storedRecord ?? (lastRecord?.id === recordId ? lastRecord : undefined);
}
