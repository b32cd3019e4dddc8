import type { DevControl } from "./dev-control";

// TODO: implement.
export const STORAGE_CONTROLS: readonly DevControl[] = [];
