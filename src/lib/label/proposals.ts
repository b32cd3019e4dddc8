import { type BottleFormValues, createBottleFormSchema } from "@/lib/fields/bottle-form";
import { type BottleFormDefaults, getBottleFormValues } from "@/lib/fields/bottle-form-values";
import type { FieldOptions } from "@/lib/fields/field-schemas";
import type { Frame, RecognizedLine } from "@/lib/services/label-reader";
import type { PickedPhoto } from "@/lib/services/photo-picker";

import { LABEL_FIELDS, type LabelField, parseLabel } from "./parse-label";

export type LabelValues = Partial<Record<LabelField, string>>;

export type Proposal = {
  field: LabelField;
  /** The value as the bottle form shows it, in the user's units. */
  text: string;
  isAccepted: boolean;
  /** The user's own, different entry for the field. */
  replacedText?: string;
  photo: PickedPhoto;
  /** The lines of `photo` that the value was read from. */
  frames: Frame[];
};

type ProposalSources = {
  photo: PickedPhoto;
  lines: readonly RecognizedLine[];
  /** The values of the form that the user has entered, without its defaults. */
  enteredValues: LabelValues;
  defaults: BottleFormDefaults;
};

/** A proposal that would replace an entry of the user starts unaccepted. */
export function createProposals({
  photo,
  lines,
  enteredValues,
  defaults,
}: ProposalSources): Proposal[] {
  const findings = parseLabel(lines);
  return LABEL_FIELDS.flatMap((field) => {
    const finding = findings[field];
    if (!finding) return [];
    const text = getBottleFormValues({ [field]: finding.value }, defaults)[field];
    const enteredText = enteredValues[field]?.trim();
    const replacedText = enteredText && enteredText !== text ? enteredText : undefined;
    const frames = finding.lines.flatMap(({ source }) => source.frame ?? []);
    return { field, text, isAccepted: replacedText === undefined, replacedText, photo, frames };
  });
}

/** Adds the fields that `proposals` lack, and keeps the user's edits to the others. */
export function addMissingProposals(
  proposals: readonly Proposal[],
  additions: readonly Proposal[],
): Proposal[] {
  const candidates = [...proposals, ...additions];
  return LABEL_FIELDS.flatMap(
    (field) => candidates.find((proposal) => proposal.field === field) ?? [],
  );
}

export function getAcceptedValues(proposals: readonly Proposal[]): LabelValues {
  const acceptedProposals = proposals.filter(
    ({ isAccepted, text }) => isAccepted && text.trim() !== "",
  );
  return Object.fromEntries(acceptedProposals.map(({ field, text }) => [field, text]));
}

/** Returns the bottle form's error message for each invalid value. */
export function validateLabelValues(
  values: LabelValues,
  blankValues: BottleFormValues,
  options: FieldOptions,
): LabelValues {
  const { error } = createBottleFormSchema(options).safeParse({ ...blankValues, ...values });
  const issues = error?.issues.filter(({ path }) => String(path[0]) in values) ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}
