import type { DevControl } from "./dev-control";

// TODO: implement.
export const LABEL_CONTROLS: readonly DevControl[] = [];
