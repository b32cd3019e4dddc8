import { FakeLabelReader } from "@dev/fakes/fake-label-reader";

import type { DevControl } from "./dev-control";

function createLabelControl(outcome: FakeLabelReader["outcome"], description: string): DevControl {
  return {
    menuLabel: `Fake label reader: ${description}`,
    urlParameter: `label=${outcome}`,
    needsReload: false,
    run: ({ labelReader }) => {
      // A development build has the real reader.
      if (labelReader instanceof FakeLabelReader) labelReader.outcome = outcome;
    },
  };
}

export const LABEL_CONTROLS: readonly DevControl[] = [
  createLabelControl("recognized", "read the sample label"),
  createLabelControl("empty", "find no text"),
  createLabelControl("failed", "fail"),
  createLabelControl("pending", "never finish"),
];
