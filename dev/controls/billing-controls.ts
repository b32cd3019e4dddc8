import type { DevControl } from "./dev-control";

// TODO: implement.
export const BILLING_CONTROLS: readonly DevControl[] = [];
