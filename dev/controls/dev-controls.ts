import { BILLING_CONTROLS } from "./billing-controls";
import type { DevControl } from "./dev-control";
import { LABEL_CONTROLS } from "./label-controls";
import { PRIVACY_CONTROLS } from "./privacy-controls";
import { REPORT_CONTROLS } from "./report-controls";
import { SAMPLE_CONTROLS } from "./sample-controls";
import { STORAGE_CONTROLS } from "./storage-controls";

/** A browser runs the requested controls in this order. */
export const DEV_CONTROLS: readonly DevControl[] = [
  ...SAMPLE_CONTROLS,
  ...BILLING_CONTROLS,
  ...LABEL_CONTROLS,
  ...PRIVACY_CONTROLS,
  ...REPORT_CONTROLS,
  ...STORAGE_CONTROLS,
];
