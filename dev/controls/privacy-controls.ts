import type { DevControl } from "./dev-control";

// TODO: implement.
export const PRIVACY_CONTROLS: readonly DevControl[] = [];
