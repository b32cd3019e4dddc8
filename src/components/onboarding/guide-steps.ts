import type { ComponentType } from "react";

import { AddBottleIllustration } from "./illustrations/AddBottleIllustration";
import { BackupIllustration } from "./illustrations/BackupIllustration";
import { DramIllustration } from "./illustrations/DramIllustration";
import { LabelIllustration } from "./illustrations/LabelIllustration";
import { ValueIllustration } from "./illustrations/ValueIllustration";

export type GuideStep = { title: string; message: string; Illustration: ComponentType };

export const GUIDE_STEPS: GuideStep[] = [
  {
    title: "Add a bottle",
    message:
      "Tap the red seal. A name is all it takes; the photo, cask and price can follow whenever you like.",
    Illustration: AddBottleIllustration,
  },
  {
    title: "Read a label",
    message:
      "Photograph the label and Dunnage fills in the name, age, strength, size and cask number. It is read on your phone.",
    Illustration: LabelIllustration,
  },
  {
    title: "Log a dram",
    message:
      "Each pour lowers the fill level, so you always know what is left. Tapped by mistake? You can undo it.",
    Illustration: DramIllustration,
  },
  {
    title: "Record a value",
    message:
      "Enter what you think a bottle is worth. Each value is dated and kept as a history. Dunnage never looks up prices.",
    Illustration: ValueIllustration,
  },
  {
    title: "Back up",
    message:
      "Your phone's cloud backup leaves your collection out. Only Dunnage's own backup moves it to a new phone. Make or restore one under More.",
    Illustration: BackupIllustration,
  },
];

/** Formats as "Step 3 of 5". */
export function formatStepPosition(stepIndex: number): string {
  return `Step ${stepIndex + 1} of ${GUIDE_STEPS.length}`;
}
