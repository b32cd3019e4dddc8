import type { FC } from "react";

type RecoveryScreenProps = { loadError: Error | null; isRetrying: boolean; onRetry: () => void };

// TODO: implement.
export const RecoveryScreen: FC<RecoveryScreenProps> = () => null;
