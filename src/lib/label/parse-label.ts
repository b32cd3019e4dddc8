import type { BottleDetails } from "@/lib/schemas/bottle";
import type { RecognizedLine } from "@/lib/services/label-reader";

import { findAge } from "./age";
import { findCaskNumber } from "./cask-number";
import { findCategory } from "./category";
import { findDistillery } from "./distillery";
import { type Finding, prepareLines } from "./label-lines";
import { findName } from "./name";
import { getPassages } from "./passages";
import { findProducers } from "./producer";
import { findRegion } from "./region";
import { findSizeMl } from "./size";
import { findStrengthAbv } from "./strength";

/** In screen order. */
export const LABEL_FIELDS = [
  "name",
  "age",
  "strengthAbv",
  "sizeMl",
  "caskNumber",
  "distillery",
  "region",
  "category",
] as const;
export type LabelField = (typeof LABEL_FIELDS)[number];

type LabelFindings = {
  [TField in LabelField]: Finding<NonNullable<BottleDetails[TField]>> | undefined;
};

/** Reads bottle details from the lines of one photo. A field without clear evidence is undefined. */
export function parseLabel(recognizedLines: readonly RecognizedLine[]): LabelFindings {
  const lines = prepareLines(recognizedLines);
  const passages = getPassages(lines);
  const mentions = findProducers(passages);
  const age = findAge(lines);
  const caskNumber = findCaskNumber(lines);
  const distillery = findDistillery(passages, mentions);
  const category = findCategory(passages);
  return {
    name: findName({ lines, passages, mentions, age, caskNumber, distillery, category }),
    age,
    strengthAbv: findStrengthAbv(lines),
    sizeMl: findSizeMl(lines),
    caskNumber,
    distillery,
    region: findRegion(lines, distillery),
    category,
  };
}
